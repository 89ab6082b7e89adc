import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { Dialog, type DialogContent } from '../components/common/Dialog';
import { Toast } from '../components/common/Toast';
import { i18next } from '../i18n';
import { requiredContext } from './requiredContext';

const TOAST_MS = 3500;

interface Feedback {
  confirm(question: DialogContent): Promise<boolean>;
  alert(title: string, message?: string): Promise<unknown>;
  toast(message: string): void;
}

const [Context, useFeedback] = requiredContext<Feedback>('Feedback');
export { useFeedback };

/** Dialogs, shown one at a time in the order asked, and toasts. */
export function FeedbackProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<{ content: DialogContent; resolve(answer: boolean): void }[]>(
    [],
  );
  const [toast, setToast] = useState<{ message: string }>();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo<Feedback>(() => {
    function ask(content: DialogContent) {
      Keyboard.dismiss();
      return new Promise<boolean>((resolve) =>
        setQueue((waiting) => [...waiting, { content, resolve }]),
      );
    }
    return {
      confirm: (question) => ask({ cancelLabel: i18next.t('common.cancel'), ...question }),
      alert: (title, message) => ask({ title, message, confirmLabel: i18next.t('common.ok') }),
      toast: (message) => setToast({ message }),
    };
  }, []);

  const [open] = queue;
  function answer(confirmed: boolean) {
    setQueue((waiting) => waiting.filter((each) => each !== open));
    open?.resolve(confirmed);
  }

  return (
    <Context value={feedback}>
      {children}
      {toast && <Toast message={toast.message} />}
      {open && <Dialog {...open.content} onAnswer={answer} />}
    </Context>
  );
}
