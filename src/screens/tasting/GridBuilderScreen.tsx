import { useTranslation } from 'react-i18next';
import { GRID_LIMITS } from '../../../domain/tasting/grids';
import { Button, FormField, Notice, Screen, Section } from '../../components/common';
import { GridFieldCard } from '../../components/tasting/GridFieldCard';
import { usePremium } from '../../hooks/subscription/usePremium';
import { useGridBuilder } from '../../hooks/tasting/useGridBuilder';
import { useGrids } from '../../hooks/tasting/useGrids';
import type { ScreenProps } from '../../navigation/types';

export function GridBuilderScreen({ route }: ScreenProps<'GridBuilder'>) {
  const { t } = useTranslation();
  const premium = usePremium();
  // The list that leads here has already remembered it.
  const saved = useGrids().value?.find(({ id }) => id === route.params?.gridId);
  const { control, fields, save, remove, ...builder } = useGridBuilder(saved);

  const footer = (
    <>
      <Notice kind="error" message={premium ? save.error : t('common.errors.needsSubscription')} />
      <Button
        label={t('common.save')}
        busy={save.busy}
        disabled={!premium}
        onPress={builder.submit}
      />
    </>
  );

  return (
    <Screen closes title={t(saved ? 'tasting.grids.one' : 'tasting.grids.new')} footer={footer}>
      {saved && <Notice message={t('tasting.grids.notesStay')} />}
      <FormField
        control={control}
        name="name"
        label={t('common.name')}
        maxLength={GRID_LIMITS.label}
      />
      <Section title={t('tasting.grids.fields')}>
        {fields.map(({ key }, index) => (
          <GridFieldCard
            key={key}
            control={control}
            index={index}
            count={fields.length}
            onMove={builder.moveField}
            onRemove={builder.removeField}
          />
        ))}
      </Section>
      {fields.length < GRID_LIMITS.fields && (
        <Button
          variant="neutral"
          icon="add"
          label={t('tasting.grids.addField')}
          onPress={builder.addField}
        />
      )}
      {saved && (
        <Button
          variant="outline"
          icon="trash-outline"
          label={t('tasting.grids.delete')}
          busy={remove.busy}
          onPress={remove.run}
        />
      )}
    </Screen>
  );
}
