import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCode } from '../../../domain/codes';
import { readCodeOrLink } from '../../../domain/links';
import { call } from '../../api/call';
import { linkOrigin } from '../../platform/links';
import { useAction } from '../common/useAction';
import { useOpenTarget } from '../friends/useOpenTarget';

/** A code that came by link, QR or invite is tried at once. */
export function useJoinRoom(linkedCode: string | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  const [text, setText] = useState(linkedCode ? formatCode(linkedCode) : '');
  const [unreadable, setUnreadable] = useState(false);

  const join = useAction(
    async () => {
      const target = readCodeOrLink('room', text, linkOrigin);
      setUnreadable(!target);
      if (!target) return;
      if (target.kind !== 'room') return openTarget(target);
      const { roomId } = await call('joinRoom', { code: target.id });
      navigation.dispatch(StackActions.replace('Room', { id: roomId }));
    },
    { inline: true },
  );

  const joinAtOnce = useEffectEvent(() => void join.run());
  useEffect(() => {
    if (linkedCode) joinAtOnce();
  }, [linkedCode]);

  return {
    text,
    join,
    error: unreadable ? t('learn.room.badCode') : join.error,
    type(typed: string) {
      setText(typed);
      setUnreadable(false);
      join.clearError();
    },
  };
}
