import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, getDefaultCameraDevice, type CameraDevice } from 'react-native-vision-camera';
import { reportError } from '../crashReports';
import type { QrCameraProps } from './types';
import { useQrOutput } from './useQrOutput';

/** Fills its parent with the back camera. Mount it only once the permission is granted. */
export function QrCamera({ active, torch, onRead, onReady, onUnavailable }: QrCameraProps) {
  const [device, setDevice] = useState<CameraDevice>();
  const [running, setRunning] = useState(false);
  const hasStarted = useRef(false);
  const output = useQrOutput(onRead);

  // The library's hook gives the same answer for "still looking" and "no camera".
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      (found) => (found ? setDevice(found) : onUnavailable()),
      onUnavailable,
    );
  }, [onUnavailable]);

  if (!device) return null;
  const torchMode = torch ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={active}
      // Even "off" is refused by a camera that is stopped or has no torch.
      torchMode={running && device.hasTorch ? torchMode : undefined}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => {
        hasStarted.current = true;
        setRunning(true);
        onReady({ hasTorch: device.hasTorch });
      }}
      onStopped={() => setRunning(false)}
      onError={(error) => {
        reportError(error);
        if (!hasStarted.current) onUnavailable();
      }}
    />
  );
}
