import { useState } from 'react';
import { distanceKm, type LatLng } from '../../../domain/near_me/geo';
import { cameraAround, type Camera, type Size } from '../../../domain/near_me/viewport';

/** Where the map is sent (`target`) and where it is (`shown`). It follows a new centre or radius. */
export function useMapCamera(centre: LatLng, km: number, size: Size) {
  const [target, setTarget] = useState(() => cameraAround(centre, km, size));
  const [shown, setShown] = useState<Camera>(target);
  const [fitted, setFitted] = useState({ centre, km });
  const fitCircle = (around: LatLng) => setTarget(cameraAround(around, km, size));

  // A short walk moves the ring, but does not undo the user's zoom.
  if (fitted.km !== km || distanceKm(fitted.centre, centre) > km / 4) {
    setFitted({ centre, km });
    // After "Search this area" the map stays as the user left it.
    if (centre !== shown || fitted.km !== km) fitCircle(centre);
  }
  return { target, shown, onMove: setShown, goTo: setTarget, fitCircle };
}
