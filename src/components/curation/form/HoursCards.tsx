import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toggled } from '../../../../domain/collections';
import { closesNextDay } from '../../../../domain/curation/hoursForm';
import { FROM_MONDAY } from '../../../../domain/near_me/weekOfHours';
import { useCalendarText } from '../../../hooks/curation/useCalendarText';
import type { RecordControl } from '../../../hooks/curation/useRecordForm';
import { useHoursText } from '../../../hooks/near_me/useHoursText';
import { colors, space } from '../../../theme';
import { Card, Chip, ChipRow, Columns, FormField, IconButton, Notice, Text } from '../../common';
import { ChipsField } from './ChipsField';
import { DateRangeField, NO_DATES } from './DateRangeField';

interface Props {
  control: RecordControl;
  index: number;
  onRemove: () => void;
}

const DOUBTS = {
  appointment: 'nearMe.status.appointment',
  openEnd: 'curation.hours.openEnd',
  remark: 'nearMe.status.unknown',
} as const;

export function PeriodCard({ control, index, onRemove }: Props) {
  const { t } = useTranslation();
  const calendar = useCalendarText();
  const hoursText = useHoursText();
  const path = `hours.periods.${index}` as const;
  const days = useController({ control, name: `${path}.days` });
  const season = useController({ control, name: `${path}.season` });
  const { field: unsure } = useController({ control, name: `${path}.unsure` });
  const [open = '', close = ''] = useWatch({ control, name: [`${path}.open`, `${path}.close`] });

  return (
    <RemovableCard
      testID="period"
      title={t('curation.hours.period', { number: index + 1 })}
      onRemove={onRemove}
    >
      <ChipsField
        label={t('curation.hours.days')}
        error={days.fieldState.error && t('curation.form.chooseOne')}
      >
        {FROM_MONDAY.map((day) => (
          <Chip
            key={day}
            label={calendar.weekday(day)}
            spokenLabel={hoursText.weekday(day)}
            selected={days.field.value.includes(day)}
            onPress={() => days.field.onChange(toggled(days.field.value, day))}
          />
        ))}
      </ChipsField>
      <Columns>
        {(['open', 'close'] as const).map((end) => (
          <FormField
            key={end}
            control={control}
            name={`${path}.${end}`}
            label={t(`curation.hours.${end}`)}
            invalid={t('curation.hours.badTime')}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
        ))}
      </Columns>
      {closesNextDay({ open, close }) && unsure.value !== 'openEnd' && (
        <Notice message={t('curation.hours.nextDay')} />
      )}
      <ChipRow>
        <Chip
          label={t('curation.hours.seasonal')}
          selected={!!season.field.value}
          onPress={() => season.field.onChange(season.field.value ? null : NO_DATES)}
        />
        <Chip
          label={t(DOUBTS[unsure.value ?? 'appointment'])}
          selected={!!unsure.value}
          onPress={() => unsure.onChange(unsure.value ? null : 'appointment')}
        />
      </ChipRow>
      {season.field.value && (
        <DateRangeField
          yearly
          value={season.field.value}
          invalid={season.fieldState.invalid}
          onChange={season.field.onChange}
        />
      )}
    </RemovableCard>
  );
}

export function ClosureCard({ control, index, onRemove }: Props) {
  const { t } = useTranslation();
  const { field: yearly } = useController({ control, name: `hours.closures.${index}.yearly` });
  const { field: dates, fieldState } = useController({
    control,
    name: `hours.closures.${index}.dates`,
  });

  function toggleYearly() {
    const withoutYear = (date: string) => date.slice('YYYY-'.length);
    dates.onChange(
      yearly.value
        ? NO_DATES
        : { from: withoutYear(dates.value.from), to: withoutYear(dates.value.to) },
    );
    yearly.onChange(!yearly.value);
  }

  return (
    <RemovableCard
      testID="closure"
      title={t('curation.hours.closure', { number: index + 1 })}
      onRemove={onRemove}
    >
      <DateRangeField
        yearly={yearly.value}
        value={dates.value}
        invalid={fieldState.invalid}
        onChange={dates.onChange}
      />
      <ChipRow>
        <Chip label={t('curation.hours.yearly')} selected={yearly.value} onPress={toggleYearly} />
      </ChipRow>
    </RemovableCard>
  );
}

function RemovableCard({
  testID,
  title,
  onRemove,
  children,
}: {
  testID: string;
  title: string;
  onRemove: () => void;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Card testID={testID} style={styles.card}>
      <View style={styles.head}>
        <Text variant="strong" style={styles.fill}>
          {title}
        </Text>
        <IconButton
          icon="trash-outline"
          color="secondary"
          label={t('curation.remove', { name: title })}
          onPress={onRemove}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, gap: space.sm, backgroundColor: colors.panel },
  head: { flexDirection: 'row', alignItems: 'center', marginEnd: -space.sm },
  fill: { flex: 1 },
});
