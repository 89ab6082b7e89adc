import { z } from 'zod';
import type { Category } from '../catalogue/kinds';
import type { Summary } from '../catalogue/tables';
import { categoryOfGrid, type FieldType, type GridField } from './grids';
import {
  noteSchema,
  pouredOf,
  pouredSchema,
  scoreSchema,
  vintageSchema,
  type Answer,
  type Note,
  type Poured,
} from './notes';

export type Answers = Note['values'];

/** The editor as typed, valid or not. */
const typedSchema = z.object({
  /** A catalogue drink or a flight's glass. Without one, `drinkName` is the drink. */
  picked: pouredSchema.nullable(),
  drinkName: z.string(),
  vintage: z.string(),
  score: z.string(),
  gridId: z.string(),
  customGrid: z.string(),
  values: z.record(z.string(), z.union([z.number(), z.string(), z.array(z.string())])),
});
export type NoteForm = z.infer<typeof typedSchema>;

export const draftSchema = z.object({
  form: typedSchema,
  /** Of a new single note: the drink whose page started it, or '' for none. */
  startedFrom: z.string().optional(),
});
export type Draft = z.infer<typeof draftSchema>;

/** Blank or digits, which a Japanese keyboard may type at full width. */
const optionalNumber = (schema: z.ZodNumber) =>
  z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(/^\d*$/)
    .transform((digits) => (digits ? Number(digits) : undefined))
    .pipe(schema.optional());

export const noteFormSchema = typedSchema
  .extend({
    vintage: optionalNumber(vintageSchema),
    score: optionalNumber(scoreSchema),
    values: noteSchema.shape.values,
  })
  .refine(({ picked, drinkName }) => pouredSchema.safeParse(picked ?? { drinkName }).success, {
    path: ['drinkName'],
    when: () => true,
  });
export type CheckedForm = z.output<typeof noteFormSchema>;

export const pouredFrom = ({ id, name, producerName, categories }: Summary): Poured => ({
  drinkId: id,
  drinkName: name,
  producerName,
  category: categories[0],
});

export const blankForm = (drink: Poured | undefined, usual: Category): NoteForm => ({
  picked: drink ? pouredOf(drink) : null,
  drinkName: '',
  vintage: '',
  score: '',
  gridId: drink?.category ?? usual,
  customGrid: '',
  values: {},
});

export function formOf(note: Note): NoteForm {
  const picked = note.drinkId || note.flight ? pouredOf(note) : null;
  return {
    picked,
    drinkName: picked ? '' : note.drinkName,
    vintage: String(note.vintage ?? ''),
    score: String(note.score ?? ''),
    gridId: note.gridId,
    customGrid: note.customGrid ?? '',
    values: note.values,
  };
}

export function noteOf(form: CheckedForm, createdAt: number): Note {
  const { picked, drinkName, customGrid, ...rest } = form;
  return {
    ...(picked ?? { drinkName: drinkName.trim(), category: categoryOfGrid(form.gridId) }),
    ...rest,
    customGrid: customGrid || undefined,
    createdAt,
  };
}

/** False for the draft that is left behind when the app is killed just after saving it. */
export function changesNote(draft: NoteForm, saved: Note): boolean {
  const checked = noteFormSchema.safeParse(draft).data;
  const asText = (note: Note) => {
    const { values, ...rest } = formOf(note);
    return JSON.stringify([rest, Object.entries(values).sort()]);
  };
  const glass = saved.flight && { ...pouredOf(saved), flight: saved.flight };
  return !checked || asText({ ...noteOf(checked, saved.createdAt), ...glass }) !== asText(saved);
}

/** An emptied answer is taken out. */
export function withAnswer(answers: Answers, fieldId: string, answer: Answer | undefined): Answers {
  const { [fieldId]: _before, ...others } = answers;
  const given = typeof answer === 'number' || (answer !== undefined && answer.length > 0);
  return given ? { ...answers, [fieldId]: answer } : others;
}

const typeOf = (answer: Answer): FieldType =>
  typeof answer === 'number' ? 'scale' : typeof answer === 'string' ? 'text' : 'aroma';

/** The answers that have a place among these fields, and whether any has none. */
export function carryOver(answers: Answers, fields: GridField[]) {
  const kept = Object.entries(answers).filter(([fieldId, answer]) =>
    fields.some(({ id, type }) => id === fieldId && type === typeOf(answer)),
  );
  return { kept: Object.fromEntries(kept), loses: kept.length < Object.keys(answers).length };
}
