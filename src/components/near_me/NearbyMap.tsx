import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CatalogueTables } from '../../../domain/catalogue/tables';
import { isOneSpot, type Pin } from '../../../domain/near_me/clusterPlaces';
import type { Nearby } from '../../../domain/near_me/findNearby';
import type { LatLng } from '../../../domain/near_me/geo';
import { summaryOfPlace } from '../../../domain/near_me/openPlaces';
import type { Place } from '../../../domain/near_me/placeStrips';
import { cameraInto, hasLeftCircle } from '../../../domain/near_me/viewport';
import { useMapCamera } from '../../hooks/near_me/useMapCamera';
import type { Describe } from '../../hooks/near_me/useNearby';
import type { Origin } from '../../hooks/near_me/useOrigin';
import { usePins } from '../../hooks/near_me/usePins';
import { haptics } from '../../platform/haptics';
import { MapCanvas } from '../../platform/map/MapCanvas';
import type { MapCanvasProps, MapMarker } from '../../platform/map/types';
import { colors, radius, space } from '../../theme';
import { Button, IconButton, Sheet } from '../common';
import { ClusterPin, PlacePin, UserDot } from './Pins';
import { PlaceList } from './PlaceList';
import { PlaceRow } from './PlaceRow';

interface Props extends Pick<MapCanvasProps, 'size' | 'townsIn' | 'onLoad'> {
  tables: CatalogueTables;
  origin: Origin;
  km: number;
  nearby: Nearby;
  describe: Describe;
  /** Takes the card's place when nothing was found. */
  empty: ReactNode;
  onOpen(venueId: string): void;
  onSearchAround(centre: LatLng): void;
  onRecentre(): void;
}

const LAYERS = { user: 0, pin: 1, selected: 2 };
/** Google's logo, at the foot of its map, must stay in sight. */
const LOGO_HEIGHT = 36;

const onlyPlace = ({ places }: Pin) => (places.length === 1 ? places[0] : undefined);

export function NearbyMap(props: Props) {
  const { size, townsIn, onLoad, origin, km, nearby, describe, empty, onOpen } = props;
  const { centre, fix } = origin;
  const { t } = useTranslation();
  const camera = useMapCamera(centre, km, size);
  const view = useMemo(() => ({ ...camera.shown, ...size }), [camera.shown, size]);
  const ring = useMemo(() => ({ centre, km }), [centre, km]);
  const { pins, placesOf, isListed } = usePins(nearby, view);
  const [tapped, setTapped] = useState<Place>();
  const [spot, setSpot] = useState<Nearby>();
  const selected = tapped && isListed(tapped) ? tapped : undefined;

  function press(pin: Pin) {
    haptics.select();
    setTapped(onlyPlace(pin));
    if (onlyPlace(pin)) return;
    if (isOneSpot(pin, view.zoom)) setSpot(placesOf(pin));
    else camera.goTo(cameraInto(pin, pin.places, view));
  }

  const markers = pins.map(({ pin, open }): MapMarker => {
    const { id, lat, lng } = pin;
    const place = onlyPlace(pin);
    const count = pin.places.length;
    const isSelected = !!place && place === selected;
    return {
      id: `${id}/${open}/${isSelected}`,
      lat,
      lng,
      layer: isSelected ? LAYERS.selected : LAYERS.pin,
      label: place ? summaryOfPlace(props.tables, place).name : t('nearMe.count', { count }),
      picture: place ? (
        <PlacePin kind={place.kind} selected={isSelected} unsure={open === 0} />
      ) : (
        <ClusterPin count={count} open={open} />
      ),
      onPress: () => press(pin),
    };
  });
  if (fix) {
    const label = t('nearMe.position.you');
    markers.push({ id: 'user', ...fix, layer: LAYERS.user, label, picture: <UserDot /> });
  }

  return (
    <>
      <MapCanvas
        {...{ size, markers, ring, townsIn, onLoad }}
        camera={camera.target}
        onMove={camera.onMove}
        onPress={() => setTapped(undefined)}
      />
      <View style={styles.overlay}>
        {hasLeftCircle(view, centre, km) && (
          <Button
            compact
            variant="light"
            icon="search"
            label={t('nearMe.map.searchArea')}
            onPress={() => props.onSearchAround(camera.shown)}
            style={styles.searchArea}
          />
        )}
        <IconButton
          icon="locate"
          label={t('nearMe.map.recentre')}
          onPress={() => {
            props.onRecentre();
            camera.fitCircle(origin.home);
          }}
          style={[styles.floating, styles.recentre]}
        />
        {selected && (
          <View style={styles.floating}>
            <PlaceRow listing={describe(selected)} onOpen={onOpen} style={styles.card} />
          </View>
        )}
        {empty && <View style={styles.floating}>{empty}</View>}
      </View>
      {spot && (
        <Sheet
          visible
          layout="fixed"
          title={t('nearMe.count', { count: spot.matches.length + spot.unknown.length })}
          onClose={() => setSpot(undefined)}
        >
          <PlaceList
            nearby={spot}
            describe={describe}
            onOpen={(venueId) => {
              setSpot(undefined);
              onOpen(venueId);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    gap: space.md,
    padding: space.md,
    paddingBottom: LOGO_HEIGHT,
    pointerEvents: 'box-none',
  },
  searchArea: { alignSelf: 'center', paddingHorizontal: space.lg, borderRadius: radius.round },
  floating: {
    flexShrink: 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  recentre: {
    alignSelf: 'flex-end',
    marginTop: 'auto',
    width: 48,
    height: 48,
    borderRadius: radius.round,
  },
  card: { paddingHorizontal: space.md, borderBottomWidth: 0 },
});
