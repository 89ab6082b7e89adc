import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { resetSchema } from '../../../domain/account/credentials';
import { sendPasswordReset } from '../../api/signIn';
import { EmailField } from '../../components/account/EmailField';
import { Button, Notice, Screen, Text } from '../../components/common';
import { useAction } from '../../hooks/common/useAction';
import type { OnboardingProps } from '../../navigation/types';

export function ResetPasswordScreen({ route }: OnboardingProps<'ResetPassword'>) {
  const { t, i18n } = useTranslation();
  const form = useForm({ resolver: zodResolver(resetSchema), defaultValues: route.params });
  const [sentTo, setSentTo] = useState<string>();
  const send = useAction(
    async ({ email }: { email: string }) => {
      setSentTo(undefined);
      await sendPasswordReset(email, i18n.language);
      setSentTo(email);
    },
    { inline: true },
  );
  const submit = form.handleSubmit(send.run);

  return (
    <Screen
      title={t('account.reset.title')}
      footer={<Button label={t('account.reset.send')} busy={send.busy} onPress={submit} />}
    >
      <Text>{t('account.reset.hint')}</Text>
      <EmailField control={form.control} onSubmit={submit} />
      <Notice kind="error" message={send.error} />
      <Notice kind="success" message={sentTo && t('account.reset.sent', { email: sentTo })} />
    </Screen>
  );
}
