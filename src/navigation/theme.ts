import { DarkTheme, type Theme } from '@react-navigation/native';
import { colors } from '../theme';

const theme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.page,
    text: colors.title,
    border: colors.divider,
    notification: colors.primary,
  },
};

export const CONTAINER_PROPS = { theme, documentTitle: { enabled: false } };
export const NO_HEADER = { headerShown: false };
