import { publishQuestionFiles } from '../learn/publish';
import { runProgram } from './programs';

const catalogue = (...args: string[]) => runProgram('tsx', ['scripts/catalogue/cli.ts', ...args]);

export const buildCatalogue = (folder: string, inputs: string[]) =>
  catalogue('build', ...inputs, '--out', folder);

/** Fills the emulators that the environment points at. Repeating it changes nothing. */
export async function seedContent(catalogueFolder: string): Promise<void> {
  await Promise.all([catalogue('publish', '--from', catalogueFolder), publishQuestionFiles()]);
}
