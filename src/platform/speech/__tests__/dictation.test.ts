import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { playCue } from '../../cues';
import { requestPermission } from '../../permissions';
import { dictate } from '../dictation';

const mockListeners = new Map<string, (event?: unknown) => void>();
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    stop: jest.fn(() => mockListeners.get('end')?.()),
    isRecognitionAvailable: () => true,
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ locales: ['en-GB', 'fr-FR'], installedLocales: ['en-GB'] }),
    addListener: (name: string, listener: () => void) => {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
  },
}));
jest.mock('../../cues', () => ({ playCue: jest.fn() }));
jest.mock('../../permissions', () => ({ requestPermission: jest.fn(async () => 'granted') }));

const start = jest.mocked(ExpoSpeechRecognitionModule.start);
const say = (transcript: string, isFinal: boolean) =>
  mockListeners.get('result')?.({ isFinal, results: [{ transcript }] });
const end = (error?: string) => {
  if (error) mockListeners.get('error')?.({ error });
  mockListeners.get('end')?.();
};

async function run(locale: string, ...runs: ((stop: () => void) => void)[]) {
  const control = new AbortController();
  const shown: string[] = [];
  for (const script of runs) start.mockImplementationOnce(() => script(() => control.abort()));
  const onText = (text: string) => shown.push(text);
  return {
    shown,
    ...(await dictate({
      locale,
      hints: ['Yuzu'],
      onText,
      onListening() {},
      signal: control.signal,
    })),
  };
}

beforeEach(() => jest.clearAllMocks());

test('stretches of speech are joined, also where the phone ends at each pause', async () => {
  const result = await run(
    'fr-FR',
    () => {
      say('lem', false);
      say('lemon', true);
      say(' lime', true);
      end();
    },
    (stop) => {
      say('no oak', false);
      stop();
    },
  );
  expect(result).toEqual({
    shown: ['lem', 'lemon', 'lemon lime', 'lemon lime no oak'],
    text: 'lemon lime no oak',
  });
  expect(start).toHaveBeenLastCalledWith(
    expect.objectContaining({
      lang: 'fr-FR',
      contextualStrings: ['Yuzu'],
      requiresOnDeviceRecognition: false,
    }),
  );
  expect(jest.mocked(playCue).mock.calls).toEqual([['start'], ['stop']]);
  expect(mockListeners.size).toBe(0);
});

test('the phone’s own recogniser is tried first, and an interruption keeps the words', async () => {
  const result = await run(
    'en-GB',
    () => end('language-not-supported'),
    () => {
      say('peach', false);
      end('interrupted');
    },
  );
  expect(start.mock.calls.map(([options]) => options.requiresOnDeviceRecognition)).toEqual([
    true,
    false,
  ]);
  expect(result).toEqual({ shown: ['peach'], text: 'peach' });
});

test('a refused microphone never starts the recogniser, and a failure is told from silence', async () => {
  jest.mocked(requestPermission).mockResolvedValueOnce('blocked');
  expect((await run('fr-FR')).problem).toBe('denied');
  expect(start).not.toHaveBeenCalled();
  expect((await run('fr-FR', () => end('network'))).problem).toBe('unavailable');
  expect((await run('fr-FR', () => end('no-speech'))).problem).toBeUndefined();
});
