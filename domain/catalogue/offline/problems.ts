import { reasonOf, Refusal } from '../../calls/refusal';
import type { CataloguePorts } from './ports';

export type CatalogueProblem =
  'offline' | 'damaged' | 'noSpace' | 'unpublished' | 'appTooOld' | 'unknown';

export class CatalogueFault extends Error {
  readonly problem: CatalogueProblem;

  constructor(problem: CatalogueProblem) {
    super(`Catalogue: ${problem}`);
    this.problem = problem;
  }
}

export function problemOf(error: unknown, { report }: CataloguePorts): CatalogueProblem {
  if (error instanceof CatalogueFault) return error.problem;
  if (!(error instanceof Refusal)) report?.(error);
  return reasonOf(error) === 'common.errors.offline' ? 'offline' : 'unknown';
}
