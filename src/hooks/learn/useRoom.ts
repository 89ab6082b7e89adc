import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../../api/call';
import { watchRoom, watchRound } from '../../api/learn';
import { measureClockOffset } from '../../api/serverClock';
import { useAccount } from '../../context/AccountContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useAction } from '../common/useAction';
import { useFetched } from '../common/useFetched';
import { useHeartbeat } from '../common/useHeartbeat';
import { useLive } from '../common/useLive';

export function useRoom(roomId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { uid } = useAccount();
  const followed = useLive(useMemo(() => watchRoom(roomId), [roomId]));
  const room = useHeartbeat(followed, followed.value?.state !== 'ended');
  const index = room.value?.currentIndex ?? 0;
  const isLive = room.value?.state === 'live';
  const isHost = room.value?.hostId === uid;
  const round = useLive(
    useMemo(() => (isLive ? watchRound(roomId, index) : undefined), [index, isLive, roomId]),
  );

  return {
    room,
    isHost,
    /** The open question, if there is one. */
    round: round.value,
    clockOffset: useFetched(measureClockOffset).value ?? 0,
    ask: useAction(() => call('openRound', { roomId, index })),
    reveal: useAction(() => call('closeRound', { roomId, index, early: true })),
    quit: useAction(async () => {
      const sure = await confirm({
        title: t(isHost ? 'learn.room.endQuestion' : 'learn.room.leaveQuestion'),
        confirmLabel: t(isHost ? 'learn.room.end' : 'learn.leave'),
        danger: true,
      });
      if (!sure) return;
      await call(isHost ? 'endRoom' : 'leaveRoom', { roomId });
      if (!isHost || index === 0) navigation.goBack();
    }),
  };
}
