import { StyleSheet, View } from 'react-native';
import { Glyph, Icon, type GlyphName, type IconName } from '../../../platform/Icon';
import { colors, space } from '../../../theme';
import { Card, Text, Touchable } from '../../common';

export interface Fact {
  glyph: GlyphName;
  label: string;
  /** A fact with no value is left out. */
  value: string | undefined;
  /** `name` says what a tap does, where that is not to open the value's page. */
  action?: { onPress: () => unknown; name?: string; icon?: IconName };
}

export function FactCard({ facts }: { facts: Fact[] }) {
  const known = facts.filter(({ value }) => value);
  if (known.length === 0) return null;
  return (
    <Card style={styles.card}>
      {known.map((fact, index) => (
        <FactRow key={fact.label} ruled={index > 0} {...fact} />
      ))}
    </Card>
  );
}

function FactRow({ glyph, label, value, action, ruled }: Fact & { ruled: boolean }) {
  const style = [styles.row, ruled && styles.ruled];
  const content = (
    <>
      <Glyph name={glyph} size={22} color={colors.accent} />
      <View style={styles.words}>
        <Text variant="caption">{label}</Text>
        <Text color="title">{value}</Text>
      </View>
    </>
  );
  if (!action) return <View style={style}>{content}</View>;
  return (
    <Touchable label={`${action.name ?? label}, ${value}`} onPress={action.onPress} style={style}>
      {content}
      <Icon name={action.icon ?? 'chevron-forward'} size={18} color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  ruled: { borderTopWidth: 1, borderTopColor: colors.divider },
  words: { flex: 1 },
});
