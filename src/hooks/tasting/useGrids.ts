import { useNavigation } from '@react-navigation/native';
import type { Grid } from '../../../domain/tasting/grids';
import { watchGrids } from '../../api/tasting';
import { storedGrids } from '../../storage/tasting';
import type { Remote } from '../common/remote';
import { usePremium } from '../subscription/usePremium';
import { useRemembered } from './useRemembered';

/** The member's custom grids, by name. */
export function useGrids(): Remote<Grid[]> {
  const grids = useRemembered<Grid>(watchGrids, storedGrids);
  if (grids.status !== 'ready') return grids;
  return { ...grids, value: [...grids.value].sort((a, b) => a.name.localeCompare(b.name)) };
}

export function useStartGrid(): () => void {
  const { navigate } = useNavigation();
  const premium = usePremium();
  return () => (premium ? navigate('GridBuilder') : navigate('Paywall'));
}
