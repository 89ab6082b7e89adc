import type { CheckedInput } from '../../../domain/calls';
import type { Suggestion } from '../../../domain/tasting/calls';
import { suggestAnswers } from '../../../domain/tasting/voice/suggestAnswers';
import english from '../../../src/i18n/locales/en/aromas.json';
import { translations } from '../../../src/i18n/translations';
import type { CallContext } from '../shared/feature';
import { requireAiOn } from '../shared/users';

type Speech = CheckedInput<'suggestFromSpeech'>;

/** Where a language model would be attached. None is: the built-in one uses the vocabulary. */
export interface NoteAssistant {
  suggest(speech: Speech): Promise<Suggestion[]>;
}

/** The same words that the phone uses for its live chips. */
async function wordsOf(language: Speech['language']): Promise<unknown> {
  if (language === 'en') return english;
  const [{ default: strings }] = await Promise.all(translations[language]());
  return 'aromas' in strings ? strings.aromas : english;
}

const assistant: NoteAssistant = {
  suggest: async ({ transcript, fields, language }) =>
    suggestAnswers(transcript, fields, await wordsOf(language)),
};

/** The transcript is neither stored nor logged. */
export async function suggestFromSpeech(
  speech: Speech,
  context: CallContext,
): Promise<Suggestion[]> {
  await requireAiOn('aiVoiceOn', context);
  return assistant.suggest(speech);
}
