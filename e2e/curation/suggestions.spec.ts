import { randomUUID } from 'node:crypto';
import { choose } from '../learn/playing';
import { expect, MODERATOR, newPerson, test } from '../support/phones';
import {
  caseAbout,
  newMeadery,
  openFromProfile,
  outcomeOf,
  pickRecord,
  rule,
  uniquely,
} from './cases';

test('a drinker suggests and flags, a moderator decides, and the drinker sees each outcome @curation', async ({
  newPhone,
}) => {
  const [drinker, moderator] = await Promise.all([newPhone(), newPhone({ grants: MODERATOR })]);
  const [drink, venue, doubt] = [
    uniquely('Sea Fret'),
    uniquely('Honey Shed'),
    uniquely('See page'),
  ];
  const { name, venueId } = await newMeadery(moderator.person, {
    name: venue,
    phone: '03 5550 0100',
  });

  await drinker.openLink(`/venue/${venueId}`);
  await drinker.tap('Flag correction');
  await drinker.tap('Send');
  await drinker.see('Change something, or describe what is wrong.');
  await drinker.shot('curation-flag');
  await drinker.tap('Visiting');
  await drinker.fill('Phone', '03 5550 0199');
  await drinker.tap('Close');
  await drinker.answer('Keep editing');
  await drinker.tap('Send');
  await drinker.see('03 5550 0100');
  await drinker.tap('Back');

  await drinker.openLink('/quiz/daily');
  await choose(drinker, 1, true);
  await drinker.tap('Flag this question');
  await drinker.fill('What is wrong?', doubt);
  await drinker.shot('curation-flag-question');
  await drinker.tap('Send');
  await expect(drinker.control('Flag this question')).toBeVisible();

  await drinker.restart();
  await drinker.tab('Profile');
  await drinker.see('My suggestions');
  await drinker.notSee('Moderation');
  await drinker.tap('My suggestions');
  await drinker.tap('Suggest something missing');
  await drinker.fill('Name', drink);
  await drinker.tap('Send');
  await expect(drinker.text('Make a choice.')).toHaveCount(2);
  await drinker.shot('curation-suggest-errors');
  await drinker.tap('Producer, Choose');
  await pickRecord(drinker, name);
  await drinker.tap('Mead');
  await drinker.tap('Details');
  await drinker.fill('Alcohol by volume', '12,5');
  await drinker.goOffline();
  await drinker.tap('Send');
  await drinker.see('Needs a connection');
  await expect(drinker.control('Send')).not.toHaveAttribute('aria-busy', 'true');
  await drinker.shot('curation-suggest-offline');
  await drinker.goOnline();
  await drinker.tap('Send');
  await expect(outcomeOf(drinker, 'Waiting for review')).toHaveCount(3);

  await openFromProfile(moderator, 'Moderation');
  await expect(caseAbout(moderator, drink)).toContainText('12.5%');
  await moderator.shot('curation-queue-suggestion');
  await rule(moderator, drink, 'Approve');
  await moderator.tap(/^Flags/);
  await expect(caseAbout(moderator, venue).getByTestId('present')).toContainText('03 5550 0100');
  await expect(caseAbout(moderator, venue).getByTestId('proposed')).toContainText('03 5550 0199');
  await expect(caseAbout(moderator, doubt)).toContainText('Correct answer');
  await moderator.shot('curation-queue-flags');
  await rule(moderator, venue, 'Approve');
  await rule(moderator, doubt, 'Reject', async () => {
    await moderator.fill('Reply to the sender (optional)', 'The question is right.');
    await moderator.shot('curation-queue-reject');
  });
  await moderator.shot('curation-queue-empty');

  await expect(outcomeOf(drinker, 'Approved')).toHaveCount(2);
  await expect(outcomeOf(drinker, 'Rejected')).toContainText('The question is right.');
  await drinker.shot('curation-my-suggestions');
  await drinker.tap(`Open ${drink}`);
  await drinker.see('12.5%');
  await drinker.tap('Back');
  await drinker.tap(`Open ${venue}`);
  await drinker.see(/^Edited by a moderator/);
  await drinker.see('03 5550 0199');
});

test('upholding a report suspends the account @curation', async ({ newPhone }) => {
  const name = uniquely('Spammer');
  const [spammer, moderator, reporter] = await Promise.all([
    newPhone({ name }),
    newPhone({ grants: MODERATOR }),
    newPerson('Reporter'),
  ]);
  await reporter.call('reportUser', {
    reportId: randomUUID(),
    userId: spammer.person.uid,
    reason: 'spam',
    details: 'Sends adverts to the whole group.',
  });
  await openFromProfile(spammer, 'My suggestions');
  await spammer.see('Nothing suggested yet');
  await spammer.shot('curation-my-suggestions-empty');

  await openFromProfile(moderator, 'Moderation');
  await moderator.tap(/^Reports/);
  await expect(caseAbout(moderator, name)).toContainText('Earlier reports upheld');
  await moderator.shot('curation-queue-report');
  await rule(moderator, name, 'Uphold', async () => {
    await moderator.tap('Suspend this account');
    await moderator.shot('curation-queue-suspend');
  });
  await spammer.see(/suspended/);
});
