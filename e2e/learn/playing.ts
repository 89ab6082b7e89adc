import type { QuizSource } from '../../domain/learn/calls';
import { readQuestionFiles } from '../../scripts/learn/questionFiles';
import type { Person, Phone } from '../support/phones';

const QUESTIONS = readQuestionFiles();

function lookUp(text: string | null, correct: boolean) {
  const question = QUESTIONS.find(({ wording }) => wording.en.text === text);
  if (!question) throw new Error(`No question reads "${text}".`);
  const { en } = question.wording;
  const chosen = (question.correctIndex + (correct ? 0 : 1)) % en.options.length;
  return { ...en, chosen, option: en.options[chosen] ?? '' };
}

/** Waits for that question, and answers it rightly or wrongly. */
export async function choose(phone: Phone, number: number, correct: boolean) {
  await phone.see(new RegExp(`^Question ${number} of`));
  const question = lookUp(await phone.page.getByTestId('question').last().textContent(), correct);
  await phone.tap(question.option);
  return question;
}

export async function playToSummary(phone: Phone, from: number, to: number) {
  for (let number = from; number <= to; number++) {
    await choose(phone, number, true);
    await phone.tap(number < to ? 'Next question' : 'See results');
  }
}

/** Gives these answers without a phone. */
export async function playUnseen(
  person: Person,
  source: QuizSource,
  answers: boolean[],
  now?: number,
) {
  const play = await person.call('startQuiz', source, now);
  if (!play) throw new Error('There is nothing to play.');
  for (const [index, { id, wording }] of play.questions.slice(0, answers.length).entries()) {
    const { chosen } = lookUp(wording.en.text, answers[index] === true);
    await person.call('answerQuestion', { attemptId: play.attemptId, questionId: id, chosen }, now);
  }
}

export const rightAndWrong = (right: number, wrong: number) =>
  Array.from({ length: right + wrong }, (_, index) => index < right);

/** Call it before their phones start: on the emulator, a listener has missed a write made as it subscribed. */
