import { randomUUID } from 'node:crypto';
import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import type { CheckedInput } from '../../../domain/calls';
import { Refusal } from '../../../domain/calls/refusal';
import type { RecordType } from '../../../domain/catalogue/kinds';
import { changesSchema, suitsType, type Fields } from '../../../domain/curation/fields';
import type { Submission, Verdict } from '../../../domain/curation/submissions';
import { reports } from '../friends/refs';
import { withdrawQuestion } from '../learn/questionBank';
import type { CallContext } from '../shared/feature';
import { db } from '../shared/firebase';
import { userRef } from '../shared/users';
import { addRecord, changeRecord, requireRecord } from './editRecord';
import { claims, seatsOf, suggestions } from './refs';
import { giveSeat, readSeats } from './team';

interface Decision<Case> {
  verdict: Verdict;
  reply?: string;
  /** The person who stands to gain or lose, and so may not decide. */
  partyTo?(pending: Case): string;
  /** Carries out an approval, and gives any fields to add to the case. */
  approve(transaction: Transaction, pending: Case): Promise<Partial<Case> | void>;
}

/** The verdict and its effect are one transaction, so of two moderators only the first decides. */
function decide<Case extends Pick<Submission, 'state'>>(
  ref: DocumentReference<Case>,
  { uid, now }: CallContext,
  { verdict, reply, partyTo, approve }: Decision<Case>,
): Promise<Case> {
  return db.runTransaction(async (transaction) => {
    const pending = (await transaction.get(ref)).data();
    if (!pending) throw new Refusal('common.errors.notFound');
    if (pending.state !== 'pending') throw new Refusal('curation.errors.alreadyDecided');
    if (partyTo?.(pending) === uid) throw new Refusal('curation.errors.ownCase');
    const outcome = verdict === 'approved' ? await approve(transaction, pending) : undefined;
    const decided = { ...pending, ...(outcome ?? {}), state: verdict, decidedAt: now, reply };
    transaction.set(ref, decided);
    return decided;
  });
}

/** Withdrawing takes more writes than a transaction holds, so the sweep finishes an interrupted one. */
export async function finishWithdrawals(): Promise<void> {
  for (const flag of (await suggestions.where('withdrawing', '==', true).get()).docs) {
    await withdrawQuestion(flag.data().targetId!);
    await flag.ref.update({ withdrawing: FieldValue.delete() });
  }
}

/** The rules may have tightened while a suggestion waited. */
function checkedAgain(type: RecordType, payload: unknown): Fields {
  const changes = changesSchema.safeParse(payload).data;
  if (!changes || !suitsType(type, changes)) throw new Refusal('common.errors.badInput');
  return changes;
}

export async function decideSuggestion(
  { id, seen, ...decision }: CheckedInput<'decideSuggestion'>,
  context: CallContext,
) {
  const { withdrawing } = await decide(suggestions.doc(id), context, {
    ...decision,
    async approve(transaction, { targetType: type, targetId, payload }) {
      if (type === 'question') return { withdrawing: true };
      const edit = {
        type,
        changes: checkedAgain(type, payload),
        by: 'moderator',
        now: context.now,
      } as const;
      if (targetId)
        return changeRecord(transaction, await requireRecord(transaction, type, targetId), {
          ...edit,
          seen,
        });
      const newId = randomUUID();
      await addRecord(transaction, newId, edit);
      return { targetId: newId };
    },
  });
  if (withdrawing) await finishWithdrawals();
}

export async function decideClaim(
  { id, replaceTeam, ...decision }: CheckedInput<'decideClaim'>,
  context: CallContext,
) {
  await decide(claims.doc(id), context, {
    ...decision,
    partyTo: ({ authorId }) => authorId,
    async approve(transaction, { authorId, targetId: producerId }) {
      if (!(await transaction.get(userRef(authorId))).exists)
        throw new Refusal('common.errors.notFound');
      const replaced = replaceTeam ? (await readSeats(transaction, producerId)).keys() : [];
      for (const uid of replaced)
        if (uid !== authorId) transaction.delete(seatsOf(uid).doc(producerId));
      giveSeat(transaction, authorId, { producerId, isOwner: true, since: context.now });
    },
  });
}

export async function decideReport(
  { id, verdict, suspend }: CheckedInput<'decideReport'>,
  context: CallContext,
) {
  await decide(reports.doc(id), context, {
    verdict,
    partyTo: ({ targetUserId }) => targetUserId,
    async approve(transaction, { targetUserId }) {
      const account = userRef(targetUserId);
      if (suspend && (await transaction.get(account)).exists)
        transaction.update(account, { suspended: true });
    },
  });
}
