import { createHash } from 'node:crypto';
import { slices } from '../../../domain/collections';
import { LEARN_FORMAT, type Question } from '../../../domain/learn/questions';
import { QUIZ_IDS, QUIZZES } from '../../../domain/learn/quizzes';
import { db } from '../shared/firebase';
import { withdrawQuestion } from './questionBank';
import { questions, quizzes, type StoredQuestion } from './refs';

const BATCH_SIZE = 200;

const digest = (text: string) => createHash('sha256').update(text).digest('hex').slice(0, 16);

const toStored = (question: Question): StoredQuestion => ({
  ...question,
  version: LEARN_FORMAT,
  id: digest(question.id),
  slug: question.id,
  hash: digest(JSON.stringify(question)),
  withdrawn: false,
});

/**
 * Makes Firestore hold these questions and every quiz over them. Only questions that changed are
 * written, so one that a moderator withdrew stays out until it has been edited.
 */
export async function publishQuizzes(content: readonly Question[]) {
  const { docs } = await questions.select('hash', 'withdrawn').get();
  const before = new Map(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
  const wanted = content.map(toStored);
  const isChanged = ({ id, hash }: StoredQuestion) => before.get(id)?.hash !== hash;
  const staysOut = (question: StoredQuestion) =>
    !isChanged(question) && before.get(question.id)?.withdrawn;

  const changed = wanted.filter(isChanged);
  for (const slice of slices(changed, BATCH_SIZE)) {
    const batch = db.batch();
    for (const question of slice) batch.set(questions.doc(question.id), question);
    await batch.commit();
  }

  const inPlay = wanted.filter((question) => !staysOut(question));
  const batch = db.batch();
  for (const quizId of QUIZ_IDS) {
    const { takes, ...quiz } = QUIZZES[quizId];
    const questionIds = inPlay.filter(takes).map(({ id }) => id);
    batch.set(quizzes.doc(quizId), { version: LEARN_FORMAT, ...quiz, questionIds });
  }
  await batch.commit();

  const wantedIds = new Set(wanted.map(({ id }) => id));
  const removed = docs.filter((snapshot) => !wantedIds.has(snapshot.id) && snapshot.data().hash);
  for (const { id, ref } of removed) {
    await withdrawQuestion(id);
    await ref.update({ hash: null });
  }

  return {
    written: changed.length,
    removed: removed.length,
    withdrawn: wanted.filter(staysOut).map(({ slug }) => slug),
  };
}
