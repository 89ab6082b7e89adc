import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { StyleProp, TextStyle } from 'react-native';

export type IconName = IoniconsIconName;
export type GlyphName = MaterialDesignIconsIconName;

interface Props<Name> {
  name: Name;
  size: number;
  color: string;
  style?: StyleProp<TextStyle>;
}

/** A symbol for a control. The control carries the accessible name. */
export function Icon(props: Props<IconName>) {
  return <Ionicons {...props} aria-hidden />;
}

/** A picture of an object, such as a glass or a barrel. */
export function Glyph(props: Props<GlyphName>) {
  return <MaterialDesignIcons {...props} aria-hidden />;
}
