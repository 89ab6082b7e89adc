import { z } from 'zod';
import { isModerator, type Account } from '../../../domain/account/account';
import { calls, type CallName } from '../../../domain/calls';
import type { CallSpec, Clearance } from '../../../domain/calls/defineCall';
import { Refusal } from '../../../domain/calls/refusal';
import { features } from '../features';
import type { SignIn, SignInContext } from './feature';
import { countCall } from './rateLimit';
import { readAccount, requirePremium } from './users';

type Handler = (input: unknown, context: SignInContext) => Promise<unknown>;
const handlers: Record<CallName, Handler> = Object.assign(
  {},
  ...features.map((feature) => feature.handlers),
);

const requestSchema = z.object({
  name: z.enum(Object.keys(calls) as CallName[]),
  input: z.unknown(),
});

function checkClearance(needs: Clearance, account: Account | undefined, now: number): void {
  if (needs === 'signIn') return;
  if (!account) throw new Refusal('common.errors.noAccount');
  if (account.suspended) throw new Refusal('common.errors.suspended');
  if (needs === 'premium') requirePremium({ account, now });
  if (needs === 'moderator' && !isModerator(account)) throw new Refusal('common.errors.notAllowed');
}

/** The wrapper around every call: sign-in, input, rate limit, account and clearance. */
export async function dispatch(
  body: unknown,
  signIn: SignIn | undefined,
  now: number,
): Promise<unknown> {
  if (!signIn) throw new Refusal('common.errors.signedOut');
  const request = requestSchema.safeParse(body);
  if (!request.success) throw new Refusal('common.errors.badInput');

  const { name } = request.data;
  const spec: CallSpec = calls[name];
  const input = spec.input.safeParse(request.data.input);
  if (!input.success) throw new Refusal('common.errors.badInput');

  const [account] = await Promise.all([
    readAccount(signIn.uid),
    countCall(signIn.uid, name, spec.perHour, now),
  ]);
  checkClearance(spec.needs ?? 'account', account, now);
  return handlers[name](input.data, { ...signIn, now, account, features });
}
