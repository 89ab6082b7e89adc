import type { Language } from '../../languages';

/** The countries that both platforms' recognisers know for a language, the usual one first. */
const COUNTRIES: Record<Language, string> = {
  en: 'US GB AU CA IE IN NZ ZA',
  es: 'ES MX US CL CO',
  fr: 'FR CA BE CH',
  de: 'DE AT CH',
  it: 'IT CH',
  pt: 'BR PT',
  nl: 'NL BE',
  sv: 'SE',
  da: 'DK',
  nb: 'NO',
  fi: 'FI',
  pl: 'PL',
  cs: 'CZ',
  hu: 'HU',
  ro: 'RO',
  el: 'GR',
  tr: 'TR',
  ru: 'RU',
  ja: 'JP',
  ko: 'KR',
  'zh-Hans': 'CN',
};

/** A recogniser refuses a mix such as en-DE, which is a common phone setting. */
export function speechLocale(language: Language, country: string | undefined): string {
  const known = COUNTRIES[language].split(' ');
  return `${language.slice(0, 2)}-${known.find((code) => code === country) ?? known[0]}`;
}
