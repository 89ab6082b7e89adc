import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { Summary } from '../../../domain/catalogue/tables';
import type { LatLng } from '../../../domain/near_me/geo';
import type { Fix } from '../../../domain/near_me/position';
import { locateRegion } from '../../../domain/near_me/regionCentres';
import { useCatalogue } from '../../context/CatalogueContext';
import { usePosition } from './usePosition';

export interface Origin {
  /** The middle of the search. */
  centre: LatLng;
  /** The user or the region's middle. It is the centre, unless another area was searched. */
  home: LatLng;
  /** The user, unless they are planning in a region. Distances are measured from here. */
  fix?: Fix;
  region?: Summary;
}

/** Where Near me looks from: the user, a region, or an area of the map. */
export function useOrigin(firstRegionId: string | undefined) {
  const { tables } = useCatalogue();
  const [regionId, setRegionId] = useState(firstRegionId);
  const [area, setArea] = useState<LatLng>();
  const picked = useMemo(
    () => (tables && regionId ? locateRegion(tables, regionId) : undefined),
    [regionId, tables],
  );
  const followsUser = tables ? !picked : !regionId;
  const { position, ask, refresh, openSettings } = usePosition(useIsFocused() && followsUser);
  const fix = followsUser && position.state === 'found' ? position.fix : undefined;

  const origin = useMemo((): Origin | undefined => {
    const home = picked?.centre ?? fix;
    return home && { centre: area ?? home, home, fix, region: picked?.region };
  }, [area, fix, picked]);

  function pickRegion(id: string | undefined) {
    setRegionId(id);
    setArea(undefined);
  }

  return {
    origin,
    position,
    openSettings,
    pickRegion,
    searchAround: setArea,
    findMe() {
      pickRegion(undefined);
      ask();
    },
    recentre() {
      setArea(undefined);
      if (followsUser) refresh();
    },
  };
}
