import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { distanceUnit } from '../../../domain/near_me/distanceUnits';
import { useSettings } from '../../context/SettingsContext';
import { distanceTextFor } from '../../i18n/distanceText';
import { deviceLocale } from '../../platform/locale';

export function useDistanceText() {
  const { language } = useTranslation().i18n;
  const { units } = useSettings().settings;
  return useMemo(
    () => distanceTextFor(language, distanceUnit(units, deviceLocale().country)),
    [language, units],
  );
}
