import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { reconnect } from '../api/firebase';
import { watchConnectivity } from '../platform/connectivity';
import { reportError } from '../platform/crashReports';
import { requiredContext } from './requiredContext';

const [Context, useOnline] = requiredContext<boolean>('Connectivity');
export { useOnline };

export function ConnectivityProvider({ children }: { children: ReactNode }) {
  const [online, setOnline] = useState(true);

  useEffect(() => {
    let connected = true;
    return watchConnectivity(async (now) => {
      const returned = now && !connected;
      connected = now;
      // Firestore goes first, so that what screens then ask of it is not cut off.
      if (returned) await reconnect().catch(reportError);
      setOnline(connected);
    });
  }, []);

  useEffect(() => {
    let previous = AppState.currentState;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && previous === 'background') reconnect().catch(reportError);
      if (state !== 'inactive') previous = state;
    });
    return () => subscription.remove();
  }, []);

  return <Context value={online}>{children}</Context>;
}
