import { useTranslation } from 'react-i18next';
import { CredentialsForm } from '../../components/account/CredentialsForm';
import { SignUpStep } from '../../components/account/SignUpStep';
import { Button } from '../../components/common';
import { useCredentials } from '../../hooks/account/useCredentials';
import type { OnboardingProps } from '../../navigation/types';

export function SignUpScreen({ navigation }: OnboardingProps<'SignUp'>) {
  const { t } = useTranslation();
  const credentials = useCredentials('signUp');
  return (
    <SignUpStep
      step={2}
      question={t('account.signUp.question')}
      hint={t('account.signUp.hint')}
      footer={
        <Button
          label={t('account.signUp.create')}
          busy={credentials.byEmail.busy}
          onPress={credentials.submit}
        />
      }
    >
      <CredentialsForm {...credentials} />
      <Button
        compact
        variant="text"
        label={t('account.haveAccount')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </SignUpStep>
  );
}
