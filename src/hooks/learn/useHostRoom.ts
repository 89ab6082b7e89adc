import { useNavigation } from '@react-navigation/native';
import type { ListedQuizId } from '../../../domain/learn/quizzes';
import { call } from '../../api/call';
import { useAction } from '../common/useAction';
import { useRequestIds } from '../common/useRequestIds';

export function useHostRoom() {
  const navigation = useNavigation();
  const { idOf, forgetIds } = useRequestIds();
  return useAction(async (quizId: ListedQuizId) => {
    const roomId = idOf(quizId);
    await call('createRoom', { roomId, quizId });
    forgetIds();
    navigation.navigate('Room', { id: roomId });
  });
}
