import { distanceKm, type LatLng } from './geo';

export interface Fix extends LatLng {
  approximate: boolean;
}

/** `blocked` and `off` can only be changed in the phone's settings. */
export type PositionFailure = 'denied' | 'blocked' | 'off' | 'timeout';

/** A `provisional` fix is a rough one, given while GPS may still better it. */
export type Reading =
  { state: 'found'; fix: Fix; provisional?: boolean } | { state: PositionFailure };
export type Position = Reading | { state: 'unasked' | 'locating' };

/** Both systems blur an approximate position by a kilometre or more. */
const PRECISE_METRES = 500;
/** How far out a fix from the phone masts can be. */
const ROUGH_KM = 5;
/** A smaller move is noise, and must not reorder the list or move the map. */
const STANDING_STILL_KM = 0.05;

export const readingOf = (coords: {
  latitude: number;
  longitude: number;
  accuracy: number;
}): Reading => ({
  state: 'found',
  fix: {
    lat: coords.latitude,
    lng: coords.longitude,
    approximate: coords.accuracy > PRECISE_METRES,
  },
});

/** What to show when news of the position arrives. */
export function updatedPosition(before: Position, news: Position): Position {
  if (before.state !== 'found') {
    // Android tells a refusal from "never asked" only in its answer to a request.
    const refused = before.state === 'denied' || before.state === 'blocked';
    return refused && news.state === 'unasked' ? before : news;
  }
  if (news.state === 'locating' || news.state === 'timeout') return before;
  if (news.state !== 'found') return news;
  if (news.provisional && !before.fix.approximate && distanceKm(before.fix, news.fix) < ROUGH_KM)
    return before;
  const unmoved =
    news.fix.approximate === before.fix.approximate &&
    distanceKm(before.fix, news.fix) < STANDING_STILL_KM;
  return unmoved ? before : news;
}
