import type { CreateRequest } from 'firebase-admin/auth';
import type { Account } from '../../domain/account/account';
import type { CallInput, CallName, CallReply } from '../../domain/calls';
import { DAY } from '../../domain/time';
import { dispatch } from '../src/shared/dispatch';
import { auth } from '../src/shared/firebase';
import { userRef } from '../src/shared/users';

export interface Caller {
  uid: string;
  friendCode: string;
  /** Goes through the real wrapper, at the given time. */
  call<Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
    now?: number,
  ): Promise<CallReply<Name>>;
}

export const SUBSCRIBER: Partial<Account> = {
  isSubscriber: true,
  subPlan: 'yearly',
  premiumUntil: Date.now() + 365 * DAY,
};
export const MODERATOR: Partial<Account> = { roles: ['moderator'] };

const overTheWire = (value: unknown) => JSON.parse(JSON.stringify(value ?? null));

/** A sign-in that has not passed the age check. */
export async function callerFor(user: CreateRequest): Promise<Omit<Caller, 'friendCode'>> {
  const { uid } = await auth.createUser(user);
  return {
    uid,
    call: async (name, input, now = Date.now()) =>
      overTheWire(await dispatch(overTheWire({ name, input }), { uid, signedInAt: now }, now)),
  };
}

export async function signUpCaller(
  signIn: Omit<Caller, 'friendCode'>,
  displayName: string,
  grants?: Partial<Account>,
): Promise<Caller> {
  const { friendCode } = await signIn.call('createAccount', {
    displayName,
    birthDate: '1990-05-17',
    country: 'FR',
  });
  if (grants) await userRef(signIn.uid).update(grants);
  return { ...signIn, friendCode };
}
