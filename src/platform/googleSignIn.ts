import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { config } from './config';

export const googleSignInAvailable: boolean =
  Platform.OS === 'ios'
    ? config.google?.iosClientId !== undefined && !config.hideGoogleOnIos
    : config.google !== undefined;

if (googleSignInAvailable) GoogleSignin.configure(config.google);

/** Resolves to undefined when the user cancels. */
export async function requestGoogleIdToken(): Promise<string | undefined> {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return undefined;
  if (!response.data.idToken) throw new Error('No ID token: check GOOGLE_WEB_CLIENT_ID.');
  return response.data.idToken;
}

/** Makes the next sign-in ask which Google account to use. */
export async function signOutOfGoogle(): Promise<void> {
  if (googleSignInAvailable) await GoogleSignin.signOut();
}
