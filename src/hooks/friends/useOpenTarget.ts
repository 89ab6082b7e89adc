import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { LinkTarget } from '../../../domain/links';
import { pushFor } from '../../navigation/linkRoutes';

export function useOpenTarget() {
  const navigation = useNavigation();
  return useCallback((target: LinkTarget) => navigation.dispatch(pushFor(target)), [navigation]);
}
