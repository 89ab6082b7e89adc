import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sourceById } from '../../../domain/catalogue/sources';
import type { Hours } from '../../../domain/near_me/hours';
import { clockAt, clockOnPhone, type LocalDay } from '../../../domain/near_me/localClock';
import type { VenuePlace } from '../../../domain/near_me/placeStrips';
import { comingWeek, otherSeasons } from '../../../domain/near_me/weekOfHours';
import { useFormat } from '../../hooks/common/useFormat';
import { useHoursText } from '../../hooks/near_me/useHoursText';
import { useMinute } from '../../hooks/near_me/useMinute';
import { space } from '../../theme';
import { Card, Section, Text } from '../common';
import { HoursNotes } from './HoursNotes';
import { HoursRow } from './HoursRow';

interface Props {
  venue: Pick<VenuePlace, 'hours' | 'timeZone' | 'hoursSupplied'>;
}

export function VenueHours({ venue: { hours, timeZone, hoursSupplied } }: Props) {
  const { t } = useTranslation();
  const text = useHoursText();
  const now = useMinute();
  const here = clockOnPhone(now);
  const there = clockAt(now, timeZone);
  const { today } = there ?? here;
  const weekly = hours?.spans.length ? hours : undefined;

  return (
    <Section title={t('nearMe.hours.title')}>
      <Card style={styles.card}>
        {weekly && <Week hours={weekly} today={today} marked={Boolean(there)} />}
        <HoursNotes hours={hours} today={today} />
      </Card>
      {weekly &&
        otherSeasons(weekly, today).map(({ season, days }) => (
          <Card key={season.from + season.to} style={styles.card}>
            <Text variant="label" style={styles.season}>
              {text.dates(season)}
            </Text>
            {days.map(({ weekday, spans }) => (
              <HoursRow
                key={weekday}
                day={text.weekday(weekday)}
                lines={spans.flatMap(text.span)}
              />
            ))}
          </Card>
        ))}
      {weekly && there && there.time !== here.time && (
        <Text variant="caption">
          {t('nearMe.hours.localTime', { time: text.time(there.time) })}
        </Text>
      )}
      {hours && hoursSupplied && <Supplier {...hoursSupplied} />}
    </Section>
  );
}

function Week({ hours, today, marked }: { hours: Hours; today: LocalDay; marked: boolean }) {
  const { t } = useTranslation();
  const text = useHoursText();
  return comingWeek(hours, today).map(({ day, spans, inClosure }) => {
    const opens = spans.length > 0 && !inClosure;
    const otherwise =
      hours.byAppointment && !inClosure ? 'nearMe.status.appointment' : 'nearMe.hours.dayOff';
    return (
      <HoursRow
        key={day.number}
        day={text.weekday(day.weekday)}
        today={marked && day.number === today.number}
        quiet={!opens}
        lines={opens ? spans.flatMap(text.span) : [t(otherwise)]}
      />
    );
  });
}

function Supplier({ by, at }: NonNullable<VenuePlace['hoursSupplied']>) {
  const { t } = useTranslation();
  const date = useFormat().date(at);
  return (
    <Text variant="caption">
      {by === 'producer'
        ? t('nearMe.hours.suppliedByProducer', { date })
        : t('nearMe.hours.suppliedBy', { source: sourceById(by)?.credit ?? by, date })}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, gap: 0 },
  season: { padding: space.sm },
});
