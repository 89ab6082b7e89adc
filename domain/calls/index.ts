import type { z } from 'zod';
import { accountCalls } from '../account/calls';
import { curationCalls } from '../curation/calls';
import { friendsCalls } from '../friends/calls';
import { learnCalls } from '../learn/calls';
import { subscriptionCalls } from '../subscription/calls';
import { tastingCalls } from '../tasting/calls';
import type { CallSpec } from './defineCall';

export const calls = {
  ...accountCalls,
  ...curationCalls,
  ...friendsCalls,
  ...learnCalls,
  ...subscriptionCalls,
  ...tastingCalls,
};

type Calls = typeof calls;
export type CallName = keyof Calls;
export type CallInput<Name extends CallName> = z.input<Calls[Name]['input']>;
export type CheckedInput<Name extends CallName> = z.output<Calls[Name]['input']>;
export type CallReply<Name extends CallName> =
  Calls[Name] extends CallSpec<z.ZodType, infer Reply> ? Reply : never;
