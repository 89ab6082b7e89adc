import { readingOf } from '../../../domain/near_me/position';
import { openAppSettings } from '../permissions.web';
import type { Locator } from './types';

function failureOf(error: GeolocationPositionError) {
  if (error.code === error.PERMISSION_DENIED) return 'blocked';
  return error.code === error.POSITION_UNAVAILABLE ? 'off' : 'timeout';
}

export const locator: Locator = {
  // A browser says that location is off only when asked for a position.
  isSwitchedOn: async () => true,
  mayUseGps: async () => false,
  read: (options) =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve(readingOf(coords)),
        (error) => resolve({ state: failureOf(error) }),
        options,
      );
    }),
  openSettings: openAppSettings,
};
