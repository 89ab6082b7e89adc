import { SECOND } from '../../domain/time';
import { call } from './call';

/** Read as the reply leaves, so it is behind by only the trip back. Rejects offline. */
export const serverTime = () => call('serverTime', {}, 15 * SECOND);

/** The milliseconds to add to the phone's clock to get the server's. */
export const measureClockOffset = async () => (await serverTime()) - Date.now();
