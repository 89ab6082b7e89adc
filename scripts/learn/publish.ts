import { readQuestionFiles } from './questionFiles';

/** Publishes `content/questions` to the database that the environment points at, and says what changed. */
export async function publishQuestionFiles(): Promise<string> {
  const questions = readQuestionFiles();
  // The Admin SDK chooses its database as it loads, which must come after the caller has.
  const { publishQuizzes } = await import('../../functions/src/learn/publishQuizzes');
  const { written, removed, withdrawn } = await publishQuizzes(questions);
  return [
    `${questions.length} questions: ${written} written, ${removed} removed.`,
    ...withdrawn.map((id) => `Withdrawn by a moderator until it is edited: ${id}`),
  ].join('\n');
}
