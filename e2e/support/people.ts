import { randomUUID } from 'node:crypto';
import type { Account } from '../../domain/account/account';
import { callerFor, signUpCaller, type Caller } from '../../functions/test/inProcess';

export const PASSWORD = 'long enough';
export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** An account on the emulators. `call` makes a server call as them, with no phone. */
export type Person = Caller & { name: string; email: string };

export async function newPerson(name: string, grants?: Partial<Account>): Promise<Person> {
  const email = newEmail();
  return {
    name,
    email,
    ...(await signUpCaller(await callerFor({ email, password: PASSWORD }), name, grants)),
  };
}
