import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type TextInputProps } from 'react-native';
import { CATEGORIES, PRODUCER_KINDS, type RecordType } from '../../../../domain/catalogue/kinds';
import { toggled } from '../../../../domain/collections';
import type { FieldName } from '../../../../domain/curation/fields';
import { useFieldText } from '../../../hooks/curation/useFieldText';
import type { RecordControl } from '../../../hooks/curation/useRecordForm';
import { RecordPicker } from '../../catalogue/RecordPicker';
import { Chip, FormField, SelectField, Text, ToggleRow } from '../../common';
import { ChipsField } from './ChipsField';
import { HoursFields } from './HoursFields';
import { PositionField } from './PositionField';

interface Props<Name extends FieldName = FieldName> {
  type: RecordType;
  control: RecordControl;
  name: Name;
}

const PROPER_NAME: TextInputProps = { autoCapitalize: 'words', autoCorrect: false };
const KEYBOARDS: Partial<Record<FieldName, TextInputProps>> = {
  abv: { inputMode: 'decimal' },
  phone: { inputMode: 'tel' },
  website: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  description: { multiline: true },
  visitInfo: { multiline: true },
};

export function RecordField({ name, ...form }: Props) {
  switch (name) {
    case 'producerId':
    case 'regionId':
      return <PickedRecord {...form} name={name} />;
    case 'kind':
    case 'category':
      return <OneChoice {...form} name={name} />;
    case 'categories':
      return <Categories {...form} name={name} />;
    case 'retired':
      return <Retired {...form} name={name} />;
    case 'position':
      return <PositionField control={form.control} />;
    case 'hours':
      return <HoursFields control={form.control} />;
    default:
      return <Typed {...form} name={name} />;
  }
}

function Typed({ type, control, name }: Props) {
  const { t } = useTranslation();
  const { label } = useFieldText(type);
  const { error } = useController({ control, name }).fieldState;

  function invalid() {
    if (name === 'abv') return t('curation.form.badAbv');
    return error?.type === 'too_big' ? t('curation.form.tooLong') : undefined;
  }
  return (
    <FormField
      {...{ control, name }}
      {...(KEYBOARDS[name] ?? PROPER_NAME)}
      label={label(name)}
      hint={name === 'grapes' ? t('curation.form.grapesHint') : undefined}
      invalid={invalid()}
    />
  );
}

function PickedRecord({ type, control, name }: Props<'producerId' | 'regionId'>) {
  const { t } = useTranslation();
  const { label, lines } = useFieldText(type);
  const { field, fieldState } = useController({ control, name });
  const [picking, setPicking] = useState(false);
  const unset =
    name === 'regionId' && type !== 'producer' ? 'curation.form.asProducer' : 'common.choose';
  return (
    <>
      <SelectField
        label={label(name)}
        value={field.value ? lines(name, { [name]: field.value }).join() : t(unset)}
        error={fieldState.error && t('curation.form.chooseOne')}
        onPress={() => setPicking(true)}
      />
      <RecordPicker
        visible={picking}
        type={name === 'producerId' ? 'producer' : 'region'}
        title={label(name)}
        onClose={() => setPicking(false)}
        onPick={({ id }) => field.onChange(id)}
        footer={
          name === 'producerId' && (
            <Text variant="secondary" centered>
              {t('curation.suggest.producerFirst')}
            </Text>
          )
        }
      />
    </>
  );
}

function OneChoice({ type, control, name }: Props<'kind' | 'category'>) {
  const { t } = useTranslation();
  const { label, lines } = useFieldText(type);
  const { field, fieldState } = useController({ control, name });
  return (
    <ChipsField label={label(name)} error={fieldState.error && t('curation.form.chooseOne')}>
      {(name === 'kind' ? PRODUCER_KINDS : CATEGORIES).map((choice) => (
        <Chip
          key={choice}
          role="radio"
          label={
            choice === 'other'
              ? t('friends.report.reason.other')
              : lines(name, { [name]: choice }).join()
          }
          selected={field.value === choice}
          onPress={() => field.onChange(choice)}
        />
      ))}
    </ChipsField>
  );
}

function Categories({ control, name }: Props<'categories'>) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <ChipsField label={t('curation.field.categories')}>
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`common.category.${category}`)}
          selected={field.value.includes(category)}
          onPress={() => field.onChange(toggled(field.value, category))}
        />
      ))}
    </ChipsField>
  );
}

function Retired({ type, control, name }: Props<'retired'>) {
  const { t } = useTranslation();
  const { label } = useFieldText(type);
  const { field } = useController({ control, name });
  return (
    <ToggleRow
      inset
      title={label(name)}
      subtitle={t(type === 'producer' ? 'curation.form.closedHint' : 'curation.form.retiredHint')}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
