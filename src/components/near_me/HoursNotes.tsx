import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Hours } from '../../../domain/near_me/hours';
import type { LocalDay } from '../../../domain/near_me/localClock';
import { comingClosures } from '../../../domain/near_me/weekOfHours';
import { useHoursText } from '../../hooks/near_me/useHoursText';
import { Icon, type IconName } from '../../platform/Icon';
import { colors, space } from '../../theme';
import { Text } from '../common';

function Note({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color={colors.secondary} />
      <Text variant="secondary" color="body" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** What the week's rows leave unsaid. */
export function HoursNotes({ hours, today }: { hours: Hours | undefined; today: LocalDay }) {
  const { t } = useTranslation();
  const text = useHoursText();
  const notes: [IconName, string][] = [];
  const { spans = [], byAppointment, publicHolidays: holidays, remark } = hours ?? {};

  const appointment = t(
    spans.length > 0 ? 'nearMe.hours.otherwiseAppointment' : 'nearMe.status.appointment',
  );
  if (byAppointment) notes.push(['call-outline', appointment]);
  for (const closure of hours ? comingClosures(hours, today) : []) {
    notes.push(['close-circle-outline', t('nearMe.hours.closure', { dates: text.dates(closure) })]);
  }
  if (typeof holidays === 'string') {
    notes.push(['calendar-outline', t(`nearMe.hours.holidays.${holidays}`)]);
  } else if (holidays?.length) {
    const times = holidays.flatMap(text.span).join(', ');
    notes.push(['calendar-outline', t('nearMe.hours.holidays.times', { times })]);
  }
  if (remark && !(byAppointment && appointment.toLowerCase().includes(remark.toLowerCase()))) {
    notes.push(['chatbox-ellipses-outline', remark]);
  }
  if (notes.length + spans.length === 0)
    notes.push(['time-outline', t('nearMe.status.notSupplied')]);

  return notes.map(([icon, note], at) => <Note key={at} icon={icon} text={note} />);
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.sm, padding: space.sm },
  text: { flex: 1 },
});
