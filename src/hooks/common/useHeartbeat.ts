import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { reasonOf } from '../../../domain/calls/refusal';
import { SECOND } from '../../../domain/time';
import { call } from '../../api/call';
import { reconnect } from '../../api/firebase';
import { useOnline } from '../../context/ConnectivityContext';
import { reportError } from '../../platform/crashReports';
import type { Remote } from './remote';

const BEAT = 10 * SECOND;
const BEAT_WHILE_LOST = SECOND;
const PATIENCE = 6 * SECOND;

/**
 * Firestore can take over a minute to notice that an open connection has died. While someone is
 * `waiting` on what others do, this asks the server, and marks the value stale if it is silent.
 */
export function useHeartbeat<Value>(followed: Remote<Value>, waiting: boolean): Remote<Value> {
  const inView = useIsFocused();
  const beating = useOnline() && inView && waiting;
  const [lost, setLost] = useState(false);

  useEffect(() => {
    if (!beating) return;
    let active = true;
    const pause = lost ? BEAT_WHILE_LOST : BEAT;
    let timer = setTimeout(async function beat() {
      const silent = await call('serverTime', {}, PATIENCE).then(
        () => false,
        (error: unknown) => reasonOf(error) === 'common.errors.offline',
      );
      if (!active) return;
      if (lost && !silent) reconnect().catch(reportError);
      setLost(silent);
      timer = setTimeout(beat, pause);
    }, pause);
    return () => {
      active = false;
      clearTimeout(timer);
    };
  }, [beating, lost]);

  return beating && lost && followed.status === 'ready' ? { ...followed, stale: true } : followed;
}
