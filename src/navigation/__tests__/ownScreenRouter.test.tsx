import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { act, renderAsync } from '@testing-library/react-native';
import { ownScreenRouter } from '../ownScreenRouter';

type Props = NativeStackScreenProps<ParamListBase>;
const Stack = createNativeStackNavigator();
const container = createNavigationContainerRef();
const Blank = () => null;
const Join = jest.fn((_props: Props) => null);
const join = () => Join.mock.lastCall![0].navigation;
const open = () => container.getRootState()?.routes.map(({ name }) => name);

const start = (...names: string[]) =>
  renderAsync(
    <NavigationContainer ref={container} initialState={{ routes: names.map((name) => ({ name })) }}>
      <Stack.Navigator UNSTABLE_router={ownScreenRouter}>
        {['Tabs', 'Room', 'Invite'].map((name) => (
          <Stack.Screen key={name} name={name} component={Blank} />
        ))}
        <Stack.Screen name="Join">{Join}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

it('keeps the tabs when a join is answered after the user went back', async () => {
  await start('Tabs', 'Join');
  act(() => container.goBack());
  act(() => join().replace('Room'));
  expect(open()).toEqual(['Tabs']);
});

it('leaves alone an invite that lies on top of the screen', async () => {
  await start('Tabs', 'Join', 'Invite');
  act(() => join().replace('Room'));
  expect(open()).toEqual(['Tabs', 'Room', 'Invite']);
});

it('closes one screen for a double tap', async () => {
  await start('Tabs', 'Invite', 'Join');
  act(() => join().goBack());
  act(() => join().goBack());
  expect(open()).toEqual(['Tabs', 'Invite']);
});
