import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, Text, TextField } from '../../components/common';
import { useAccount } from '../../context/AccountContext';
import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';
import { usePremium } from '../../hooks/subscription/usePremium';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { hasPassword } = useAccount();
  const subscribed = usePremium();
  const [password, setPassword] = useState('');
  const deletion = useDeleteAccount();
  const submit = () => deletion.run(password);

  return (
    <Screen
      title={t('profile.delete.title')}
      footer={
        <Button
          variant="danger"
          label={t('profile.delete.title')}
          busy={deletion.busy}
          onPress={submit}
        />
      }
    >
      <Text>{t('profile.delete.consequences')}</Text>
      {subscribed && <Notice message={t('profile.delete.subscription')} />}
      <Text variant="strong">{t('account.errors.signInAgain')}</Text>
      {hasPassword && (
        <TextField
          label={t('account.password')}
          value={password}
          onChangeText={setPassword}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          onSubmitEditing={submit}
        />
      )}
      <Notice kind="error" message={deletion.error} />
    </Screen>
  );
}
