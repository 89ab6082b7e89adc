import { useTranslation } from 'react-i18next';
import { Button, Screen, Text } from '../../components/common';
import { CodeField } from '../../components/friends';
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
      <Text role="heading" variant="step">
        {t('learn.room.joinHint')}
      </Text>
      <CodeField
        kind="room"
        autoFocus={!route.params?.code}
        value={text}
        error={error}
        onChangeText={type}
        onSubmit={join.run}
      />
      <Button
        variant="neutral"
        icon="scan-outline"
        label={t('friends.scan.title')}
        onPress={() => navigation.replace('Scan', { from: 'JoinRoom' })}
      />
    </Screen>
  );
}
