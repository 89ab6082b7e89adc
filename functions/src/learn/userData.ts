import { FieldPath, type Query } from 'firebase-admin/firestore';
import { masteryOf } from '../../../domain/learn/mastery';
import { deleteMatches } from '../shared/deleteMatches';
import { db } from '../shared/firebase';
import { hostedBetween } from '../shared/hostedBetween';
import { readAll } from '../shared/readAll';
import { removeChallenger } from './challenges';
import { readHistory } from './learner';
import { challenges, challengesOf, reviewItemsOf, rooms, roomsOf } from './refs';
import { removePlayer } from './rooms/membership';

interface GameKind {
  playedBy(uid: string): Query;
  namePath(uid: string): FieldPath;
  remove(id: string, uid: string, now: number): Promise<void>;
}

const GAMES: GameKind[] = [
  {
    playedBy: roomsOf,
    namePath: (uid) => new FieldPath('players', uid, 'name'),
    remove: removePlayer,
  },
  {
    playedBy: challengesOf,
    namePath: (uid) => new FieldPath('names', uid),
    remove: removeChallenger,
  },
];

/** Every room and Challenge that someone is in. */
async function* gamesOf(uid: string) {
  for (const kind of GAMES)
    for (const game of (await kind.playedBy(uid).get()).docs) yield { kind, game };
}

export async function erasePlayer(uid: string, now: number): Promise<void> {
  for await (const { kind, game } of gamesOf(uid)) await kind.remove(game.id, uid, now);
  await deleteMatches(db.collectionGroup('answers').where('authorId', '==', uid));
}

/** Whichever of the two is the guest leaves the other's rooms and Challenges. */
export async function separatePlayers(one: string, other: string, now: number): Promise<void> {
  for (const { id, guestId } of await hostedBetween(rooms, one, other))
    await removePlayer(id, guestId, now);
  for (const { id, guestId } of await hostedBetween(challenges, one, other))
    await removeChallenger(id, guestId, now);
}

export async function renamePlayer(uid: string, name: string): Promise<void> {
  for await (const { kind, game } of gamesOf(uid)) {
    const path = kind.namePath(uid);
    await db.runTransaction(async (transaction) => {
      if ((await transaction.get(game.ref)).get(path) !== undefined)
        transaction.update(game.ref, path, name);
    });
  }
}

/** A Challenge is given without its other players, whose names and scores are theirs. */
export async function exportLearning(uid: string) {
  const [reviewItems, history, challenges] = await Promise.all([
    readAll(reviewItemsOf(uid)),
    readHistory(uid),
    readAll(challengesOf(uid)),
  ]);
  return {
    reviewItems,
    mastery: masteryOf(history),
    challenges: challenges.map(({ quizId, hostId, state, createdAt, deadline }) => ({
      quizId,
      hosted: hostId === uid,
      state,
      createdAt,
      deadline,
    })),
  };
}
