// Hermes has no Intl.DisplayNames, so the names (Unicode CLDR, through Node) ship as data.
import { writeFileSync } from 'node:fs';
import { COUNTRY_CODES } from '../domain/account/account';
import { LANGUAGES } from '../domain/languages';

for (const language of LANGUAGES) {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  const byCode = Object.fromEntries(COUNTRY_CODES.map((code) => [code, names.of(code)]));
  writeFileSync(`src/i18n/countries/${language}.json`, `${JSON.stringify(byCode)}\n`);
}
