import { useCallback, useEffect, useState } from 'react';
import { SECOND } from '../../../domain/time';
import { useOnline } from '../../context/ConnectivityContext';
import { hasMapKey } from '../../platform/map/hasMapKey';

export type MapProblem = 'noKey' | 'offline' | 'notLoaded';

const PATIENCE = 10 * SECOND;

/** Whether a map that is `wanted` may be mounted, and if not, why. Give the map `onLoad`. */
export function useMapHealth(wanted: boolean) {
  const online = useOnline();
  const [progress, setProgress] = useState<'loading' | 'loaded' | 'late'>('loading');
  const possible = wanted && online && hasMapKey();

  useEffect(() => {
    if (!possible) return setProgress('loading');
    if (progress !== 'loading') return;
    const timer = setTimeout(() => setProgress('late'), PATIENCE);
    return () => clearTimeout(timer);
  }, [possible, progress]);

  function problem(): MapProblem | undefined {
    if (!hasMapKey()) return 'noKey';
    if (!online) return 'offline';
    return progress === 'late' ? 'notLoaded' : undefined;
  }

  return {
    shown: possible && progress !== 'late',
    loading: progress === 'loading',
    problem: wanted ? problem() : undefined,
    onLoad: useCallback(() => setProgress('loaded'), []),
    retry: () => setProgress('loading'),
  };
}
