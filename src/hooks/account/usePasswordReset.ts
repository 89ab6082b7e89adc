import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { resetSchema } from '../../../domain/account/credentials';
import { sendPasswordReset } from '../../api/signIn';
import { useAction } from '../common/useAction';

export function usePasswordReset(defaultValues: { email: string }) {
  const { i18n } = useTranslation();
  const form = useForm({ resolver: zodResolver(resetSchema), defaultValues });
  const [sentTo, setSentTo] = useState<string>();
  const send = useAction(
    async ({ email }: { email: string }) => {
      setSentTo(undefined);
      await sendPasswordReset(email, i18n.language);
      setSentTo(email);
    },
    { inline: true },
  );
  return { control: form.control, sentTo, send, submit: form.handleSubmit(send.run) };
}
