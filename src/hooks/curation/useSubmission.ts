import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { FieldValues, SubmitErrorHandler, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { haptics } from '../../platform/haptics';
import { useAction } from '../common/useAction';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useRequestIds } from '../common/useRequestIds';

export interface Destination<Output> {
  /** `id` stays the same while the values do, so a retry files nothing twice. */
  send(output: Output, id: string): Promise<unknown>;
  sentMessage: string;
}

/** Sends a form and closes its screen. Until it is sent, leaving asks first. */
export function useSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { send, sentMessage }: Destination<Output>,
  onInvalid?: SubmitErrorHandler<Values>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const release = useDiscardGuard(form.formState.isDirty);
  const { idOf } = useRequestIds();

  async function deliver(output: Output) {
    await send(output, idOf(output));
    haptics.success();
    toast(sentMessage);
    release();
    navigation.goBack();
  }

  const sending = useAction(() => form.handleSubmit(deliver, onInvalid)(), { inline: true });
  const { clearError } = sending;
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: clearError }),
    [form, clearError],
  );

  // The faulty field may be scrolled out of sight.
  const isFaulty = Object.keys(form.formState.errors).length > 0;
  return { ...sending, error: isFaulty ? t('common.errors.badInput') : sending.error };
}

export type Submitting = ReturnType<typeof useSubmission>;
