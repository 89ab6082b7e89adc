import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Poured } from '../../../domain/tasting/notes';
import { useCatalogue } from '../../context/CatalogueContext';
import { useCramped } from '../../hooks/common/useCramped';
import { space } from '../../theme';
import { KindArt } from '../catalogue/KindArt';
import { Text } from '../common';
import { LetterDisc } from './LetterDisc';

interface Props {
  drink: Poured;
  /** A flight's letter, shown in place of the picture. */
  letter?: string;
  trailing?: ReactNode;
  /** Further lines under the names. */
  children?: ReactNode;
}

export function DrinkLine({ drink, letter, trailing, children }: Props) {
  const cramped = useCramped();
  const { tables } = useCatalogue();
  const style = drink.drinkId && tables?.summary('drink', drink.drinkId)?.style;
  return (
    <View style={styles.line}>
      {letter ? (
        <LetterDisc letter={letter} />
      ) : (
        <KindArt category={drink.category} drinkStyle={style} size={cramped ? 44 : 56} />
      )}
      <View style={styles.words}>
        <Text variant="strong">{drink.drinkName}</Text>
        {drink.producerName ? <Text variant="secondary">{drink.producerName}</Text> : null}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
});
