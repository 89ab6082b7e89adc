import type { accountCalls } from '../../../domain/account/calls';
import type { Feature } from '../shared/feature';
import { sweepCounters } from '../shared/rateLimit';
import { tryEach } from '../shared/tryEach';
import { userRef } from '../shared/users';
import { createAccount } from './createAccount';
import { deleteAccount, finishInterruptedDeletions } from './deleteAccount';
import { exportMore, exportMyData } from './exportMyData';
import { sweepAbandonedSignIns } from './signIns';

export const account: Feature<typeof accountCalls> = {
  handlers: {
    createAccount,
    deleteAccount,
    exportMyData,
    exportMore,
    async setAiConsent({ given }, { uid, now, account: { aiConsentAt } }) {
      await userRef(uid).update({ aiConsentAt: given ? (aiConsentAt ?? now) : null });
    },
  },
  sweep: (now, features) =>
    tryEach([finishInterruptedDeletions, sweepCounters, sweepAbandonedSignIns], (chore) =>
      chore(now, features),
    ),
};
