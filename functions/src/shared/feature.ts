import type { z } from 'zod';
import type { Account } from '../../../domain/account/account';
import type { CallSpec } from '../../../domain/calls/defineCall';

export interface SignIn {
  uid: string;
  /** When the password or Google account was last presented. */
  signedInAt: number;
}

export interface SignInContext extends SignIn {
  now: number;
  account: Account | undefined;
  features: Feature[];
}

export interface CallContext extends SignInContext {
  account: Account;
}

export type Handlers<Calls> = {
  [Name in keyof Calls]: Calls[Name] extends CallSpec<infer Input, infer Reply, infer Needs>
    ? (
        input: z.output<Input>,
        context: [Needs] extends ['signIn'] ? SignInContext : CallContext,
      ) => Promise<Reply>
    : never;
};

/** What a feature adds to the server. Every hook may run twice without harm. */
export interface Feature<Calls = unknown> {
  handlers: Handlers<Calls>;
  /** Scheduled clean-up. Nothing may depend on it for a right answer. */
  sweep?(now: number, features: Feature[]): Promise<void>;
  /** Leaves no trace of the uid in the feature's collections. `users/{uid}` is already gone. */
  eraseUser?(uid: string, now: number): Promise<void>;
  /** The feature's sections of "Export my data", apart from those in `LONG_LISTS`. */
  exportUser?(uid: string): Promise<Record<string, unknown>>;
  onRename?(uid: string, displayName: string): Promise<void>;
  onBlock?(blockerId: string, blockedId: string, now: number): Promise<void>;
}
