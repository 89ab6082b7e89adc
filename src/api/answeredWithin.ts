import { Refusal } from '../../domain/calls/refusal';

/** On a connection that hangs Firestore neither resolves nor rejects, so silence counts as offline. */
export function answeredWithin<Answer>(wait: number, request: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal('common.errors.offline')), wait);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
