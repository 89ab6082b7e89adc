import { useTranslation } from 'react-i18next';
import type { Claim, Suggestion } from '../../../domain/curation/submissions';
import { EmptyState, IconButton, Loaded, Screen } from '../../components/common';
import { OutcomeCard } from '../../components/curation/OutcomeCard';
import { useMyClaims, useMySuggestions } from '../../hooks/curation/useMine';
import type { ScreenProps } from '../../navigation/types';

export function MySuggestionsScreen({ navigation }: ScreenProps<'MySuggestions'>) {
  const { t } = useTranslation();
  const suggestions = useMySuggestions();
  const claims = useMyClaims();
  const suggest = {
    label: t('profile.contribute.suggest'),
    onPress: () => navigation.navigate('Suggest'),
  };

  function list(filed: (Suggestion | Claim)[]) {
    if (filed.length === 0)
      return (
        <EmptyState
          icon="file-tray-outline"
          title={t('curation.mine.emptyTitle')}
          hint={t('curation.mine.emptyHint')}
          action={suggest}
        />
      );
    return filed
      .sort((a, b) => b.createdAt - a.createdAt)
      .map((each) => <OutcomeCard key={each.id} filed={each} />);
  }

  return (
    <Screen title={t('profile.contribute.mine')} action={<IconButton icon="add" {...suggest} />}>
      <Loaded from={suggestions}>
        {(suggested) => (
          <Loaded from={claims}>{(claimed) => list([...suggested, ...claimed])}</Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
