import { onDocumentUpdated } from 'firebase-functions/firestore';
import { HttpsError, onCall, type FunctionsErrorCode } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { Refusal, type Reason } from '../../domain/calls/refusal';
import { FUNCTIONS_REGION as region } from '../../domain/calls/region';
import { SECOND } from '../../domain/time';
import { features } from './features';
import { dispatch } from './shared/dispatch';
import { tryEach } from './shared/tryEach';
import { profileRef } from './shared/users';

export { links } from './friends/links';

const MAX_REQUEST_BYTES = 100_000;

const ERROR_CODES: Partial<Record<Reason, FunctionsErrorCode>> = {
  'common.errors.signedOut': 'unauthenticated',
  'common.errors.badInput': 'invalid-argument',
  'common.errors.tooLarge': 'invalid-argument',
  'common.errors.tooFast': 'resource-exhausted',
  'common.errors.notAllowed': 'permission-denied',
};

/** One function serves every call, so that a rare one finds a warm instance. */
export const api = onCall(
  { region, memory: '512MiB', timeoutSeconds: 120, maxInstances: 200 },
  async ({ data, auth, rawRequest }) => {
    try {
      if (rawRequest.rawBody.length > MAX_REQUEST_BYTES)
        throw new Refusal('common.errors.tooLarge');
      const signIn = auth && { uid: auth.uid, signedInAt: auth.token.auth_time * SECOND };
      // The SDK would send an undefined field as null.
      return JSON.parse(JSON.stringify((await dispatch(data, signIn, Date.now())) ?? null));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { reason } = error;
      throw new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', reason, { reason });
    }
  },
);

export const sweep = onSchedule(
  { region, schedule: 'every 15 minutes', memory: '2GiB', timeoutSeconds: 540, maxInstances: 1 },
  () => tryEach(features, async (feature) => feature.sweep?.(Date.now(), features)),
);

export const renamed = onDocumentUpdated(
  { region, document: 'profiles/{uid}', timeoutSeconds: 540, maxInstances: 10 },
  async ({ params: { uid } }) => {
    // Events can arrive out of order, so the name is read afresh.
    const name: unknown = (await profileRef(uid).get()).get('displayName');
    if (typeof name === 'string')
      await tryEach(features, async (feature) => feature.onRename?.(uid, name));
  },
);
