import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { questionFileSchema, type Question } from '../../domain/learn/questions';

function readFile(file: string): Question[] {
  try {
    return questionFileSchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(file))))
      .questions;
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${file} is not a valid question file:\n${cause}`);
  }
}

/** Every question in a folder. One fault refuses them all, so that half a set is never published. */
export function readQuestionFiles(folder = 'content/questions'): Question[] {
  const questions = readdirSync(folder)
    .filter((name) => name.endsWith('.json'))
    .sort()
    .flatMap((name) => readFile(path.join(folder, name)));
  if (questions.length === 0) throw new Error(`${folder} holds no questions.`);

  const ids = new Set<string>();
  for (const { id } of questions) {
    if (ids.has(id)) throw new Error(`Two questions have the id "${id}".`);
    ids.add(id);
  }
  return questions;
}
