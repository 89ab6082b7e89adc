import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { copyText } from '../../platform/clipboard';
import { openOutside } from '../../platform/openOutside';
import { useAction } from '../common/useAction';

export function useContactActions() {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const copy = useAction(async (text: string) => {
    await copyText(text);
    toast(t('common.copied'));
  }).run;

  /** A tablet has no dialler, so what cannot be opened is copied. */
  const open = async (url: string, text = url) => (await openOutside(url)) || copy(text);

  return { copy, open };
}
