import { CATEGORIES, type Category } from '../catalogue/kinds';
import {
  ENOUGH_ANSWERS,
  masteryOf,
  tally,
  type History,
  type Mastery,
  type Outcome,
} from './mastery';
import type { Topic } from './questions';

const LATEST = 10;
const TREND_POINTS = 20;
const TELLING_MISSES = 3;

/** One whole sentence, named here and worded by the app in the reader's language. */
export type Remark =
  | { kind: Mastery['standing'] | 'tooFew' | 'improving' | 'slipping' }
  | { kind: `${Topic}Basics` | `${Topic}Further` }
  | { kind: 'weakSpot'; category: Category };

export interface TopicFeedback {
  topic: Topic;
  remarks: Remark[];
}

function trend(outcomes: Outcome[]): Remark[] {
  if (outcomes.length < 2 * LATEST) return [];
  const change = tally(outcomes.slice(-LATEST)).percent - tally(outcomes.slice(0, -LATEST)).percent;
  return Math.abs(change) < TREND_POINTS ? [] : [{ kind: change > 0 ? 'improving' : 'slipping' }];
}

/** The kind of drink that pulls a topic down most, once it has been missed often enough to tell. */
function weakSpot(outcomes: Outcome[], topicPercent: number): Remark[] {
  return CATEGORIES.map((category) => ({
    category,
    ...tally(outcomes.filter((outcome) => outcome.category === category)),
  }))
    .filter(
      ({ answered, correct, percent }) =>
        answered - correct >= TELLING_MISSES && percent < topicPercent,
    )
    .sort((a, b) => a.percent - b.percent)
    .slice(0, 1)
    .map(({ category }) => ({ kind: 'weakSpot', category }));
}

function remarksOn({ topic, answered, percent, standing }: Mastery, outcomes: Outcome[]): Remark[] {
  if (answered < ENOUGH_ANSWERS) return [{ kind: 'tooFew' }];
  return [
    { kind: standing },
    ...trend(outcomes),
    ...weakSpot(outcomes, percent),
    { kind: standing === 'strong' ? `${topic}Further` : `${topic}Basics` },
  ];
}

export const composeFeedback = (history: History): TopicFeedback[] =>
  masteryOf(history).map((mastery) => ({
    topic: mastery.topic,
    remarks: remarksOn(mastery, history.topics[mastery.topic]),
  }));
