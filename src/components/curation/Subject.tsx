import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecordType } from '../../../domain/catalogue/kinds';
import type { Fields } from '../../../domain/curation/fields';
import { useCatalogue } from '../../context/CatalogueContext';
import { useCramped } from '../../hooks/common/useCramped';
import { space } from '../../theme';
import { artOf, KindArt } from '../catalogue/KindArt';
import { Text } from '../common';

interface Props {
  type: RecordType | 'question';
  id?: string;
  name: string;
  caption: string;
  /** What a record that is not in the catalogue yet would be. */
  proposed?: Fields;
  action?: ReactNode;
}

/** What a form or a card is about. */
export function Subject({ type, id, name, caption, proposed, action }: Props) {
  const cramped = useCramped();
  const { tables } = useCatalogue();
  const summary = id && type !== 'question' ? tables?.summary(type, id) : undefined;
  return (
    <View style={styles.row}>
      {type !== 'question' && (
        <KindArt
          size={cramped ? 36 : 52}
          {...(summary
            ? artOf(summary)
            : { type, category: proposed?.category, kind: proposed?.kind })}
        />
      )}
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="secondary">{caption}</Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
});
