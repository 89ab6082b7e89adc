import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { noteFormSchema, noteOf, type CheckedForm } from '../../../domain/tasting/noteForm';
import { useFeedback } from '../../context/FeedbackContext';
import { useTasting } from '../../context/TastingContext';
import { haptics } from '../../platform/haptics';
import { useAction } from '../common/useAction';
import { useConfirmDiscard } from '../common/useDiscardGuard';
import { useDrafts } from './useDrafts';
import type { NoteSubject } from './useNoteSubject';

/** The editor's form. Every change goes to a draft, so leaving never has to ask. */
export function useNoteEditor(subject: NoteSubject) {
  const { noteId, saved, glass, startedFrom } = subject;
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { confirm, toast } = useFeedback();
  const confirmDiscard = useConfirmDiscard();
  const { notes } = useTasting();
  const { setDraft } = useDrafts();
  const [restored, setRestored] = useState(subject.draft !== undefined);
  const form = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: subject.draft ?? subject.untouched,
  });

  const untouched = JSON.stringify(subject.untouched);
  useEffect(() => {
    let typed = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const before = typed;
        typed = JSON.stringify(values);
        if (typed === before) return;
        const draft = typed === untouched ? undefined : { form: JSON.parse(typed), startedFrom };
        void setDraft(noteId, draft);
      },
    });
  }, [form, noteId, setDraft, startedFrom, untouched]);

  // An edit from another phone shows while nothing is typed here, so the next one builds on it.
  const showLatest = useEffectEvent(() => {
    if (saved && !subject.draft && JSON.stringify(form.getValues()) !== untouched)
      form.reset(subject.untouched);
  });
  useEffect(() => showLatest(), [untouched]);

  const save = useAction(async (checked: CheckedForm) => {
    // Saving a note that was only looked at must not undo an edit made on another phone.
    if (!saved || subject.draft)
      await notes.put(noteId, { ...noteOf(checked, saved?.createdAt ?? Date.now()), ...glass });
    await setDraft(noteId, undefined);
    haptics.success();
    toast(t('tasting.note.saved'));
    goBack();
  });

  const remove = useAction(async () => {
    const title = t('tasting.note.deleteQuestion');
    if (!(await confirm({ title, confirmLabel: t('common.delete'), danger: true }))) return;
    await notes.put(noteId, null);
    await setDraft(noteId, undefined);
    goBack();
  });

  async function discardDraft() {
    if (!(await confirmDiscard())) return;
    form.reset(subject.untouched);
    setRestored(false);
    await setDraft(noteId, undefined);
  }

  return {
    form,
    restored,
    discardDraft,
    save: form.handleSubmit((checked) => save.run(checked)),
    remove: remove.run,
  };
}
