import type { Account } from '../../../domain/account/account';
import { Refusal } from '../../../domain/calls/refusal';
import { addsTime, entitlementAfter, type Purchase } from '../../../domain/subscription/purchase';
import { db } from '../shared/firebase';
import { userRef } from '../shared/users';

/** The only writer of an entitlement. A purchase seen before, or an older one, changes nothing. */
export function grantPurchase(purchase: Purchase): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const user = await transaction.get(userRef(purchase.userId));
    const account = user.data() as Account | undefined;
    if (!account) throw new Refusal('common.errors.noAccount');
    if (!addsTime(account, purchase)) return;
    if (purchase.isTrial && account.trialUsed) throw new Refusal('subscription.errors.trialUsed');
    transaction.update(user.ref, entitlementAfter(account, purchase));
  });
}
