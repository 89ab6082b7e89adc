// `npm run screenshots` saves this tour's pictures for the README.
import { choose } from './learn/playing';
import { located, NAPA, openNearMe, setClock, showMap } from './near_me/nearMe';
import { accessFaults } from './support/audit/access';
import { expect, test, type Phone } from './support/phones';
import { chooseName, createSignIn, passAgeGate } from './support/signUp';

async function stopAt(phone: Phone, screen: string) {
  await phone.shot(screen);
  await expect.poll(() => accessFaults(phone.page), `access to ${screen}`).toEqual([]);
}

test('a newcomer signs up and finds something to do on every tab @tour', async ({ newInstall }) => {
  const phone = await newInstall({ ...located(NAPA), deviceScaleFactor: 1.5 });
  await passAgeGate(phone);
  await createSignIn(phone);
  await chooseName(phone, 'Newcomer');
  await phone.see('Browse by country');
  await stopAt(phone, 'discover');

  await phone.tap('Search');
  await phone.fill('Search', 'german riesling');
  await phone.tap(/^Producers/);
  await stopAt(phone, 'search');
  await phone.fill('Search', 'loosen');
  await phone.tap(/^Dr\. Loosen,/);
  await phone.see('Website');
  await stopAt(phone, 'producer');
  await phone.tap(/^Dr\. L Riesling,/);
  await phone.tap('Write a note');
  await phone.fill('Score (0–100)', '88');
  for (const aroma of ['Green apple', 'Peach']) await phone.tap(aroma);
  await stopAt(phone, 'note');
  await phone.tap('Save');
  await expect(phone.control(/Score 88$/)).toBeVisible();

  await phone.restart();
  await phone.tab('Friends');
  await phone.see('No friends yet');
  await stopAt(phone, 'friends');
  await phone.tab('Learn');
  await phone.tap('Play');
  await phone.see((await choose(phone, 1, false)).explanation);
  await stopAt(phone, 'quiz');
  await phone.tap('Close');

  await setClock(phone, '2027-06-05T18:30');
  await phone.tab('Discover');
  await openNearMe(phone);
  await expect(phone.page.getByTestId('place').first()).toContainText('Winery');
  await stopAt(phone, 'near-me-list');
  await showMap(phone);
  await stopAt(phone, 'near-me-map');
});
