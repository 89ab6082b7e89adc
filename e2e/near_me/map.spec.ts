import { expect, test, type Phone } from '../support/phones';
import {
  BEAUNE,
  dragMap,
  located,
  MID_PACIFIC,
  NAPA,
  openNearMe,
  row,
  showMap,
  TAVEUNI,
} from './nearMe';

/** The browser would answer with the position it remembers, so the app starts afresh. */
async function travelTo(phone: Phone, position: typeof NAPA) {
  await phone.page.context().setGeolocation(position);
  await phone.restart();
  await openNearMe(phone);
}

test('@near_me the map shows pins, clusters and cards, anywhere on Earth', async ({ newPhone }) => {
  const phone = await newPhone(located(BEAUNE));
  const hosts = new Set<string>();
  phone.page.on('request', (request) => hosts.add(new URL(request.url()).hostname));
  await openNearMe(phone);
  await phone.tap('5 km');
  await showMap(phone);

  await test.step('venues on one point are listed when their cluster is tapped', async () => {
    await expect(phone.page.getByRole('img', { name: 'Your location' })).toBeInViewport();
    await phone.tap('3 places');
    await expect(row(phone, 'des Trois Cours')).toHaveCount(3);
    await phone.shot('near-map-one-spot');
    await phone.tap('Close');
  });

  await test.step('the map stays local across the 180th meridian', async () => {
    await travelTo(phone, TAVEUNI);
    await expect(phone.control('Date Line Rum Shed')).toBeInViewport();
    await phone.tap('Date Line Rum Shed');
    await expect(row(phone, 'Date Line Rum Shed')).toContainText(/4\.3 km.*Open 24 hours/);
    await phone.shot('near-map-card');
  });

  await test.step('another area can be searched, and the list follows', async () => {
    await dragMap(phone, 250, 0);
    await phone.tap('Search this area');
    await phone.see('Nothing within 5 km');
    await phone.see(/^The nearest is Date Line Rum Shed, \d\d km away/);
    await phone.shot('near-map-empty');
    await phone.tap('List');
    await phone.see('Nothing within 5 km');
    await showMap(phone);
    await phone.tap('Recentre');
    await expect(phone.control('Date Line Rum Shed')).toBeInViewport();
  });

  await test.step('in mid-ocean, it leads to the nearest place', async () => {
    await travelTo(phone, MID_PACIFIC);
    await phone.see(/^The nearest is Date Line Rum Shed, 1,3\d\d km away/);
    await expect(phone.control('Suggest a place')).toBeVisible();
    await phone.tap('Search there');
    await phone.tap('Date Line Rum Shed');
    await row(phone, 'Date Line Rum Shed').click();
    await phone.see('Opening hours');
  });

  expect([...hosts]).toEqual(['127.0.0.1']);
});

test('@near_me a map that never loads gives way to the list, in miles for an American', async ({
  newPhone,
}) => {
  const phone = await newPhone({ ...located(NAPA), locale: 'en-US' });
  await phone.page.route(/countries-\d+m/, (route) => route.abort());
  await phone.page.clock.install();
  await openNearMe(phone);
  await phone.tap('Map');
  await phone.page.getByTestId('nearby-map').waitFor();
  await phone.page.clock.fastForward('00:10');
  await phone.see("The map didn't load, so here is the list.");
  await expect(row(phone, 'Foxglove Bench')).toContainText('5.0 mi');
  await phone.shot('near-map-not-loaded');

  await phone.page.unrouteAll();
  await phone.tap('Try again');
  await phone.tap('3 mi');
  await showMap(phone);
  await phone.tap('Tin Lantern Cider');
  await expect(row(phone, 'Tin Lantern Cider')).toContainText('2.4 mi');
  await phone.shot('near-map');
});
