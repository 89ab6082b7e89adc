import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import type { CheckedInput } from '../../../domain/calls';
import { Refusal } from '../../../domain/calls/refusal';
import type { Attempt } from '../../../domain/learn/attempts';
import {
  challengeAttemptId,
  finishedInTime,
  stateAt,
  withFinisher,
  withoutMember,
  type Challenge,
} from '../../../domain/learn/challenges';
import { LEARN_FORMAT } from '../../../domain/learn/questions';
import { DAY } from '../../../domain/time';
import { putInInbox, withdrawInvites } from '../friends/inbox';
import { readContacts, resolveRecipients } from '../friends/people';
import type { CallContext } from '../shared/feature';
import { db } from '../shared/firebase';
import { drawFor } from './learner';
import { attemptsOf, challenges } from './refs';

const SWEEP_SIZE = 500;

const inviteTo = (id: string) => ({ kind: 'challenge', id }) as const;

export async function createChallenge(
  { challengeId, quizId, days, title, ...recipients }: CheckedInput<'createChallenge'>,
  { uid, now }: CallContext,
): Promise<void> {
  const [invitedIds, questionIds] = await Promise.all([
    resolveRecipients(uid, recipients),
    drawFor(uid, quizId),
  ]);
  const ref = challenges.doc(challengeId);
  await db.runTransaction(async (transaction) => {
    const existing = (await transaction.get(ref)).data();
    if (existing?.hostId === uid) return;
    if (existing) throw new Refusal('common.errors.notAllowed');
    const { me, others } = await readContacts(transaction, uid, invitedIds);
    if (others.length === 0) throw new Refusal('friends.errors.nobody');

    const members = [me, ...others];
    transaction.create(ref, {
      version: LEARN_FORMAT,
      hostId: uid,
      quizId,
      questionIds,
      memberIds: members.map(({ id }) => id),
      names: Object.fromEntries(members.map(({ id, name }) => [id, name])),
      finishedIds: [],
      state: 'open',
      scores: {},
      createdAt: now,
      deadline: now + days * DAY,
    });
    for (const { id } of others)
      putInInbox(transaction, me, id, { target: inviteTo(challengeId), title, now });
  });
}

export async function readOwnChallenge(id: string, uid: string): Promise<Challenge> {
  const challenge = (await challenges.doc(id).get()).data();
  if (!challenge?.memberIds.includes(uid)) throw new Refusal('learn.errors.challengeNotFound');
  return challenge;
}

/** Scores stay in each player's own attempt until there are results to show. */
async function withResults(
  transaction: Transaction,
  id: string,
  challenge: Challenge,
): Promise<Challenge> {
  const { memberIds } = challenge;
  const attempts = await transaction.getAll(
    ...memberIds.map((uid) => attemptsOf(uid).doc(challengeAttemptId(id))),
  );
  const scores: Challenge['scores'] = {};
  for (const [index, uid] of memberIds.entries()) {
    const attempt = attempts[index]?.data();
    if (attempt && finishedInTime(challenge, attempt)) scores[uid] = attempt.score;
  }
  return { ...challenge, scores, finishedIds: Object.keys(scores) };
}

/** Every change comes through here, so whatever leaves nobody to wait for also publishes the results. */
async function settle(
  id: string,
  now: number,
  change = (challenge: Challenge) => challenge,
): Promise<void> {
  const ref = challenges.doc(id);
  const isOver = await db.runTransaction(async (transaction) => {
    const before = (await transaction.get(ref)).data();
    if (!before) return false;
    const changed = change(before);
    if (changed.memberIds.length === 0) {
      transaction.delete(ref);
      return true;
    }
    const state = stateAt(changed, now);
    const after =
      state === 'open' ? changed : await withResults(transaction, id, { ...changed, state });
    if (!isDeepStrictEqual(before, after)) transaction.set(ref, after);
    return state !== 'open';
  });
  if (isOver) await withdrawInvites(inviteTo(id));
}

export async function reportFinish(
  id: string,
  uid: string,
  attempt: Attempt,
  now: number,
): Promise<void> {
  await settle(id, now, (challenge) => withFinisher(challenge, uid, attempt));
  await withdrawInvites(inviteTo(id), uid);
}

export async function removeChallenger(id: string, uid: string, now: number): Promise<void> {
  await settle(id, now, (challenge) => withoutMember(challenge, uid));
  await withdrawInvites(inviteTo(id), uid);
}

export const leaveChallenge = (
  { challengeId }: CheckedInput<'leaveChallenge'>,
  { uid, now }: CallContext,
) => removeChallenger(challengeId, uid, now);

export async function settleChallenge(
  { challengeId }: CheckedInput<'settleChallenge'>,
  { uid, now }: CallContext,
) {
  await readOwnChallenge(challengeId, uid);
  await settle(challengeId, now);
}

export async function sweepChallenges(now: number): Promise<void> {
  const overdue = challenges.where('state', '==', 'open').where('deadline', '<=', now);
  for (const { id } of (await overdue.select().limit(SWEEP_SIZE).get()).docs) await settle(id, now);
}
