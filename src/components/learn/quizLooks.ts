import type { TFunction } from 'i18next';
import { isQuizId, QUIZZES, type QuizId } from '../../../domain/learn/quizzes';
import type { GlyphName } from '../../platform/Icon';
import { categoryColors } from '../../theme';

const { wine, beer, spirits, sake, mead, cider, other } = categoryColors;

const LOOKS: Record<QuizId, [glyph: GlyphName, color: string]> = {
  daily: ['calendar-star', mead],
  starter: ['glass-flute', mead],
  mixed: ['bottle-wine', sake],
  expert: ['crown', beer],
  grapes: ['fruit-grapes', wine],
  regions: ['map-outline', cider],
  styles: ['glass-tulip', beer],
  production: ['barrel', spirits],
  wine: ['glass-wine', wine],
  beer: ['hops', beer],
  spirits: ['liquor', spirits],
  sake: ['rice', sake],
  'cider-mead': ['food-apple', cider],
  'blind-classics': ['eye-off-outline', mead],
  'blind-wine': ['eye-off-outline', wine],
  'blind-bar': ['eye-off-outline', spirits],
  'mock-foundation': ['timer-outline', other],
  'mock-advanced': ['school-outline', other],
  'fun-pub': ['glass-mug-variant', beer],
  'fun-corks': ['party-popper', sake],
};

/** How long a quiz is, in questions and, if it is timed, in minutes. */
export function describeQuiz(id: QuizId, t: TFunction): string {
  const { length, timeLimitSec } = QUIZZES[id];
  const questions = t('learn.questions', { count: length });
  return timeLimitSec
    ? `${questions} · ${t('learn.minutes', { count: timeLimitSec / 60 })}`
    : questions;
}

// A friend with a newer app can host a quiz that this one has never heard of.
export const quizLook = (id: string) => LOOKS[isQuizId(id) ? id : 'mixed'];
export const quizTitle = (id: string, t: TFunction) =>
  t(isQuizId(id) ? `learn.titles.${id}` : 'learn.quiz');
