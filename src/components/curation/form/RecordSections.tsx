import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isSame, REQUIRED, type FieldSection } from '../../../../domain/curation/fields';
import { readSoFar, toFormValues } from '../../../../domain/curation/recordForm';
import { useFieldText } from '../../../hooks/curation/useFieldText';
import type { RecordFormState } from '../../../hooks/curation/useRecordForm';
import { AccordionHead } from './AccordionHead';
import { RecordField } from './RecordField';

const TITLES = {
  basics: 'curation.form.basics',
  location: 'curation.form.location',
  details: 'curation.form.details',
  visiting: 'catalogue.facts.visiting',
  hours: 'nearMe.hours.title',
} as const;

/** A record's fields as an accordion: the same for suggesting, flagging and a team's own edits. */
export function RecordSections({ form }: { form: RecordFormState }) {
  return form.sections.flatMap((section, index) => [
    <SectionHead key={`${form.type} ${section.name}`} {...{ form, section }} number={index + 1} />,
    ...(form.open === section.name ? section.fields : []).map((name) => (
      <RecordField key={name} type={form.type} control={form.control} name={name} />
    )),
  ]);
}

interface HeadProps {
  form: RecordFormState;
  section: FieldSection;
  number: number;
}

function SectionHead({
  form: { type, present, control, open, setOpen },
  section: { name, fields },
  number,
}: HeadProps) {
  const { t } = useTranslation();
  const { label, lines } = useFieldText(type);
  const { errors } = useFormState({ control });
  const typed = useWatch({ control, name: fields });

  const start = toFormValues(present ?? {});
  const read = readSoFar(Object.fromEntries(fields.map((field, at) => [field, typed[at]])));
  const faulty = fields.some((field) => errors[field]);
  const touched = fields.filter((field, at) => !isSame(typed[at], start[field]));
  const needed = fields.filter((field) => REQUIRED[type].includes(field));
  const done =
    touched.length > 0 && [...touched, ...needed].every((field) => read[field] !== undefined);
  const summary = fields.flatMap((field) => {
    if (field !== 'retired') return lines(field, read);
    return read.retired ? label(field) : [];
  });
  const preview = summary.length > 0 || fields.length === 1 ? summary : fields.map(label);

  return (
    <AccordionHead
      number={number}
      title={t(TITLES[name])}
      summary={preview.join(name === 'hours' ? '\n' : ' · ')}
      open={open === name}
      mark={faulty ? 'faulty' : done ? 'done' : undefined}
      onPress={() => setOpen(open === name ? undefined : name)}
    />
  );
}
