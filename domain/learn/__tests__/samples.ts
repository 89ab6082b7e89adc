import type { Question } from '../questions';

export const RIGHT = 1;
export const WRONG = 0;

export const makeQuestion = (number: number, fields: Partial<Question> = {}): Question => ({
  id: `secret-${number}`,
  topic: 'grapes',
  category: 'wine',
  kind: 'fact',
  level: 1,
  correctIndex: RIGHT,
  wording: {
    en: {
      text: `Question ${number}?`,
      options: ['Red', 'White', 'Pink'],
      explanation: 'The secret.',
    },
  },
  ...fields,
});
