import { randomUUID } from 'node:crypto';
import type { Account } from '../../domain/account/account';
import { db } from '../src/shared/firebase';
import { callerFor, signUpCaller } from './inProcess';

export { MODERATOR, SUBSCRIBER, type Caller } from './inProcess';

/** A sign-in that has not passed the age check. */
export const newSignIn = () => callerFor({ email: `${randomUUID()}@example.com` });

export const newCaller = async (displayName: string, grants?: Partial<Account>) =>
  signUpCaller(await newSignIn(), displayName, grants);

afterAll(() => db.terminate());
