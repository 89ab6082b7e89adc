import { config } from './config';

/** Only the Auth emulator accepts the unsigned token made here. */
export const googleSignInAvailable: boolean = config.emulators !== undefined;

export async function requestGoogleIdToken(): Promise<string | undefined> {
  const email = window.prompt('Auth emulator: e-mail of the Google account')?.trim().toLowerCase();
  if (!email) return undefined;
  return JSON.stringify({ sub: email, email, email_verified: true });
}

export async function signOutOfGoogle(): Promise<void> {}
