import { useCallback, useEffect, useMemo, useState } from 'react';
import { useOnline } from '../../context/ConnectivityContext';
import { explain, isCutOff, type Remote, type RemoteState } from './remote';
import { useRetries } from './useRetries';

/**
 * Asks the server until it answers, also through a signal too weak to count as offline, and again
 * on `retry`. A value stays on show while it is refreshed. Memoise `load`.
 */
export function useFetched<Value>(load: () => Promise<Value>): Remote<Value> {
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ from: typeof load; state: RemoteState<Value> }>();

  useEffect(() => {
    let current = true;
    load().then(
      (value) =>
        current && setResult({ from: load, state: { status: 'ready', value, stale: false } }),
      (error: unknown) => {
        if (!current) return;
        const reason = explain(error);
        setResult((before) => {
          if (reason !== 'common.errors.offline')
            return { from: load, state: { status: 'error', reason } };
          const kept =
            before?.from === load && before.state.status === 'ready' ? before.state : undefined;
          return { from: load, state: kept ? { ...kept, stale: true } : { status: 'offline' } };
        });
      },
    );
    return () => void (current = false);
  }, [load, attempt]);

  const retry = useCallback(() => {
    setResult((before) => (before?.state.status === 'ready' ? before : undefined));
    setAttempt((count) => count + 1);
  }, []);

  const state = result?.from === load ? result.state : undefined;
  useRetries(state && isCutOff(state) ? state : undefined, () => setAttempt((count) => count + 1));

  const [wasOnline, setWasOnline] = useState(online);
  if (online !== wasOnline) {
    setWasOnline(online);
    if (online && state && (state.status !== 'ready' || state.stale)) retry();
  }

  return useMemo(
    () => ({ ...(state ?? { status: online ? 'loading' : 'offline' }), retry }),
    [online, retry, state],
  );
}
