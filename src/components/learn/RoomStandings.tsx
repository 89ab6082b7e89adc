import { useTranslation } from 'react-i18next';
import type { Person } from '../../../domain/friends/friendship';
import { playersOf, wasPlayedOut, type Reveal, type Room } from '../../../domain/learn/rooms';
import type { WithId } from '../../api/watch';
import { useOwnRoomAnswer } from '../../hooks/learn/useRoomAnswer';
import { Section } from '../common';
import { AddEveryoneButton } from '../friends';
import { Explanation, verdictOn } from './Explanation';
import { Ranking } from './Ranking';

interface Props {
  room: WithId<Room>;
  reveal: Reveal;
  onOpen: (person: Person) => void;
}

/** Between questions and at the end: the last answer, and the leaderboard. */
export function RoomStandings({ room, reveal, onOpen }: Props) {
  const { t } = useTranslation();
  const answer = useOwnRoomAnswer(room.id, room.currentIndex - 1);
  const verdict = answer.status === 'ready' ? verdictOn(reveal, answer.value?.chosen) : undefined;
  const ended = room.state === 'ended';
  return (
    <>
      {(!ended || wasPlayedOut(room)) && (
        <Explanation recap question={reveal.question} solution={reveal} verdict={verdict} />
      )}
      <Section title={t(ended ? 'learn.room.final' : 'learn.room.leaderboard')}>
        <Ranking entries={playersOf(room)} onOpen={onOpen} />
      </Section>
      {ended && (
        <AddEveryoneButton place={{ kind: 'room', id: room.id }} memberIds={room.memberIds} />
      )}
    </>
  );
}
