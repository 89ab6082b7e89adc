import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { WelcomeArt } from '../../components/account/WelcomeArt';
import { Button, Text } from '../../components/common';
import { WaitingInviteNotice } from '../../components/friends/WaitingInviteNotice';
import type { OnboardingProps } from '../../navigation/types';
import { colors, radius, space } from '../../theme';

export function WelcomeScreen({ navigation }: OnboardingProps<'Welcome'>) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.page}>
      <View style={[styles.glow, styles.upperGlow]} />
      <View style={[styles.glow, styles.lowerGlow]} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.pitch}>
          <WelcomeArt />
          <Text role="heading" variant="display" centered style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text centered>{t('account.welcome.pitch')}</Text>
        </View>
        <WaitingInviteNotice />
        <Button label={t('account.welcome.start')} onPress={() => navigation.navigate('AgeGate')} />
        <Button
          variant="outline"
          label={t('account.haveAccount')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Text variant="caption" centered>
          {t('account.adultsOnly')}
        </Text>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.onboarding },
  glow: {
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: colors.glow,
    opacity: 0.16,
  },
  upperGlow: { top: -110, start: -110, width: 340, height: 340 },
  lowerGlow: { bottom: -60, end: -80, width: 280, height: 280 },
  content: { flexGrow: 1, gap: space.md, padding: space.xxl },
  pitch: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingBottom: space.lg,
  },
  name: { marginTop: space.xl, fontSize: 30, lineHeight: 38 },
});
