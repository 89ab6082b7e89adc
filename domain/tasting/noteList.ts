import type { Category } from '../catalogue/kinds';
import { foldText } from '../text';
import type { Note } from './notes';
import type { Entry } from './sync/types';

export type NoteEntry = Entry<Note> & { body: Note };

export const newestFirst = (entries: Iterable<Entry<Note>>) =>
  [...entries]
    .filter((entry): entry is NoteEntry => entry.body !== null)
    .sort((a, b) => b.body.createdAt - a.body.createdAt);

function comparable(text: string): string {
  const folded = foldText(text);
  return folded.indexOf("'") < 0 ? folded : folded.replace(/'/g, '');
}

/** In the user's language. */
interface Names {
  aroma(id: string): string;
  category(category: Category): string;
}

function searchableTexts(notes: NoteEntry[], nameOf: Names): string[] {
  // Translating is slow, and thousands of notes share a few hundred names.
  const names: Record<string, string> = Object.create(null);
  return notes.map(({ body: { drinkName, producerName = '', vintage = '', category, values } }) => {
    let text = drinkName + ' ' + producerName + ' ' + vintage;
    if (category) text += ' ' + (names[category] ??= nameOf.category(category));
    // Plain loops, since Hermes pays dearly for each callback and iterator step.
    for (const field in values) {
      const answer = values[field];
      if (typeof answer === 'string') text += ' ' + answer;
      else if (Array.isArray(answer))
        for (let at = 0; at < answer.length; at++)
          text += ' ' + (names[answer[at]!] ??= nameOf.aroma(answer[at]!));
    }
    return comparable(text);
  });
}

/** Finds the notes that hold every word typed. Nothing is prepared until the first search. */
export function noteSearch(notes: NoteEntry[], nameOf: Names) {
  let prepared: string[] | undefined;
  return (query: string): NoteEntry[] => {
    const [first, ...others] = comparable(query)
      .split(/[\s,、]+/)
      .filter(Boolean);
    if (!first) return notes;
    const texts = (prepared ??= searchableTexts(notes, nameOf));
    const hasOthers = (text: string) => others.every((word) => text.includes(word));
    const found: NoteEntry[] = [];
    for (let at = 0; at < texts.length; at++) {
      const text = texts[at]!;
      if (text.indexOf(first) >= 0 && (others.length === 0 || hasOthers(text)))
        found.push(notes[at]!);
    }
    return found;
  };
}
