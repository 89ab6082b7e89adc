import { useTranslation } from 'react-i18next';
import { isCodeKind } from '../../../domain/codes';
import type { LinkTarget } from '../../../domain/links';
import { useSendToFriends } from '../../hooks/friends/useSendToFriends';
import { RecipientPicker } from './RecipientPicker';

interface Props {
  visible: boolean;
  onClose: () => void;
  target: LinkTarget;
  /** The name of the thing, as the inbox will show it. */
  title: string;
}

export function SendToFriendSheet({ visible, onClose, target, title }: Props) {
  const { t } = useTranslation();
  const send = useSendToFriends(target, title, onClose);
  return (
    <RecipientPicker
      visible={visible}
      title={t(isCodeKind(target.kind) ? 'friends.send.invite' : 'friends.send.title')}
      confirmLabel={t('common.send')}
      busy={send.busy}
      error={send.error}
      onConfirm={send.run}
      onClose={() => {
        send.clearError();
        onClose();
      }}
    />
  );
}
