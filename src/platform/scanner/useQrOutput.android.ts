import { useRef } from 'react';
import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import { reportError } from '../crashReports';

// A new array on each render would rebuild the camera session.
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput(onRead: (texts: string[]) => void): CameraOutput {
  const reported = useRef(false);
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: (codes) => onRead(codes.flatMap((code) => code.rawValue ?? [])),
    onError(error) {
      // Whatever fails one frame tends to fail them all.
      if (!reported.current) reportError(error);
      reported.current = true;
    },
  });
}
