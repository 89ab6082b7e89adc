import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { disableNetwork, terminate } from 'firebase/firestore';
import { Linking } from 'react-native';
import App from '../../App';
import { newAccount } from '../../domain/account/account';
import { createWorld } from '../../domain/catalogue/offline/__tests__/world';
import { sampleCatalogue } from '../../domain/catalogue/packs/__tests__/samples';
import { auth, db } from '../api/firebase';
import { storedMember } from '../storage/account';
import { catalogueStore } from '../storage/catalogue';
import { deviceStore } from '../storage/stores';

// Everything else is real, Firebase's React Native build included.
jest.mock('react-native-quick-crypto', () => require('node:crypto'));
jest.mock('../api/signIn', () => ({
  ...jest.requireActual('../api/signIn'),
  // On a weak signal Firebase takes a minute to say who is signed in.
  watchSignIn: () => () => {},
}));

// On a cold cache, most of this time goes to compiling what React Native loads on first use.
const PATIENCE = { timeout: 100_000 };
jest.setTimeout(2 * PATIENCE.timeout);

const see = (text: string | RegExp) => screen.findAllByText(text, {}, PATIENCE);
const tap = async (label: string) =>
  void fireEvent.press((await screen.findAllByLabelText(label, {}, PATIENCE)).at(-1)!);

async function storeMemberAndCatalogue() {
  const account = newAccount({ birthDate: '1990-01-01', country: 'DE' }, 'K7M2Q9XD', 0);
  const member = { uid: 'ada', email: null, hasPassword: true, displayName: 'Ada', account };
  await storedMember.write(deviceStore, member);

  const world = createWorld();
  world.publish(sampleCatalogue());
  await (await world.startApp()).refresh();
  await catalogueStore.setMany(Object.fromEntries(world.stored));
}

beforeAll(async () => {
  // Storage and Firestore answer when they like, outside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await Promise.all([disableNetwork(db), auth.authStateReady()]);
});
afterAll(() => terminate(db));

test('starts with no signal and none of the APIs that Hermes lacks', async () => {
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  jest.mocked(Linking.getInitialURL).mockResolvedValue('winebeerguide://venue/keller');
  await storeMemberAndCatalogue();
  await renderAsync(<App />);

  await see('keller');
  await tap('Back');

  await tap('Search');
  fireEvent.changeText(screen.getByLabelText('Search'), 'adler');
  await see('Weingut adler');
  await tap('Back');

  for (const [tab, text] of [
    ['Taste', 'My notes'],
    ['Learn', 'Challenges'],
    ['Friends', /K7M2/],
    ['Profile', 'Ada'],
  ] as const) {
    await tap(tab);
    await see(text);
  }

  await tap('Settings');
  await tap('Sign out');
  await tap('Sign out');
  await tap('Get started');
  await see('Year');
  expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
});
