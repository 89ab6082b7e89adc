import { useMemo } from 'react';
import {
  clusterPlaces,
  clusterZoom,
  pinsInView,
  type Pin,
} from '../../../domain/near_me/clusterPlaces';
import type { Nearby } from '../../../domain/near_me/findNearby';
import type { Place } from '../../../domain/near_me/placeStrips';
import type { Viewport } from '../../../domain/near_me/viewport';

export function usePins({ matches, unknown }: Nearby, view: Viewport) {
  const zoom = clusterZoom(view.zoom);
  const places = useMemo(() => matches.concat(unknown), [matches, unknown]);
  const unsure = useMemo(() => new Set(unknown), [unknown]);
  const all = useMemo(() => clusterPlaces(places, zoom), [places, zoom]);
  const placesOf = (pin: Pin): Nearby => ({
    matches: pin.places.filter((place) => !unsure.has(place)),
    unknown: pin.places.filter((place) => unsure.has(place)),
  });
  return {
    pins: pinsInView(all, view).map((pin) => ({
      pin,
      open: unsure.size > 0 ? placesOf(pin).matches.length : undefined,
    })),
    placesOf,
    isListed: (place: Place) => places.includes(place),
  };
}
