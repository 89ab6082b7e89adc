import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Closure } from '../../../../domain/near_me/hours';
import { useHoursText } from '../../../hooks/near_me/useHoursText';
import { space } from '../../../theme';
import { FieldError, SelectField, Sheet } from '../../common';
import { MonthGrid } from './MonthGrid';

export const NO_DATES: Closure = { from: '', to: '' };

interface Props {
  /** The dates have no year. */
  yearly: boolean;
  value: Closure;
  invalid: boolean;
  onChange: (dates: Closure) => void;
}

export function DateRangeField({ yearly, value, invalid, onChange }: Props) {
  const { t } = useTranslation();
  const text = useHoursText();
  const [picking, setPicking] = useState<keyof Closure>();
  return (
    <>
      <View style={styles.ends}>
        {(['from', 'to'] as const).map((end) => (
          <View key={end} style={styles.end}>
            <SelectField
              label={t(`curation.hours.${end}`)}
              value={
                value[end] ? text.dates({ from: value[end], to: value[end] }) : t('common.choose')
              }
              onPress={() => setPicking(end)}
            />
          </View>
        ))}
      </View>
      {invalid && <FieldError message={t('curation.hours.badDates')} />}
      {picking && (
        <Sheet
          visible
          layout="flush"
          title={t(`curation.hours.${picking}`)}
          onClose={() => setPicking(undefined)}
        >
          <MonthGrid
            yearly={yearly}
            value={value[picking]}
            onPick={(date) => {
              setPicking(undefined);
              onChange({ from: value.from || date, to: value.to || date, [picking]: date });
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  end: { flexGrow: 1, flexBasis: 140 },
});
