import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Listing } from '../../hooks/near_me/useNearby';
import { Icon } from '../../platform/Icon';
import { colors, space } from '../../theme';
import { CategoryBadge } from '../catalogue/CategoryBadge';
import { KindArt } from '../catalogue/KindArt';
import { Text, Touchable } from '../common';
import { StatusLine } from './StatusLine';

interface Props {
  listing: Listing;
  onOpen(venueId: string): void;
  style?: StyleProp<ViewStyle>;
}

export function PlaceRow({ listing, onOpen, style }: Props) {
  const { t } = useTranslation();
  const { venue, distance, status, saved, visited } = listing;
  const { name, town, kind = 'other' } = venue;
  const marks = [saved && t('nearMe.filter.saved'), visited && t('nearMe.filter.visited')];
  const spoken = [
    name,
    t(`common.kind.${kind}`),
    town,
    distance,
    status.label,
    status.detail,
    ...marks,
  ];

  return (
    <Touchable
      testID="place"
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(venue.id)}
      style={[styles.row, style]}
    >
      <KindArt kind={kind} size={64} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="label" color="accent" style={styles.distance}>
            {distance}
          </Text>
        </View>
        <View style={styles.about}>
          <CategoryBadge kind={kind} />
          <Text variant="secondary" numberOfLines={1} style={styles.town}>
            {town}
          </Text>
          {saved && <Icon name="heart" size={14} color={colors.accent} />}
          {visited && <Icon name="checkmark-circle" size={14} color={colors.accent} />}
        </View>
        <StatusLine status={status} />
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
  about: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  town: { flexShrink: 1 },
});
