import { iso1A2Code, iso1A2Codes } from '@rapideditor/country-coder';
import countries from 'i18n-iso-countries';
import { once } from '../../../domain/remember';
import { matchKey } from '../clean/text';
import { memoize } from '../collections';
import type { Point } from '../rows';

const isCountry = memoize((code: string) => code in countries.getAlpha2Codes());

function codesByName(languages: string[]): Map<string, string> {
  return new Map(
    languages.flatMap((language) =>
      Object.entries(countries.getNames(language, { select: 'all' })).flatMap(([code, names]) =>
        names.map((name) => [matchKey(name), code] as const),
      ),
    ),
  );
}

const EVERYDAY_NAMES = Object.entries({
  england: 'GB',
  scotland: 'GB',
  wales: 'GB',
  northernireland: 'GB',
  holland: 'NL',
  korea: 'KR',
  macedoniatheformeryugoslavrepublicof: 'MK',
});
const inEnglish = once(() => new Map([...codesByName(['en']), ...EVERYDAY_NAMES]));
const inAnyLanguage = once(() => codesByName(countries.getSupportedLanguages()));

/** The ISO code for a country's code or name, in any language. England is `GB`. */
export const countryCodeOf = memoize((text: string): string | undefined => {
  const key = matchKey(text);
  if (!/\p{L}/u.test(key)) return undefined;
  const code = [key.toUpperCase(), inEnglish().get(key), iso1A2Code(text)].find(
    (candidate) => candidate && isCountry(candidate),
  );
  return code ?? inAnyLanguage().get(key);
});

/** The territory first, then the country that it belongs to: `MQ`, `FR`. */
export const countriesAt = ({ lat, lng }: Point): string[] =>
  iso1A2Codes([lng, lat]).filter((code) => isCountry(code));

const displayNames = new Intl.DisplayNames('en', { type: 'region' });

/** The everyday English name, then the others. */
export const countryNames = (code: string): string[] => [
  displayNames.of(code) ?? code,
  ...(countries.getName(code, 'en', { select: 'all' }) ?? []),
];
