import { useState } from 'react';
import { useController, useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isSame } from '../../../../domain/curation/fields';
import { NEW_PERIOD } from '../../../../domain/curation/hoursForm';
import { MAX_REMARK_LENGTH } from '../../../../domain/near_me/hours';
import { useFieldText } from '../../../hooks/curation/useFieldText';
import type { RecordControl } from '../../../hooks/curation/useRecordForm';
import { Button, FormField, Notice, Text, ToggleRow } from '../../common';
import { NO_DATES } from './DateRangeField';
import { ClosureCard, PeriodCard } from './HoursCards';

export function HoursFields({ control }: { control: RecordControl }) {
  const { t } = useTranslation();
  const text = useFieldText('venue');
  const periods = useFieldArray({ control, name: 'hours.periods' });
  const closures = useFieldArray({ control, name: 'hours.closures' });
  const { field: appointment } = useController({ control, name: 'hours.byAppointment' });
  const { field: holidays } = useController({ control, name: 'hours.publicHolidays' });
  const { hours: errors } = useFormState({ control }).errors;
  const tooMany = errors && ('spans' in errors || errors.closures?.root || errors.closures?.type);
  // Times for public holidays come only from imports; they can be kept or switched off.
  const [importedTimes] = useState(Array.isArray(holidays.value) ? [holidays.value] : []);
  const holidayRules = [...importedTimes, 'closed', 'vary'] as const;

  return (
    <>
      <Text variant="secondary">{t('curation.hours.hint')}</Text>
      <Notice kind="error" message={tooMany ? t('common.errors.tooLarge') : undefined} />
      {periods.fields.map(({ id }, index) => (
        <PeriodCard key={id} {...{ control, index }} onRemove={() => periods.remove(index)} />
      ))}
      <Button
        variant="outline"
        icon="add"
        label={t('curation.hours.add')}
        onPress={() => periods.append(NEW_PERIOD, { shouldFocus: false })}
      />
      {closures.fields.map(({ id }, index) => (
        <ClosureCard key={id} {...{ control, index }} onRemove={() => closures.remove(index)} />
      ))}
      <Button
        variant="outline"
        icon="add"
        label={t('curation.hours.addClosure')}
        onPress={() => closures.append({ yearly: false, dates: NO_DATES })}
      />
      <View>
        <ToggleRow
          inset
          title={t('nearMe.hours.otherwiseAppointment')}
          value={appointment.value}
          onChange={appointment.onChange}
        />
        {holidayRules.map((rule) => (
          <ToggleRow
            key={text.holidays(rule)}
            inset
            title={text.holidays(rule)}
            value={isSame(holidays.value, rule)}
            onChange={(on) => holidays.onChange(on ? rule : null)}
          />
        ))}
      </View>
      <FormField
        control={control}
        name="hours.remark"
        label={t('curation.hours.remark')}
        maxLength={MAX_REMARK_LENGTH}
        multiline
      />
    </>
  );
}
