import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FROM_MONDAY } from '../../../../domain/near_me/weekOfHours';
import { useCalendarText } from '../../../hooks/curation/useCalendarText';
import { useHoursText } from '../../../hooks/near_me/useHoursText';
import { colors, radius, space, TOUCH_TARGET } from '../../../theme';
import { IconButton, Text, Touchable } from '../../common';

/** Holds every day that a yearly date can be. */
const A_LEAP_YEAR = 2000;

interface Props {
  /** Dates are `MM-DD` rather than `YYYY-MM-DD`, and have no weekday. */
  yearly: boolean;
  value: string;
  onPick: (date: string) => void;
}

export function MonthGrid({ yearly, value, onPick }: Props) {
  const { t } = useTranslation();
  const calendar = useCalendarText();
  const text = useHoursText();
  const [shown, setShown] = useState(() =>
    value ? parseISO(yearly ? `${A_LEAP_YEAR}-${value}` : value) : new Date(),
  );
  const first = set(shown, { date: 1, hours: 12, year: yearly ? A_LEAP_YEAR : undefined });
  const dates = Array.from({ length: getDaysInMonth(first) }, (_, index) =>
    lightFormat(set(first, { date: index + 1 }), yearly ? 'MM-dd' : 'yyyy-MM-dd'),
  );
  const weekdays = yearly ? [] : FROM_MONDAY;

  return (
    <View style={styles.month}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('curation.hours.earlier')}
          onPress={() => setShown(addMonths(first, -1))}
        />
        <Text variant="strong" centered aria-live="polite" style={styles.name}>
          {yearly ? calendar.month(first) : calendar.monthAndYear(first)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('curation.hours.later')}
          onPress={() => setShown(addMonths(first, 1))}
        />
      </View>
      <View style={styles.row} aria-hidden>
        {weekdays.map((day) => (
          <Text key={day} variant="caption" centered numberOfLines={1} style={styles.column}>
            {calendar.weekday(day)}
          </Text>
        ))}
      </View>
      <View style={styles.days}>
        {weekdays.slice(0, weekdays.indexOf(first.getDay())).map((day) => (
          <View key={day} style={styles.column} />
        ))}
        {dates.map((date, index) => (
          <Touchable
            key={date}
            role="radio"
            aria-checked={date === value}
            label={text.dates({ from: date, to: date })}
            onPress={() => onPick(date)}
            style={[styles.column, styles.day, date === value && styles.chosen]}
          >
            <Text color="title" maxFontSizeMultiplier={1.4}>
              {index + 1}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { paddingHorizontal: space.xs, gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  // Room for six weeks, so the arrows stay put from month to month.
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    minHeight: 6 * TOUCH_TARGET,
  },
  column: { width: '14.28%' },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
  chosen: { backgroundColor: colors.primary },
});
