import { Linking } from 'react-native';

/** Hands an address to the browser or the dialler. False: this device has nothing to open it. */
export function openOutside(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}
