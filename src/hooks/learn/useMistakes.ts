import { MINUTE } from '../../../domain/time';
import { watchReviewItems } from '../../api/learn';
import { useNow } from '../common/useNow';
import { useOwn } from '../common/useOwn';

export function useMistakes() {
  const items = useOwn(watchReviewItems).value;
  const now = useNow(MINUTE);
  return { due: items?.filter(({ dueAt }) => dueAt <= now).length, nextDueAt: items?.[0]?.dueAt };
}
