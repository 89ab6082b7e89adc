import { useTranslation } from 'react-i18next';
import { useWaitingLinks } from '../../hooks/friends/useWaitingLinks';
import { Notice } from '../common';

/** Tells someone who came by a link, and must sign up first, that it is not lost. */
export function WaitingInviteNotice() {
  const { t } = useTranslation();
  return useWaitingLinks().links.length > 0 ? <Notice message={t('friends.add.waiting')} /> : null;
}
