import { httpsCallable } from 'firebase/functions';
import type { CallInput, CallName, CallReply } from '../../domain/calls';
import { SECOND } from '../../domain/time';
import { rethrowTranslated } from './errors';
import { functions } from './firebase';

/** For a call that works through everything an account holds. */
export const LONG_CALL = 120 * SECOND;

/** Makes a server call. A "no", or no connection, rejects with a `Refusal`. */
export async function call<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  timeout = 25 * SECOND,
): Promise<CallReply<Name>> {
  const send = httpsCallable<unknown, CallReply<Name>>(functions, 'api', { timeout });
  // The SDK would send an undefined field as null.
  const { data } = await send(JSON.parse(JSON.stringify({ name, input }))).catch(rethrowTranslated);
  return data;
}
