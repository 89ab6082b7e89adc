/** Each language under its own name for itself. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
  sv: 'Svenska',
  da: 'Dansk',
  nb: 'Norsk bokmål',
  fi: 'Suomi',
  pl: 'Polski',
  cs: 'Čeština',
  hu: 'Magyar',
  ro: 'Română',
  el: 'Ελληνικά',
  tr: 'Türkçe',
  ru: 'Русский',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as [Language, ...Language[]];

const OTHER_CODES = new Map<string, Language>([
  ['zh', 'zh-Hans'],
  ['no', 'nb'],
  ['nn', 'nb'],
]);

/** The first of someone's preferred language tags that the app speaks, or English. */
export function bestLanguage(tags: readonly string[]): Language {
  for (const tag of tags) {
    const code = tag.trim().toLowerCase().split(/[-_;]/)[0] ?? '';
    const match = OTHER_CODES.get(code) ?? LANGUAGES.find((language) => language === code);
    if (match) return match;
  }
  return 'en';
}
