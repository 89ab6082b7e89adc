import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple } from 'react-native-permissions';
import { requestPermission } from '../permissions';

const { ANDROID, IOS } = PERMISSIONS;
const answering = (statuses: Record<string, string>) => async (names: string[]) =>
  Object.fromEntries(names.map((name) => [name, statuses[name] ?? 'denied'])) as never;

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(checkMultiple).mockImplementation(answering({}));
});

test('on iOS the microphone is no use without speech recognition', async () => {
  const answers = { [IOS.MICROPHONE]: 'granted', [IOS.SPEECH_RECOGNITION]: 'blocked' };
  jest.mocked(requestMultiple).mockImplementation(answering(answers));
  expect(await requestPermission('microphone')).toBe('blocked');
});

test('a refused microphone brings no second prompt', async () => {
  jest.mocked(requestMultiple).mockImplementation(answering({ [IOS.MICROPHONE]: 'blocked' }));
  expect(await requestPermission('microphone')).toBe('blocked');
  expect(requestMultiple).toHaveBeenCalledTimes(1);
});

test('someone who chose approximate location is not asked again', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const held = { [ANDROID.ACCESS_COARSE_LOCATION]: 'granted' };
  jest.mocked(checkMultiple).mockImplementation(answering(held));
  expect(await requestPermission('location')).toBe('granted');
  expect(requestMultiple).not.toHaveBeenCalled();
});
