import { DEFAULT_SETTINGS } from '../../domain/account/settings';
import { DAY, MINUTE } from '../../domain/time';
import { inboxOf } from '../../functions/src/friends/refs';
import { reviewItemsOf } from '../../functions/src/learn/refs';
import { settingsRef } from '../../functions/src/shared/users';
import { makeFriends } from '../../functions/test/makeFriends';
import { expect, newPerson, SUBSCRIBER, test } from '../support/phones';
import { choose, playToSummary, playUnseen, rightAndWrong } from './playing';

test('a free user who taps a premium mock exam gets the paywall @check4 @learn', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.tab('Learn');
  await phone.see('Nothing due');
  await phone.shot('learn-home');
  await phone.tap(/^Insights/);
  await phone.see('No answers yet');
  await phone.shot('learn-insights-empty');
  await phone.tap('Back');

  await phone.openLink('/quiz/mock-advanced');
  await phone.see('See plans');
  await phone.shot('learn-quiz-locked');
  await phone.tap('Close');

  const exam = phone.control(/^Foundation mock exam.*Premium$/);
  await exam.scrollIntoViewIfNeeded();
  await phone.shot('learn-home-quizzes');
  await exam.click();
  await phone.see('Monthly');
  await phone.see('Yearly');
  await phone.see(/7-day free trial/);
});

test('a wrong answer is explained, and is in Mistakes review the next day @check5 @learn', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.tab('Learn');
  await phone.tap(/^First sips/);
  await phone.see('Question 1 of 10');
  await phone.shot('learn-player-question');
  const missed = await choose(phone, 1, false);
  await phone.see('Not quite');
  await phone.see(missed.explanation);
  await phone.shot('learn-player-wrong');
  await phone.tap('Flag this question');
  await phone.see('Flag correction');
  await phone.tap('Close');
  await phone.see('Not quite');
  await phone.tap('Close');
  await phone.see('In progress');

  await phone.tap('Mistakes review, Nothing due');
  await phone.see(/^Next review: /);
  await phone.shot('learn-mistakes-empty');
  await phone.tap('Close');

  // The emulators' clock cannot move, so the mistake is made a day older instead.
  for (const item of (await reviewItemsOf(phone.person.uid).get()).docs)
    await item.ref.update({ dueAt: item.data().dueAt - DAY });
  await phone.restart();
  await phone.tab('Learn');
  await phone.tap('Mistakes review, 1 due');
  await phone.see(missed.text);
  await playToSummary(phone, 1, 1);
  await phone.see('1 of 1');
  await phone.tap('Done');
  await phone.see('Nothing due');
});

test('the daily quiz loses no answer to a dropped connection or a restart @learn', async ({
  newPhone,
}) => {
  const phone = await newPhone({ timezoneId: 'Pacific/Kiritimati' });
  await phone.tab('Learn');
  await phone.tap('Play');
  await phone.see('Question 1 of 10');
  await phone.goOffline();
  await choose(phone, 1, true);
  await phone.see(/^Your answer is saved/);
  await phone.shot('learn-player-offline');
  await phone.goOnline();
  await phone.see('Correct');
  await phone.tap('Next question');

  await phone.goOffline();
  await choose(phone, 2, false);
  await phone.see(/^Your answer is saved/);
  await phone.restart();
  await phone.tab('Learn');
  await phone.tap('Play');
  await phone.see('Needs a connection');
  await phone.shot('learn-daily-offline');
  await phone.goOnline();
  await phone.see('Not quite');
  await phone.tap('Next question');

  await playToSummary(phone, 3, 10);
  await phone.see('9 of 10');
  await phone.shot('learn-summary');
  await phone.tap('Done');
  await phone.see(/^You got 9 of 10/);
});

test('a mock exam is sent to a friend, and ends when its time is up @learn', async ({
  newPhone,
}) => {
  const [person, ben] = await Promise.all([newPerson('Ana', SUBSCRIBER), newPerson('Ben')]);
  await makeFriends(person, ben);
  const phone = await newPhone({ person });
  await phone.tab('Learn');
  await phone.tap(/^Foundation mock exam/);
  await phone.shot('learn-exam-intro');
  await phone.tap('Send to friend');
  await phone.tap('Ben');
  await phone.tap('Send');
  await expect
    .poll(async () => (await inboxOf(ben.uid).get()).docs.map((item) => item.data().target))
    .toEqual([{ kind: 'quiz', id: 'mock-foundation' }]);

  await phone.tap('Start');
  await choose(phone, 1, true);
  await phone.tap('Next question');
  await phone.see(/^(20:00|19:\d\d)$/);
  await phone.shot('learn-exam-question');
  await phone.page.clock.setSystemTime(Date.now() + 21 * MINUTE);
  await phone.see("Time's up");
  await phone.see('1 of 30');
  await phone.shot('learn-exam-time-up');
  await phone.tap('Play again');
  await phone.see('Question 1 of 30');
});

test('Insights shows strengths, what to practise and, once allowed, written feedback @learn', async ({
  newPhone,
}) => {
  const phone = await newPhone({ grants: SUBSCRIBER });
  const { person } = phone;
  await playUnseen(person, { kind: 'quiz', quizId: 'grapes' }, rightAndWrong(4, 1));
  await playUnseen(person, { kind: 'quiz', quizId: 'regions' }, rightAndWrong(2, 3));
  await playUnseen(person, { kind: 'quiz', quizId: 'styles' }, rightAndWrong(2, 1));
  await playUnseen(person, { kind: 'quiz', quizId: 'production' }, rightAndWrong(1, 1));
  await phone.tab('Learn');
  await phone.tap(/^Insights/);
  await expect(
    phone.page.getByRole('img', { name: 'Grapes 80%, Regions 40%, Styles 66%, Production 50%' }),
  ).toBeVisible();
  await expect(phone.text(/^(Practise next|Strong|Still learning|\d+%)$/)).toHaveText([
    'Practise next',
    '40%',
    'Strong',
    '80%',
    'Still learning',
    '66%',
    '50%',
  ]);
  await phone.notSee('Written feedback');
  await phone.shot('learn-insights');

  await person.call('setAiConsent', { given: true });
  await settingsRef(person.uid).set({ ...DEFAULT_SETTINGS, aiFeedbackOn: true });
  await phone.text(/^This topic needs more practice\..* Study with a map/).scrollIntoViewIfNeeded();
  await phone.shot('learn-insights-feedback');
  await phone.tap('Practise, Regions');
  await phone.see('Question 6 of 10');
});
