import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import type { AnyRecord } from '../../../../domain/catalogue/packs/catalogues';
import type { ListingType } from '../../../../domain/curation/calls';
import { fieldsOf, type Fields } from '../../../../domain/curation/fields';
import { MAX_TEAM_SIZE } from '../../../../domain/curation/team';
import { MODERATOR, newCaller, type Caller } from '../../../test/callers';
import { clientOf } from '../../../test/rules';
import { readRecord } from '../../catalogue/saveRecord';
import { db } from '../../shared/firebase';
import { giveSeat } from '../team';
import { claim, claimedEstate, newEstate, refused, SEASONAL_HOURS } from './support';

let owner: Caller, colleague: Caller, rival: Caller, moderator: Caller;
beforeAll(async () => {
  [owner, colleague, rival, moderator] = await Promise.all([
    newCaller('Owner'),
    newCaller('Colleague'),
    newCaller('Rival'),
    newCaller('Moderator', MODERATOR),
  ]);
});

const edit = (
  editor: Caller,
  type: ListingType,
  record: AnyRecord,
  changes: Fields,
  now?: number,
) => editor.call('saveListing', { type, id: record.id, changes, seen: fieldsOf(record) }, now);
const add = (editor: Caller, type: ListingType, changes: Fields, id: string = randomUUID()) =>
  editor.call('saveListing', { type, id, changes, seen: {} });
const teamOf = async (producerId: string, reader = owner) =>
  (await reader.call('listTeam', { producerId })).map(({ name }) => name);

describe('a claim', () => {
  it('gives no right until it is approved, and can be made again after a rejection', async () => {
    const { producer } = await newEstate();
    const rename = () => edit(owner, 'producer', producer, { name: 'Großbach' });
    const id = await claim(owner, producer.id);
    await refused(rename(), 'curation.errors.notOnTeam');
    await refused(claim(owner, producer.id), 'curation.errors.alreadyClaimed');
    await moderator.call('decideClaim', { id, verdict: 'rejected' });
    await refused(rename(), 'curation.errors.notOnTeam');

    await moderator.call('decideClaim', {
      id: await claim(owner, producer.id),
      verdict: 'approved',
    });
    await rename();
    expect(await readRecord('producer', producer.id)).toEqual({
      ...producer,
      name: 'Großbach',
      source: ['starter', 'producer'],
      updatedAt: expect.any(Number),
    });
  });

  it('joins the present team, or replaces it if the moderator says so', async () => {
    const { producerId } = await claimedEstate(owner, moderator);
    await moderator.call('decideClaim', {
      id: await claim(colleague, producerId),
      verdict: 'approved',
    });
    expect(await teamOf(producerId)).toEqual(['Owner', 'Colleague']);
    await moderator.call('decideClaim', {
      id: await claim(rival, producerId),
      verdict: 'approved',
      replaceTeam: true,
    });
    expect(await teamOf(producerId, moderator)).toEqual(['Rival']);
  });
});

describe('an edit', () => {
  it('is refused for another producer, whatever producer it names', async () => {
    const { producerId, producer, drink, venue } = await claimedEstate(owner, moderator);
    const theirs = await claimedEstate(rival, moderator);
    for (const attempt of [
      () => edit(rival, 'producer', producer, { name: 'Mine' }),
      () => edit(rival, 'drink', drink, { producerId: theirs.producerId }),
      () => edit(rival, 'venue', venue, { hours: null }),
      () => edit(moderator, 'venue', venue, { hours: null }),
      () => add(rival, 'drink', { producerId, name: 'Vinegar', category: 'wine' }),
    ])
      await refused(attempt(), 'curation.errors.notOnTeam');
    await refused(edit(rival, 'drink', theirs.drink, { producerId }), 'common.errors.notAllowed');
    expect(await readRecord('venue', venue.id)).toEqual(venue);
  });

  it('takes only valid values of the fields of its type', async () => {
    const { producerId, venue } = await claimedEstate(owner, moderator);
    for (const changes of [
      { featured: true },
      { source: ['moderator'] },
      { timeZone: 'Asia/Tokyo' },
      { abv: 5 },
      { name: null },
      { name: 'Two\nlines' },
      { website: 'javascript:alert(1)' },
      { position: { lat: 91, lng: 0 } },
      { hours: { spans: [{ day: 7, open: '10:00', close: '11:00' }] } },
    ])
      await refused(edit(owner, 'venue', venue, changes as Fields), 'common.errors.badInput');
    await refused(edit(owner, 'venue', venue, { regionId: 'atlantis' }), 'common.errors.notFound');
    await refused(add(owner, 'venue', { producerId, name: 'Nowhere' }), 'common.errors.badInput');
    await refused(
      add(owner, 'producer', { name: 'Second', kind: 'winery', regionId: 'mosel' }),
      'common.errors.badInput',
    );
    await refused(
      add(owner, 'drink', { producerId, name: 'Sekt', category: 'wine' }, 'imported1'),
      'common.errors.badInput',
    );
  });

  it('moves a venue into its new time zone and leaves its hours alone', async () => {
    const { venue } = await claimedEstate(owner, moderator);
    await edit(owner, 'venue', venue, { position: { lat: 41.16, lng: -7.79 }, regionId: 'douro' });
    const moved = await readRecord('venue', venue.id);
    expect(moved).toMatchObject({
      lat: 41.16,
      timeZone: 'Europe/Lisbon',
      country: 'PT',
      hours: SEASONAL_HOURS,
      hoursSupplied: venue.hoursSupplied,
    });
    expect(moved).not.toHaveProperty('approximate');
  });

  it('dates new hours, and never overwrites a closure that its editor has not seen', async () => {
    const { venue } = await claimedEstate(owner, moderator);
    const hours = { ...SEASONAL_HOURS, closures: [{ from: '2031-09-20', to: '2031-10-03' }] };
    const now = Date.now();
    await edit(owner, 'venue', venue, { hours }, now);
    await edit(owner, 'venue', venue, { hours }, now + 5);
    await refused(
      edit(owner, 'venue', venue, { hours: { ...SEASONAL_HOURS, byAppointment: true } }),
      'curation.errors.changedMeanwhile',
    );
    await edit(owner, 'venue', venue, { phone: '+49 6507 5550' });
    const saved = await readRecord('venue', venue.id);
    expect(saved).toMatchObject({
      hours,
      hoursSupplied: { by: 'producer', at: now },
      phone: '+49 6507 5550',
    });

    await edit(owner, 'venue', saved!, { hours: null });
    expect(Object.keys((await readRecord('venue', venue.id))!).join()).not.toContain('hours');
  });

  it('adds a drink once, and retires and restores one without deleting it', async () => {
    const { producerId, drink } = await claimedEstate(owner, moderator);
    const id = randomUUID();
    const sekt: Fields = { producerId, name: 'Sekt', category: 'wine' };
    await add(owner, 'drink', sekt, id);
    await add(owner, 'drink', sekt, id);
    expect(await readRecord('drink', id)).toMatchObject({
      ...sekt,
      regionId: 'mosel',
      country: 'DE',
      source: ['producer'],
    });
    await refused(
      add(owner, 'drink', { ...sekt, name: 'SPATLESE' }),
      'curation.errors.alreadyListed',
    );

    await edit(owner, 'drink', drink, { retired: true });
    expect(await readRecord('drink', drink.id)).toMatchObject({ name: 'Spätlese', retired: true });
    await edit(owner, 'drink', { ...drink, retired: true }, { retired: false });
    expect(await readRecord('drink', drink.id)).not.toHaveProperty('retired');
  });
});

describe('a team', () => {
  it('grows by friend code, and a removed member loses the right at once', async () => {
    const { producerId, drink } = await claimedEstate(owner, moderator);
    await owner.call('addTeammate', { producerId, code: colleague.friendCode });
    await colleague.call('addTeammate', { producerId, code: owner.friendCode });
    await edit(colleague, 'drink', drink, { abv: 9 });
    await refused(
      colleague.call('removeTeammate', { producerId, userId: owner.uid }),
      'common.errors.notAllowed',
    );
    await owner.call('removeTeammate', { producerId, userId: colleague.uid });
    await refused(edit(colleague, 'drink', drink, { style: 'Sweet' }), 'curation.errors.notOnTeam');
    expect(await teamOf(producerId)).toEqual(['Owner']);
  });

  it('is closed to outsiders, to people who block, and when full', async () => {
    const { producerId } = await claimedEstate(owner, moderator);
    await refused(teamOf(producerId, rival), 'curation.errors.notOnTeam');
    await refused(
      rival.call('addTeammate', { producerId, code: colleague.friendCode }),
      'curation.errors.notOnTeam',
    );
    await refused(
      rival.call('removeTeammate', { producerId, userId: owner.uid }),
      'curation.errors.notOnTeam',
    );

    await rival.call('blockUser', { userId: owner.uid });
    await refused(
      owner.call('addTeammate', { producerId, code: rival.friendCode }),
      'friends.errors.unknownCode',
    );

    await db.runTransaction(async (transaction) => {
      const others = Array.from({ length: MAX_TEAM_SIZE - 2 }, () => randomUUID());
      for (const uid of [rival.uid, ...others])
        giveSeat(transaction, uid, { producerId, isOwner: false, since: Date.now() });
    });
    expect(await teamOf(producerId)).toEqual(['Owner', '']);
    await refused(
      owner.call('addTeammate', { producerId, code: colleague.friendCode }),
      'curation.errors.teamFull',
    );
  });

  it('cannot be joined, listed or used by a write from a phone', async () => {
    const { producerId } = await claimedEstate(owner, moderator);
    const [own, other] = [clientOf(owner.uid), clientOf(rival.uid)];
    const seatOf = (uid: string) => `users/${uid}/producerSeats/${producerId}`;
    const seat = await assertSucceeds(getDoc(doc(own, seatOf(owner.uid))));
    await assertFails(getDoc(doc(other, seatOf(owner.uid))));
    await assertFails(getDocs(collectionGroup(other, 'producerSeats')));
    await assertFails(setDoc(doc(other, seatOf(rival.uid)), seat.data()!));
    await assertFails(deleteDoc(doc(own, seatOf(owner.uid))));
    await assertFails(updateDoc(doc(own, 'producers', producerId), { name: 'Direct' }));
  });
});
