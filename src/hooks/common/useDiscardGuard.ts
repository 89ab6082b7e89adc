import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  return () =>
    confirm({
      title: t('common.discard.title'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      danger: true,
    });
}

/** Asks before leaving a screen with unsaved typing. Call the result once it is saved, to leave unasked. */
export function useDiscardGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const released = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const leave = released.current || (await confirmDiscard());
    if (leave) navigation.dispatch(data.action);
  });

  return () => void (released.current = true);
}
