import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { playCue } from '../cues';
import { requestPermission } from '../permissions';
import { hearsOnDevice } from './onDevice';

export type DictationProblem = 'denied' | 'unavailable';

export interface DictationOptions {
  locale: string;
  /** Words that the recogniser should expect. */
  hints: string[];
  /** Everything heard so far. */
  onText(text: string): void;
  onListening(): void;
  /** Aborting it ends the dictation, and keeps what was said. */
  signal: AbortSignal;
}

const SILENCE = ['no-speech', 'speech-timeout', 'aborted'];
const LAST_WORDS_WAIT = 3000;

const joined = (...pieces: string[]) =>
  pieces
    .map((piece) => piece.trim())
    .filter(Boolean)
    .join(' ');

/** One run of the recogniser, until it is stopped or ends by itself. */
function listen({ locale, hints, onText, signal }: DictationOptions, onDevice: boolean) {
  return new Promise<{ text: string; error?: string }>((resolve) => {
    let settled = '';
    let text = '';
    let error: string | undefined;
    let giveUp: ReturnType<typeof setTimeout> | undefined;
    const finish = () => {
      clearTimeout(giveUp);
      signal.removeEventListener('abort', stop);
      subscriptions.forEach((subscription) => subscription.remove());
      resolve({ text, error });
    };
    const stop = () => {
      giveUp = setTimeout(() => {
        finish();
        recogniser.abort();
      }, LAST_WORDS_WAIT);
      recogniser.stop();
    };
    const subscriptions = [
      // After a final result, the next one starts a new stretch of speech.
      recogniser.addListener('result', ({ results, isFinal }) => {
        const stretch = results[0]?.transcript;
        if (stretch) text = joined(settled, stretch);
        if (isFinal) settled = text;
        onText(text);
      }),
      recogniser.addListener('error', (event) => void (error = event.error)),
      recogniser.addListener('end', finish),
    ];
    signal.addEventListener('abort', stop);
    recogniser.start({
      lang: locale,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      contextualStrings: hints,
      requiresOnDeviceRecognition: onDevice,
    });
  });
}

/** No sound is recorded, and the cues play only while the recogniser is off the microphone. */
export async function dictate(
  options: DictationOptions,
): Promise<{ text: string; problem?: DictationProblem }> {
  const permission = await requestPermission('microphone');
  if (permission === 'denied' || permission === 'blocked') return { text: '', problem: 'denied' };
  if (permission !== 'granted' || !recogniser.isRecognitionAvailable())
    return { text: '', problem: 'unavailable' };

  let onDevice = await hearsOnDevice(options.locale);
  await playCue('start');
  options.onListening();
  let text = '';
  let failure: string | undefined;
  // Android 12 and older end at every pause, so listen again until a run hears nothing.
  while (!options.signal.aborted) {
    const earlier = text;
    const run = await listen(
      { ...options, onText: (heard) => options.onText(joined(earlier, heard)) },
      onDevice,
    );
    text = joined(earlier, run.text);
    failure = run.error && !SILENCE.includes(run.error) ? run.error : undefined;
    if (failure && onDevice && !text) onDevice = false;
    else if (failure || !run.text) break;
  }
  await playCue('stop');
  if (text || !failure) return { text };
  return { text, problem: failure === 'not-allowed' ? 'denied' : 'unavailable' };
}
