import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CatalogueTables } from '../../../domain/catalogue/tables';
import type { Seat } from '../../../domain/curation/team';
import { CatalogueGate } from '../../components/catalogue/CatalogueGate';
import { RecordPicker } from '../../components/catalogue/RecordPicker';
import { RecordRow } from '../../components/catalogue/RecordRow';
import { Button, EmptyState, Loaded, Screen } from '../../components/common';
import { OutcomeCard } from '../../components/curation/OutcomeCard';
import { useMyClaims, useMySeats } from '../../hooks/curation/useMine';
import type { ScreenProps } from '../../navigation/types';

export function ProducerConsoleScreen({
  navigation: { navigate },
}: ScreenProps<'ProducerConsole'>) {
  const { t } = useTranslation();
  const seats = useMySeats();
  const claims = useMyClaims().value ?? [];
  const [picking, setPicking] = useState(false);
  const unsettled = claims.filter(
    (claim) =>
      claim.state !== 'approved' &&
      claim === claims.find(({ targetId }) => targetId === claim.targetId),
  );
  const find = {
    label: t('curation.console.find'),
    icon: 'search',
    onPress: () => setPicking(true),
  } as const;

  function overview(held: Seat[], tables: CatalogueTables) {
    if (held.length + unsettled.length === 0)
      return (
        <EmptyState
          icon="storefront-outline"
          title={t('curation.console.emptyTitle')}
          hint={t('curation.claim.offer')}
          action={find}
        />
      );
    return (
      <>
        {held.length > 0 && (
          <View>
            {held
              .flatMap(({ producerId }) => tables.summary('producer', producerId) ?? [])
              .map((producer) => (
                <RecordRow
                  key={producer.id}
                  inset
                  summary={producer}
                  value={t('curation.console.manage')}
                  onPress={({ id }) => navigate('ManageProducer', { id })}
                />
              ))}
          </View>
        )}
        {unsettled.map((claim) => (
          <OutcomeCard key={claim.id} filed={claim} />
        ))}
        <Button {...find} variant="outline" />
      </>
    );
  }

  return (
    <Screen title={t('profile.contribute.console')}>
      <Loaded from={seats}>
        {(held) => <CatalogueGate>{(tables) => overview(held, tables)}</CatalogueGate>}
      </Loaded>
      <RecordPicker
        visible={picking}
        type="producer"
        title={find.label}
        onClose={() => setPicking(false)}
        onPick={({ id }) => navigate('ClaimProducer', { id })}
        footer={
          <Button
            variant="text"
            label={t('curation.console.notListed')}
            onPress={() => {
              setPicking(false);
              navigate('Suggest', { type: 'producer' });
            }}
          />
        }
      />
    </Screen>
  );
}
