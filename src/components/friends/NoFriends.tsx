import { useTranslation } from 'react-i18next';
import { EmptyState, type ButtonProps } from '../common';

/** An empty friend list, or a search of it that found nobody. */
export function NoFriends({ searched, action }: { searched: boolean; action?: ButtonProps }) {
  const { t } = useTranslation();
  return searched ? (
    <EmptyState
      icon="search"
      title={t('common.noMatches')}
      hint={t('friends.list.noMatchesHint')}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t('friends.list.empty')}
      hint={t('friends.list.emptyHint')}
      action={action}
    />
  );
}
