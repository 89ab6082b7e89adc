import { useWindowDimensions } from 'react-native';

/** Every phone is wider than this at the usual text size. */
const ROOM_FOR_TWO_COLUMNS = 300;
/** For layouts that the smallest phones cannot hold even at the usual text size. */
export const USUAL_PHONE = 360;

/** True when a line holds so few letters that what sits side by side should stack. */
export function useCramped(neededWidth = ROOM_FOR_TWO_COLUMNS): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < neededWidth;
}
