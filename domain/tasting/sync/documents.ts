import { z } from 'zod';
import { withoutUndefined } from '../../collections';
import type { Version } from './types';

const FORMAT = 1;
const envelope = z.object({ version: z.literal(FORMAT), updatedAt: z.int(), deleted: z.boolean() });

/** A version as Firestore holds it, less the `syncedAt` that the server stamps. */
export const toDocument = ({ updatedAt, body }: Version<object>) =>
  withoutUndefined({ ...body, version: FORMAT, updatedAt, deleted: body === null });

/** Undefined for a missing document, or one in a format that this build does not know. */
export function fromDocument<Body>(
  schema: z.ZodType<Body>,
  id: string,
  data: unknown,
): Version<Body> | undefined {
  const head = envelope.safeParse(data).data;
  if (!head) return undefined;
  const body = head.deleted ? null : schema.safeParse(data).data;
  return body === undefined ? undefined : { id, updatedAt: head.updatedAt, body };
}
