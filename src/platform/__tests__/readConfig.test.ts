import { readConfig } from '../readConfig';

const DEBUG = { os: 'ios', development: true };
const RELEASE = { os: 'ios', development: false };
const PROJECT = {
  FIREBASE_PROJECT_ID: 'cellar',
  FIREBASE_API_KEY: 'key',
  FIREBASE_APP_ID: 'app',
  LINK_HOST: 'links.example.com',
};

test.each([
  ['ios', '127.0.0.1'],
  ['android', '10.0.2.2'],
])('with nothing filled in, %s finds the emulators at %s', (os, host) => {
  const config = readConfig({ FIREBASE_PROJECT_ID: '', GOOGLE_MAPS_API_KEY: '' }, { ...DEBUG, os });
  expect(config).toMatchObject({ emulators: { host, firestorePort: 8080 }, mapsKey: undefined });
});

test('follows the emulators to another host and other ports', () => {
  const { emulators } = readConfig({ EMULATOR_HOST: '192.168.1.20', PORT_OFFSET: '20' }, DEBUG);
  expect(emulators).toMatchObject({ host: '192.168.1.20', authPort: 9119 });
});

test('a release build never aims at the emulators', () => {
  expect(readConfig({ ...PROJECT, EMULATOR_HOST: 'laptop' }, RELEASE).emulators).toBeUndefined();
  expect(() => readConfig({}, RELEASE)).toThrow('needs a Firebase project');
  expect(() => readConfig({ FIREBASE_PROJECT_ID: 'demo-x' }, RELEASE)).toThrow('needs a Firebase');
});

test('names each setting that is missing or malformed', () => {
  const env = { ...PROJECT, FIREBASE_API_KEY: '', LINK_HOST: 'https://links.example.com' };
  expect(() => readConfig(env, RELEASE)).toThrow(
    /FIREBASE_API_KEY: is required.*\nLINK_HOST: must/,
  );
});
