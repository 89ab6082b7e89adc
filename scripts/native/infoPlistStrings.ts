import { existsSync, readFileSync } from 'node:fs';
import { LANGUAGES, type Language } from '../../domain/languages';
import english from '../../src/i18n/locales/en/permissions.json';

export function usageDescriptions(language: Language): Record<string, string> {
  const file = `src/i18n/locales/${language}.json`;
  const translated = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).permissions : {};
  const texts: typeof english = { ...english, ...translated };
  return {
    NSCameraUsageDescription: texts.camera,
    NSLocationWhenInUseUsageDescription: texts.location,
    NSMicrophoneUsageDescription: texts.microphone,
    NSPhotoLibraryAddUsageDescription: texts.photos,
    NSSpeechRecognitionUsageDescription: texts.speech,
  };
}

/** What iOS shows in its permission prompts, as one file a language. */
export function infoPlistStrings(): { path: string; text: string }[] {
  return LANGUAGES.map((language) => ({
    path: `ios/WineBeerGuide/${language}.lproj/InfoPlist.strings`,
    text: [
      '/* Generated from src/i18n/locales by `npm run permission-texts`. */',
      ...Object.entries(usageDescriptions(language)).map(
        ([key, text]) => `"${key}" = ${JSON.stringify(text)};`,
      ),
      '',
    ].join('\n'),
  }));
}
