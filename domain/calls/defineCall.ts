import type { z } from 'zod';

/** Who may call: any sign-in, an account (the default), a subscriber or a moderator. */
export type Clearance = 'signIn' | 'account' | 'premium' | 'moderator';

export interface CallSpec<
  Input extends z.ZodType = z.ZodType,
  Reply = unknown,
  Needs extends Clearance = Clearance,
> {
  input: Input;
  /** The most that one account may make in a clock hour. */
  perHour: number;
  needs?: Needs;
  /** Carries the reply's type only. */
  reply?: Reply;
}

/** Declares a call once, for the app's forms and the server alike. */
export function defineCall<Reply = void>() {
  return <Input extends z.ZodType, Needs extends Clearance = 'account'>(
    spec: CallSpec<Input, Reply, Needs>,
  ) => spec;
}
