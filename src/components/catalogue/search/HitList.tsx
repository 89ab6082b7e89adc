import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import type { Hits } from '../../../../domain/catalogue/search/query/hits';
import type { Summary } from '../../../../domain/catalogue/tables';
import { usePagedHits } from '../../../hooks/catalogue/usePagedHits';
import { RecordRow } from '../RecordRow';
import { SakenowaCredit } from '../SakenowaCredit';

const PAGE_SIZE = 20;

interface Props {
  hits: Hits;
  /** What the hits answer. The list returns to its top when this changes, but not after an edit. */
  question: string;
  empty: ReactElement;
  header?: ReactElement;
  onPress?: (summary: Summary) => unknown;
}

export function HitList({ hits, question, empty, header, onPress }: Props) {
  const { rows, showMore } = usePagedHits(hits, question, PAGE_SIZE);
  const list = useRef<FlashListRef<Summary>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [question]);

  if (rows.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
        {empty}
      </ScrollView>
    );
  }
  return (
    <>
      <FlashList
        ref={list}
        testID="hits"
        data={rows}
        keyExtractor={({ type, id }) => type + id}
        renderItem={({ item }) => <RecordRow summary={item} onPress={onPress} />}
        ListHeaderComponent={header}
        onEndReached={showMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
      />
      <SakenowaCredit shown={rows} underList />
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
