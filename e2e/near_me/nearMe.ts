import type { Phone } from '../support/phones';

// The venues are those of e2e/fixtures/venues.csv, among the starter catalogue's.
export const NAPA = { latitude: 38.2975, longitude: -122.2869 };
export const BEAUNE = { latitude: 47.03, longitude: 4.98 };
export const TAVEUNI = { latitude: -16.8, longitude: 179.98 };
export const MID_PACIFIC = { latitude: -10, longitude: -170 };

export const located = (geolocation: typeof NAPA & { accuracy?: number }) => ({
  geolocation,
  permissions: ['geolocation'],
});

export const openNearMe = (phone: Phone) => phone.tap('Near me');

/** Only the wall clock moves, so timers keep running. */
export const setClock = (phone: Phone, utc: string) => phone.page.clock.setSystemTime(`${utc}Z`);

export const row = (phone: Phone, name: string) =>
  phone.page.getByTestId('place').filter({ hasText: name, visible: true });

export async function showMap(phone: Phone) {
  await phone.tap('Map');
  const map = phone.page.getByTestId('nearby-map');
  await map.waitFor();
  await map.getByRole('progressbar').waitFor({ state: 'detached' });
}

export async function dragMap({ page }: Phone, right: number, down: number) {
  await page.mouse.move(20, 260);
  await page.mouse.down();
  await page.mouse.move(20 + right, 260 + down, { steps: 4 });
  await page.mouse.up();
}
