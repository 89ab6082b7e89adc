import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { ProgressBar, Screen, Text } from '../common';

const STEPS = 3;

interface Props {
  step: 1 | 2 | 3;
  question: string;
  hint: string;
  footer: ReactNode;
  children: ReactNode;
  onBack?: () => void;
}

export function SignUpStep({ step, question, hint, children, ...screen }: Props) {
  const { t } = useTranslation();
  return (
    <Screen
      {...screen}
      middle={
        <ProgressBar fraction={step / STEPS} label={t('account.step', { step, steps: STEPS })} />
      }
    >
      <View style={styles.words}>
        <Text role="heading" variant="step">
          {question}
        </Text>
        <Text variant="secondary">{hint}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ words: { gap: space.sm, marginBottom: space.sm } });
