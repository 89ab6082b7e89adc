import { statusReader } from '../../../domain/near_me/findNearby';
import type { VenuePlace } from '../../../domain/near_me/placeStrips';
import { useHoursText } from '../../hooks/near_me/useHoursText';
import { useMinute } from '../../hooks/near_me/useMinute';
import { StatusLine } from './StatusLine';

/** Whether the venue is open now. Nothing shows where that would be a guess. */
export function VenueStatus({ venue }: { venue: Pick<VenuePlace, 'hours' | 'timeZone'> }) {
  const text = useHoursText();
  const status = statusReader(useMinute())(venue);
  if (status.kind === 'unknown' || status.kind === 'notSupplied') return null;
  return <StatusLine status={text.status(status)} />;
}
