import { useEffect } from 'react';
import { reasonOf } from '../../../domain/calls/refusal';
import { SECOND } from '../../../domain/time';
import { reconnect } from '../../api/firebase';
import { serverTime } from '../../api/serverClock';
import { useOnline } from '../../context/ConnectivityContext';
import { reportError } from '../../platform/crashReports';

const SEARCH_AFTER = 3 * SECOND;
const TIME_TO_CONNECT = 15 * SECOND;

const isServerInReach = () =>
  serverTime().then(
    () => true,
    (error: unknown) => reasonOf(error) !== 'common.errors.offline',
  );

/**
 * On one bar the phone never says that it was offline, so it never says that it is back. While
 * Firestore has `lost` the server, this looks for it, and reconnects as soon as it answers.
 */
export function useSignalSearch(lost: boolean): void {
  const online = useOnline();
  useEffect(() => {
    if (!lost || !online) return;
    let active = true;
    // Doubles, so that a connection which is merely slow gets through in the end.
    let patience = TIME_TO_CONNECT;
    let timer = setTimeout(async function search() {
      const found = await isServerInReach();
      if (!active) return;
      if (found) reconnect().catch(reportError);
      timer = setTimeout(search, found ? (patience *= 2) : SEARCH_AFTER);
    }, SEARCH_AFTER);
    return () => {
      active = false;
      clearTimeout(timer);
    };
  }, [lost, online]);
}
