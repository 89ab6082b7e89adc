import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { reasonOf } from '../../../domain/calls/refusal';
import { formatCode } from '../../../domain/codes';
import { call } from '../../api/call';
import { useAction } from '../common/useAction';
import { useKeptCodes } from '../friends/useKeptCodes';
import { useTypedCode } from '../friends/useTypedCode';

/** A code that came by link, QR or invite is tried at once. */
export function useJoinRoom(linkedCode: string | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typed = useTypedCode('room', linkedCode ? formatCode(linkedCode) : '');
  const { keep, forget } = useKeptCodes();

  const join = useAction(
    async () => {
      const code = typed.submit();
      if (!code) return;
      keep('room', code);
      const { roomId } = await call('joinRoom', { code }).catch((error: unknown) => {
        if (reasonOf(error) !== 'common.errors.offline') forget('room', code);
        throw error;
      });
      forget('room', code);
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
