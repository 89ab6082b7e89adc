import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../common';

interface Props {
  onSuggest: () => void;
  onClearFilters?: () => void;
}

export function NoMatches({ onSuggest, onClearFilters }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('search.empty.title')}
      hint={t('search.empty.hint')}
      action={{ label: t('search.empty.suggest'), onPress: onSuggest }}
    >
      {onClearFilters && (
        <Button variant="text" label={t('search.empty.clearFilters')} onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}
