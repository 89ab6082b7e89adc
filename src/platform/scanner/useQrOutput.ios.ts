import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

// A new array on each render would rebuild the camera session.
const TYPES: ScannedObjectType[] = ['qr'];

export function useQrOutput(onRead: (texts: string[]) => void): CameraOutput {
  return useObjectOutput({
    types: TYPES,
    onObjectsScanned: (objects) =>
      onRead(objects.filter(isScannedCode).flatMap((code) => code.value ?? [])),
  });
}
