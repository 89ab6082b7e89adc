import { useCallback, useEffect, useReducer, useRef } from 'react';
import { AppState } from 'react-native';
import { updatedPosition } from '../../../domain/near_me/position';
import { MINUTE } from '../../../domain/time';
import { reportError } from '../../platform/crashReports';
import { findPosition } from '../../platform/position/findPosition';
import { locator } from '../../platform/position/locator';

/**
 * The phone's position, held in memory only. While `wanted`, it is read without any prompt, and
 * again each minute and whenever the app returns to the front, as it does from Settings.
 */
export function usePosition(wanted: boolean) {
  const [position, report] = useReducer(updatedPosition, { state: 'locating' });
  const busy = useRef(false);

  const find = useCallback(async (mayAsk: boolean) => {
    // Android's prompt itself sends the app to the back and brings it to the front.
    if (busy.current) return;
    busy.current = true;
    await findPosition(mayAsk, report).catch((error) => {
      reportError(error);
      report({ state: 'timeout' });
    });
    busy.current = false;
  }, []);

  useEffect(() => {
    if (!wanted) return;
    find(false);
    const listener = AppState.addEventListener(
      'change',
      (state) => state === 'active' && find(false),
    );
    return () => listener.remove();
  }, [find, wanted]);

  const following = wanted && position.state === 'found';
  useEffect(() => {
    if (!following) return;
    const timer = setInterval(() => AppState.currentState !== 'background' && find(false), MINUTE);
    return () => clearInterval(timer);
  }, [find, following]);

  return {
    position,
    ask: () => find(true),
    refresh: () => find(false),
    openSettings: () =>
      locator.openSettings(position.state === 'off' ? 'off' : 'blocked').catch(reportError),
  };
}
