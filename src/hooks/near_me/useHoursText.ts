import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { hoursTextFor } from '../../i18n/hoursText';

/** Times, days and open status in the user's language, on the phone's 12- or 24-hour clock. */
export function useHoursText() {
  const { language } = useTranslation().i18n;
  return useMemo(() => hoursTextFor(language), [language]);
}
