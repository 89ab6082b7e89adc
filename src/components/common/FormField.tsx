import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isReason } from '../../../domain/calls/refusal';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the value fails its schema, unless the schema's own message is a refusal reason. */
  invalid?: string;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalid,
  ...rest
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  const value = String(field.value ?? '');

  function describe(message: string | undefined) {
    if (isReason(message)) return t(message);
    return invalid ?? t(value.trim() ? 'common.invalid' : 'common.required');
  }

  return (
    <TextField
      ref={field.ref}
      value={value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error && describe(error.message)}
      {...rest}
    />
  );
}
