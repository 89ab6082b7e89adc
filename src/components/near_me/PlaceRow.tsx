import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useCramped } from '../../hooks/common/useCramped';
import type { Listing } from '../../hooks/near_me/useNearby';
import { Icon } from '../../platform/Icon';
import { colors, space } from '../../theme';
import { CategoryBadge } from '../catalogue/CategoryBadge';
import { artOf, KindArt } from '../catalogue/KindArt';
import { Text, Touchable } from '../common';
import { StatusLine } from './StatusLine';

interface Props {
  listing: Listing;
  onOpen(venueId: string): void;
  style?: StyleProp<ViewStyle>;
}

export function PlaceRow({ listing, onOpen, style }: Props) {
  const { t } = useTranslation();
  const cramped = useCramped();
  const { venue, distance, status, saved, visited } = listing;
  const { name, town, kind = 'other' } = venue;
  const caveat = listing.unplaced && t('nearMe.distance.unplaced');
  const marks = [saved && t('nearMe.filter.saved'), visited && t('nearMe.filter.visited')];
  const spoken = [
    name,
    t(`common.kind.${kind}`),
    town,
    distance,
    caveat,
    status.label,
    status.detail,
    ...marks,
  ];
  const howFar = (
    <Text variant="label" color="accent" style={!cramped && styles.distance}>
      {distance}
    </Text>
  );

  return (
    <Touchable
      testID="place"
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(venue.id)}
      style={[styles.row, style]}
    >
      <KindArt {...artOf(venue)} type="producer" size={cramped ? 44 : 64} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="strong" style={styles.name}>
            {name}
          </Text>
          {!cramped && howFar}
        </View>
        <View style={styles.about}>
          <CategoryBadge kind={kind} />
          {cramped && howFar}
          <Text variant="secondary" style={styles.town}>
            {town}
          </Text>
          {saved && <Icon name="heart" size={14} color={colors.accent} />}
          {visited && <Icon name="checkmark-circle" size={14} color={colors.accent} />}
        </View>
        <StatusLine status={status} />
        {caveat && <Text variant="caption">{caveat}</Text>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  words: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  name: { flex: 1 },
  distance: { maxWidth: '45%', marginTop: 2, textAlign: 'right' },
  about: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
  },
  town: { flexShrink: 1 },
});
