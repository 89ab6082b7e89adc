import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  LoadingState,
  Notice,
  Screen,
  Text,
  WordButton,
} from '../../components/common';
import { FriendCodeCard } from '../../components/friends/FriendCodeCard';
import { Viewfinder } from '../../components/friends/Viewfinder';
import { useAction } from '../../hooks/common/useAction';
import { useCameraAccess } from '../../hooks/friends/useCameraAccess';
import { useScans } from '../../hooks/friends/useScans';
import type { ScreenProps } from '../../navigation/types';
import { openAppSettings } from '../../platform/permissions';
import { space } from '../../theme';

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const { access, active, onUnavailable } = useCameraAccess();
  const { codes, sawForeign, read, resume } = useScans();
  const openSettings = useAction(openAppSettings);
  const cards = useRef<ScrollView>(null);
  const scrolledFor = useRef(0);

  const typeCode = () => navigation.replace(route.params?.from ?? 'AddFriend');

  function showNewCard() {
    if (codes.length > scrolledFor.current) cards.current?.scrollToEnd();
    scrolledFor.current = codes.length;
  }

  const typeButton = <Button variant="text" label={t('friends.add.byCode')} onPress={typeCode} />;

  return (
    <Screen
      layout="fixed"
      title={t('friends.scan.title')}
      action={
        codes.length > 0 && (
          <WordButton icon="checkmark" label={t('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      {access === 'asking' && <LoadingState />}
      {access === 'unavailable' && (
        <EmptyState icon="camera-outline" title={t('friends.scan.unavailable')}>
          {typeButton}
        </EmptyState>
      )}
      {(access === 'denied' || access === 'blocked') && (
        <EmptyState
          icon="camera-outline"
          title={t('friends.scan.denied')}
          hint={t('friends.scan.deniedHint')}
          action={{ label: t('common.openSettings'), onPress: openSettings.run }}
        >
          {typeButton}
        </EmptyState>
      )}
      {access === 'granted' && (
        <>
          <Viewfinder active={active} onRead={read} onReady={resume} onUnavailable={onUnavailable}>
            {sawForeign && <Notice kind="error" message={t('friends.scan.foreign')} />}
          </Viewfinder>
          <ScrollView
            ref={cards}
            onContentSizeChange={showNewCard}
            contentContainerStyle={styles.cards}
          >
            {codes.map((code) => (
              <FriendCodeCard key={code} code={code} />
            ))}
            {codes.length === 0 && (
              <>
                <Text centered>{t('friends.scan.hint')}</Text>
                {typeButton}
              </>
            )}
          </ScrollView>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md, padding: space.xl } });
