import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useHostRoom } from '../../hooks/learn/useHostRoom';
import { colors } from '../../theme';
import { ListRow, Section } from '../common';
import { IconDisc } from '../friends/IconDisc';
import { lockedBadge } from './QuizList';
import { QuizPicker } from './QuizPicker';

export function PlayTogether({ canHost }: { canHost: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const host = useHostRoom();
  const [picking, setPicking] = useState(false);

  return (
    <Section title={t('learn.room.together')}>
      <View>
        <ListRow
          inset
          leading={<IconDisc icon="enter-outline" />}
          title={t('learn.room.join')}
          subtitle={t('learn.room.joinHint')}
          onPress={() => navigation.navigate('JoinRoom')}
        />
        <ListRow
          inset
          leading={<IconDisc icon="people-outline" />}
          title={t('learn.room.host')}
          subtitle={t('learn.room.hostHint')}
          trailing={
            host.busy ? (
              <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />
            ) : undefined
          }
          onPress={() => (canHost ? setPicking(true) : navigation.navigate('Paywall'))}
          {...(!canHost && lockedBadge(t('learn.premium')))}
        />
        <ListRow
          inset
          leading={<IconDisc icon="trophy-outline" />}
          title={t('learn.challenge.list')}
          subtitle={t('learn.challenge.hint')}
          onPress={() => navigation.navigate('Challenges')}
        />
        <QuizPicker visible={picking} onSelect={host.run} onClose={() => setPicking(false)} />
      </View>
    </Section>
  );
}
