import type { PermissionKind, PermissionState } from './permissions';

const STATES = { granted: 'granted', prompt: 'denied', denied: 'blocked' } as const;

export async function checkPermission(kind: PermissionKind): Promise<PermissionState> {
  const name = kind === 'location' ? 'geolocation' : kind;
  return STATES[(await navigator.permissions.query({ name })).state];
}

function promptForLocation(): Promise<PermissionState> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
      { maximumAge: Infinity, timeout: 1000 },
    );
  });
}

async function promptForMedia(constraints: MediaStreamConstraints): Promise<PermissionState> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    stream.getTracks().forEach((track) => track.stop());
    return 'granted';
  } catch (error) {
    return error instanceof Error && error.name === 'NotAllowedError' ? 'blocked' : 'unavailable';
  }
}

/** A browser prompts only when the device is used. */
export async function requestPermission(kind: PermissionKind): Promise<PermissionState> {
  const state = await checkPermission(kind);
  if (state !== 'denied') return state;
  if (kind === 'location') return promptForLocation();
  return promptForMedia(kind === 'camera' ? { video: true } : { audio: true });
}

/** A page cannot open the browser's settings. */
export async function openAppSettings(): Promise<void> {}
