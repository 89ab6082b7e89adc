import { reasonOf } from '../../../domain/calls/refusal';
import { call } from '../../api/call';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../common/useAction';
import { useSignUpProgress } from './useSignUpProgress';

export function useCreateAccount() {
  const { signOut } = useSession();
  const { age, refuse } = useSignUpProgress();

  return useAction(async (displayName: string) => {
    if (!age) return;
    try {
      await call('createAccount', { ...age, displayName });
    } catch (error) {
      const reason = reasonOf(error);
      if (reason === 'account.errors.underAge') await refuse();
      // In both cases the server no longer has this sign-in.
      if (reason === 'account.errors.underAge' || reason === 'common.errors.signedOut')
        await signOut();
      throw error;
    }
  });
}
