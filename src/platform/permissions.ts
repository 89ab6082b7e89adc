import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';

/** `microphone` includes speech recognition, and approximate location counts as `location`. */
export type PermissionKind = 'location' | 'camera' | 'microphone';

/**
 * `denied` can still be asked for; `blocked` can only be changed in the phone's settings.
 * On Android only a request, never a check, reveals `blocked`.
 */
export type PermissionState = 'granted' | 'denied' | 'blocked' | 'unavailable';

/** The system prompts behind each kind. A prompt is satisfied by any one of its permissions. */
function promptsFor(kind: PermissionKind): Permission[][] {
  const { ANDROID, IOS } = PERMISSIONS;
  const prompts =
    Platform.OS === 'ios'
      ? {
          location: [[IOS.LOCATION_WHEN_IN_USE]],
          camera: [[IOS.CAMERA]],
          microphone: [[IOS.MICROPHONE], [IOS.SPEECH_RECOGNITION]],
        }
      : {
          // Precise location is what lets GPS answer where there is no signal.
          location: [[ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION]],
          camera: [[ANDROID.CAMERA]],
          microphone: [[ANDROID.RECORD_AUDIO]],
        };
  return prompts[kind];
}

function bestOf(statuses: PermissionStatus[]): PermissionState {
  if (statuses.includes('granted') || statuses.includes('limited')) return 'granted';
  if (statuses.includes('denied')) return 'denied';
  return statuses.includes('blocked') ? 'blocked' : 'unavailable';
}

async function resolve(kind: PermissionKind, ask: typeof checkMultiple): Promise<PermissionState> {
  for (const permissions of promptsFor(kind)) {
    const state = bestOf(Object.values(await ask(permissions)));
    if (state !== 'granted') return state;
  }
  return 'granted';
}

export function checkPermission(kind: PermissionKind): Promise<PermissionState> {
  return resolve(kind, checkMultiple);
}

export async function requestPermission(kind: PermissionKind): Promise<PermissionState> {
  // Asking again would press someone who chose approximate location for the precise one.
  if ((await checkPermission(kind)) === 'granted') return 'granted';
  return resolve(kind, requestMultiple);
}

export function openAppSettings(): Promise<void> {
  return openSettings('application');
}
