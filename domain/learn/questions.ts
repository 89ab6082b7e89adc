import { z } from 'zod';
import { CATEGORIES } from '../catalogue/kinds';
import { LANGUAGES, type Language } from '../languages';

/** The version of every document that Learn stores. */
export const LEARN_FORMAT = 1;

export const TOPICS = ['grapes', 'regions', 'styles', 'production'] as const;
export type Topic = (typeof TOPICS)[number];
export const MAX_OPTIONS = 4;

export type Translated<Value> = { en: Value } & Partial<Record<Language, Value>>;

export const inLanguage = <Value>(translated: Translated<Value>, language: string): Value =>
  translated[language as Language] ?? translated.en;

const line = (longest: number) => z.string().trim().min(1).max(longest);
const wordingSchema = z.strictObject({
  text: line(500),
  options: z
    .array(line(120))
    .min(2)
    .max(MAX_OPTIONS)
    .refine((options) => new Set(options).size === options.length, 'Two options are the same.'),
  explanation: line(600),
});
type Wording = z.infer<typeof wordingSchema>;

export const questionSchema = z
  .strictObject({
    id: z.string().regex(/^[a-z0-9][a-z0-9-]{0,99}$/),
    topic: z.enum(TOPICS),
    category: z.enum(CATEGORIES),
    kind: z.enum(['fact', 'blind', 'fun']),
    level: z.literal([1, 2, 3]),
    correctIndex: z.int().nonnegative(),
    wording: z
      .object({ en: wordingSchema })
      .catchall(wordingSchema)
      .refine(
        (wording) => Object.keys(wording).every((code) => LANGUAGES.includes(code as Language)),
        'The app does not speak one of these languages.',
      ),
  })
  .refine(
    ({ correctIndex, wording }) => correctIndex < wording.en.options.length,
    'correctIndex is past the last option.',
  )
  .refine(
    ({ wording }) =>
      Object.values(wording).every(({ options }) => options.length === wording.en.options.length),
    'A translation needs the same options as the English, in the same order.',
  );
export type Question = z.infer<typeof questionSchema>;

/** A file in `content/questions`. */
export const questionFileSchema = z.strictObject({
  version: z.literal(LEARN_FORMAT),
  origin: line(100),
  questions: z.array(questionSchema),
});

/** All that a phone may know of a question before answering it. */
export interface Asked extends Pick<Question, 'id' | 'topic' | 'kind'> {
  wording: Translated<Omit<Wording, 'explanation'>>;
}

export interface Solution {
  correctIndex: number;
  explanation: Translated<string>;
}

function fromWording<Value>({ wording }: Question, pick: (wording: Wording) => Value) {
  const entries = Object.entries(wording).map(([language, words]) => [language, pick(words)]);
  return Object.fromEntries(entries) as Translated<Value>;
}

/** The category stays behind too: it would give away many a blind tasting. */
export const withoutSolution = (question: Question): Asked => ({
  id: question.id,
  topic: question.topic,
  kind: question.kind,
  wording: fromWording(question, ({ text, options }) => ({ text, options })),
});

export const solutionOf = (question: Question): Solution => ({
  correctIndex: question.correctIndex,
  explanation: fromWording(question, ({ explanation }) => explanation),
});
