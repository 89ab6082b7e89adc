import { useTranslation } from 'react-i18next';
import { Refusal } from '../../../domain/calls/refusal';
import { call, LONG_CALL } from '../../api/call';
import { signInAgain } from '../../api/signIn';
import { useAccount } from '../../context/AccountContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { requestGoogleIdToken } from '../../platform/googleSignIn';
import { useAction } from '../common/useAction';

export function useDeleteAccount() {
  const { t } = useTranslation();
  const { uid, hasPassword } = useAccount();
  const { eraseFromPhone } = useSession();
  const { confirm, toast } = useFeedback();

  async function proofOfIdentity(password: string) {
    if (hasPassword && !password) throw new Refusal('account.errors.noPassword');
    if (hasPassword) return { password };
    const googleIdToken = await requestGoogleIdToken();
    return googleIdToken ? { googleIdToken } : undefined;
  }

  return useAction(
    async (password: string) => {
      const proof = await proofOfIdentity(password);
      if (!proof) return;
      await signInAgain(proof);
      const question = {
        title: t('profile.delete.confirm'),
        message: t('profile.delete.confirmHint'),
        confirmLabel: t('common.delete'),
        danger: true,
      };
      if (!(await confirm(question))) return;
      await call('deleteAccount', {}, LONG_CALL);
      await eraseFromPhone(uid);
      toast(t('profile.delete.done'));
    },
    { inline: true, needsConnection: true },
  );
}
