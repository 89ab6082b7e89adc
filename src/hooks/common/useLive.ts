import { useCallback, useEffect, useMemo, useState } from 'react';
import { reasonOf, type Reason } from '../../../domain/calls/refusal';
import type { Watch } from '../../api/watch';
import { useOnline } from '../../context/ConnectivityContext';
import { explain, type Remote } from './remote';
import { useRetries } from './useRetries';

const SILENCE_MEANS_OFFLINE_MS = 8000;

interface Heard<Value> {
  from: Watch<Value> | undefined;
  latest?: { value: Value };
  failure?: Reason;
  silent?: boolean;
}

/**
 * Follows a document or query, and listens again after an error. Memoise `watch`; with none, the
 * result stays `loading`.
 */
export function useLive<Value>(watch: Watch<Value> | undefined): Remote<Value> {
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [heard, setHeard] = useState<Heard<Value>>({ from: watch });

  useEffect(() => {
    if (!watch) return;
    const hear = (news: Partial<Heard<Value>>) =>
      setHeard((before) => ({ ...(before.from === watch ? before : { from: watch }), ...news }));
    const awaitServer = () => setTimeout(() => hear({ silent: true }), SILENCE_MEANS_OFFLINE_MS);
    let timer: ReturnType<typeof setTimeout> | undefined = awaitServer();
    const stopWaiting = () => {
      if (timer !== undefined) clearTimeout(timer);
      timer = undefined;
    };
    const stop = watch({
      onValue: (value) => hear({ latest: { value }, failure: undefined, silent: false }),
      onLive: (live) => (live ? stopWaiting() : (timer ??= awaitServer())),
      onError(error) {
        stopWaiting();
        // A lasting fault is reported once, not at every retry.
        hear({ failure: attempt === 0 ? explain(error) : reasonOf(error) });
      },
    });
    return () => {
      stopWaiting();
      stop();
    };
  }, [watch, attempt]);

  const failed = heard.from === watch && heard.failure !== undefined;
  useRetries(failed ? heard : undefined, () => setAttempt((count) => count + 1));

  const retry = useCallback(() => {
    setHeard((before) => ({ ...before, failure: undefined, silent: false }));
    setAttempt((count) => count + 1);
  }, []);

  return useMemo(() => {
    const { latest, failure, silent }: Partial<Heard<Value>> = heard.from === watch ? heard : {};
    const cutOff = !online || silent === true || failure !== undefined;
    // Only a refusal takes away what was on show, with any form that was opened on it.
    if (failure && (!latest || failure === 'common.errors.notAllowed'))
      return { status: 'error', reason: failure, retry };
    if (latest) return { status: 'ready', value: latest.value, stale: cutOff, retry };
    return { status: cutOff ? 'offline' : 'loading', retry };
  }, [heard, online, retry, watch]);
}
