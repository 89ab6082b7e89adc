import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCode } from '../../../domain/codes';
import type { Person } from '../../../domain/friends/friendship';
import type { Room } from '../../../domain/learn/rooms';
import type { WithId } from '../../api/watch';
import { Button, IconButton, LoadingState, Screen, Text } from '../../components/common';
import { PersonSheet } from '../../components/friends';
import { Gone, MembersOnly } from '../../components/learn/MembersOnly';
import { quizTitle } from '../../components/learn/quizLooks';
import { RoomLobby } from '../../components/learn/RoomLobby';
import { RoomQuestion } from '../../components/learn/RoomQuestion';
import { RoomStandings } from '../../components/learn/RoomStandings';
import { useRoom } from '../../hooks/learn/useRoom';
import type { ScreenProps } from '../../navigation/types';

export function RoomScreen({ route, navigation }: ScreenProps<'Room'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const { room, round, isHost, clockOffset, ask, reveal, quit } = useRoom(id);
  const [person, setPerson] = useState<Person>();
  const running = room.value && room.value.state !== 'ended';

  function stage(current: WithId<Room>) {
    if (current.state === 'lobby') return <RoomLobby room={current} onOpen={setPerson} />;
    if (round) return <RoomQuestion room={current} round={round} clockOffset={clockOffset} />;
    if (current.reveal)
      return <RoomStandings room={current} reveal={current.reveal} onOpen={setPerson} />;
    return running ? <LoadingState /> : <Gone title={t('learn.room.ended')} />;
  }

  function nextStep({ state }: Room) {
    if (state === 'ended') return <Button label={t('common.done')} onPress={navigation.goBack} />;
    if (round)
      return (
        isHost && (
          <Button
            variant="neutral"
            label={t('learn.room.reveal')}
            busy={reveal.busy}
            onPress={reveal.run}
          />
        )
      );
    if (!isHost)
      return (
        <Text variant="secondary" centered>
          {t('learn.room.waitingForHost')}
        </Text>
      );
    return (
      <Button
        label={t(state === 'lobby' ? 'learn.player.start' : 'learn.player.next')}
        busy={ask.busy}
        onPress={ask.run}
      />
    );
  }

  return (
    <>
      {/* Keyed, so that each question starts afresh and at the top. */}
      <Screen
        key={round?.id}
        title={room.value ? quizTitle(room.value.quizId, t) : t('learn.room.title')}
        action={
          running && (
            <IconButton
              icon="exit-outline"
              label={t(isHost ? 'learn.room.end' : 'learn.leave')}
              onPress={quit.run}
            />
          )
        }
        footer={room.value && (running || room.value.reveal) && nextStep(room.value)}
      >
        <MembersOnly from={room} notFound={t('learn.errors.roomNotFound')}>
          {stage}
        </MembersOnly>
        {room.value?.state === 'live' && !round && (
          <Text variant="caption" centered>
            {t('learn.room.lateCode', { code: formatCode(room.value.code) })}
          </Text>
        )}
      </Screen>
      <PersonSheet
        person={person}
        place={{ kind: 'room', id }}
        onClose={() => setPerson(undefined)}
      />
    </>
  );
}
