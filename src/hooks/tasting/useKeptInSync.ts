import { useEffect } from 'react';
import type { SyncedCollection } from '../../../domain/tasting/sync/SyncedCollection';
import { MINUTE, SECOND } from '../../../domain/time';
import type { WatchedRemote } from '../../api/tasting';
import { useOnline } from '../../context/ConnectivityContext';
import { reportError } from '../../platform/crashReports';
import { explain } from '../common/remote';

const FIRST_RETRY = 2 * SECOND;
const SLOWEST_RETRY = 2 * MINUTE;

/** Syncs on start, on a change here or on the server, and again after a failure. */
export function useKeptInSync<Body>(
  collection: SyncedCollection<Body>,
  remote: WatchedRemote<Body>,
): void {
  const online = useOnline();

  useEffect(() => {
    collection.open().catch(reportError);
    return () => collection.close();
  }, [collection]);

  useEffect(() => {
    if (!online) return;
    let active = true;
    let wait = FIRST_RETRY;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopWatching: (() => void) | undefined;

    function retryLater() {
      if (!active || timer !== undefined) return;
      timer = setTimeout(() => {
        timer = undefined;
        void sync();
      }, wait);
      wait = Math.min(wait * 2, SLOWEST_RETRY);
    }

    async function sync() {
      stopWatching ??= remote.watch(sync, () => {
        stopWatching = undefined;
        retryLater();
      });
      try {
        if (await collection.sync()) wait = FIRST_RETRY;
        else retryLater();
      } catch (error) {
        if (active) explain(error);
        retryLater();
      }
    }

    const stopListening = collection.onEdit(sync);
    void sync();
    return () => {
      active = false;
      if (timer !== undefined) clearTimeout(timer);
      stopListening();
      stopWatching?.();
    };
  }, [collection, online, remote]);
}
