import { assertFails } from '@firebase/rules-unit-testing';
import { doc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore';
import { standardFields, type Grid } from '../../../../domain/tasting/grids';
import { DAY } from '../../../../domain/time';
import { newCaller, SUBSCRIBER, type Caller } from '../../../test/callers';
import { clientOf } from '../../../test/rules';
import { settingsRef } from '../../shared/users';

const grid: Grid = {
  id: 'grid-0001',
  name: 'Stouts',
  fields: [{ id: 'field-001', label: 'Roast', type: 'scale' }],
};

test('only the server saves a grid, only for a subscriber, and a lapse keeps it', async () => {
  const ana = await newCaller('Ana', SUBSCRIBER);
  const ref = doc(clientOf(ana.uid), 'users', ana.uid, 'grids', grid.id);
  const lapsed = Date.now() + 400 * DAY;
  await assertFails(setDoc(ref, grid));
  await expect(
    ana.call('saveGrid', { ...grid, fields: [...grid.fields, ...grid.fields] }),
  ).rejects.toThrow('badInput');
  await ana.call('saveGrid', grid);
  await expect(ana.call('saveGrid', { ...grid, name: 'New' }, lapsed)).rejects.toThrow(
    'needsSubscription',
  );
  expect((await getDoc(ref)).data()).toMatchObject(grid);
  await ana.call('deleteGrid', { id: grid.id }, lapsed);
  expect((await getDoc(ref)).exists()).toBe(false);
});

test('voice needs the subscription, the consent and the toggle', async () => {
  const speech = {
    transcript: 'Lime, no oak, high acidity',
    language: 'en' as const,
    fields: standardFields('wine', (id) => id),
  };
  await expect((await newCaller('Ben')).call('suggestFromSpeech', speech)).rejects.toThrow(
    'needsSubscription',
  );
  const ana = await newCaller('Ana', SUBSCRIBER);
  const ask = async (given: boolean, aiVoiceOn: boolean) => {
    await ana.call('setAiConsent', { given });
    await settingsRef(ana.uid).set({ aiVoiceOn }, { merge: true });
    return ana.call('suggestFromSpeech', speech);
  };
  await expect(ask(false, true)).rejects.toThrow('aiOff');
  await expect(ask(true, false)).rejects.toThrow('aiOff');
  expect(await ask(true, true)).toEqual([
    { fieldId: 'aromas', value: ['lime'] },
    { fieldId: 'acidity', value: 4 },
    { fieldId: 'comments', value: speech.transcript },
  ]);
  expect(
    await ana.call('suggestFromSpeech', { ...speech, language: 'de', transcript: 'Mango' }),
  ).toContainEqual({ fieldId: 'aromas', value: ['mango'] });
});

test('a note on a custom grid needs a subscription, though a lapsed one will do', async () => {
  const body = {
    drinkName: 'Ale',
    createdAt: 1,
    gridId: grid.id,
    customGrid: JSON.stringify(grid),
    values: {},
  };
  const synced = { ...body, version: 1, deleted: false, updatedAt: 1, syncedAt: serverTimestamp() };
  const alone = ({ uid }: Caller) => setDoc(doc(clientOf(uid), `users/${uid}/notes/one`), synced);
  const inFlight = (taster: Caller) =>
    taster.call('saveFlightNote', { flightId: 'flight-0001', slot: 'A', updatedAt: 1, body });

  const free = await newCaller('Ben');
  await assertFails(alone(free));
  await expect(inFlight(free)).rejects.toThrow('needsSubscription');
  const lapsed = await newCaller('Ana', { ...SUBSCRIBER, premiumUntil: 1 });
  await Promise.all([alone(lapsed), inFlight(lapsed)]);
});
