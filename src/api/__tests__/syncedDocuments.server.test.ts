import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  getDocs,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import { noteSchema, type Note } from '../../../domain/tasting/notes';
import { saveId, saveSchema } from '../../../domain/tasting/saves';
import { toDocument } from '../../../domain/tasting/sync/documents';
import { HOUR } from '../../../domain/time';
import { newCaller, newSignIn, SUBSCRIBER } from '../../../functions/test/callers';
import { clientOf } from '../../../functions/test/rules';
import { syncedDocuments } from '../syncedDocuments';

const note: Note = { drinkName: 'House red', gridId: 'wine', values: {}, createdAt: 1 };
const notesOf = (uid: string, client = clientOf(uid)) => collection(client, 'users', uid, 'notes');
const stored = (changes: object = {}) => ({
  ...toDocument({ id: 'n', updatedAt: 10, body: note }),
  syncedAt: serverTimestamp(),
  ...changes,
});

test('the later write wins whichever arrives first, and a deletion is a write', async () => {
  const remote = syncedDocuments(notesOf((await newCaller('Ana')).uid), noteSchema);
  const newer = { id: 'n', updatedAt: 20, body: { ...note, score: 91 } };
  const deletion = { id: 'n', updatedAt: 30, body: null };
  expect(await remote.push(newer)).toEqual([newer]);
  expect(await remote.push({ id: 'n', updatedAt: 10, body: note })).toEqual([newer]);
  expect(await remote.push({ ...newer, updatedAt: Date.now() + HOUR })).toEqual([]);
  expect(await remote.push(deletion)).toEqual([deletion]);
  expect(await remote.push(newer)).toEqual([deletion]);
});

test('a pull reads only what changed, and fails offline instead of finding nothing', async () => {
  const notes = notesOf((await newCaller('Ana')).uid);
  const remote = syncedDocuments(notes, noteSchema);
  for (const id of ['a', 'b', 'c']) await remote.push({ id, updatedAt: 10, body: note });
  const first = await remote.pull();
  expect(first.versions).toHaveLength(3);
  await remote.push({ id: 'a', updatedAt: 11, body: null });
  expect((await remote.pull(first.cursor)).versions).toEqual([
    { id: 'a', updatedAt: 11, body: null },
  ]);
  await disableNetwork(notes.firestore);
  await expect(remote.pull()).rejects.toMatchObject({ code: 'unavailable' });
});

test('the rules take the largest note that the editor allows', async () => {
  const notes = notesOf((await newCaller('Ana', SUBSCRIBER)).uid);
  for (const answer of ['酒'.repeat(4000), '🍷'.repeat(2000), Array(100).fill('a'.repeat(32)), 5]) {
    const values = Object.fromEntries(
      Array.from({ length: 12 }, (_, i) => [String(i).padStart(40, 'f'), answer]),
    );
    const drink = {
      drinkId: 'd',
      drinkName: '酒'.repeat(200),
      producerName: 'P',
      category: 'sake',
    };
    await assertSucceeds(
      setDoc(
        doc(notes),
        stored({ ...drink, values, vintage: 1999, score: 0, customGrid: 'g'.repeat(6000) }),
      ),
    );
  }
});

test('the rules refuse a malformed note, a flight note and a real deletion', async () => {
  const notes = notesOf((await newCaller('Ana')).uid);
  const faults = [
    { score: 101 },
    { drinkName: '' },
    { extra: 1 },
    { syncedAt: 5 },
    { deleted: true },
    { values: { body: 6 } },
    { values: { a: 1, z: 'x'.repeat(4001) } },
    { values: { a: { b: 1 } } },
    { flight: { id: 'f', slot: 'A', closed: false } },
  ];
  for (const fault of faults) await assertFails(setDoc(doc(notes, 'n'), stored(fault)));
  await assertFails(setDoc(doc(notes, 'flight-1_A'), stored()));
  await assertSucceeds(setDoc(doc(notes, 'n'), stored()));
  await assertFails(deleteDoc(doc(notes, 'n')));
});

test('notes and saves belong to their owner alone, and need an account', async () => {
  const [ana, ben, unchecked] = await Promise.all([
    newCaller('Ana'),
    newCaller('Ben'),
    newSignIn(),
  ]);
  await assertFails(getDocs(notesOf(ana.uid, clientOf(ben.uid))));
  await assertFails(setDoc(doc(notesOf(ana.uid, clientOf(ben.uid))), stored()));
  await assertFails(setDoc(doc(notesOf(unchecked.uid)), stored()));

  const savesAs = (uid: string) =>
    syncedDocuments(collection(clientOf(uid), 'users', ana.uid, 'saves'), saveSchema);
  const body = { kind: 'visited', targetType: 'venue', targetId: 'v-1', at: 1 } as const;
  const save = { id: saveId('venue', 'v-1', 'visited'), updatedAt: 1, body };
  await assertFails(savesAs(ben.uid).push(save));
  expect(await savesAs(ana.uid).push({ ...save, id: 'other' })).toEqual([]);
  expect(await savesAs(ana.uid).push(save)).toEqual([save]);
  await assertFails(savesAs(ben.uid).pull());
});
