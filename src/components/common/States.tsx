import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../platform/Icon';
import { colors, radius, space } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface EmptyProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, action, children }: EmptyProps) {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={40} color={colors.accent} />
      </View>
      <Text role="heading" variant="heading" centered style={styles.line}>
        {title}
      </Text>
      {hint ? (
        <Text variant="secondary" centered style={styles.line}>
          {hint}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

export function LoadingState({ label }: { label?: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        aria-label={label ?? t('common.loading')}
      />
      {label ? (
        <Text variant="secondary" centered>
          {label}
        </Text>
      ) : null}
    </View>
  );
}

interface FailureProps {
  hint?: string;
  onRetry?: () => unknown;
}

export function OfflineState({ hint, onRetry }: FailureProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.errors.offline')}
      hint={hint ?? t('common.offlineHint')}
      action={onRetry && { label: t('common.retry'), variant: 'neutral', onPress: onRetry }}
    />
  );
}

export function ErrorState({ hint, onRetry }: FailureProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.errorTitle')}
      hint={hint}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  disc: {
    width: 88,
    height: 88,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.panel,
  },
  line: { alignSelf: 'stretch' },
  action: { marginTop: space.md, minWidth: 180, maxWidth: '100%' },
});
