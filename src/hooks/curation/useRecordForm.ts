import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { RecordType } from '../../../domain/catalogue/kinds';
import type { AnyRecord } from '../../../domain/catalogue/packs/catalogues';
import {
  fieldsOf,
  namesIn,
  pickFields,
  SECTIONS,
  type Fields,
  type SectionName,
} from '../../../domain/curation/fields';
import {
  recordForm,
  toFormValues,
  type Proposal,
  type RecordValues,
} from '../../../domain/curation/recordForm';
import { useSubmission, type Destination } from './useSubmission';

export type RecordControl = Control<RecordValues, unknown, Proposal>;

interface Options extends Destination<Proposal & { seen: Fields }> {
  type: RecordType;
  /** Without one, the form makes a new record. */
  record?: AnyRecord;
  prefilled?: Fields;
}

export function useRecordForm({ type, record, prefilled, send, sentMessage }: Options) {
  // Later changes to the record must not count as seen.
  const [present] = useState(() => record && fieldsOf(record));
  const schema = useMemo(() => recordForm(type, present), [type, present]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: toFormValues({ ...present, ...prefilled }),
  });

  const hidden = [(present || prefilled?.producerId) && 'producerId', !present && 'retired'];
  const sections = SECTIONS[type].map(({ name, fields }) => ({
    name,
    fields: fields.filter((field) => !hidden.includes(field)),
  }));
  const [open, setOpen] = useState<SectionName | undefined>(
    present && sections.length > 2 ? undefined : 'basics',
  );

  const submitting = useSubmission(
    form,
    {
      sentMessage,
      send: (proposal, id) =>
        send({ ...proposal, seen: pickFields(present ?? {}, namesIn(proposal.changes)) }, id),
    },
    (errors) =>
      setOpen(sections.find(({ fields }) => fields.some((field) => field in errors))?.name),
  );

  return {
    type,
    present,
    control: form.control,
    clearErrors: form.clearErrors,
    sections,
    open,
    setOpen,
    submitting,
  };
}

export type RecordFormState = ReturnType<typeof useRecordForm>;
