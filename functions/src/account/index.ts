import type { accountCalls } from '../../../domain/account/calls';
import { deleteMatches } from '../shared/deleteMatches';
import type { Feature } from '../shared/feature';
import { rateLimits } from '../shared/rateLimit';
import { userRef } from '../shared/users';
import { createAccount } from './createAccount';
import { deleteAccount, finishInterruptedDeletions } from './deleteAccount';
import { exportMyData } from './exportMyData';
import { sweepAbandonedSignIns } from './signIns';

export const account: Feature<typeof accountCalls> = {
  handlers: {
    createAccount,
    deleteAccount,
    exportMyData,
    async setAiConsent({ given }, { uid, now, account: { aiConsentAt } }) {
      await userRef(uid).update({ aiConsentAt: given ? (aiConsentAt ?? now) : null });
    },
  },
  async sweep(now, features) {
    await finishInterruptedDeletions(now, features);
    await deleteMatches(rateLimits.where('expiresAt', '<=', now));
    await sweepAbandonedSignIns(now);
  },
};
