import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { CatalogueTables } from '../../../domain/catalogue/tables';
import { NO_FILTERS, type Choices } from '../../../domain/near_me/choices';
import type { LatLng } from '../../../domain/near_me/geo';
import { useMapFrame } from '../../hooks/near_me/useMapFrame';
import { useMapHealth } from '../../hooks/near_me/useMapHealth';
import { useNearby } from '../../hooks/near_me/useNearby';
import type { Origin } from '../../hooks/near_me/useOrigin';
import { colors, space } from '../../theme';
import { SakenowaCredit } from '../catalogue/SakenowaCredit';
import { Notice } from '../common';
import { NearbyMap } from './NearbyMap';
import { NothingNearby } from './NothingNearby';
import { PlaceList } from './PlaceList';
import { ResultsCaption } from './ResultsCaption';

interface Props {
  tables: CatalogueTables;
  origin: Origin;
  choices: Choices;
  now: number;
  onChoose(changes: Partial<Choices>): void;
  onSearchAround(centre: LatLng): void;
  onRecentre(): void;
  onOpen(venueId: string): void;
  onSuggest(): void;
}

/** The places found: on the map when that is chosen and can be shown, and otherwise as a list. */
export function NearbyResults(props: Props) {
  const { tables, origin, choices, now, onChoose, onSearchAround, onRecentre, onOpen, onSuggest } =
    props;
  const { t } = useTranslation();
  const { nearby, describe } = useNearby(tables, origin, choices, now);
  const map = useMapHealth(choices.view === 'map');
  const { size, onLayout, townsIn } = useMapFrame();
  const { km, filters } = choices;

  const empty = nearby.matches.length + nearby.unknown.length === 0 && (
    <NothingNearby
      {...{ choices, describe, onChoose, onSearchAround, onSuggest }}
      centre={origin.centre}
      nearest={nearby.nearestBeyond}
      compact={map.shown}
    />
  );

  const caption = (
    <>
      <Notice
        message={origin.fix?.approximate ? t('nearMe.position.approximate') : undefined}
        style={styles.notice}
      />
      <Notice
        message={map.problem && t(`nearMe.map.${map.problem}`)}
        kind={map.problem === 'offline' ? 'offline' : 'info'}
        action={
          map.problem === 'notLoaded' ? { label: t('common.retry'), onPress: map.retry } : undefined
        }
        style={styles.notice}
      />
      {!empty && (
        <ResultsCaption
          count={nearby.matches.length}
          filters={filters}
          note={map.shown ? undefined : t(origin.fix ? 'nearMe.nearestFirst' : 'nearMe.fromCentre')}
          onClear={() => onChoose({ filters: NO_FILTERS })}
        />
      )}
    </>
  );

  const sake = nearby.matches.concat(nearby.unknown).find(({ kind }) => kind === 'sake_brewery');
  const credit = sake && <SakenowaCredit underList shown={[describe(sake).venue]} />;

  if (!map.shown && !empty) {
    const search = JSON.stringify([origin.region?.id, origin.centre === origin.home, km, filters]);
    return (
      <>
        <PlaceList search={search} header={caption} {...{ nearby, describe, onOpen }} />
        {credit}
      </>
    );
  }
  return (
    <>
      {caption}
      {map.shown ? (
        <View testID="nearby-map" style={styles.map} onLayout={onLayout}>
          {size && (
            <NearbyMap
              {...{ size, townsIn, tables, origin, km, nearby, describe, empty }}
              {...{ onOpen, onSearchAround, onRecentre }}
              onLoad={map.onLoad}
            />
          )}
          {map.loading && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.accent}
              style={styles.loading}
            />
          )}
        </View>
      ) : (
        empty
      )}
      {credit}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.xl, marginTop: space.md },
  map: { flex: 1, overflow: 'hidden' },
  loading: { position: 'absolute', top: space.lg, end: space.lg },
});
