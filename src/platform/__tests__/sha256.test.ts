import { sha256 } from '../sha256';
import { sha256 as inBrowser } from '../sha256.web';

jest.mock('react-native-quick-crypto', () => require('node:crypto'));

test('the phone and the preview both hash the UTF-8 of a text', () => {
  const text = 'Mühlenbräu 青嶺 🍷';
  expect(sha256(text)).toBe('feaa5a1074ddd0cc78878d67993c6484e2d0a31140ef1ed0926e69048602b2fd');
  expect(inBrowser(text)).toBe(sha256(text));
});
