import { RADIANS, unitVector, wrapLongitude, type LatLng } from './geo';
import type { Place, Strip } from './placeStrips';

/** The squared chord from the centre to the strip's nearest edge. Nothing in it is closer. */
function gapTo(strip: Strip, centre: LatLng): number {
  const degrees = Math.abs(wrapLongitude(strip.middle - centre.lng)) - strip.halfWidth;
  const across = Math.sin(Math.max(0, Math.min(90, degrees)) * RADIANS);
  return (2 * Math.sin(Math.asin(across * Math.cos(centre.lat * RADIANS)) / 2)) ** 2;
}

/** The nearest wanted place at any distance. Strips that are too far to hold it stay unparsed. */
export function nearestPlace(strips: Strip[], centre: LatLng, wanted: (place: Place) => boolean) {
  const { x, y, z } = unitVector(centre);
  const outwards = strips
    .map((strip) => ({ strip, gap: gapTo(strip, centre) }))
    .sort((a, b) => a.gap - b.gap);

  let nearest: Place | undefined;
  let best = Infinity;
  for (const { strip, gap } of outwards) {
    if (gap > best) break;
    for (const place of strip.listed()) {
      const dx = place.x - x;
      const dy = place.y - y;
      const dz = place.z - z;
      const squared = dx * dx + dy * dy + dz * dz;
      if (squared >= best || !wanted(place)) continue;
      nearest = place;
      best = squared;
    }
  }
  return nearest;
}
