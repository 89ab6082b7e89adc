import type { CheckedInput } from '../../../domain/calls';
import { Refusal } from '../../../domain/calls/refusal';
import type { CodeOwner } from '../../../domain/friends/calls';
import { relationOf } from '../../../domain/friends/friendship';
import { codeRef, issueCode, lookUpCode } from '../shared/codes';
import type { CallContext } from '../shared/feature';
import { db } from '../shared/firebase';
import { readAccount, readDisplayName, userRef } from '../shared/users';
import { readBlocks } from './blocks';
import { befriend } from './friendships';
import { friendshipRef } from './refs';

/** To someone its owner has blocked, a code is no different from one that was never issued. */
export async function findOwner(code: string, uid: string) {
  const id = await lookUpCode('friend', code);
  if (!id) throw new Refusal('friends.errors.unknownCode');
  if (id === uid) throw new Refusal('friends.errors.ownCode');
  const [account, [block]] = await Promise.all([readAccount(id), readBlocks(uid, [id])]);
  if (!account || account.suspended || block?.byThem)
    throw new Refusal('friends.errors.unknownCode');
  return { id, blockedByMe: block?.byMe };
}

export async function lookUpFriendCode(
  { code }: CheckedInput<'lookUpFriendCode'>,
  { uid }: CallContext,
): Promise<CodeOwner> {
  const { id, blockedByMe } = await findOwner(code, uid);
  const [name, friendship] = await Promise.all([readDisplayName(id), friendshipRef(uid, id).get()]);
  return { id, name, relation: blockedByMe ? 'blocked' : relationOf(friendship.data(), uid) };
}

export async function requestFriend({ code }: CheckedInput<'requestFriend'>, context: CallContext) {
  const { id, blockedByMe } = await findOwner(code, context.uid);
  if (blockedByMe) throw new Refusal('friends.errors.youBlocked');
  const relation = await befriend(id, context, { mayAsk: true });
  if (relation === 'none') throw new Refusal('friends.errors.unknownCode');
  return relation;
}

/** The call names the code to end, so repeating it does not end the new one as well. */
export async function resetFriendCode(
  { code }: CheckedInput<'resetFriendCode'>,
  { uid }: CallContext,
) {
  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(userRef(uid))).get('friendCode') !== code) return;
    const friendCode = await issueCode(transaction, 'friend', uid);
    transaction.update(userRef(uid), { friendCode });
    transaction.delete(codeRef('friend', code));
  });
}
