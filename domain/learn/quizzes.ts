import type { Category } from '../catalogue/kinds';
import type { Question, Topic } from './questions';

export const QUIZ_TYPES = ['daily', 'general', 'topic', 'blind', 'mock', 'fun'] as const;
export type QuizType = (typeof QUIZ_TYPES)[number];

export interface Quiz<Type extends QuizType = QuizType> {
  type: Type;
  premium: boolean;
  /** How many questions one attempt draws from those that the quiz takes. */
  length: number;
  timeLimitSec?: number;
  takes(question: Question): boolean;
}

const free = <Type extends QuizType>(type: Type, takes: Quiz['takes']): Quiz<Type> => ({
  type,
  takes,
  premium: false,
  length: 10,
});
const paid: typeof free = (type, takes) => ({ ...free(type, takes), premium: true });
const exam = (length: number, minutes: number, takes: Quiz['takes']): Quiz<'mock'> => ({
  ...paid('mock', takes),
  length,
  timeLimitSec: minutes * 60,
});

const isFact = ({ kind }: Question) => kind === 'fact';
const onTopic = (topic: Topic) => (question: Question) =>
  isFact(question) && question.topic === topic;
const onDrink =
  (...categories: Category[]) =>
  (question: Question) =>
    isFact(question) && categories.includes(question.category);

/** Links and attempts hold these ids. Each topic has a free quiz under its own name, for Insights to lead to. */
export const QUIZZES = {
  daily: free('daily', isFact),
  starter: free('general', ({ kind, level }) => kind === 'fact' && level === 1),
  mixed: free('general', ({ kind, level }) => kind === 'fact' && level === 2),
  expert: paid('general', ({ kind, level }) => kind === 'fact' && level === 3),
  grapes: free('topic', onTopic('grapes')),
  regions: free('topic', onTopic('regions')),
  styles: free('topic', onTopic('styles')),
  production: free('topic', onTopic('production')),
  wine: paid('topic', onDrink('wine')),
  beer: paid('topic', onDrink('beer')),
  spirits: paid('topic', onDrink('spirits')),
  sake: paid('topic', onDrink('sake')),
  'cider-mead': paid('topic', onDrink('cider', 'mead')),
  'blind-classics': free('blind', ({ kind, level }) => kind === 'blind' && level === 1),
  'blind-wine': paid('blind', ({ kind, category }) => kind === 'blind' && category === 'wine'),
  'blind-bar': paid('blind', ({ kind, category }) => kind === 'blind' && category !== 'wine'),
  'mock-foundation': exam(30, 20, ({ kind, level }) => kind !== 'fun' && level <= 2),
  'mock-advanced': exam(50, 30, ({ kind, level }) => kind !== 'fun' && level >= 2),
  'fun-pub': free('fun', ({ kind, category }) => kind === 'fun' && category !== 'wine'),
  'fun-corks': free('fun', ({ kind, category }) => kind === 'fun' && category === 'wine'),
} satisfies Record<Topic, Quiz> & Record<string, Quiz>;

export type QuizId = keyof typeof QUIZZES;
export const QUIZ_IDS = Object.keys(QUIZZES) as QuizId[];
export const isQuizId = (id: string): id is QuizId => QUIZ_IDS.includes(id as QuizId);

/** Any quiz but the daily one, whose questions belong to a date. */
export type ListedQuizId = Exclude<QuizId, 'daily'>;
export const LISTED_QUIZ_IDS = QUIZ_IDS.filter((id) => id !== 'daily');
