import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { ListedQuizId } from '../../../domain/learn/quizzes';
import { call } from '../../api/call';
import { newId } from '../../platform/ids';
import { useAction } from '../common/useAction';

export function useHostRoom() {
  const navigation = useNavigation();
  // Kept until the room opens, so that trying again after a lost reply finds the same one.
  const roomIds = useRef<Partial<Record<ListedQuizId, string>>>({});
  return useAction(async (quizId: ListedQuizId) => {
    const roomId = (roomIds.current[quizId] ??= newId());
    await call('createRoom', { roomId, quizId });
    roomIds.current = {};
    navigation.navigate('Room', { id: roomId });
  });
}
