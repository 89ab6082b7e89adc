import type { Position, Reading } from '../../../domain/near_me/position';
import { MINUTE, SECOND } from '../../../domain/time';
import { checkPermission, requestPermission } from '../permissions';
import { locator } from './locator';

const NETWORK = { enableHighAccuracy: false, timeout: 10 * SECOND, maximumAge: MINUTE };
/** With no signal to assist it, GPS takes this long to find its satellites. */
const GPS = { enableHighAccuracy: true, timeout: 30 * SECOND, maximumAge: MINUTE };

/** Keeps its own time, because the library can fail without calling back. */
function read(options: typeof NETWORK): Promise<Reading> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ state: 'timeout' }), options.timeout + SECOND);
    locator
      .read(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** The network answers first in a town, and only GPS answers in a valley, so both are asked. */
async function readBest(report: (reading: Reading) => void): Promise<void> {
  const sources = (await locator.mayUseGps()) ? [NETWORK, GPS] : [NETWORK];
  const readings = sources.map(read);
  const isPrecise = (reading: Reading) => reading.state === 'found' && !reading.fix.approximate;

  const first = await Promise.race(readings);
  if (isPrecise(first)) return report(first);
  if (first.state === 'found') report({ ...first, provisional: true });
  const all = await Promise.all(readings);
  report(all.find(isPrecise) ?? all.find(({ state }) => state === 'found') ?? first);
}

/**
 * Reports each step. The last report is the outcome.
 * @param mayAsk Whether the system's prompt may be shown.
 */
export async function findPosition(mayAsk: boolean, report: (position: Position) => void) {
  // First, because iOS calls every app's permission refused while the switch is off.
  if (!(await locator.isSwitchedOn())) return report({ state: 'off' });

  const permission = await (mayAsk ? requestPermission : checkPermission)('location');
  if (permission === 'denied') return report({ state: mayAsk ? 'denied' : 'unasked' });
  if (permission !== 'granted') return report({ state: 'blocked' });

  report({ state: 'locating' });
  await readBest(report);
}
