import { useTranslation } from 'react-i18next';
import type { Room, Round } from '../../../domain/learn/rooms';
import type { WithId } from '../../api/watch';
import { useRoomAnswer } from '../../hooks/learn/useRoomAnswer';
import { Notice } from '../common';
import { QuestionView } from './QuestionView';

const NOTICES = { sending: 'info', answered: 'success', tooLate: 'error' } as const;

interface Props {
  room: WithId<Room>;
  round: Round;
  /** How far the server's clock is ahead of this phone's. */
  clockOffset: number;
}

export function RoomQuestion({ room, round, clockOffset }: Props) {
  const { t } = useTranslation();
  const closesAt = round.closesAt - clockOffset;
  const { chosen, progress, choose } = useRoomAnswer(room, closesAt);
  return (
    <>
      <QuestionView
        question={round.question}
        index={room.currentIndex}
        total={room.questionIds.length}
        endsAt={closesAt}
        chosen={chosen}
        onChoose={choose}
      />
      {progress && <Notice kind={NOTICES[progress]} message={t(`learn.room.${progress}`)} />}
    </>
  );
}
