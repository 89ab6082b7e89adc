import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A PNG data URI of a view, which must be laid out, opaque and `collapsable={false}`. */
export function captureView(ref: RefObject<View | null>): Promise<string> {
  // A temporary file could land in a folder from which Android cannot share it.
  return captureRef(ref, { format: 'png', result: 'data-uri' });
}
