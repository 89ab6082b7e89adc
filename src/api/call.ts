import { httpsCallable } from 'firebase/functions';
import type { CallInput, CallName, CallReply } from '../../domain/calls';
import { SECOND } from '../../domain/time';
import { answeredWithin } from './answeredWithin';
import { rethrowTranslated } from './errors';
import { auth, functions } from './firebase';

/** For a call that works through everything an account holds. */
export const LONG_CALL = 120 * SECOND;

/** Makes a server call. A "no", or no connection, rejects with a `Refusal`. */
export async function call<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  timeout = 25 * SECOND,
): Promise<CallReply<Name>> {
  // The SDK renews an expired token outside its timeout, and if that fails it calls as nobody.
  const token = auth.authStateReady().then(() => auth.currentUser?.getIdToken());
  await answeredWithin(timeout, token).catch(rethrowTranslated);
  const send = httpsCallable<unknown, CallReply<Name>>(functions, 'api', { timeout });
  // The SDK would send an undefined field as null.
  const { data } = await send(JSON.parse(JSON.stringify({ name, input }))).catch(rethrowTranslated);
  return data;
}
