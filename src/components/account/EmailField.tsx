import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../common';

interface Props<Values extends { email: string }> {
  control: Control<Values>;
  onSubmit: () => void;
}

export function EmailField<Values extends { email: string }>({ control, onSubmit }: Props<Values>) {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name={'email' as FieldPath<Values>}
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={() => onSubmit()}
    />
  );
}
