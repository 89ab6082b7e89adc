import { useTranslation } from 'react-i18next';
import { call } from '../../api/call';
import { useAccount } from '../../context/AccountContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useAction } from '../common/useAction';

export function useResetCode() {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const code = useAccount().account.friendCode;
  return useAction(async () => {
    const title = t('friends.code.reset');
    if (
      await confirm({
        title,
        message: t('friends.code.resetWarning'),
        confirmLabel: title,
        danger: true,
      })
    )
      await call('resetFriendCode', { code });
  });
}
