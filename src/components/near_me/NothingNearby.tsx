import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isFiltered, NO_FILTERS, RADII_KM, type Choices } from '../../../domain/near_me/choices';
import { distanceKm, type LatLng } from '../../../domain/near_me/geo';
import type { Place } from '../../../domain/near_me/placeStrips';
import { useDistanceText } from '../../hooks/near_me/useDistanceText';
import type { Describe } from '../../hooks/near_me/useNearby';
import { space } from '../../theme';
import { Button, EmptyState, Text, type ButtonProps } from '../common';

interface Props {
  centre: LatLng;
  choices: Choices;
  nearest: Place | undefined;
  describe: Describe;
  /** Small enough to lie over the map. */
  compact: boolean;
  onChoose(changes: Partial<Choices>): void;
  onSearchAround(centre: LatLng): void;
  onSuggest(): void;
}

export function NothingNearby(props: Props) {
  const { centre, choices, nearest, describe, compact, onChoose, onSearchAround, onSuggest } =
    props;
  const { t } = useTranslation();
  const { radius, distance } = useDistanceText();
  const filtered = isFiltered(choices.filters);

  function wayTo(place: Place): { hint: string; action: ButtonProps } {
    // From the middle of the search, as the radius in the title is.
    const away = distanceKm(centre, place);
    const { name } = describe(place).venue;
    const km = RADII_KM.find((wider) => wider >= away);
    return {
      hint: t('nearMe.empty.nearest', { name, distance: distance(away, place.approximate) }),
      action: km
        ? {
            label: t('nearMe.empty.widen', { distance: radius(km) }),
            onPress: () => onChoose({ km }),
          }
        : { label: t('nearMe.empty.goThere'), onPress: () => onSearchAround(place) },
    };
  }

  const title = t(`nearMe.empty.${filtered ? 'filtered' : 'title'}`, {
    distance: radius(choices.km),
  });
  const way = nearest && wayTo(nearest);
  const otherWays = (
    <View style={styles.otherWays}>
      {filtered && (
        <Button
          compact
          variant="text"
          label={t('nearMe.filter.clear')}
          onPress={() => onChoose({ filters: NO_FILTERS })}
        />
      )}
      <Button compact variant="text" label={t('nearMe.empty.suggest')} onPress={onSuggest} />
    </View>
  );

  return compact ? (
    <ScrollView contentContainerStyle={styles.card}>
      <Text role="heading" variant="strong">
        {title}
      </Text>
      {way && <Text variant="secondary">{way.hint}</Text>}
      {way && <Button compact style={styles.action} {...way.action} />}
      {otherWays}
    </ScrollView>
  ) : (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState icon="compass-outline" title={title} {...way}>
        {otherWays}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  card: { gap: space.xs, padding: space.lg, paddingBottom: space.xs },
  action: { marginTop: space.sm },
  otherWays: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
