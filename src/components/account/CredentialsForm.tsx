import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { useCredentials } from '../../hooks/account/useCredentials';
import { googleSignInAvailable } from '../../platform/googleSignIn';
import { Button, FormField, IconButton, Notice, Text } from '../common';
import { EmailField } from './EmailField';

export function CredentialsForm({
  purpose,
  form,
  byEmail,
  byGoogle,
  submit,
}: ReturnType<typeof useCredentials>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const isNew = purpose === 'signUp';
  return (
    <>
      {googleSignInAvailable && (
        <>
          <Button
            variant="light"
            icon="logo-google"
            label={t('account.google')}
            busy={byGoogle.busy}
            onPress={byGoogle.run}
          />
          <Text variant="secondary" centered>
            {t('account.orEmail')}
          </Text>
        </>
      )}
      <EmailField control={form.control} onSubmit={() => form.setFocus('password')} />
      <FormField
        control={form.control}
        name="password"
        label={t('account.password')}
        hint={isNew ? t('account.errors.weakPassword') : undefined}
        secureTextEntry={!shown}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
        trailing={
          <IconButton
            icon={shown ? 'eye-off-outline' : 'eye-outline'}
            color="muted"
            label={t(shown ? 'account.hidePassword' : 'account.showPassword')}
            onPress={() => setShown(!shown)}
          />
        }
      />
      <Notice kind="error" message={byEmail.error} />
    </>
  );
}
