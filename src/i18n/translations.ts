import type { Language } from '../../domain/languages';

type Json = Promise<{ default: object }>;

/** Each language's strings and country names, parsed only when it is chosen. Metro needs literal paths. */
export const translations: Record<Exclude<Language, 'en'>, () => [Json, Json]> = {
  es: () => [import('./locales/es.json'), import('./countries/es.json')],
  fr: () => [import('./locales/fr.json'), import('./countries/fr.json')],
  de: () => [import('./locales/de.json'), import('./countries/de.json')],
  it: () => [import('./locales/it.json'), import('./countries/it.json')],
  pt: () => [import('./locales/pt.json'), import('./countries/pt.json')],
  nl: () => [import('./locales/nl.json'), import('./countries/nl.json')],
  sv: () => [import('./locales/sv.json'), import('./countries/sv.json')],
  da: () => [import('./locales/da.json'), import('./countries/da.json')],
  nb: () => [import('./locales/nb.json'), import('./countries/nb.json')],
  fi: () => [import('./locales/fi.json'), import('./countries/fi.json')],
  pl: () => [import('./locales/pl.json'), import('./countries/pl.json')],
  cs: () => [import('./locales/cs.json'), import('./countries/cs.json')],
  hu: () => [import('./locales/hu.json'), import('./countries/hu.json')],
  ro: () => [import('./locales/ro.json'), import('./countries/ro.json')],
  el: () => [import('./locales/el.json'), import('./countries/el.json')],
  tr: () => [import('./locales/tr.json'), import('./countries/tr.json')],
  ru: () => [import('./locales/ru.json'), import('./countries/ru.json')],
  ja: () => [import('./locales/ja.json'), import('./countries/ja.json')],
  ko: () => [import('./locales/ko.json'), import('./countries/ko.json')],
  'zh-Hans': () => [import('./locales/zh-Hans.json'), import('./countries/zh-Hans.json')],
};
