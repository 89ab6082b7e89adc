import { NO_PROGRESS, type Progress } from '../../../domain/learn/progress';
import { watchProgress } from '../../api/learn';
import { useOwn } from '../common/useOwn';

/** Undefined until the server has been heard from. */
export function useProgress(): Progress | undefined {
  const progress = useOwn(watchProgress);
  return progress.status === 'ready' ? (progress.value ?? NO_PROGRESS) : undefined;
}

export const useQuizzesFinished = () => useProgress()?.finished;
