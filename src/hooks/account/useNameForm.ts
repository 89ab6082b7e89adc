import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { displayNameSchema, MAX_NAME_LENGTH } from '../../../domain/account/account';

const schema = z.object({ displayName: displayNameSchema });

/** The display name, as it is first chosen and later changed. `field` is for a `FormField`. */
export function useNameForm(initial: string, save: (displayName: string) => unknown) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: initial },
  });
  const submit = () => handleSubmit(({ displayName }) => save(displayName))();
  const field = {
    control,
    name: 'displayName',
    label: t('account.name.label'),
    autoComplete: 'name',
    autoFocus: true,
    maxLength: MAX_NAME_LENGTH,
    enterKeyHint: 'done',
    onSubmitEditing: submit,
  } as const;
  return { field, submit, dirty: formState.isDirty };
}
