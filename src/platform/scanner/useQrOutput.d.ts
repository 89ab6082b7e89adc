import type { CameraOutput } from 'react-native-vision-camera';

/** iOS and Android read QR codes in different ways; the bundler picks the file. */
export function useQrOutput(onRead: (texts: string[]) => void): CameraOutput;
