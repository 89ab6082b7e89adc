import { z } from 'zod';
import { accountSchema, ageDetailsSchema } from '../../domain/account/account';
import { DEFAULT_SETTINGS, settingsSchema } from '../../domain/account/settings';
import { storedValue } from './storedValue';

const memberSchema = z.object({
  uid: z.string(),
  email: z.string().nullable(),
  hasPassword: z.boolean(),
  displayName: z.string(),
  account: accountSchema,
});
export type Member = z.infer<typeof memberSchema>;

/** Who was last signed in, so that the app opens without waiting for the network. */
export const storedMember = storedValue('member', 1, memberSchema);

/** Outlives Firebase's own record, to ask why a sign-in ended. Signing out removes it. */
export const storedLastSignIn = storedValue(
  'lastSignIn',
  1,
  z.object({ uid: z.string(), refreshToken: z.string() }),
);

const signUpSchema = z.object({
  age: ageDetailsSchema.optional(),
  refusedOn: z.string().optional(),
});
export type SignUpProgress = z.infer<typeof signUpSchema>;
export const storedSignUp = storedValue('signUp', 1, signUpSchema);

/** The server's settings, and changes made here that it has not confirmed. */
export const storedSettings = storedValue(
  'settings',
  1,
  z.object({ confirmed: settingsSchema, unsent: settingsSchema.partial() }),
);
export const NO_SETTINGS = { confirmed: DEFAULT_SETTINGS, unsent: {} };
