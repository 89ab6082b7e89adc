import { useTranslation } from 'react-i18next';
import { LISTED_QUIZ_IDS, QUIZZES, type ListedQuizId } from '../../../domain/learn/quizzes';
import { OptionSheet } from '../common';
import { QuizArt } from './QuizArt';
import { quizTitle } from './quizLooks';

interface Props {
  visible: boolean;
  selected?: ListedQuizId;
  onSelect: (id: ListedQuizId) => unknown;
  onClose: () => void;
}

export function QuizPicker(sheet: Props) {
  const { t } = useTranslation();
  const options = LISTED_QUIZ_IDS.map((id) => ({
    key: id,
    title: quizTitle(id, t),
    subtitle: `${t(`learn.types.${QUIZZES[id].type}`)} · ${t('learn.questions', { count: QUIZZES[id].length })}`,
    leading: <QuizArt id={id} size={40} />,
  }));
  return <OptionSheet {...sheet} title={t('learn.chooseQuiz')} options={options} />;
}
