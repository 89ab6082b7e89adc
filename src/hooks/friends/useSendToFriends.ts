import { useTranslation } from 'react-i18next';
import type { Recipients } from '../../../domain/friends/calls';
import { MAX_TITLE_LENGTH } from '../../../domain/friends/limits';
import type { LinkTarget } from '../../../domain/links';
import { call } from '../../api/call';
import { useFeedback } from '../../context/FeedbackContext';
import { haptics } from '../../platform/haptics';
import { useAction } from '../common/useAction';

export function useSendToFriends(target: LinkTarget, title: string, onSent: () => void) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  return useAction(
    async (recipients: Recipients) => {
      await call('sendToFriends', {
        ...recipients,
        target,
        title: title.slice(0, MAX_TITLE_LENGTH),
      });
      onSent();
      haptics.success();
      toast(t('friends.send.sent'));
    },
    { inline: true },
  );
}
