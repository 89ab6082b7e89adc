import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Person } from '../../../domain/friends/friendship';
import { playersOf, type Room } from '../../../domain/learn/rooms';
import { Section } from '../common';
import { InviteCard, PersonRow } from '../friends';
import { quizTitle } from './quizLooks';

export function RoomLobby({ room, onOpen }: { room: Room; onOpen: (person: Person) => void }) {
  const { t } = useTranslation();
  const players = playersOf(room);
  return (
    <>
      <InviteCard target={{ kind: 'room', id: room.code }} title={quizTitle(room.quizId, t)} />
      <Section title={t('learn.room.players', { count: players.length })}>
        <View>
          {players.map((player) => (
            <PersonRow
              key={player.id}
              inset
              person={player}
              value={player.id === room.hostId ? t('learn.host') : undefined}
              trailing={null}
              onPress={() => onOpen(player)}
            />
          ))}
        </View>
      </Section>
    </>
  );
}
