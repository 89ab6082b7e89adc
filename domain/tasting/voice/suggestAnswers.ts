import type { Suggestion } from '../calls';
import { TRAITS, type GridField } from '../grids';
import { NOTE_LIMITS, type Answer } from '../notes';
import { aromasIn, levelsIn } from './understand';
import { Vocabulary } from './vocabulary';

/** A custom scale is heard by its label, and by a trait's other words if the label is one. */
function traitOf({ id, label }: GridField, vocabulary: Vocabulary): string {
  if (TRAITS.some((trait) => trait === id)) return id;
  vocabulary.add([label], { is: 'trait', id });
  const [term] = vocabulary.read(label);
  return term?.is === 'trait' ? term.id : id;
}

export const fieldForWords = (fields: GridField[]) =>
  fields.filter(({ type }) => type === 'text').pop();

/** The first aroma field gets the aromas, and the last text field the words themselves. */
export function suggestAnswers(
  transcript: string,
  fields: GridField[],
  translation: unknown,
): Suggestion[] {
  const vocabulary = new Vocabulary(translation);
  const traits = new Map(
    fields
      .filter(({ type }) => type === 'scale')
      .map((field) => [field, traitOf(field, vocabulary)]),
  );
  const terms = vocabulary.read(transcript);
  const levels = levelsIn(terms);
  const aromas = aromasIn(terms).slice(0, NOTE_LIMITS.aromas);

  const answerFor = (field: GridField): Answer | undefined => {
    if (field === fields.find(({ type }) => type === 'aroma'))
      return aromas.length ? aromas : undefined;
    if (field === fieldForWords(fields)) return transcript;
    return levels.get(traits.get(field) ?? '');
  };
  return fields.flatMap((field) => {
    const value = answerFor(field);
    return value === undefined ? [] : [{ fieldId: field.id, value }];
  });
}

/** A kept suggestion adds to what was typed or tapped; only a level is replaced. */
export function withSuggestion(present: Answer | undefined, suggested: Answer): Answer {
  if (Array.isArray(present) && Array.isArray(suggested))
    return [...new Set([...present, ...suggested])];
  if (typeof present === 'string' && present.trim()) return `${present}\n${suggested}`;
  return suggested;
}
