import { createHash } from 'react-native-quick-crypto';

/** Of the text's UTF-8, in hex. Native, as Hermes would take seconds over a catalogue. */
export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
