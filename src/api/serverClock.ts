import { SECOND } from '../../domain/time';
import { call } from './call';
import { reconnect } from './firebase';

const ASK_AGAIN_AFTER = 3 * SECOND;

const ask = () => call('serverTime', {}, 15 * SECOND);

/**
 * Read as the reply leaves, so it is behind by only the trip back. Rejects offline.
 * A request sent into a dead spot can hang after the signal is back, so more follow it. When one
 * of those is answered first, Firestore's connections hang as well, and are opened anew.
 */
export async function serverTime(): Promise<number> {
  const { time, overtook } = await new Promise<{ time: number; overtook: boolean }>(
    (resolve, reject) => {
      const answer = (isRepeat: boolean) => (now: number) => {
        clearInterval(repeats);
        resolve({ time: now, overtook: isRepeat });
      };
      const repeats = setInterval(() => ask().then(answer(true), () => undefined), ASK_AGAIN_AFTER);
      ask()
        .then(answer(false), reject)
        .finally(() => clearInterval(repeats));
    },
  );
  if (overtook) await reconnect();
  return time;
}

/** The milliseconds to add to the phone's clock to get the server's. */
export const measureClockOffset = async () => (await serverTime()) - Date.now();
