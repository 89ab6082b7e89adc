import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SAVE_KINDS, type Save, type SaveKind } from '../../../domain/tasting/saves';
import { CatalogueGate } from '../../components/catalogue/CatalogueGate';
import { RecordRow } from '../../components/catalogue/RecordRow';
import { SakenowaCredit } from '../../components/catalogue/SakenowaCredit';
import { EmptyState, IconButton, ListRow, Screen, UnderlineTabs } from '../../components/common';
import { SAVE_ICONS } from '../../components/tasting/SaveButtons';
import { useAction } from '../../hooks/common/useAction';
import { useSaves } from '../../hooks/tasting/useSaves';
import type { ScreenProps } from '../../navigation/types';

export function SavedScreen({ navigation }: ScreenProps<'Saved'>) {
  const { t } = useTranslation();
  const { saves, toggle } = useSaves();
  const [kind, setKind] = useState<SaveKind>(saves[0]?.kind ?? 'liked');
  const ofKind = (wanted: SaveKind) => saves.filter((save) => save.kind === wanted);
  const remove = useAction((save: Save) => toggle(save.targetType, save.targetId, save.kind));

  return (
    <Screen layout="fixed" title={t('tasting.saves.title')}>
      <UnderlineTabs
        tabs={SAVE_KINDS.map((key) => ({
          key,
          label: t(`tasting.saves.${key}`),
          count: ofKind(key).length,
        }))}
        selected={kind}
        onSelect={setKind}
      />
      <CatalogueGate>
        {(tables) =>
          ofKind(kind).length === 0 ? (
            <EmptyState
              icon={`${SAVE_ICONS[kind]}-outline`}
              title={t('tasting.saves.empty')}
              hint={t('tasting.saves.emptyHint')}
              action={{ label: t('common.search'), onPress: () => navigation.navigate('Search') }}
            />
          ) : (
            <FlashList
              key={kind}
              data={ofKind(kind)}
              keyExtractor={({ targetType, targetId }) => `${targetType}/${targetId}`}
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item }) => {
                const summary = tables.summary(item.targetType, item.targetId);
                if (summary) return <RecordRow summary={summary} />;
                return (
                  <ListRow
                    title={t('tasting.saves.gone')}
                    subtitle={t(`common.type.${item.targetType}`)}
                    actions={
                      <IconButton
                        icon="close"
                        label={t('common.remove')}
                        onPress={() => remove.run(item)}
                      />
                    }
                  />
                );
              }}
              ListFooterComponent={
                <SakenowaCredit
                  underList
                  shown={ofKind(kind).flatMap(
                    (save) => tables.summary(save.targetType, save.targetId) ?? [],
                  )}
                />
              }
            />
          )
        }
      </CatalogueGate>
    </Screen>
  );
}
