import { reportError } from '../crashReports';
import { playCue } from '../cues';

const mockWrite = jest.fn();
const mockSound = {
  startPlayer: jest.fn(),
  stopPlayer: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  removePlaybackEndListener: jest.fn(),
};
jest.mock('expo-file-system', () => ({ Paths: {}, File: jest.fn(() => ({ write: mockWrite })) }));
jest.mock('react-native-nitro-sound', () => ({ createSound: () => mockSound }));
jest.mock('../crashReports');

test('plays a WAV file, and frees the audio even if its end is never reported', async () => {
  jest.useFakeTimers();
  await Promise.all([playCue('start'), jest.runAllTimersAsync()]);
  const wav = Buffer.from(mockWrite.mock.lastCall[0]);
  expect(wav.toString('latin1', 0, 40)).toMatch(/^RIFF.{4}WAVEfmt .{20}data$/s);
  expect(wav.readUInt32LE(40)).toBe(wav.length - 44);
  expect(mockSound.stopPlayer).toHaveBeenCalledTimes(1);
});

test('a cue that cannot play does not stop the dictation', async () => {
  mockSound.startPlayer.mockRejectedValue(new Error('Busy'));
  await playCue('stop');
  expect(reportError).toHaveBeenCalledWith(new Error('Busy'));
});
