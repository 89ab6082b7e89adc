import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/common/useCramped';
import { space } from '../../theme';

/** Equal columns, which large text turns into a stack. */
export function Columns({ children }: { children: ReactNode }) {
  const cramped = useCramped();
  return (
    <View style={[styles.gaps, !cramped && styles.row]}>
      {Children.map(children, (child) => (
        <View style={!cramped && styles.column}>{child}</View>
      ))}
    </View>
  );
}

/** Two buttons side by side while both labels fit; otherwise the second goes on top. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.buttons}>
      {Children.map(children, (child) => child && <View style={styles.button}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  gaps: { gap: space.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
