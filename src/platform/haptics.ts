import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  select: () => trigger('selection'),
  success: () => trigger('notificationSuccess'),
  warning: () => trigger('notificationWarning'),
};
