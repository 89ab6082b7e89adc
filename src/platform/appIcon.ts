import { Platform } from 'react-native';
import { changeIcon, getIcon } from 'react-native-change-icon';

export type AppIcon = 'classic' | 'seasonal';

/** The iOS icon set, and what follows `MainActivity` in the name of the Android alias. */
const NATIVE_NAMES: Record<AppIcon, string> = { classic: 'Default', seasonal: 'Seasonal' };

/** Where this is true, warn the user and save their choice before calling `setAppIcon`. */
export const iconChangeClosesApp: boolean = Platform.OS === 'android';

/** Rejects when the phone refuses. */
export async function setAppIcon(icon: AppIcon): Promise<void> {
  if ((await getIcon()) !== NATIVE_NAMES[icon]) await changeIcon(NATIVE_NAMES[icon]);
}
