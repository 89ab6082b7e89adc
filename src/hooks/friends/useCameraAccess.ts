import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  checkPermission,
  requestPermission,
  type PermissionState,
} from '../../platform/permissions';

/** Asks for the camera, and notices when it is allowed in Settings. */
export function useCameraAccess() {
  const [access, setAccess] = useState<PermissionState | 'asking'>('asking');
  const [inForeground, setInForeground] = useState(true);
  const onUnavailable = useCallback(() => setAccess('unavailable'), []);

  useEffect(() => {
    requestPermission('camera').then(setAccess, onUnavailable);
    const subscription = AppState.addEventListener('change', (state) => {
      setInForeground(state !== 'background');
      if (state === 'active') checkPermission('camera').then(setAccess, onUnavailable);
    });
    return () => subscription.remove();
  }, [onUnavailable]);

  return { access, active: useIsFocused() && inForeground, onUnavailable };
}
