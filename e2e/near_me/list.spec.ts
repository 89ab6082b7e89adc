import { expect, test } from '../support/phones';
import { located, NAPA, openNearMe, row, setClock } from './nearMe';

test('@near_me finds what is open in Napa, on a phone set to Tokyo, also offline', async ({
  newPhone,
}) => {
  const phone = await newPhone({ ...located(NAPA), timezoneId: 'Asia/Tokyo' });
  const sent: string[] = [];
  phone.page.on('request', (request) => sent.push(request.url() + request.postData()));
  phone.page.on('console', (message) => sent.push(message.text()));
  // Saturday 14:00 in Napa, and Sunday in Tokyo.
  await setClock(phone, '2027-06-05T21:00');
  await openNearMe(phone);

  await test.step('the list is nearest first, each place with its status', async () => {
    await expect(phone.page.getByTestId('place').first()).toHaveAccessibleName(
      "Miller's Gate, Winery, Napa, 880 m, Open until 17:00",
    );
    await expect(row(phone, 'Oak & Anvil')).toContainText('Closed · Opens 18:00');
    await expect(row(phone, 'Quiet Heron')).toContainText('By appointment');
    await expect(row(phone, 'Tin Lantern')).toContainText('Hours not supplied');
    await expect(row(phone, 'Foxglove Bench')).toContainText(/8\.1 km.*Closes soon/);
    await phone.shot('near-list');
  });

  await test.step("a venue's page lists its week, with its own today marked", async () => {
    await row(phone, 'Larkspur Hollow').click();
    await expect(phone.page.getByTestId('hours-today')).toHaveText(
      'SaturdayToday10:00 – 12:3014:30 – 18:00',
    );
    await expect(
      phone.page.getByTestId('venue-map').getByRole('img', { name: 'Winery' }),
    ).toBeVisible();
    await phone.tap('Save');
    await phone.tap('Visited');
    await phone.page.getByText(/^Times are local/).scrollIntoViewIfNeeded();
    await phone.shot('near-venue-hours');
    await phone.tap('Back');
  });

  await test.step('the filters work offline', async () => {
    await phone.goOffline();
    await phone.tap('Saved');
    await phone.see('1 place');
    await phone.tap('Not yet visited');
    await phone.see('No matches within 25 km');
    await phone.tap('Clear filters');

    await phone.tap('Mead');
    await phone.see('The nearest is Amber Skep Meadery, 40 km away.');
    await phone.shot('near-nothing-in-range');
    await phone.tap('Search within 50 km');
    await expect(row(phone, 'Amber Skep')).toContainText('Open until 18:00');
    await phone.tap('Mead');
  });

  await test.step('an open filter sets unknown hours apart', async () => {
    await phone.tap('5 km');
    await phone.tap('Open now');
    await phone.see('1 place open');
    await phone.see(/places may be open/);
    await expect(row(phone, 'Tin Lantern')).toBeVisible();
    await expect(row(phone, 'Oak & Anvil')).toHaveCount(0);
    await phone.shot('near-open-now');

    await phone.tap('Open on…');
    await phone.tap(/^Sat,? 12 Jun$/);
    await phone.tap('22:00');
    await phone.shot('near-plan-visit');
    await phone.tap("Show what's open");
    await expect(row(phone, 'Oak & Anvil')).toContainText('Open until 02:00');
  });

  await test.step('the choices outlast a restart, and the map gives way to the list', async () => {
    await phone.tap('Map');
    await phone.see('The map needs a connection, so here is the list.');
    await phone.restart();
    await openNearMe(phone);
    await expect(row(phone, 'Oak & Anvil')).toContainText('Open until 02:00');
    await expect(phone.control('5 km')).toBeChecked();
    await phone.shot('near-map-offline');
  });

  expect(
    sent.filter((text) => /38\.297|122\.286/.test(text)),
    'the position, sent or logged',
  ).toEqual([]);
});
