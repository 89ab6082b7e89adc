import { FirebaseError } from 'firebase/app';
import { z } from 'zod';
import { REASONS, Refusal, type Reason } from '../../domain/calls/refusal';

const REASON_OF_CODE: Record<string, Reason> = {
  unavailable: 'common.errors.offline',
  'permission-denied': 'common.errors.notAllowed',
  'functions/deadline-exceeded': 'common.errors.offline',
  'functions/unauthenticated': 'common.errors.signedOut',
  'auth/network-request-failed': 'common.errors.offline',
  'auth/too-many-requests': 'common.errors.tooFast',
  'auth/user-token-expired': 'common.errors.signedOut',
  'auth/user-disabled': 'common.errors.suspended',
  'auth/invalid-email': 'account.errors.badEmail',
  'auth/weak-password': 'account.errors.weakPassword',
  'auth/email-already-in-use': 'account.errors.emailInUse',
  'auth/account-exists-with-different-credential': 'account.errors.emailInUse',
  'auth/invalid-credential': 'account.errors.wrongPassword',
  'auth/wrong-password': 'account.errors.wrongPassword',
  'auth/user-not-found': 'account.errors.wrongPassword',
  'auth/user-mismatch': 'account.errors.otherAccount',
};

const serverRefusal = z.object({ details: z.object({ reason: z.enum(REASONS) }) });

/** A Firebase failure that the user can be told about becomes a `Refusal`; any other stays as it is. */
export function translateError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;
  // A request that never arrived says "internal"; a server that failed says "INTERNAL".
  if (error.code === 'functions/internal' && error.message.startsWith('internal'))
    return new Refusal('common.errors.offline');
  const reason = serverRefusal.safeParse(error).data?.details.reason ?? REASON_OF_CODE[error.code];
  return reason ? new Refusal(reason) : error;
}

/** For a promise's `catch`. */
export function rethrowTranslated(error: unknown): never {
  throw translateError(error);
}
