import { useEffect, useMemo, useState } from 'react';
import { ANSWER_GRACE, type Room } from '../../../domain/learn/rooms';
import { SECOND } from '../../../domain/time';
import { call } from '../../api/call';
import { sendRoomAnswer, watchRoomAnswer } from '../../api/learn';
import type { WithId } from '../../api/watch';
import { useAccount } from '../../context/AccountContext';
import { haptics } from '../../platform/haptics';
import { explain } from '../common/remote';
import { useAction } from '../common/useAction';
import { useLive } from '../common/useLive';

const TURN_TO_ASK = SECOND / 2;
const ASK_AGAIN_AFTER = 3 * SECOND;

const askToClose = (roomId: string, index: number) =>
  void call('closeRound', { roomId, index }).catch(explain);

export function useOwnRoomAnswer(roomId: string, index: number) {
  const { uid } = useAccount();
  return useLive(useMemo(() => watchRoomAnswer(roomId, index, uid), [index, roomId, uid]));
}

/** Answers the open question, which closes at `closesAt` by this phone's clock. */
export function useRoomAnswer(
  { id: roomId, currentIndex: index, memberIds }: WithId<Room>,
  closesAt: number,
) {
  const { uid } = useAccount();
  const stored = useOwnRoomAnswer(roomId, index).value?.chosen;
  const [tapped, setTapped] = useState<number>();

  // Phones ask in the order they joined, so usually only the first one has to.
  const askAt = closesAt + ANSWER_GRACE + memberIds.indexOf(uid) * TURN_TO_ASK;
  useEffect(() => {
    let timer = setTimeout(
      function ask() {
        askToClose(roomId, index);
        timer = setTimeout(ask, ASK_AGAIN_AFTER);
      },
      Math.max(0, askAt - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [askAt, index, roomId]);

  const send = useAction(
    async (chosen: number) => {
      haptics.select();
      setTapped(chosen);
      await sendRoomAnswer(roomId, index, uid, chosen);
      askToClose(roomId, index);
    },
    { inline: true },
  );

  function progress() {
    if (send.busy) return 'sending';
    if (send.reason && stored === undefined) return 'tooLate';
    return (stored ?? tapped) === undefined ? undefined : 'answered';
  }

  return { chosen: stored ?? tapped, progress: progress(), choose: send.run } as const;
}
