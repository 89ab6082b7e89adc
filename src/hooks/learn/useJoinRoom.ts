import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCode } from '../../../domain/codes';
import { call } from '../../api/call';
import { useAction } from '../common/useAction';
import { useTypedCode } from '../friends/useTypedCode';

/** A code that came by link, QR or invite is tried at once. */
export function useJoinRoom(linkedCode: string | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typed = useTypedCode('room', linkedCode ? formatCode(linkedCode) : '');

  const join = useAction(
    async () => {
      const code = typed.submit();
      if (!code) return;
      const { roomId } = await call('joinRoom', { code });
      navigation.dispatch(StackActions.replace('Room', { id: roomId }));
    },
    { inline: true },
  );

  const joinAtOnce = useEffectEvent(() => void join.run());
  useEffect(() => {
    if (linkedCode) joinAtOnce();
  }, [linkedCode]);

  return {
    text: typed.text,
    join,
    error: typed.unreadable ? t('learn.room.badCode') : join.error,
    type(text: string) {
      typed.type(text);
      join.clearError();
    },
  };
}
