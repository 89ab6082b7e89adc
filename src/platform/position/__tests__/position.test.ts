import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { act, renderHookAsync } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import * as permissions from 'react-native-permissions';
import { usePosition } from '../../../hooks/near_me/usePosition';

const { ACCESS_COARSE_LOCATION: COARSE, ACCESS_FINE_LOCATION: FINE } =
  permissions.PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE: WHEN_IN_USE } = permissions.PERMISSIONS.IOS;
type Statuses = Record<string, permissions.PermissionStatus>;

const PRECISE: Statuses = { [COARSE]: 'granted', [FINE]: 'granted' };

/** A phone whose permissions stand at `held`, and whose user gives `answer` when asked. */
async function phone(os: 'android' | 'ios', held: Statuses, answer: Statuses = {}) {
  jest.replaceProperty(Platform, 'OS', os);
  const from = (statuses: Statuses, names: string[]) =>
    Object.fromEntries(names.map((name) => [name, statuses[name] ?? 'denied'])) as never;
  jest.mocked(permissions.check).mockImplementation(async (name) => held[name] ?? 'denied');
  jest.mocked(permissions.checkMultiple).mockImplementation(async (names) => from(held, names));
  jest.mocked(permissions.requestMultiple).mockImplementation(async (names) => {
    for (const name of names) if (answer[name] === 'granted') held[name] = 'granted';
    comeToFront();
    return from(answer, names);
  });
  return (await renderHookAsync(() => usePosition(true))).result;
}

const comeToFront = () => void jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
const requestTo = (source: 'network' | 'gps') =>
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mock.calls.findLast((call) => call[2]?.enableHighAccuracy === (source === 'gps'))!;
const answers = (source: 'network' | 'gps', latitude: number, accuracy: number) =>
  act(async () =>
    requestTo(source)[0]({ coords: { latitude, longitude: 4, accuracy } } as GeolocationResponse),
  );
const fails = (source: 'network' | 'gps', code: number) =>
  act(async () => requestTo(source)[1]!({ code } as GeolocationError));
const found = (lat: number, approximate: boolean) => ({
  state: 'found',
  fix: { lat, lng: 4, approximate },
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(isLocationEnabled).mockResolvedValue(true);
});

test('shows no prompt until the user asks, and lets the library show none', async () => {
  const hook = await phone('ios', {}, { [WHEN_IN_USE]: 'granted' });
  expect(hook.current.position).toEqual({ state: 'unasked' });
  expect(permissions.requestMultiple).not.toHaveBeenCalled();
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();

  await act(async () => void hook.current.ask());
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
  expect(requestTo('network')[2]).toMatchObject({ timeout: 10_000, maximumAge: 60_000 });
  await answers('network', 47, 30);
  expect(hook.current.position).toMatchObject(found(47, false));
});

test('takes an approximate position on Android, marks it, and leaves GPS alone', async () => {
  const hook = await phone('android', {}, { [COARSE]: 'granted', [FINE]: 'blocked' });
  await act(async () => void hook.current.ask());
  await answers('network', 47, 2000);
  expect(hook.current.position).toMatchObject(found(47, true));
  expect(requestTo('gps')).toBeUndefined();
});

test('shows a rough fix at once, and the precise one when it follows', async () => {
  const hook = await phone('android', PRECISE);
  await answers('network', 47, 1800);
  expect(hook.current.position).toMatchObject(found(47, true));
  await answers('gps', 47.01, 8);
  expect(hook.current.position).toMatchObject(found(47.01, false));
});

test('waits for GPS where there is no network', async () => {
  const hook = await phone('android', PRECISE);
  await fails('network', 3);
  expect(hook.current.position).toEqual({ state: 'locating' });
  await answers('gps', 47, 8);
  expect(hook.current.position).toMatchObject(found(47, false));
});

test('times out by itself when the library never calls back', async () => {
  const hook = await phone('android', PRECISE);
  await act(() => jest.advanceTimersByTimeAsync(31_000));
  expect(hook.current.position).toEqual({ state: 'timeout' });
});

test.each(['denied', 'blocked'] as const)('remembers that Android answered %s', async (state) => {
  const hook = await phone('android', {}, { [COARSE]: state, [FINE]: state });
  await act(() => hook.current.ask());
  await act(async () => comeToFront());
  expect(hook.current.position).toEqual({ state });
});

test('carries on by itself after the permission is given in Settings', async () => {
  const held: Statuses = { [WHEN_IN_USE]: 'blocked' };
  const hook = await phone('ios', held);
  expect(hook.current.position).toEqual({ state: 'blocked' });
  await hook.current.openSettings();
  expect(permissions.openSettings).toHaveBeenCalled();

  held[WHEN_IN_USE] = 'granted';
  await act(async () => comeToFront());
  await answers('gps', 47, 8);
  expect(hook.current.position).toMatchObject(found(47, false));
});

test("says when location is switched off, and opens Android's page for that switch", async () => {
  jest.mocked(isLocationEnabled).mockResolvedValue(false);
  jest.mocked(Linking.sendIntent).mockResolvedValue();
  const hook = await phone('android', PRECISE);
  expect(hook.current.position).toEqual({ state: 'off' });
  await hook.current.openSettings();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test('follows the user each minute, and ignores noise', async () => {
  const hook = await phone('android', PRECISE);
  await answers('gps', 47, 8);
  const { position } = hook.current;

  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await answers('network', 47.01, 1800);
  await answers('gps', 47.0001, 8);
  expect(hook.current.position).toBe(position);

  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await answers('gps', 47.1, 8);
  expect(hook.current.position).toMatchObject(found(47.1, false));
});
