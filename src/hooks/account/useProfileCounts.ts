import { useFriends } from '../../context/FriendsContext';
import { useQuizzesFinished } from '../learn/useProgress';
import { useTastingCounts } from '../tasting/useTastingCounts';

/** A count is undefined until the server has been heard from. */
export function useProfileCounts() {
  const { notes, saves } = useTastingCounts();
  return {
    notes,
    saves,
    friends: useFriends().friends.value?.length,
    quizzes: useQuizzesFinished(),
  };
}
