import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../../theme';

interface Props<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  render: (item: Item) => ReactElement;
}

/** Cards that scroll sideways, out to the edges of a padded screen. */
export function Strip<Item>({ items, keyOf, render }: Props<Item>) {
  return (
    <FlatList
      horizontal
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => render(item)}
      initialNumToRender={4}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.line}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.xl },
  line: { gap: space.md, paddingHorizontal: space.xl },
});
