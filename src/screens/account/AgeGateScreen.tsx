import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { BirthDateFields } from '../../components/account/BirthDateFields';
import { SignUpStep } from '../../components/account/SignUpStep';
import { Button, CountryField, EmptyState, Notice, Screen, Text } from '../../components/common';
import { useSession } from '../../context/SessionContext';
import { useAgeGate } from '../../hooks/account/useAgeGate';
import { useFormat } from '../../hooks/common/useFormat';
import type { OnboardingProps } from '../../navigation/types';

export function AgeGateScreen({ navigation }: OnboardingProps<'AgeGate'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const signedIn = session.status === 'needsAccount';
  const gate = useAgeGate(() => navigation.navigate(signedIn ? 'ChooseName' : 'SignUp'));
  const onBack = signedIn ? session.signOut : undefined;

  if (gate.refusedToday) {
    return (
      <Screen onBack={onBack}>
        <EmptyState
          icon="hand-left-outline"
          title={t('account.errors.underAge')}
          hint={t('account.adultsOnly')}
        />
      </Screen>
    );
  }
  return (
    <SignUpStep
      step={1}
      question={t('account.age.question')}
      hint={t('account.age.hint')}
      onBack={onBack}
      footer={
        <Button label={t('common.continue')} disabled={!gate.complete} onPress={gate.submit} />
      }
    >
      <BirthDateFields value={gate.typed} onChange={gate.type} />
      {gate.problem === 'impossibleDate' ? (
        <Notice kind="error" message={t('account.errors.impossibleDate')} />
      ) : (
        // In words, because a slip that reads as under age cannot be taken back today.
        gate.birthDate && (
          <Text variant="label" color="accent">
            {format.date(parseISO(gate.birthDate).getTime())}
          </Text>
        )
      )}
      <CountryField
        label={t('common.country')}
        value={gate.country}
        onChange={gate.chooseCountry}
        error={gate.problem === 'notAvailable' ? t('account.errors.notAvailable') : undefined}
      />
    </SignUpStep>
  );
}
