import { randomUUID } from 'node:crypto';
import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import type { LinkTarget } from '../../../domain/links';
import { DAY } from '../../../domain/time';
import { newCaller, type Caller } from '../../test/callers';
import { makeFriends } from '../../test/makeFriends';
import { clientOf } from '../../test/rules';
import { claim, EVIDENCE, newEstate } from '../curation/__tests__/support';
import { features } from '../features';
import { itemsOf, makeGroup, sendAle } from '../friends/__tests__/support';
import { play, RIGHT, WRONG } from '../learn/__tests__/support';
import { db } from '../shared/firebase';

/** The friend is a subscriber and a moderator. So is the leaver, once subscribed. */
export interface Cast {
  leaver: Caller;
  friend: Caller;
  email: string;
}

const NOTE = { drinkName: 'Mill Ale', gridId: 'beer', values: {}, createdAt: 1, score: 88 };

const bothWays = ({ leaver, friend }: Cast) =>
  [
    [leaver, friend],
    [friend, leaver],
  ] as const;
const only = ({ uid }: Caller) => ({ friendIds: [uid], groupIds: [] });
const codeOf = async (path: string): Promise<string> => (await db.doc(path).get()).get('code');
const invite = (host: Caller, guest: Caller, target: LinkTarget) =>
  host.call('sendToFriends', { ...only(guest), target, title: 'Join us' });

export async function subscribe({ leaver }: Cast) {
  const [store = ''] = await leaver.call('acceptedStores', {});
  const trial = { userId: leaver.uid, plan: 'yearly', expiresAt: Date.now() + DAY, isTrial: true };
  await leaver.call('redeemReceipt', { store, token: JSON.stringify(trial) });
  await leaver.call('setAiConsent', { given: true });
  const settings = doc(clientOf(leaver.uid), `users/${leaver.uid}/settings/app`);
  await updateDoc(settings, { aiVoiceOn: true, aiFeedbackOn: true });
}

export async function meetPeople({ leaver }: Cast) {
  const meet = async (story: (other: Caller, about: { userId: string }) => Promise<unknown>) => {
    const other = await newCaller('Ben');
    await story(other, { userId: other.uid });
  };
  const complain = (author: Caller, userId: string) =>
    author.call('reportUser', { reportId: randomUUID(), userId, reason: 'spam', details: 'Rude' });

  await meet(async ({ friendCode: code }) => {
    await leaver.call('lookUpFriendCode', { code });
    await leaver.call('requestFriend', { code });
  });
  await meet(async (asker, about) => {
    await asker.call('requestFriend', { code: leaver.friendCode });
    await leaver.call('dropFriendRequest', about);
    await asker.call('requestFriend', { code: leaver.friendCode });
  });
  await meet(async (former, about) => {
    await makeFriends(former, leaver);
    await leaver.call('removeFriend', about);
    await leaver.call('blockUser', about);
    await leaver.call('unblockUser', about);
  });
  await meet(async (enemy, about) => {
    await Promise.all([complain(leaver, enemy.uid), complain(enemy, leaver.uid)]);
    await enemy.call('blockUser', { userId: leaver.uid });
    await leaver.call('blockUser', about);
  });
}

export async function studyInGroups(cast: Cast) {
  const { leaver, friend } = cast;
  for (const [owner, member] of bothWays(cast)) {
    const groupId = await makeGroup(owner, member, await newCaller('Cy'));
    await owner.call('renameGroup', { groupId, name: 'Thursday' });
    await member.call('requestPeopleAt', { place: { kind: 'group', id: groupId } });
    await sendAle(member, [], [groupId]);
    const unanswered = await makeGroup(owner, await newCaller('Di'));
    await owner.call('inviteToGroup', { groupId: unanswered, friendIds: [member.uid] });
  }
  const groupId = await makeGroup(leaver, friend);
  await leaver.call('removeFromGroup', { groupId, userId: friend.uid });
  await leaver.call('deleteGroup', { groupId });
  await leaver.call('leaveGroup', { groupId: await makeGroup(friend, leaver) });
  const itemId = (await itemsOf(leaver)).find(({ target }) => target.kind === 'drink')!.id;
  await leaver.call('openInboxItem', { itemId });
  await leaver.call('dismissInboxItem', { itemId });
}

async function holdFlight(host: Caller, guest: Caller) {
  const flightId = randomUUID();
  await host.call('createFlight', { flightId, name: 'Friday', blind: true, drinks: [NOTE] });
  const code = await codeOf(`flights/${flightId}`);
  await invite(host, guest, { kind: 'flight', id: code });
  await guest.call('previewFlight', { code });
  await guest.call('joinFlight', { code });
  const body = { ...NOTE, flight: { id: flightId, slot: 'A', closed: false } };
  for (const taster of [host, guest])
    await taster.call('saveFlightNote', { flightId, slot: 'A', updatedAt: 1, body });
  return { flightId };
}

export async function taste(cast: Cast) {
  const { leaver, friend } = cast;
  const updatedAt = await leaver.call('serverTime', {});
  const synced = { version: 1, deleted: false, updatedAt, syncedAt: serverTimestamp() };
  const own = doc(clientOf(leaver.uid), 'users', leaver.uid);
  const save = { kind: 'liked', targetType: 'drink', targetId: 'mill-ale', at: 1 };
  await setDoc(doc(own, 'notes/one'), { ...synced, ...NOTE });
  await setDoc(doc(own, 'saves/liked_drink_mill-ale'), { ...synced, ...save });
  const fields = [{ id: 'field-001', label: 'Nose', type: 'aroma' as const }];
  for (const id of ['grid-0001', 'grid-0002'])
    await leaver.call('saveGrid', { id, name: 'Mine', fields });
  await leaver.call('deleteGrid', { id: 'grid-0002' });
  await leaver.call('suggestFromSpeech', { transcript: 'Lime', language: 'en', fields });

  for (const [host, guest] of bothWays(cast)) {
    await holdFlight(host, guest);
    const finished = await holdFlight(host, guest);
    await host.call('listFlightBottles', finished);
    await host.call('revealFlight', { ...finished, order: [0] });
    await host.call('closeFlight', finished);
  }
  await leaver.call('leaveFlight', await holdFlight(friend, leaver));
}

async function playInRoom(host: Caller, guest: Caller) {
  const roomId = randomUUID();
  await host.call('createRoom', { roomId, quizId: 'regions' });
  const code = await codeOf(`rooms/${roomId}`);
  await invite(host, guest, { kind: 'room', id: code });
  await guest.call('joinRoom', { code });
  await host.call('openRound', { roomId, index: 0 });
  for (const { uid } of [host, guest]) {
    const answer = { version: 1, authorId: uid, index: 0, chosen: WRONG, at: serverTimestamp() };
    await setDoc(doc(clientOf(uid), `rooms/${roomId}/answers/0_${uid}`), answer);
  }
  await host.call('closeRound', { roomId, index: 0 });
  return { roomId };
}

async function challenge(host: Caller, guest: Caller, ...finishers: Caller[]) {
  const challengeId = randomUUID();
  const plan = { challengeId, quizId: 'regions', days: 1, title: 'Regions' } as const;
  await host.call('createChallenge', { ...plan, ...only(guest) });
  for (const player of finishers)
    await play(player, { kind: 'challenge', challengeId }, [RIGHT, WRONG]);
  return { challengeId };
}

export async function learn(cast: Cast) {
  const { leaver, friend } = cast;
  await play(leaver, { kind: 'daily', utcOffset: 0 }, [WRONG]);
  const { attemptId, questions } = await play(leaver, { kind: 'quiz', quizId: 'mock-foundation' }, [
    RIGHT,
  ]);
  await leaver.call('handInExam', { attemptId });
  await leaver.call('writeFeedback', {});
  const questionId = questions[0]!.id;
  await leaver.call('flagQuestion', { id: randomUUID(), questionId, comment: 'Unclear' });
  await leaver.call('readFlaggedQuestion', { questionId });

  for (const [host, guest] of bothWays(cast)) {
    await playInRoom(host, guest);
    await host.call('endRoom', await playInRoom(host, guest));
    await challenge(host, guest);
    await guest.call('settleChallenge', await challenge(host, guest, host, guest));
  }
  await leaver.call('leaveRoom', await playInRoom(friend, leaver));
  await leaver.call('leaveChallenge', await challenge(friend, leaver));
}

export async function curate(cast: Cast) {
  const approval = (id: string) => ({ id, verdict: 'approved' as const });
  for (const [author, moderator] of bothWays(cast)) {
    const { producerId, drink } = await newEstate();
    const [suggestionId, claimId, reportId] = [randomUUID(), randomUUID(), randomUUID()];
    const changes = { name: 'Auslese', producerId, category: 'wine' } as const;
    await author.call('suggestRecord', { id: suggestionId, type: 'drink', changes, comment: '' });
    await moderator.call('decideSuggestion', approval(suggestionId));
    const edit = { type: 'drink', changes: { abv: 9 } } as const;
    await author.call('flagRecord', { ...edit, id: randomUUID(), recordId: drink.id, comment: '' });

    const contact = author === cast.leaver ? cast.email : EVIDENCE.contact;
    await author.call('claimProducer', { ...EVIDENCE, id: claimId, producerId, contact });
    await moderator.call('decideClaim', approval(claimId));
    await author.call('saveListing', { ...edit, id: drink.id, seen: { abv: drink.abv } });
    await author.call('addTeammate', { producerId, code: moderator.friendCode });
    await claim(moderator, producerId);

    const { uid: userId, friendCode: code } = await newCaller('Ed');
    await author.call('addTeammate', { producerId, code });
    await author.call('listTeam', { producerId });
    await author.call('removeTeammate', { producerId, userId });
    await author.call('reportUser', { reportId, userId, reason: 'spam', details: '' });
    await moderator.call('readReportedPerson', { reportId });
    await moderator.call('decideReport', { ...approval(reportId), suspend: true });
  }
}

/** Gives the new friend code. The name is passed on as the deployed trigger would. */
export async function changeNameAndCode({ leaver }: Cast, displayName: string): Promise<string> {
  await updateDoc(doc(clientOf(leaver.uid), 'profiles', leaver.uid), { displayName });
  for (const feature of features) await feature.onRename?.(leaver.uid, displayName);
  await leaver.call('resetFriendCode', { code: leaver.friendCode });
  return (await db.doc(`users/${leaver.uid}`).get()).get('friendCode');
}
