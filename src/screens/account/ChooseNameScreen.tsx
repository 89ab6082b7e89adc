import { useTranslation } from 'react-i18next';
import { SignUpStep } from '../../components/account/SignUpStep';
import { Button, FormField } from '../../components/common';
import { useSession } from '../../context/SessionContext';
import { useCreateAccount } from '../../hooks/account/useCreateAccount';
import { useNameForm } from '../../hooks/account/useNameForm';

export function ChooseNameScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const create = useCreateAccount();
  const suggested = session.status === 'needsAccount' ? session.signIn.suggestedName : null;
  const { field, submit } = useNameForm(suggested ?? '', create.run);
  return (
    <SignUpStep
      step={3}
      question={t('account.name.question')}
      hint={t('account.name.hint')}
      footer={<Button label={t('account.name.finish')} busy={create.busy} onPress={submit} />}
    >
      <FormField {...field} />
    </SignUpStep>
  );
}
