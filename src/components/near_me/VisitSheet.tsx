import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlannedVisit } from '../../../domain/near_me/choices';
import { timeOf } from '../../../domain/near_me/localClock';
import { useHoursText } from '../../hooks/near_me/useHoursText';
import { Button, Chip, ChipRow, IconButton, Section, Sheet } from '../common';

const FIRST_HOUR = 8;
const TIMES = Array.from({ length: 24 - FIRST_HOUR }, (_, at) => timeOf((FIRST_HOUR + at) * 60));
const USUAL_TIME = '14:00';

interface Props {
  /** Days since 1970. */
  today: number;
  visit: PlannedVisit | undefined;
  onChoose(visit: PlannedVisit | undefined): void;
  onClose(): void;
}

export function VisitSheet({ today, visit, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const text = useHoursText();
  const [draft, setDraft] = useState(visit ?? { day: today, time: USUAL_TIME });
  const weekStart = draft.day - ((draft.day - today) % 7);
  const setDay = (day: number) => setDraft({ ...draft, day });

  function choose(chosen: PlannedVisit | undefined) {
    onChoose(chosen);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('nearMe.visit.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('nearMe.visit.show')} onPress={() => choose(draft)} />
          {visit && (
            <Button
              compact
              variant="text"
              label={t('common.clear')}
              onPress={() => choose(undefined)}
            />
          )}
        </>
      }
    >
      <Section
        title={t('nearMe.visit.day')}
        action={
          <>
            <IconButton
              icon="chevron-back"
              label={t('nearMe.visit.earlier')}
              disabled={weekStart <= today}
              onPress={() => setDay(draft.day - 7)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('nearMe.visit.later')}
              onPress={() => setDay(draft.day + 7)}
            />
          </>
        }
      >
        <ChipRow>
          {Array.from({ length: 7 }, (_, at) => weekStart + at).map((day) => (
            <Chip
              key={day}
              role="radio"
              label={day === today ? t('nearMe.hours.today') : text.day(day)}
              selected={day === draft.day}
              onPress={() => setDay(day)}
            />
          ))}
        </ChipRow>
      </Section>
      <Section title={t('nearMe.visit.time')}>
        <ChipRow>
          {TIMES.map((time) => (
            <Chip
              key={time}
              role="radio"
              label={text.time(time)}
              selected={time === draft.time}
              onPress={() => setDraft({ ...draft, time })}
            />
          ))}
        </ChipRow>
      </Section>
    </Sheet>
  );
}
