import { randomUUID } from 'node:crypto';
import type { Hours } from '../../domain/near_me/hours';
import { readRecord } from '../../functions/src/catalogue/saveRecord';
import { db } from '../../functions/src/shared/firebase';
import { expect, MODERATOR, newPerson, test } from '../support/phones';
import { caseAbout, DOOR, newMeadery, openFromProfile, pickRecord, rule, uniquely } from './cases';

/** A Saturday, at 15:00 on King Island. */
const VISIT = new Date('2027-06-05T05:00:00Z');
const HOURS: Hours = {
  spans: [
    { day: 6, open: '10:00', close: '13:00' },
    { day: 0, open: '11:00', close: '16:00', season: { from: '12-01', to: '02-28' } },
  ],
  closures: [{ from: '12-24', to: '12-26' }],
  publicHolidays: 'vary',
};

test('a producer is claimed, approved and given new hours, which Near me shows on another phone @curation', async ({
  newPhone,
}) => {
  const [maker, moderator] = await Promise.all([
    newPhone({ name: 'Maker' }),
    newPhone({
      grants: MODERATOR,
      permissions: ['geolocation'],
      geolocation: { latitude: DOOR.lat, longitude: DOOR.lng },
    }),
  ]);
  const venueName = uniquely('Honey Shed');
  const { name, venueId } = await newMeadery(moderator.person, { name: venueName, hours: HOURS });

  await openFromProfile(maker, 'Producer console');
  await maker.see('Are you a producer?');
  await maker.shot('curation-console-empty');
  await maker.tap('Find your business');
  await pickRecord(maker, name);
  await maker.fill('Role in the business', 'Head mead maker');
  await maker.fill('Work e-mail or phone', 'maker@kelp-hive.example');
  await maker.tap('Send');
  await maker.see('Fill this in.');
  await maker.fill('Evidence', 'I am named on kelp-hive.example/about');
  await maker.shot('curation-claim');
  await maker.tap('Send');
  await maker.see('Waiting for review');
  await maker.shot('curation-console-waiting');

  await openFromProfile(moderator, 'Moderation');
  await moderator.tap(/^Claims/);
  await expect(caseAbout(moderator, name).getByTestId('proposed')).toContainText('Maker');
  await moderator.shot('curation-queue-claim');
  await rule(moderator, name, 'Approve');

  await moderator.tap('Back');
  await moderator.page.clock.setSystemTime(VISIT);
  await moderator.tab('Discover');
  await moderator.tap(/Near me/);
  const nearby = moderator.control(new RegExp(`^${venueName}`));
  await expect(nearby).toContainText('Closed');

  await maker.tap(/Manage$/);
  await maker.shot('curation-console-venues');
  await maker.tap(new RegExp(`^${venueName}`));
  await maker.see('Basics');
  await maker.tap('Close');
  await maker.openLink(`/venue/${venueId}`);
  await maker.tap('Flag correction');
  await maker.see('You already manage this producer.');
  await maker.shot('curation-flag-own');
  await maker.tap('Edit');
  await maker.see('Save');
  await maker.shot('curation-venue-form');
  await maker.tap('Opening hours');
  const closes = maker.page.getByTestId('period').first().getByLabel('Closes');
  await closes.fill('27');
  await maker.tap('Save');
  await maker.see('Enter a time like 17:30.');
  await closes.fill('5');
  await maker.see(/^Closes on the next day/);
  await maker.shot('curation-hours');
  await closes.fill('5.30pm');
  await maker.tap('Add closed dates');
  await maker.tap('Every year');
  await maker.tap('First day, Choose');
  await maker.shot('curation-hours-date');
  await maker.tap(/^20 /);
  await maker.shot('curation-hours-closures');
  await maker.tap('Save');
  await maker.see('Saved and published');

  await expect(nearby).toContainText('Open until 17:30');
  await nearby.click();
  await moderator.see(/^Supplied by the producer, /);
  const twentieth = expect.stringMatching(/^\d\d-20$/);
  expect((await readRecord('venue', venueId))?.hours).toEqual({
    ...HOURS,
    spans: [{ day: 6, open: '10:00', close: '17:30' }, HOURS.spans[1]],
    closures: [...HOURS.closures!, { from: twentieth, to: twentieth }],
  });
});

test('a team adds a member, who edits its profile, drinks and venues until removed @curation', async ({
  newPhone,
}) => {
  const [owner, colleague, moderator] = await Promise.all([
    newPhone({ name: 'Maker' }),
    newPhone({
      name: 'Colleague',
      permissions: ['geolocation'],
      geolocation: { latitude: -40.05, longitude: 144.06 },
    }),
    newPerson('Moderator', MODERATOR),
  ]);
  const { producerId } = await newMeadery(moderator, {});
  const id = randomUUID();
  await owner.person.call('claimProducer', {
    id,
    producerId,
    role: 'Owner',
    contact: 'By post',
    evidence: 'Licence 7',
  });
  await moderator.call('decideClaim', { id, verdict: 'approved' });

  await openFromProfile(owner, 'Producer console');
  await owner.tap(/Manage$/);
  await owner.tap('Team');
  await owner.fill('Friend code', colleague.person.friendCode.toLowerCase());
  await owner.tap('Add');
  await owner.see('Colleague');
  await owner.shot('curation-console-team');

  await openFromProfile(colleague, 'Producer console');
  await colleague.tap(/Manage$/);
  await colleague.tap('Team');
  await colleague.tap(/^Maker/);
  await colleague.see('Report');
  await colleague.tap('Close');
  await colleague.tap('Drinks');
  await colleague.see('No drinks listed yet');
  await colleague.tap('Edit');
  await colleague.tap('Details');
  await colleague.fill('Description', 'Made from island honey.');
  await colleague.shot('curation-producer-form');
  await colleague.tap('Save');

  await colleague.tap('Add a drink');
  await colleague.fill('Name', 'Leatherwood');
  await colleague.tap('Mead');
  await colleague.tap('Save');
  await colleague.tap(/^Leatherwood/);
  const [drink] = (await db.collection('drinks').where('producerId', '==', producerId).get()).docs;
  await owner.openLink(`/drink/${drink?.id}`);
  await owner.tap('Write a note');
  await owner.fill(/^Score/, '91');
  await owner.tap('Save');
  await owner.see('Note saved');

  await colleague.tap(/^No longer made/);
  await colleague.shot('curation-drink-form');
  await colleague.tap('Save');
  await expect(colleague.control(/^Leatherwood.*No longer made$/)).toBeVisible();
  await colleague.shot('curation-console-drinks');
  await owner.see('This is no longer listed in the catalogue.');
  await owner.see('91');
  await owner.tap('Back');

  await colleague.tap('Venues');
  await colleague.tap('Add a venue');
  await colleague.fill('Name', 'Harbour Hut');
  await colleague.tap('Save');
  await colleague.tap('I am at this venue now');
  await expect(colleague.field('Latitude and longitude')).toHaveValue('-40.05, 144.06');
  await colleague.shot('curation-venue-position');
  await colleague.tap('Save');
  await expect(colleague.control(/^Harbour Hut/)).toBeVisible();
  await colleague.tap('View public page');
  await colleague.see('Made from island honey.');
  await colleague.see(/^Supplied by the producer/);
  await colleague.tap('Back');

  await owner.tap('Remove Colleague');
  await owner.answer('Remove');
  await owner.notSee('Colleague');
  await colleague.see('You are no longer on this team');
});
