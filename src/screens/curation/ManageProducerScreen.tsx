import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  IconButton,
  Loaded,
  Screen,
  UnderlineTabs,
  WordButton,
} from '../../components/common';
import { OwnedPane } from '../../components/curation/console/OwnedPane';
import { TeamPane } from '../../components/curation/console/TeamPane';
import { Subject } from '../../components/curation/Subject';
import { useOpenRecord } from '../../hooks/catalogue/useOpenRecord';
import { useLiveRecord } from '../../hooks/curation/useLiveRecord';
import { useMySeats } from '../../hooks/curation/useMine';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

const PANES = ['venue', 'drink', 'team'] as const;

export function ManageProducerScreen({
  navigation,
  route: {
    params: { id },
  },
}: ScreenProps<'ManageProducer'>) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const record = useLiveRecord('producer', id);
  const seats = useMySeats().value;
  const [pane, setPane] = useState<(typeof PANES)[number]>('venue');
  const title = t('profile.contribute.console');

  if (seats?.every(({ producerId }) => producerId !== id)) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="people-outline"
          title={t('curation.team.left')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      layout="fixed"
      title={title}
      action={
        <IconButton
          icon="eye-outline"
          label={t('curation.console.viewPage')}
          onPress={() => openRecord({ type: 'producer', id })}
        />
      }
      footer={
        pane !== 'team' &&
        record.value && (
          <Button
            icon="add"
            label={t(`curation.console.add.${pane}`)}
            onPress={() => navigation.navigate('EditListing', { type: pane, producerId: id })}
          />
        )
      }
    >
      <Loaded from={record}>
        {(producer) => (
          <>
            <View style={styles.head}>
              <Subject
                type="producer"
                id={id}
                name={producer.name}
                caption={t(
                  producer.retired ? 'curation.field.closed' : `common.kind.${producer.kind}`,
                )}
                action={
                  <WordButton
                    icon="pencil"
                    variant="neutral"
                    label={t('common.edit')}
                    onPress={() => navigation.navigate('EditListing', { type: 'producer', id })}
                  />
                }
              />
            </View>
            <UnderlineTabs
              tabs={PANES.map((key) => ({
                key,
                label: t(key === 'team' ? 'curation.team.title' : `common.types.${key}`),
              }))}
              selected={pane}
              onSelect={setPane}
            />
            {pane === 'team' ? (
              <TeamPane producerId={id} />
            ) : (
              <OwnedPane
                key={pane}
                type={pane}
                producer={producer}
                onEdit={(ownedId) =>
                  navigation.navigate('EditListing', { type: pane, id: ownedId })
                }
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.xl, paddingTop: space.lg, paddingBottom: space.sm },
});
