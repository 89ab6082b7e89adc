import { randomUUID } from 'node:crypto';
import { FLIGHT_LIMITS, flightNoteId, type Flight } from '../../../../domain/tasting/flights';
import { newCaller, type Caller } from '../../../test/callers';
import { flights, noteRef } from '../flightStore';

test('a full table joins at once, and saves at once while the host reveals', async () => {
  const host = await newCaller('Ana');
  const guests = await Promise.all(
    Array.from({ length: FLIGHT_LIMITS.tasters }, () => newCaller('Ben')),
  );
  const flightId = randomUUID();
  const read = async () => (await flights.doc(flightId).get()).data() as Flight;
  await host.call('createFlight', {
    flightId,
    name: 'Class',
    blind: true,
    drinks: [{ drinkName: 'Stout' }],
  });
  const { code } = await read();

  const joins = await Promise.allSettled(guests.map((guest) => guest.call('joinFlight', { code })));
  expect(joins.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { reason: 'tasting.errors.flightFull' } },
  ]);

  const seated = guests.filter((_, index) => joins[index]?.status === 'fulfilled');
  const flight = { id: flightId, slot: 'A', closed: false };
  const body = { drinkName: 'A', gridId: 'beer', values: {}, createdAt: 1, score: 90, flight };
  const save = (guest: Caller) =>
    guest.call('saveFlightNote', { flightId, slot: 'A', updatedAt: 1, body });
  await Promise.all([
    ...seated.slice(0, 20).map(save),
    host.call('revealFlight', { flightId, order: [0] }),
    ...seated.slice(20).map(save),
  ]);

  const { memberIds, tasters } = await read();
  expect(memberIds).toHaveLength(FLIGHT_LIMITS.tasters);
  for (const { uid } of seated) {
    expect(tasters[uid]?.marks).toEqual({ A: 90 });
    expect((await noteRef(uid, flightNoteId(flightId, 'A')).get()).get('drinkName')).toBe('Stout');
  }
});
