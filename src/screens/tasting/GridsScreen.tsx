import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListRow, Loaded, Screen } from '../../components/common';
import { usePremium } from '../../hooks/subscription/usePremium';
import { useGrids, useStartGrid } from '../../hooks/tasting/useGrids';
import type { ScreenProps } from '../../navigation/types';

export function GridsScreen({ navigation }: ScreenProps<'Grids'>) {
  const { t } = useTranslation();
  const premium = usePremium();
  const grids = useGrids();
  const startGrid = useStartGrid();
  return (
    <Screen
      layout="flush"
      title={t('tasting.grids.title')}
      footer={
        <Button
          icon={premium ? 'add' : 'lock-closed'}
          label={t('tasting.grids.new')}
          onPress={startGrid}
        />
      }
    >
      <Loaded from={grids}>
        {(list) =>
          list.length === 0 ? (
            <EmptyState
              icon="options-outline"
              title={t('tasting.grids.empty')}
              hint={t('tasting.grids.emptyHint')}
            />
          ) : (
            list.map(({ id, name, fields }) => (
              <ListRow
                key={id}
                icon="options-outline"
                title={name}
                subtitle={fields.map(({ label }) => label).join(' · ')}
                onPress={() => navigation.navigate('GridBuilder', { gridId: id })}
              />
            ))
          )
        }
      </Loaded>
    </Screen>
  );
}
