import { View } from 'react-native';
import type { RecordType } from '../../../domain/catalogue/kinds';
import { namesIn, type Fields } from '../../../domain/curation/fields';
import { useFieldText } from '../../hooks/curation/useFieldText';
import { Text } from '../common';

/** Nothing shows without a value. */
export function Fact({ label, value }: { label: string; value: string | undefined }) {
  if (!value) return null;
  return (
    <View>
      <Text variant="caption">{label}</Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

export function FieldFacts({ type, fields }: { type: RecordType; fields: Fields }) {
  const { label, lines } = useFieldText(type);
  return namesIn(fields).map((name) => (
    <Fact key={name} label={label(name)} value={lines(name, fields).join('\n') || '–'} />
  ));
}
