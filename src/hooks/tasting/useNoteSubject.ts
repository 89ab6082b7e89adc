import { useState } from 'react';
import { glassFacts, glassOf } from '../../../domain/tasting/flights';
import {
  blankForm,
  changesNote,
  formOf,
  pouredFrom,
  type Draft,
  type NoteForm,
} from '../../../domain/tasting/noteForm';
import { pouredOf, type Note, type Poured } from '../../../domain/tasting/notes';
import { useCatalogue } from '../../context/CatalogueContext';
import { newId } from '../../platform/ids';
import type { Remote } from '../common/remote';
import { useDrafts } from './useDrafts';
import { useFlight } from './useFlights';
import { useNotes } from './useNotes';

export interface NoteSubject extends Pick<Draft, 'startedFrom'> {
  noteId: string;
  saved?: Note;
  waiting: boolean;
  /** What a flight decides of its note. It changes on Reveal and on closing. */
  glass?: Poured & Pick<Note, 'flight'>;
  untouched: NoteForm;
  draft?: NoteForm;
}

/** Works out what the editor opens on: a saved note, a draft, a flight's glass or a new note. */
export function useNoteSubject(asked: { noteId?: string; drinkId?: string }): Remote<NoteSubject> {
  const notes = useNotes();
  const { drafts, loaded } = useDrafts();
  const { tables } = useCatalogue();
  const startedFrom = asked.noteId ? undefined : (asked.drinkId ?? '');

  const [noteId, setNoteId] = useState(asked.noteId);
  if (!noteId && loaded)
    setNoteId(Object.keys(drafts).find((id) => drafts[id]?.startedFrom === startedFrom) ?? newId());

  const entry = notes?.find(({ id }) => id === noteId);
  const saved = entry?.body;
  const place = noteId && (!saved || saved.flight) ? glassOf(noteId) : undefined;
  const flight = useFlight(place?.flightId);
  const { retry } = flight;
  if (!notes || !loaded || !noteId) return { status: 'loading', retry };

  const draft = drafts[noteId];
  const lastKnown = saved ?? draft?.form.picked;
  let glass: NoteSubject['glass'];
  if (place && flight.value) glass = glassFacts(flight.value, place.slot);
  else if (place && flight.status !== 'ready') {
    if (!lastKnown) return flight;
    const closed = saved?.flight?.closed ?? false;
    glass = { ...pouredOf(lastKnown), flight: { id: place.flightId, slot: place.slot, closed } };
  }

  const drink = asked.drinkId ? tables?.summary('drink', asked.drinkId) : undefined;
  const usual = notes[0]?.body.category ?? 'wine';
  const value: NoteSubject = {
    noteId,
    saved,
    waiting: entry?.waiting ?? false,
    glass,
    untouched: saved ? formOf(saved) : blankForm(glass ?? (drink && pouredFrom(drink)), usual),
    draft: draft && (!saved || changesNote(draft.form, saved)) ? draft.form : undefined,
    startedFrom: saved ? undefined : (draft?.startedFrom ?? startedFrom),
  };
  return { status: 'ready', value, stale: false, retry };
}
