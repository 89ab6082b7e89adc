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
import { rethrowTranslated, translateError } from './errors';
import { auth } from './firebase';

export interface SignIn {
  uid: string;
  email: string | null;
  hasPassword: boolean;
  /** The name that Google knows the person by. */
  suggestedName: string | null;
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

export const endSignIn = () => auth.signOut();
