import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { colors, radius, space } from '../../theme';
import { Button } from './Button';
import { ButtonRow } from './Columns';
import { Text } from './Text';

export interface DialogContent {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Absent: the dialog only informs. */
  cancelLabel?: string;
  danger?: boolean;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  onAnswer,
}: DialogContent & { onAnswer: (confirmed: boolean) => void }) {
  const card = (
    <View style={styles.scrim} accessibilityViewIsModal>
      <View testID="dialog" style={styles.card}>
        <ScrollView contentContainerStyle={styles.words}>
          <Text role="heading" variant="heading" centered>
            {title}
          </Text>
          {message ? (
            <Text variant="secondary" color="body" centered>
              {message}
            </Text>
          ) : null}
        </ScrollView>
        <ButtonRow>
          {cancelLabel ? (
            <Button
              compact
              variant="neutral"
              label={cancelLabel}
              onPress={() => onAnswer(false)}
              style={styles.cancel}
            />
          ) : null}
          <Button
            compact
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </ButtonRow>
      </View>
    </View>
  );
  // iOS will not present a modal beside an open sheet; an overlay window covers anything.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{card}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      {card}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 320,
    maxHeight: '85%',
    gap: space.xl,
    padding: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  words: { gap: space.sm },
  cancel: { backgroundColor: colors.border },
});
