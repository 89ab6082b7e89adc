import { useTranslation } from 'react-i18next';
import { CredentialsForm } from '../../components/account/CredentialsForm';
import { Button, Screen } from '../../components/common';
import { useCredentials } from '../../hooks/account/useCredentials';
import type { OnboardingProps } from '../../navigation/types';

export function SignInScreen({ navigation }: OnboardingProps<'SignIn'>) {
  const { t } = useTranslation();
  const credentials = useCredentials('signIn');
  return (
    <Screen
      title={t('account.signIn')}
      footer={
        <Button
          label={t('account.signIn')}
          busy={credentials.byEmail.busy}
          onPress={credentials.submit}
        />
      }
    >
      <CredentialsForm {...credentials} />
      <Button
        compact
        variant="text"
        label={t('account.reset.forgot')}
        onPress={() =>
          navigation.navigate('ResetPassword', { email: credentials.form.getValues('email') })
        }
      />
    </Screen>
  );
}
