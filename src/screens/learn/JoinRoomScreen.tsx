import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../components/common';
import { JoinByCode } from '../../components/friends';
import { useJoinRoom } from '../../hooks/learn/useJoinRoom';
import type { ScreenProps } from '../../navigation/types';

export function JoinRoomScreen({ route, navigation }: ScreenProps<'JoinRoom'>) {
  const { t } = useTranslation();
  const { text, type, join, error } = useJoinRoom(route.params?.code);
  return (
    <Screen
      title={t('learn.room.title')}
      footer={<Button label={t('learn.room.join')} busy={join.busy} onPress={join.run} />}
    >
      <JoinByCode
        kind="room"
        autoFocus={!route.params?.code}
        value={text}
        error={error}
        onChangeText={type}
        onSubmit={join.run}
        onScan={() => navigation.replace('Scan', { from: 'JoinRoom' })}
      />
    </Screen>
  );
}
