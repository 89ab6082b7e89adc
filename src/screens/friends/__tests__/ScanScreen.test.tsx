import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, renderAsync, renderHook, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppState, Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { checkMultiple, openSettings, requestMultiple } from 'react-native-permissions';
import { Camera, getDefaultCameraDevice, useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { FeedbackProvider } from '../../../context/FeedbackContext';
import '../../../i18n';
import { linkOrigin } from '../../../platform/links';
import { useQrOutput as useAndroidQrOutput } from '../../../platform/scanner/useQrOutput.android';
import { ScanScreen } from '../ScanScreen';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  getDefaultCameraDevice: jest.fn(),
  useObjectOutput: jest.fn(),
  isScannedCode: (object: object) => 'value' in object,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));
jest.mock('../../../context/ConnectivityContext', () => ({ useOnline: () => true }));
// The card talks to the server, so it is tested end to end.
jest.mock('../../../components/friends/FriendCodeCard', () => {
  const { Text } = require('react-native');
  return { FriendCodeCard: ({ code }: { code: string }) => <Text testID="card">{code}</Text> };
});

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const Blank = () => null;
const camera = () => jest.mocked(Camera as unknown as jest.Mock).mock.lastCall[0];
const routes = () => navigation.getRootState()?.routes.map(({ name, params }) => [name, params]);

function allowCamera(status: 'granted' | 'blocked') {
  for (const ask of [checkMultiple, requestMultiple])
    jest.mocked(ask).mockResolvedValue({ 'ios.permission.CAMERA': status } as never);
}

async function openScanner(device: object | null = { hasTorch: true }, params?: object) {
  jest.mocked(getDefaultCameraDevice).mockResolvedValue(device as never);
  await renderAsync(
    <FeedbackProvider>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen
            name="Scan"
            component={ScanScreen as ComponentType}
            initialParams={params}
          />
          {['JoinRoom', 'JoinFlight', 'Drink'].map((name) => (
            <Stack.Screen key={name} name={name} component={Blank} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </FeedbackProvider>,
  );
}

function see(value: string) {
  const { onObjectsScanned } = jest.mocked(useObjectOutput).mock.lastCall![0];
  act(() => onObjectsScanned?.([{ type: 'face' }, { type: 'qr', value }] as never));
}

beforeEach(() => {
  jest.clearAllMocks();
  allowCamera('granted');
});

it('stays open, with one card and one buzz for each person', async () => {
  await openScanner();
  for (const code of ['K7M2Q9XD', 'AB12CD34'])
    for (let frame = 0; frame < 10; frame++) see(`${linkOrigin}/friend/${code}`);

  expect(screen.getAllByTestId('card').map(({ props }) => props.children)).toEqual([
    'K7M2Q9XD',
    'AB12CD34',
  ]);
  expect(jest.mocked(trigger).mock.calls).toEqual([
    ['notificationSuccess'],
    ['notificationSuccess'],
  ]);
  expect(camera().isActive).toBe(true);
  // Another list of types would rebuild the camera session.
  expect(new Set(jest.mocked(useObjectOutput).mock.calls.map(([{ types }]) => types)).size).toBe(1);

  see(`${linkOrigin}/drink/mill-ale`);
  expect(routes()).toEqual([
    ['Scan', undefined],
    ['Drink', { id: 'mill-ale' }],
  ]);
  expect(camera().isActive).toBe(false);
});

it.each([
  ['room/AB12CD', 'JoinRoom', 'AB12CD'],
  ['flight/AB12CD34', 'JoinFlight', 'AB12CD34'],
])('hands %s to its own screen', async (path, name, code) => {
  await openScanner();
  see(`${linkOrigin}/${path}`);
  expect(routes()).toEqual([[name, { code }]]);
});

it('says so of a foreign QR, and opens nothing', async () => {
  await openScanner();
  see('https://other.example/friend/K7M2Q9XD');
  expect(screen.getByText('That QR is not from Wine Beer Guide.')).toBeTruthy();
  expect(screen.queryByTestId('card')).toBeNull();
  expect(Linking.openURL).not.toHaveBeenCalled();
});

it('sets the torch only on a running camera that has one', async () => {
  await openScanner();
  expect(camera().torchMode).toBeUndefined();
  act(() => camera().onStarted());
  fireEvent.press(screen.getByLabelText('Torch'));
  expect(camera().torchMode).toBe('on');

  await screen.unmountAsync();
  await openScanner({ hasTorch: false });
  act(() => camera().onStarted());
  expect(camera().torchMode).toBeUndefined();
  expect(screen.queryByLabelText('Torch')).toBeNull();
});

it('offers the field that the user came from where there is no camera', async () => {
  await openScanner(null, { from: 'JoinRoom' });
  expect(screen.getByText('The camera is not available')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Type a code'));
  expect(routes()).toEqual([['JoinRoom', undefined]]);
});

it('offers Settings when refused, and starts on the way back from there', async () => {
  allowCamera('blocked');
  await openScanner();
  expect(Camera).not.toHaveBeenCalled();
  await act(async () => fireEvent.press(screen.getByLabelText('Open Settings')));
  expect(openSettings).toHaveBeenCalled();

  allowCamera('granted');
  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );
  expect(camera().isActive).toBe(true);
});

it('reads QR codes through the barcode plug-in on Android', () => {
  const onRead = jest.fn();
  renderHook(() => useAndroidQrOutput(onRead)).rerender({});
  const [first, second] = jest
    .mocked(useBarcodeScannerOutput)
    .mock.calls.map(([options]) => options);
  second!.onBarcodeScanned([{ rawValue: 'text' }, {}] as never);
  expect(onRead).toHaveBeenCalledWith(['text']);
  expect(first!.barcodeFormats).toEqual(['qr-code']);
  expect(second!.barcodeFormats).toBe(first!.barcodeFormats);
});
