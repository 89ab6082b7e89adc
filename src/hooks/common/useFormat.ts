import { useTranslation } from 'react-i18next';
import { formatFor } from '../../i18n/format';

/** Numbers, dates and country names in the user's language. */
export function useFormat() {
  return formatFor(useTranslation().i18n.language);
}
