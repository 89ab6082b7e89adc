import { localDate, utcOffsetAt } from '../../../domain/learn/draw';
import { isRunning } from '../../../domain/learn/rooms';
import { MINUTE } from '../../../domain/time';
import { watchRooms } from '../../api/learn';
import { useNow } from '../common/useNow';
import { useMistakes } from './useMistakes';
import { useOwn } from '../common/useOwn';
import { useProgress } from './useProgress';

export function useLearnHome() {
  const now = useNow(MINUTE);
  const progress = useProgress();
  const daily = progress?.daily;
  return {
    progress,
    todaysScore: daily?.date === localDate(now, utcOffsetAt(now)) ? daily.score : undefined,
    mistakesDue: useMistakes().due,
    runningRooms: useOwn(watchRooms).value?.filter((room) => isRunning(room, now)) ?? [],
  };
}
