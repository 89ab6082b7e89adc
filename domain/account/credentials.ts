import { z } from 'zod';

const email = z
  .string()
  .trim()
  .max(254, 'account.errors.badEmail')
  .regex(z.regexes.unicodeEmail, 'account.errors.badEmail');

export const resetSchema = z.object({ email });
export const signInSchema = z.object({
  email,
  password: z.string().min(1, 'account.errors.noPassword'),
});
export const signUpSchema = z.object({
  email,
  password: z.string().min(8, 'account.errors.weakPassword'),
});

export type Credentials = z.infer<typeof signInSchema>;
