import { useState } from 'react';
import type { LatLng } from '../../../domain/near_me/geo';
import { cameraAround, type Camera, type Size } from '../../../domain/near_me/viewport';

/** Where the map is sent (`target`) and where it is (`shown`). It follows a new centre or radius. */
export function useMapCamera(centre: LatLng, km: number, size: Size) {
  const [target, setTarget] = useState(() => cameraAround(centre, km, size));
  const [shown, setShown] = useState<Camera>(target);
  const [fitted, setFitted] = useState({ centre, km });
  const fitCircle = () => setTarget(cameraAround(centre, km, size));

  if (fitted.centre !== centre || fitted.km !== km) {
    setFitted({ centre, km });
    // After "Search this area" the map stays as the user left it.
    if (centre !== shown || fitted.km !== km) fitCircle();
  }
  return { target, shown, onMove: setShown, goTo: setTarget, fitCircle };
}
