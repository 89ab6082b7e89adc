import { useWindowDimensions } from 'react-native';

/** The narrowest screen, at usual text size, on which two columns each hold a long word. */
const ROOM_FOR_TWO_COLUMNS = 300;

/** True when large text leaves so few letters to a line that what sits side by side should stack. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOM_FOR_TWO_COLUMNS;
}
