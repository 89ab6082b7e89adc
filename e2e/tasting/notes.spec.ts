import { DAY } from '../../domain/time';
import { expect, SUBSCRIBER, test } from '../support/phones';
import { pickFromCatalogue, startNote } from './steps';

test('@check10 @tasting a note written offline survives the app being killed, and reaches a second phone', async ({
  newPhone,
}) => {
  const one = await newPhone();
  const two = await newPhone({ person: one.person });
  await two.tab('Taste');
  await two.see('No notes yet');
  await two.shot('tasting-home-empty');

  await one.goOffline();
  await startNote(one, 'Cellar Grüner');
  await one.fill('Score (0–100)', '88');
  await one.tap('Save');
  await one.see('Waiting to sync');
  await one.restart();
  await one.tab('Taste');
  await one.see('Waiting to sync');
  await one.shot('tasting-home-waiting');
  await two.notSee('Cellar Grüner');

  await one.goOnline();
  await expect(two.text('Cellar Grüner')).toHaveCount(1);
  await one.notSee('Waiting to sync');

  await test.step('a phone that only looked at the note does not undo an edit', async () => {
    await one.goOffline();
    await one.tap(/^Cellar Grüner/);
    await two.tap(/^Cellar Grüner/);
    await two.fill('Score (0–100)', '93');
    await two.tap('Save');
    await expect(two.control(/Score 93$/)).toBeVisible();
    await one.tap('Save');
    await one.goOnline();
    await expect(one.control(/Score 93$/)).toBeVisible();
  });

  await test.step('an open note takes in the other phone’s edit, and syncs after a dead spot', async () => {
    await one.tap(/^Cellar Grüner/);
    await two.tap(/^Cellar Grüner/);
    await two.fill('Vintage', '2022');
    await two.tap('Save');
    await expect(one.field('Vintage')).toHaveValue('2022');
    await one.loseSignal();
    await one.fill('Score (0–100)', '95');
    await one.tap('Save');
    await one.see('Waiting to sync');
    await one.goOnline();
    await expect(two.control(/2022.*Score 95$/)).toBeVisible();
  });

  await test.step('a deletion from a phone whose clock is a month slow still counts', async () => {
    await one.page.clock.setSystemTime(Date.now() - 30 * DAY);
    await one.tap(/^Cellar Grüner/);
    await one.tap('Delete note');
    await one.answer('Delete');
    await two.see('No notes yet');
  });
});

test('@tasting a note is drafted, checked, saved, searched and shown on its drink’s page', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await startNote(phone, '');
  await phone.shot('tasting-note-new');
  await phone.fill('Score (0–100)', '101');
  await phone.fill('Vintage', '19');
  await phone.tap('Save');
  await phone.see('Fill this in.');
  await phone.see('Enter a whole number from 0 to 100.');
  await phone.see('Enter a year, such as 2019.');
  await phone.shot('tasting-note-errors');

  await pickFromCatalogue(phone, 'Saison Dupont');
  await phone.fill('Score (0–100)', '91');
  await phone.fill('Vintage', '2021');
  await phone.tap('Clove');
  await phone.tap('More aromas');
  await phone.shot('tasting-aromas');
  await phone.fill('Search', 'white pep');
  await phone.tap('White pepper');
  await phone.tap('Done');
  await phone.tap('Bitterness: 4 of 5');
  await phone.fill('Comments', 'Dry and lively');
  await phone.shot('tasting-note-scales');

  await phone.restart();
  await phone.tab('Taste');
  await phone.tap(/Draft$/);
  await phone.see('Your draft was kept.');
  await expect(phone.field('Comments')).toHaveValue('Dry and lively');
  await expect(phone.control('Bitterness: 4 of 5')).toBeChecked();
  await phone.shot('tasting-note-draft');
  await phone.tap('Save');

  await startNote(phone, 'Farm gate perry');
  await phone.tap('Cider');
  await phone.tap('Save');
  await expect(phone.control('My notes 2')).toBeVisible();
  await phone.notSee('Draft');
  await phone.shot('tasting-home');
  await phone.fill('Search my notes', 'pepper 2021');
  await phone.notSee('Farm gate perry');
  await phone.see('Saison Dupont 2021');
  await phone.shot('tasting-home-search');
  await phone.tap('Clear');

  await phone.tap('Saved');
  await phone.see('Nothing saved here yet');
  await phone.shot('tasting-saved-empty');
  await phone.tap('Search');
  await phone.page.getByRole('textbox').fill('saison dupont');
  await phone.tap(/^Drinks/);
  await phone.page
    .getByRole('button', { name: /^Saison Dupont/ })
    .first()
    .click();
  await phone.tap('Tasted');
  await phone.see('Saison Dupont 2021');
  await phone.tap('Write a note');
  await phone.see('Tasting note');
  await phone.tap('Save');
  await expect(
    phone.page.getByRole('button', { name: /^Saison Dupont.*, \d+ \w+ \d{4}/ }),
  ).toHaveCount(2);
  await phone.shot('tasting-drink-notes');

  await phone.restart();
  await phone.tab('Taste');
  await phone.tap('Saved');
  await expect(phone.control('Tasted 1')).toBeVisible();
  await phone.see('Saison Dupont');
  await phone.shot('tasting-saved');
});

test('@tasting changing or deleting a grid leaves its notes as they were', async ({ newPhone }) => {
  const phone = await newPhone({ grants: SUBSCRIBER });
  await phone.tab('Taste');
  await phone.tap('Custom grids');
  await phone.see('Taste your own way');
  await phone.shot('tasting-grids-empty');
  await phone.tap('New grid');
  await phone.fill('Name', 'Stouts');
  await phone.fill('Field 1', 'Head');
  await phone.tap('Text');
  await phone.tap('Add a field');
  await phone.tap('Save');
  await phone.see('Fill this in.');
  await phone.fill('Field 2', 'Roast');
  await phone.tap('Move Field 2 up');
  await phone.shot('tasting-grid-builder');
  await phone.tap('Save');
  await phone.see('Roast · Head');
  await phone.shot('tasting-grids');
  await phone.tap('Back');

  await startNote(phone, 'Night porter');
  await phone.fill('Comments', 'Has no place in Stouts');
  await phone.tap('Custom grid');
  await phone.tap('Stouts');
  await phone.answer('Continue');
  await phone.tap('Roast: 5 of 5');
  await phone.fill('Head', 'Tan');
  await phone.tap('Save');

  const expectNoteUnchanged = async () => {
    await phone.tap('Back');
    await phone.tap(/^Night porter/);
    await expect(phone.control('Roast: 5 of 5')).toBeChecked();
    await expect(phone.field('Head')).toHaveValue('Tan');
    await phone.tap('Close');
  };
  await phone.tap('Custom grids');
  await phone.tap(/^Stouts/);
  await phone.fill('Field 1', 'Smoke');
  await phone.tap('Remove Field 2');
  await phone.tap('Save');
  await phone.see('Smoke');
  await expectNoteUnchanged();

  await phone.tap('Custom grids');
  await phone.tap(/^Stouts/);
  await phone.tap('Delete grid');
  await phone.answer('Delete');
  await phone.see('Taste your own way');
  await expectNoteUnchanged();
  await phone.notSee('Waiting to sync');
  await phone.notSee('Draft');
});
