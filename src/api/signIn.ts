import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  GoogleAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { Refusal } from '../../domain/calls/refusal';
import { config } from '../platform/config';
import { authStore } from '../storage/stores';
import { rethrowTranslated, translateError } from './errors';
import { auth } from './firebase';

export interface SignIn {
  uid: string;
  email: string | null;
  hasPassword: boolean;
  /** The name that Google knows the person by. */
  suggestedName: string | null;
  refreshToken: string;
}

export function watchSignIn(listener: (signIn: SignIn | undefined) => void): () => void {
  return onAuthStateChanged(auth, (user) =>
    listener(
      user
        ? {
            uid: user.uid,
            email: user.email,
            hasPassword: user.providerData.some(({ providerId }) => providerId === 'password'),
            suggestedName: user.displayName,
            refreshToken: user.refreshToken,
          }
        : undefined,
    ),
  );
}

export const signUpWithEmail = (email: string, password: string) =>
  createUserWithEmailAndPassword(auth, email, password).catch(rethrowTranslated);

export const signInWithEmail = (email: string, password: string) =>
  signInWithEmailAndPassword(auth, email, password).catch(rethrowTranslated);

export const signInWithGoogle = (idToken: string) =>
  signInWithCredential(auth, GoogleAuthProvider.credential(idToken)).catch(rethrowTranslated);

export async function sendPasswordReset(email: string, language: string): Promise<void> {
  auth.languageCode = language;
  const failure = await sendPasswordResetEmail(auth, email).catch(translateError);
  // Whether an address has an account is nobody else's business.
  const isUnknownAddress =
    failure instanceof Refusal && failure.reason === 'account.errors.wrongPassword';
  if (failure && !isUnknownAddress) throw failure;
}

export async function signInAgain(
  proof: { password: string } | { googleIdToken: string },
): Promise<void> {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user) throw new Refusal('common.errors.signedOut');
  const credential =
    'password' in proof
      ? EmailAuthProvider.credential(user.email ?? '', proof.password)
      : GoogleAuthProvider.credential(proof.googleIdToken);
  await reauthenticateWithCredential(user, credential).catch(rethrowTranslated);
}

/** On a weak signal the SDK can take a minute to forget a sign-in, which a restart would bring back. */
export const endSignIn = () => Promise.all([authStore.clear(), auth.signOut()]);

/**
 * The SDK reports a deleted account and a changed password alike. Firebase's token service tells
 * them apart. Rejects when that cannot be reached.
 */
export async function wasDeleted(refreshToken: string): Promise<boolean> {
  const { emulators } = config;
  const root = emulators ? `http://${emulators.host}:${emulators.authPort}/` : 'https://';
  const { tokenApiHost, apiKey } = auth.config;
  const response = await fetch(`${root}${tokenApiHost}/v1/token?key=${apiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
  });
  const { error } = (await response.json()) as { error?: { message: string } };
  return error?.message === (emulators ? 'INVALID_REFRESH_TOKEN' : 'USER_NOT_FOUND');
}
