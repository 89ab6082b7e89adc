import { randomUUID } from 'node:crypto';
import type { Reason } from '../../../../domain/calls/refusal';
import type { Drink, Producer, Region, Venue } from '../../../../domain/catalogue/records';
import type { Hours } from '../../../../domain/near_me/hours';
import type { Caller } from '../../../test/callers';
import { recordRef } from '../../catalogue/saveRecord';
import { db } from '../../shared/firebase';

export const SEASONAL_HOURS: Hours = {
  spans: [
    { day: 6, open: '10:00', close: '18:00', season: { from: '04-01', to: '10-31' } },
    { day: 6, open: '12:00', close: '16:00', season: { from: '11-01', to: '03-31' } },
  ],
  closures: [{ from: '12-24', to: '12-26' }],
};
export const EVIDENCE = {
  role: 'Owner',
  contact: 'cellar@estate.example',
  evidence: 'See our imprint.',
};

export const refused = (attempt: Promise<unknown>, reason: Reason) =>
  expect(attempt).rejects.toMatchObject({ reason });

/** An imported producer of the test's own, with one drink and one venue. */
export async function newEstate() {
  const imported = { aliases: [], country: 'DE', source: ['starter'], updatedAt: 1 };
  const regions: Region[] = [
    { ...imported, id: 'mosel', name: 'Mosel', level: 'area' },
    { ...imported, id: 'douro', name: 'Douro', level: 'area', country: 'PT' },
  ];
  const producer: Producer = {
    ...imported,
    id: randomUUID(),
    name: 'Weingut Großbach',
    kind: 'winery',
    categories: ['wine'],
    regionId: 'mosel',
    town: 'Piesport',
  };
  const owned = { ...imported, producerId: producer.id, regionId: 'mosel' };
  const drink: Drink = {
    ...owned,
    id: randomUUID(),
    name: 'Spätlese',
    category: 'wine',
    grapes: ['Riesling'],
    abv: 8,
  };
  const venue: Venue = {
    ...owned,
    id: randomUUID(),
    name: 'Vinothek',
    lat: 49.9,
    lng: 7,
    approximate: true,
    timeZone: 'Europe/Berlin',
    hours: SEASONAL_HOURS,
    hoursSupplied: { by: 'starter', at: 1 },
  };
  const batch = db
    .batch()
    .set(recordRef('producer', producer.id), producer)
    .set(recordRef('drink', drink.id), drink)
    .set(recordRef('venue', venue.id), venue);
  for (const region of regions) batch.set(recordRef('region', region.id), region);
  await batch.commit();
  return { producerId: producer.id, producer, drink, venue };
}

export async function claim(claimant: Caller, producerId: string) {
  const id = randomUUID();
  await claimant.call('claimProducer', { id, producerId, ...EVIDENCE });
  return id;
}

export async function claimedEstate(owner: Caller, moderator: Caller) {
  const estate = await newEstate();
  await moderator.call('decideClaim', {
    id: await claim(owner, estate.producerId),
    verdict: 'approved',
  });
  return estate;
}
