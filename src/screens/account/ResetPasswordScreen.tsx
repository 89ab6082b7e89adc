import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/account/EmailField';
import { Button, Notice, Screen, Text } from '../../components/common';
import { usePasswordReset } from '../../hooks/account/usePasswordReset';
import type { OnboardingProps } from '../../navigation/types';

export function ResetPasswordScreen({ route }: OnboardingProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const { control, sentTo, send, submit } = usePasswordReset(route.params);

  return (
    <Screen
      title={t('account.reset.title')}
      footer={<Button label={t('account.reset.send')} busy={send.busy} onPress={submit} />}
    >
      <Text>{t('account.reset.hint')}</Text>
      <EmailField control={control} onSubmit={submit} />
      <Notice kind="error" message={send.error} />
      <Notice kind="success" message={sentTo && t('account.reset.sent', { email: sentTo })} />
    </Screen>
  );
}
