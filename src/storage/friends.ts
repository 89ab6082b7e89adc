import { z } from 'zod';
import { linkTargetSchema } from '../../domain/links';
import { storedValue } from './storedValue';

/** The phone's: links that have arrived and not yet been shown. */
export const storedWaitingLinks = storedValue('waitingLinks', 1, z.array(linkTargetSchema));
/** The phone's: whether it has been asked to allow notifications. */
export const storedAskedToNotify = storedValue('askedToNotify', 1, z.boolean());

/** An account's: the friend list as last seen. */
export const storedFriendNames = storedValue('friendNames', 1, z.record(z.string(), z.string()));
/** An account's: codes that the server has not answered for. */
export const storedKeptCodes = storedValue(
  'keptCodes',
  1,
  z.array(z.object({ kind: z.enum(['friend', 'flight', 'room']), id: z.string() })),
);
