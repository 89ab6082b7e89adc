import { randomUUID } from 'node:crypto';
import { assertFails } from '@firebase/rules-unit-testing';
import { Transaction } from 'firebase-admin/firestore';
import { doc, getDoc, updateDoc } from 'firebase/firestore';
import { slotResults, type Flight } from '../../../../domain/tasting/flights';
import type { Note, Poured } from '../../../../domain/tasting/notes';
import { newCaller, type Caller } from '../../../test/callers';
import { clientOf } from '../../../test/rules';
import { tasting } from '..';
import { userRef } from '../../shared/users';
import { flights, secretRef } from '../flightStore';

const drinks: Poured[] = [
  {
    drinkId: 'secret-1',
    drinkName: 'Secret Riesling',
    producerName: 'Secret Hill',
    category: 'wine',
  },
  { drinkName: 'Secret stout' },
];

async function table(blind: boolean) {
  const [host, guest] = await Promise.all([newCaller('Ana'), newCaller('Ben')]);
  const flightId = randomUUID();
  const plan = { flightId, name: 'Friday', blind, drinks };
  await host.call('createFlight', plan);
  const read = async () => (await flights.doc(flightId).get()).data() as Flight;
  const { code } = await read();
  await guest.call('joinFlight', { code });
  const write = (who: Caller, slot: string, score: number, updatedAt = 10) =>
    who.call('saveFlightNote', {
      flightId,
      slot,
      updatedAt,
      body: {
        drinkName: slot,
        gridId: 'wine',
        values: {},
        createdAt: 1,
        score,
        flight: { id: flightId, slot, closed: false },
      },
    });
  return { host, guest, flightId, code, plan, read, write };
}

const notesOf = async ({ uid }: Caller) =>
  (await userRef(uid).collection('notes').orderBy('score').get()).docs.map(
    (note) => note.data() as Note,
  );

test('nothing a guest can read or is told names a drink before Reveal', async () => {
  const { host, guest, flightId, code, write } = await table(true);
  await write(host, 'A', 77);
  const flight = (await getDoc(doc(clientOf(guest.uid), 'flights', flightId))).data() as Flight;
  const seen = [
    flight,
    await guest.call('previewFlight', { code }),
    await write(guest, 'A', 90),
    await notesOf(guest),
    await guest.call('exportMyData', {}),
  ];
  expect(JSON.stringify(seen)).not.toMatch(/secret/i);
  expect(flight.category).toBeUndefined();
  expect(slotResults(flight)[0]?.writers).toEqual([{ uid: host.uid, name: 'Ana', score: null }]);
  for (const { uid } of [host, guest])
    await assertFails(getDoc(doc(clientOf(uid), 'flightSecrets', flightId)));
  await expect(guest.call('listFlightBottles', { flightId })).rejects.toThrow('notAllowed');
  await expect(guest.call('revealFlight', { flightId, order: [0, 1] })).rejects.toThrow(
    'notAllowed',
  );
  await expect(host.call('closeFlight', { flightId })).rejects.toThrow('notAllowed');
  await assertFails(updateDoc(doc(clientOf(host.uid), 'flights', flightId), { state: 'revealed' }));
  await assertFails(getDoc(doc(clientOf((await newCaller('Cy')).uid), 'flights', flightId)));
});

test('Reveal links notes to the bottles as the host found them, and shows the scores', async () => {
  const { host, guest, flightId, plan, read, write } = await table(true);
  await write(host, 'B', 80);
  await write(guest, 'B', 91);
  await expect(host.call('revealFlight', { flightId, order: [0, 0] })).rejects.toThrow('badInput');
  await host.call('revealFlight', { flightId, order: [1, 0] });
  await host.call('revealFlight', { flightId, order: [0, 1] });
  await host.call('createFlight', plan);
  expect(slotResults(await read())[1]).toMatchObject({ drink: drinks[0], average: 85.5 });
  await write(guest, 'A', 95);
  expect(await notesOf(guest)).toMatchObject([{ ...drinks[0], updatedAt: 10 }, drinks[1]]);
});

test('a closed flight keeps its notes as they were, and late ones become personal', async () => {
  const { host, guest, flightId, code, read, write } = await table(false);
  await write(guest, 'A', 70);
  await expect(guest.call('closeFlight', { flightId })).rejects.toThrow('notAllowed');
  await host.call('closeFlight', { flightId });
  await write(guest, 'A', 80, 20);
  await write(guest, 'A', 80, 20);
  await write(guest, 'B', 90);
  expect(
    (await notesOf(guest)).map(({ score, drinkName, flight }) => [
      score,
      drinkName,
      flight?.closed,
    ]),
  ).toEqual([
    [70, 'Secret Riesling', true],
    [80, 'Secret Riesling', undefined],
    [90, 'Secret stout', undefined],
  ]);
  expect((await read()).tasters[guest.uid]?.marks).toEqual({ A: 70 });
  await expect((await newCaller('Cy')).call('joinFlight', { code })).rejects.toThrow(
    'flightClosed',
  );
});

test('an older version never replaces a newer, and a deletion leaves the mat', async () => {
  const { guest, flightId, read, write } = await table(false);
  await write(guest, 'A', 88, 20);
  expect(await write(guest, 'A', 50, 10)).toMatchObject([{ updatedAt: 20, body: { score: 88 } }]);
  await guest.call('saveFlightNote', { flightId, slot: 'A', updatedAt: 30, body: null });
  await tasting.onRename?.(guest.uid, 'Benno');
  expect((await read()).tasters[guest.uid]).toEqual({ name: 'Benno', marks: {} });
});

test.each(['host', 'guest'] as const)(
  'a block by the %s puts the guest out for good, with their notes',
  async (by) => {
    const { host, guest, code, read, write } = await table(true);
    await write(guest, 'A', 70);
    await (by === 'host'
      ? host.call('blockUser', { userId: guest.uid })
      : guest.call('blockUser', { userId: host.uid }));
    await write(guest, 'B', 80);
    expect(JSON.stringify(await read())).not.toContain(guest.uid);
    expect((await notesOf(guest)).map(({ score, flight }) => [score, flight])).toEqual([
      [70, undefined],
      [80, undefined],
    ]);
    await expect(guest.call('joinFlight', { code })).rejects.toThrow('flightNotFound');
    await expect(guest.call('previewFlight', { code })).rejects.toThrow('flightNotFound');
  },
);

test('a deleted guest leaves no trace, and a deleted host takes the flight but not its notes', async () => {
  const { host, guest, flightId, code, read, write } = await table(true);
  const other = await newCaller('Cy');
  await other.call('joinFlight', { code });
  for (const who of [host, guest, other]) await write(who, 'A', 70);
  await other.call('deleteAccount', {});
  expect(JSON.stringify(await read())).not.toContain(other.uid);
  await host.call('deleteAccount', {});
  expect([await read(), (await secretRef(flightId).get()).data(), await notesOf(host)]).toEqual([
    undefined,
    undefined,
    [],
  ]);
  const { notes } = JSON.parse((await guest.call('exportMyData', {})).json);
  expect(notes).toMatchObject([{ drinkName: 'Friday · A', score: 70 }]);
  expect(notes[0].flight).toBeUndefined();
});

test('an edit that changes nothing on the mat does not write the flight', async () => {
  const { guest, flightId, write } = await table(true);
  await write(guest, 'A', 80);
  const update = jest.spyOn(Transaction.prototype, 'update');
  await write(guest, 'A', 90, 11);
  await write(guest, 'B', 70);
  expect(update.mock.calls.map(([ref]) => ref.id)).toEqual([flightId]);
  update.mockRestore();
});

test('a guest who leaves and comes back has their notes revealed and counted', async () => {
  const { host, guest, flightId, code, read, write } = await table(true);
  await write(guest, 'A', 90);
  await guest.call('leaveFlight', { flightId });
  await guest.call('joinFlight', { code });
  expect((await read()).tasters[guest.uid]?.marks).toEqual({ A: null });
  await host.call('revealFlight', { flightId, order: [0, 1] });
  expect((await read()).tasters[guest.uid]?.marks).toEqual({ A: 90 });
  expect(await notesOf(guest)).toMatchObject([{ drinkName: 'Secret Riesling' }]);
});
