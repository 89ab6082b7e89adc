import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { useSettings } from '../../context/SettingsContext';
import { iconChangeClosesApp, setAppIcon, type AppIcon } from '../../platform/appIcon';
import { useAction } from '../common/useAction';

export function useAppIcon() {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { settings, change } = useSettings();

  return useAction(async (iconVariant: AppIcon) => {
    const warning = {
      title: t('profile.icon.title'),
      message: t('profile.icon.closes'),
      confirmLabel: t('common.continue'),
    };
    if (iconChangeClosesApp && !(await confirm(warning))) return;
    // Saved first, as the app may not live to see the change succeed.
    await change({ iconVariant });
    try {
      await setAppIcon(iconVariant);
    } catch (error) {
      await change({ iconVariant: settings.iconVariant });
      throw error;
    }
  });
}
