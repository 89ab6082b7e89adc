import type { Category } from '../catalogue/kinds';
import { LEARN_FORMAT, TOPICS, type Question, type Topic } from './questions';

const MASTERY_WINDOW = 100;
export const ENOUGH_ANSWERS = 5;
const STRONG_FROM = 80;
const PRACTISE_UNDER = 60;

export interface Outcome {
  questionId: string;
  category: Category;
  correct: boolean;
}

/** `users/{uid}/learning/history`: each topic's latest answers, oldest first. */
export interface History {
  version: typeof LEARN_FORMAT;
  topics: Record<Topic, Outcome[]>;
}

export const NO_HISTORY: History = {
  version: LEARN_FORMAT,
  topics: { grapes: [], regions: [], styles: [], production: [] },
};

export function withOutcome(
  history: History,
  { id, topic, category }: Question,
  correct: boolean,
): History {
  const outcomes = [...history.topics[topic], { questionId: id, category, correct }];
  return { ...history, topics: { ...history.topics, [topic]: outcomes.slice(-MASTERY_WINDOW) } };
}

export const seenIn = (history: History) =>
  TOPICS.flatMap((topic) => history.topics[topic].map(({ questionId }) => questionId));

export interface Tally {
  answered: number;
  correct: number;
  /** Rounded down, so that a topic showing 80% is always strong. */
  percent: number;
}

export function tally(outcomes: readonly Outcome[]): Tally {
  const answered = outcomes.length;
  const correct = outcomes.filter((outcome) => outcome.correct).length;
  return { answered, correct, percent: answered && Math.floor((100 * correct) / answered) };
}

export interface Mastery extends Tally {
  topic: Topic;
  standing: 'strong' | 'practise' | 'learning';
}

function standingOf({ answered, percent }: Tally): Mastery['standing'] {
  if (percent >= STRONG_FROM) return 'strong';
  return percent < PRACTISE_UNDER && answered >= ENOUGH_ANSWERS ? 'practise' : 'learning';
}

export function masteryOf(history: History): Mastery[] {
  return TOPICS.map((topic) => {
    const figures = tally(history.topics[topic]);
    return { topic, ...figures, standing: standingOf(figures) };
  });
}
