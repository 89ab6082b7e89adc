import { makeQuestion, RIGHT, WRONG } from '../../../../domain/learn/__tests__/samples';
import type { Play } from '../../../../domain/learn/attempts';
import type { QuizSource } from '../../../../domain/learn/calls';
import type { Caller } from '../../../test/callers';

export { RIGHT, WRONG };

/** 30 easy questions on grapes and two hard ones on regions, so `regions` (free) and `expert` (premium) are short. */
export const BANK = Array.from({ length: 32 }, (_, number) =>
  makeQuestion(number, number < 30 ? {} : { topic: 'regions', level: 3 }),
);

export const DENIED = { code: 'permission-denied' };

export const start = async (player: Caller, source: QuizSource, now?: number) =>
  (await player.call('startQuiz', source, now)) as Play;

export const answer = (
  player: Caller,
  { attemptId, questions }: Play,
  index: number,
  chosen: number,
  now?: number,
) =>
  player.call('answerQuestion', { attemptId, questionId: questions[index]?.id ?? '', chosen }, now);

export async function play(
  player: Caller,
  source: QuizSource,
  choices: number[],
  now?: number,
): Promise<Play> {
  const started = await start(player, source, now);
  for (const [index, chosen] of choices.entries())
    await answer(player, started, index, chosen, now);
  return started;
}

export const idsIn = ({ questions }: Play) => questions.map(({ id }) => id);
