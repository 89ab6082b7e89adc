import type { Member } from '../storage/account';
import { requiredContext } from './requiredContext';

/** The signed-in member, also offline. */
export const [AccountContext, useAccount] = requiredContext<Member>('Account');
