import { expect, test } from '../support/phones';
import { NAPA, openNearMe, row } from './nearMe';

test('@check3 @near_me with location denied, Near me shows the region picker', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await openNearMe(phone);
  await phone.see('Location is turned off for this app.');
  await expect(phone.control('Open Settings')).toBeVisible();
  await phone.see('Choose a region');
  await phone.shot('near-denied');

  await test.step('a region is found and picked with no connection', async () => {
    await phone.goOffline();
    await phone.fill('Search regions', 'qqqq');
    await phone.see('No matches');
    await phone.fill('Search regions', 'niigata');
    await phone.shot('near-region-search');
    await phone.page
      .getByTestId('region-picker')
      .getByRole('button', { name: /^Niigata/ })
      .first()
      .click();
    await expect(phone.page.getByTestId('place').first()).toContainText('Sake brewery');
    await phone.tap('Change place: Niigata');
    await expect(phone.control('Use my location')).toBeVisible();
    await phone.shot('near-region-sheet');
  });

  await test.step('it is offered first the next time', async () => {
    await phone.restart();
    await openNearMe(phone);
    await expect(
      phone.page.getByTestId('region-picker').getByTestId('region-row').first(),
    ).toContainText('Niigata');
  });
});

test('@near_me says why before asking, and survives each way that finding a position fails', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  // A headless browser shows no prompt, so this one plays a phone that fails twice.
  await phone.page.evaluate((coords) => {
    const failures = [2, 3];
    let state = 'prompt';
    navigator.permissions.query = async () => ({ state }) as PermissionStatus;
    navigator.geolocation.getCurrentPosition = (found, failed) => {
      const code = state === 'granted' && failures.shift();
      state = 'granted';
      if (code) failed!({ code, POSITION_UNAVAILABLE: 2 } as GeolocationPositionError);
      else found({ coords: { ...coords, accuracy: 2000 } } as GeolocationPosition);
    };
  }, NAPA);

  await openNearMe(phone);
  await phone.see(/It never leaves this phone/);
  await phone.shot('near-why');
  await phone.tap('Use my location');
  await phone.see('Location is switched off on this phone.');
  await phone.see('Choose a region');

  await phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await phone.see("Your location couldn't be found.");
  await phone.see('Choose a region');

  await phone.tap('Try again');
  await phone.see('Your location is approximate, so distances are too.');
  await expect(row(phone, "Miller's Gate")).toContainText('about 1 km');
  await phone.shot('near-approximate');
});
