import { getCountry, getLocales, getTimeZone } from 'react-native-localize';

export interface DeviceLocale {
  /** Most preferred first. */
  languageTags: string[];
  /** ISO 3166-1 alpha-2. */
  country: string | undefined;
  timeZone: string;
}

export function deviceLocale(): DeviceLocale {
  const region = getCountry();
  // A region can be wider than a country: "150" is Europe, and the library calls Latin America "UN".
  const isCountry = /^[A-Z]{2}$/.test(region) && region !== 'UN';
  return {
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    country: isCountry ? region : undefined,
    timeZone: getTimeZone(),
  };
}
