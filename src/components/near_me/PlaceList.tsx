import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Nearby } from '../../../domain/near_me/findNearby';
import type { Place } from '../../../domain/near_me/placeStrips';
import type { Describe } from '../../hooks/near_me/useNearby';
import { colors, space } from '../../theme';
import { Text } from '../common';
import { PlaceRow } from './PlaceRow';

const MAY_BE_OPEN = 'mayBeOpen';
type Item = Place | typeof MAY_BE_OPEN;

/** A nearer place must appear at the top, not above the rows on show. */
const FROM_THE_TOP = { disabled: true };

interface Props {
  nearby: Nearby;
  /** When this changes, the list returns to its top. */
  search?: string;
  header?: ReactElement;
  describe: Describe;
  onOpen(venueId: string): void;
}

export function PlaceList({
  nearby: { matches, unknown },
  search,
  header,
  describe,
  onOpen,
}: Props) {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);
  const items = useMemo(
    (): Item[] => (unknown.length > 0 ? [...matches, MAY_BE_OPEN, ...unknown] : matches),
    [matches, unknown],
  );
  return (
    <FlashList
      ref={list}
      data={items}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={FROM_THE_TOP}
      getItemType={(item) => typeof item}
      keyExtractor={(item) => (item === MAY_BE_OPEN ? item : JSON.stringify(item.key))}
      renderItem={({ item }) =>
        item === MAY_BE_OPEN ? (
          <Text role="heading" variant="label" color="body" style={styles.apart}>
            {t('nearMe.mayBeOpen', { count: unknown.length })}
          </Text>
        ) : (
          <PlaceRow listing={describe(item)} onOpen={onOpen} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  apart: { paddingHorizontal: space.xl, paddingVertical: space.lg, backgroundColor: colors.band },
});
