import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { formatCode } from '../../../domain/codes';
import { readCodeOrLink } from '../../../domain/links';
import { Button, Notice, Screen } from '../../components/common';
import { CodeField } from '../../components/friends/CodeField';
import { FriendCodeCard } from '../../components/friends/FriendCodeCard';
import { useOpenTarget } from '../../hooks/friends/useOpenTarget';
import type { ScreenProps } from '../../navigation/types';
import { linkOrigin } from '../../platform/links';

export function AddFriendScreen({ navigation, route }: ScreenProps<'AddFriend'>) {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const given = route.params?.code;
  const [text, setText] = useState(given ? formatCode(given) : '');
  const [submitted, setSubmitted] = useState<string>();
  const target = readCodeOrLink('friend', text, linkOrigin);
  const code = target?.kind === 'friend' ? target.id : undefined;

  // On a small phone the keyboard would hide the card.
  useEffect(() => {
    if (code) Keyboard.dismiss();
  }, [code]);

  const footer = code ? (
    <Button variant="neutral" label={t('common.close')} onPress={navigation.goBack} />
  ) : (
    <Button
      variant="neutral"
      icon="scan"
      label={t('friends.scan.title')}
      onPress={() => navigation.replace('Scan')}
    />
  );

  return (
    <Screen title={t('friends.add.title')} footer={footer}>
      <CodeField
        kind="friend"
        value={text}
        onChangeText={setText}
        onSubmit={() => setSubmitted(text)}
        error={!target && submitted === text ? t('friends.code.invalid') : undefined}
        autoFocus={!given}
      />
      {code && <FriendCodeCard key={code} code={code} />}
      {target && !code && (
        <Notice
          message={t('friends.code.otherLink')}
          action={{ label: t('friends.code.open'), onPress: () => openTarget(target) }}
        />
      )}
    </Screen>
  );
}
