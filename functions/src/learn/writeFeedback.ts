import { composeFeedback, type TopicFeedback } from '../../../domain/learn/feedback';
import type { History } from '../../../domain/learn/mastery';
import type { CallContext } from '../shared/feature';
import { requireAiOn } from '../shared/users';
import { readHistory } from './learner';

/** Where a language model would be attached. None is: the built-in one works from the figures. */
export interface Tutor {
  advise(history: History): Promise<TopicFeedback[]>;
}

const tutor: Tutor = { advise: async (history) => composeFeedback(history) };

export async function writeFeedback(
  _input: object,
  context: CallContext,
): Promise<TopicFeedback[]> {
  await requireAiOn('aiFeedbackOn', context);
  return tutor.advise(await readHistory(context.uid));
}
