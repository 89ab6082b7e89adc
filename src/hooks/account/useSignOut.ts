import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../common/useAction';
import { useTastingCounts } from '../tasting/useTastingCounts';

export function useSignOut() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { confirm } = useFeedback();
  const { unsynced } = useTastingCounts();

  return useAction(async () => {
    const warning =
      unsynced > 0
        ? {
            title: t('profile.unsynced.title', { count: unsynced }),
            message: t('profile.unsynced.message'),
          }
        : { title: t('profile.signOut.title'), message: t('profile.signOut.message') };
    if (await confirm({ ...warning, confirmLabel: t('account.signOut') })) await signOut();
  });
}
