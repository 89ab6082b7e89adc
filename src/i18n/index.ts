import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { bestLanguage, type Language } from '../../domain/languages';
import { deviceLocale } from '../platform/locale';
import countries from './countries/en.json';
import { english } from './locales/en';
import { translations } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: english, countries } },
  // Nothing here is HTML.
  interpolation: { escapeValue: false },
});

let wanted: Language = 'en';

export async function applyLanguage(choice: Language | 'auto'): Promise<void> {
  const language = choice === 'auto' ? bestLanguage(deviceLocale().languageTags) : choice;
  wanted = language;
  if (language !== 'en' && !i18next.hasResourceBundle(language, 'translation')) {
    const [strings, countryNames] = await Promise.all(translations[language]());
    i18next.addResourceBundle(language, 'translation', strings.default);
    i18next.addResourceBundle(language, 'countries', countryNames.default);
  }
  if (wanted === language && i18next.language !== language) await i18next.changeLanguage(language);
}

export { i18next };
