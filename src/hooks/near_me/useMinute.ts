import { MINUTE, SECOND } from '../../../domain/time';
import { useNow } from '../common/useNow';

/** The start of the current minute, as no status changes within one. */
export const useMinute = () => Math.floor(useNow(15 * SECOND) / MINUTE) * MINUTE;
