import Geolocation from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import { check, PERMISSIONS } from 'react-native-permissions';
import { readingOf } from '../../../domain/near_me/position';
import { openAppSettings } from '../permissions';
import type { Locator } from './types';

const PERMISSION_DENIED = 1;

export const locator: Locator = {
  isSwitchedOn: () => isLocationEnabled(),

  mayUseGps: async () =>
    Platform.OS !== 'android' ||
    (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) === 'granted',

  read: (options) =>
    new Promise((resolve) => {
      Geolocation.setRNConfiguration({
        // Left to itself, the library prompts for precise location.
        skipPermissionRequests: true,
        authorizationLevel: 'whenInUse',
        enableBackgroundLocationUpdates: false,
        // The Play Services provider ignores the time limit.
        locationProvider: 'android',
      });
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve(readingOf(coords)),
        ({ code }) => resolve({ state: code === PERMISSION_DENIED ? 'blocked' : 'timeout' }),
        options,
      );
    }),

  openSettings: (failure) =>
    failure === 'off' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openAppSettings(),
};
