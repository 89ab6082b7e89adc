import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { CheckedInput } from '../../../domain/calls';
import { Refusal } from '../../../domain/calls/refusal';
import {
  CURATION_FORMAT,
  type Claim,
  type Submission,
  type Suggestion,
} from '../../../domain/curation/submissions';
import { readContacts } from '../friends/people';
import { readQuestion } from '../learn/questionBank';
import type { CallContext } from '../shared/feature';
import { db } from '../shared/firebase';
import { readNamed, refuseDuplicate, requireRecord } from './editRecord';
import { claims, claimsBy, suggestions } from './refs';

type Particulars<Filed> = Omit<Filed, Exclude<keyof Submission, 'targetName'>>;

function fileOnce<Filed extends Submission>(
  ref: DocumentReference<Filed>,
  { uid, now }: CallContext,
  describe: (transaction: Transaction, authorName: string) => Promise<Particulars<Filed>>,
) {
  return db.runTransaction(async (transaction) => {
    const existing = (await transaction.get(ref)).data();
    if (existing?.authorId === uid) return;
    if (existing) throw new Refusal('common.errors.notAllowed');
    // Reading the author here means nothing is filed for an account that is being deleted.
    const { me } = await readContacts(transaction, uid, []);
    const particulars = await describe(transaction, me.name);
    const envelope = {
      version: CURATION_FORMAT,
      id: ref.id,
      authorId: uid,
      state: 'pending',
      createdAt: now,
    };
    transaction.create(ref, { ...particulars, ...envelope } as Filed);
  });
}

export const suggestRecord = (
  { id, type, changes, comment }: CheckedInput<'suggestRecord'>,
  context: CallContext,
) =>
  fileOnce<Suggestion>(suggestions.doc(id), context, async (transaction) => {
    await readNamed(transaction, changes);
    await refuseDuplicate(transaction, type, changes);
    return {
      kind: 'addition',
      targetType: type,
      targetName: changes.name!,
      payload: changes,
      comment,
    };
  });

export const flagRecord = (
  { id, type, recordId, changes, comment }: CheckedInput<'flagRecord'>,
  context: CallContext,
) =>
  fileOnce<Suggestion>(suggestions.doc(id), context, async (transaction) => {
    const { name } = await requireRecord(transaction, type, recordId);
    await readNamed(transaction, changes);
    return {
      kind: 'flag',
      targetType: type,
      targetId: recordId,
      targetName: name,
      payload: changes,
      comment,
    };
  });

export const flagQuestion = (
  { id, questionId, comment }: CheckedInput<'flagQuestion'>,
  context: CallContext,
) =>
  fileOnce<Suggestion>(suggestions.doc(id), context, async () => ({
    kind: 'flag',
    targetType: 'question',
    targetId: questionId,
    targetName: (await readQuestion(questionId)).wording.en.text,
    payload: {},
    comment,
  }));

export const claimProducer = (
  { id, producerId, ...evidence }: CheckedInput<'claimProducer'>,
  context: CallContext,
) =>
  fileOnce<Claim>(claims.doc(id), context, async (transaction, authorName) => {
    const { name } = await requireRecord(transaction, 'producer', producerId);
    const waiting = await transaction.get(
      claimsBy(context.uid).where('targetId', '==', producerId).where('state', '==', 'pending'),
    );
    if (!waiting.empty) throw new Refusal('curation.errors.alreadyClaimed');
    return { kind: 'claim', targetId: producerId, targetName: name, authorName, ...evidence };
  });
