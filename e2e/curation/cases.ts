import { randomInt, randomUUID } from 'node:crypto';
import type { ListingType } from '../../domain/curation/calls';
import type { Fields } from '../../domain/curation/fields';
import { suggestions } from '../../functions/src/curation/refs';
import { expect, type Person, type Phone } from '../support/phones';

/** On King Island, far from the venues that other tests count. */
export const DOOR = { lat: -39.93, lng: 143.85 };

/** The catalogue and the queues are shared with every other test. */
export const uniquely = (name: string) => `${name} ${randomInt(10_000, 100_000)}`;

async function publish(moderator: Person, type: ListingType, changes: Fields) {
  const id = randomUUID();
  await moderator.call('suggestRecord', { id, type, changes, comment: '' });
  await moderator.call('decideSuggestion', { id, verdict: 'approved' });
  return String((await suggestions.doc(id).get()).get('targetId'));
}

/** A producer of the test's own, with one venue. */
export async function newMeadery(moderator: Person, venue: Fields) {
  const name = uniquely('Kelp Hive');
  const producerId = await publish(moderator, 'producer', {
    name,
    kind: 'meadery',
    regionId: 'au',
  });
  const venueId = await publish(moderator, 'venue', {
    name: 'Honey Shed',
    producerId,
    position: DOOR,
    ...venue,
  });
  return { name, producerId, venueId };
}

export async function openFromProfile(phone: Phone, row: string) {
  await phone.tab('Profile');
  await phone.tap(row);
}

export async function pickRecord(phone: Phone, name: string) {
  const sheet = phone.page.getByTestId('sheet');
  await sheet.locator('input').fill(name);
  await sheet.getByRole('button', { name }).first().click();
}

export const caseAbout = (phone: Phone, text: string) =>
  phone.page.getByTestId('case').filter({ hasText: text });
export const outcomeOf = (phone: Phone, text: string) =>
  phone.page.getByTestId('outcome').filter({ hasText: text, visible: true });

export async function rule(
  phone: Phone,
  text: string,
  verb: string,
  beforeConfirming?: () => Promise<void>,
) {
  await caseAbout(phone, text).getByRole('button', { name: verb }).click();
  await beforeConfirming?.();
  const sheet = phone.page.getByTestId('sheet');
  await sheet.getByRole('button', { name: verb }).click();
  await expect(sheet.or(caseAbout(phone, text))).toHaveCount(0);
}
