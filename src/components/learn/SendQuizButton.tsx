import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuizId } from '../../../domain/learn/quizzes';
import { IconButton } from '../common';
import { SendToFriendSheet } from '../friends';
import { quizTitle } from './quizLooks';

export function SendQuizButton({ id }: { id: QuizId }) {
  const { t } = useTranslation();
  const [sending, setSending] = useState(false);
  return (
    <>
      <IconButton
        icon="paper-plane-outline"
        label={t('friends.send.title')}
        onPress={() => setSending(true)}
      />
      <SendToFriendSheet
        visible={sending}
        onClose={() => setSending(false)}
        target={{ kind: 'quiz', id }}
        title={quizTitle(id, t)}
      />
    </>
  );
}
