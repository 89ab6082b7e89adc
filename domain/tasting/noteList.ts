import { foldText } from '../text';
import type { Note } from './notes';
import type { Entry } from './sync/types';

export type NoteEntry = Entry<Note> & { body: Note };

export const newestFirst = (entries: Iterable<Entry<Note>>) =>
  [...entries]
    .filter((entry): entry is NoteEntry => entry.body !== null)
    .sort((a, b) => b.body.createdAt - a.body.createdAt);

/**
 * Finds the notes that hold every word typed. `nameOf` gives an aroma's or a category's name in
 * the user's language. A note's text is folded once, when first searched.
 */
export function noteSearch(nameOf: { aroma(id: string): string; category(id: string): string }) {
  const folded = new WeakMap<Note, string>();

  function textOf(note: Note): string {
    let text = folded.get(note);
    if (text === undefined) {
      const { drinkName, producerName, vintage, category, values } = note;
      const parts = [drinkName, producerName, vintage, category && nameOf.category(category)];
      for (const answer of Object.values(values)) {
        if (Array.isArray(answer)) parts.push(...answer.map(nameOf.aroma));
        else if (typeof answer === 'string') parts.push(answer);
      }
      text = comparable(parts.join(' '));
      folded.set(note, text);
    }
    return text;
  }

  return (notes: NoteEntry[], query: string): NoteEntry[] => {
    const words = comparable(query)
      .split(/[\s,、]+/)
      .filter(Boolean);
    if (words.length === 0) return notes;
    return notes.filter(({ body }) => {
      const text = textOf(body);
      return words.every((word) => text.includes(word));
    });
  };
}

const comparable = (text: string) => foldText(text).replace(/'/g, '');
