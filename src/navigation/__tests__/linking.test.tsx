import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useLinkCapture } from '../../hooks/friends/useWaitingLinks';
import { linkOrigin } from '../../platform/links';
import { storedWaitingLinks } from '../../storage/friends';
import { deviceStore } from '../../storage/stores';
import { useLinking } from '../linking';
import type { MemberParams } from '../types';

const LINKS = [
  ['friend/k7m2-q9xd/?fbclid=abc', 'AddFriend', { code: 'K7M2Q9XD' }],
  ['room/AB12CD', 'JoinRoom', { code: 'AB12CD' }],
  ['flight/AB12CD34', 'JoinFlight', { code: 'AB12CD34' }],
  ['challenge/c1', 'Challenge', { id: 'c1' }],
  ['quiz/grapes-1', 'Quiz', { id: 'grapes-1' }],
  ['producer/mill', 'Producer', { id: 'mill' }],
  ['drink/mill-ale', 'Drink', { id: 'mill-ale' }],
  ['venue/mill-tap', 'Venue', { id: 'mill-tap' }],
  ['region/mosel', 'Region', { id: 'mosel' }],
] as const;

const Stack = createNativeStackNavigator();
const container = createNavigationContainerRef<MemberParams>();
const Blank = () => null;

function Member() {
  const [navigation, setNavigation] = useState<typeof container>();
  return (
    <NavigationContainer
      ref={container}
      linking={useLinking(navigation)}
      onReady={() => setNavigation(container)}
    >
      <Stack.Navigator>
        {['Tabs', ...LINKS.map(([, name]) => name)].map((name) => (
          <Stack.Screen key={name} name={name} component={Blank} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function App({ signedIn }: { signedIn: boolean }) {
  useLinkCapture();
  return signedIn ? <Member /> : null;
}

const opened = () =>
  container
    .getRootState()
    ?.routes.slice(1)
    .map(({ name, params }) => [name, params]);
const arrive = (url: string) =>
  act(async () => jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url }));

beforeEach(() => jest.mocked(Linking.getInitialURL).mockResolvedValue(null));

it('opens every kind of link in a running app, once, and nothing else', async () => {
  await renderAsync(<App signedIn />);
  for (const [path] of LINKS) {
    await arrive(`${linkOrigin}/${path}`);
    await arrive(`winebeerguide://${path}`);
  }
  await arrive('com.googleusercontent.apps.1:/oauth2callback?code=x');
  expect(opened()).toEqual(LINKS.map(([, name, params]) => [name, params]));
});

it('opens the link of a cold start however late the system tells of it', async () => {
  let tell = (_url: string) => {};
  jest.mocked(Linking.getInitialURL).mockReturnValue(new Promise((resolve) => (tell = resolve)));
  await renderAsync(<App signedIn />);
  expect(opened()).toEqual([]);
  await act(async () => tell(`${linkOrigin}/room/AB12CD`));
  expect(opened()).toEqual([['JoinRoom', { code: 'AB12CD' }]]);
});

it('stores the links that come before sign-in, and replays each once with the first on top', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`${linkOrigin}/friend/K7M2Q9XD`);
  await renderAsync(<App signedIn={false} />);
  await arrive(`${linkOrigin}/friend/K7M2Q9XD`);
  await arrive(`${linkOrigin}/friend/AB12CD34`);
  expect(await storedWaitingLinks.read(deviceStore)).toHaveLength(2);

  await screen.rerenderAsync(<App signedIn />);
  expect(opened()).toEqual([
    ['AddFriend', { code: 'AB12CD34' }],
    ['AddFriend', { code: 'K7M2Q9XD' }],
  ]);
  expect(await storedWaitingLinks.read(deviceStore)).toEqual([]);

  await screen.rerenderAsync(<App signedIn={false} />);
  await screen.rerenderAsync(<App signedIn />);
  expect(opened()).toEqual([]);
});
