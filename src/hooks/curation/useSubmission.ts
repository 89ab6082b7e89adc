import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { FieldValues, SubmitErrorHandler, UseFormReturn } from 'react-hook-form';
import { useFeedback } from '../../context/FeedbackContext';
import { haptics } from '../../platform/haptics';
import { newId } from '../../platform/ids';
import { useAction } from '../common/useAction';
import { useDiscardGuard } from '../common/useDiscardGuard';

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
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const release = useDiscardGuard(form.formState.isDirty);
  const ids = useRef<Record<string, string>>({});

  async function deliver(output: Output) {
    await send(output, (ids.current[JSON.stringify(output)] ??= newId()));
    haptics.success();
    toast(sentMessage);
    release();
    if (navigation.isFocused()) navigation.goBack();
  }

  return useAction(() => form.handleSubmit(deliver, onInvalid)(), { inline: true });
}

export type Submitting = ReturnType<typeof useSubmission>;
