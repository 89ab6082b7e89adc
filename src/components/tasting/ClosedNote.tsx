import { useTranslation } from 'react-i18next';
import type { Note } from '../../../domain/tasting/notes';
import { useTastingWords } from '../../hooks/tasting/useTastingWords';
import { Notice } from '../common';
import { AnswerView } from './AnswerView';

/** A closed flight's note, with only what was answered. */
export function ClosedNote({ note }: { note: Note }) {
  const { t } = useTranslation();
  const { fieldsOf } = useTastingWords();
  const lines = [
    { label: t('tasting.note.score'), answer: note.score?.toString() },
    { label: t('tasting.note.vintage'), answer: note.vintage?.toString() },
    ...fieldsOf(note).map(({ id, label }) => ({ label, answer: note.values[id] })),
  ];
  return (
    <>
      <Notice message={t('tasting.note.closed')} />
      {lines.map(({ label, answer }, index) =>
        answer === undefined ? null : <AnswerView key={index} label={label} answer={answer} />,
      )}
    </>
  );
}
