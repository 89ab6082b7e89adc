import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProducerKind } from '../../../domain/catalogue/kinds';
import type { VenuePlace } from '../../../domain/near_me/placeStrips';
import { cameraAround } from '../../../domain/near_me/viewport';
import { useMapFrame } from '../../hooks/near_me/useMapFrame';
import { useMapHealth } from '../../hooks/near_me/useMapHealth';
import { MapCanvas } from '../../platform/map/MapCanvas';
import { colors, radius } from '../../theme';
import { Text } from '../common';
import { PlacePin } from './Pins';

const SURROUNDINGS_KM = 3;

interface Props {
  venue: Pick<VenuePlace, 'lat' | 'lng' | 'approximate'>;
  kind?: ProducerKind;
}

/** A still map of one venue. Where no map can be shown, it takes no room. */
export function VenueMap({ venue: { lat, lng, approximate }, kind = 'other' }: Props) {
  const { t } = useTranslation();
  const { shown, onLoad } = useMapHealth(true);
  const { size, onLayout, townsIn } = useMapFrame();
  const camera = useMemo(
    () => size && cameraAround({ lat, lng }, SURROUNDINGS_KM, size),
    [lat, lng, size],
  );
  const label = t(`common.kind.${kind}`);
  const markers = useMemo(
    () => [{ id: kind, lat, lng, label, layer: 0, picture: <PlacePin kind={kind} /> }],
    [kind, label, lat, lng],
  );

  return (
    <>
      {shown && (
        <View testID="venue-map" style={styles.frame} onLayout={onLayout}>
          {size && camera && <MapCanvas still {...{ size, camera, markers, townsIn, onLoad }} />}
        </View>
      )}
      {approximate && <Text variant="caption">{t('nearMe.map.approximate')}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 160,
    overflow: 'hidden',
    // A drag that starts on the map scrolls the page.
    pointerEvents: 'none',
    borderRadius: radius.card,
    backgroundColor: colors.panel,
  },
});
