import { Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { captureView } from '../capture';
import { shareFile, shareImage } from '../share';

const shared = () => jest.mocked(Share.open).mock.lastCall![0];

test('Android gets a picture in the one folder from which it can share', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const dataUri = await captureView({ current: null });
  await shareImage({ dataUri, message: 'A link', fileName: 'red/white.png' });
  expect(jest.mocked(captureRef).mock.lastCall![1]).toMatchObject({ result: 'data-uri' });
  expect(shared()).toEqual({
    url: dataUri,
    type: 'image/png',
    message: 'A link',
    filename: 'red-white',
    useInternalStorage: true,
    failOnCancel: false,
  });
});

test('a file keeps its text, and on iOS its extension', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const text = '{"name":"Mühlenbräu 青嶺 🍷"}';
  await shareFile({ text, fileName: 'notes.json', mimeType: 'application/json' });
  const [header, base64] = shared().url!.split(',');
  expect(header).toBe('data:application/json;base64');
  expect(Buffer.from(base64!, 'base64').toString()).toBe(text);
  expect(shared().filename).toBe('notes.json');
});
