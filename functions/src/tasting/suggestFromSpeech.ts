import type { CheckedInput } from '../../../domain/calls';
import type { Suggestion } from '../../../domain/tasting/calls';
import { suggestAnswers } from '../../../domain/tasting/voice/suggestAnswers';
import type { CallContext } from '../shared/feature';
import { requireAiOn } from '../shared/users';
import english from '../../../src/i18n/locales/en/aromas.json';

type Speech = CheckedInput<'suggestFromSpeech'>;

/** Where a language model would be attached. None is: the built-in one uses the vocabulary. */
export interface NoteAssistant {
  suggest(speech: Speech): Promise<Suggestion[]>;
}

const assistant: NoteAssistant = {
  suggest: async ({ transcript, fields }) => suggestAnswers(transcript, fields, english),
};

/** The transcript is neither stored nor logged. */
export async function suggestFromSpeech(
  speech: Speech,
  context: CallContext,
): Promise<Suggestion[]> {
  await requireAiOn('aiVoiceOn', context);
  return assistant.suggest(speech);
}
