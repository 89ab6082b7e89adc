import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal, type Reason } from '../../../domain/calls/refusal';
import { useOnline } from '../../context/ConnectivityContext';
import { useFeedback } from '../../context/FeedbackContext';
import { explain } from './remote';

/**
 * Runs what a button starts: once at a time, with progress, and never failing in silence.
 * A failure opens a dialog, unless the screen shows `error` itself (`inline`). A server call
 * notices by itself that it is offline; `needsConnection` is for work that must not start then.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  { inline = false, needsConnection = false } = {},
) {
  const { t } = useTranslation();
  const { alert } = useFeedback();
  const online = useOnline();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [reason, setReason] = useState<Reason>();

  /** Resolves to whether it worked. */
  async function run(...args: Args): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setReason(undefined);
    try {
      if (needsConnection && !online) throw new Refusal('common.errors.offline');
      await action(...args);
      return true;
    } catch (error) {
      const why = explain(error);
      setReason(why);
      if (!inline) alert(t(why));
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, reason, error: reason && t(reason), clearError: () => setReason(undefined) };
}
