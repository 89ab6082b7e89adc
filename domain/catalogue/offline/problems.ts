import { reasonOf } from '../../calls/refusal';

export type CatalogueProblem =
  'offline' | 'damaged' | 'noSpace' | 'unpublished' | 'appTooOld' | 'unknown';

export class CatalogueFault extends Error {
  readonly problem: CatalogueProblem;

  constructor(problem: CatalogueProblem) {
    super(`Catalogue: ${problem}`);
    this.problem = problem;
  }
}

export function problemOf(error: unknown): CatalogueProblem {
  if (error instanceof CatalogueFault) return error.problem;
  return reasonOf(error) === 'common.errors.offline' ? 'offline' : 'unknown';
}
