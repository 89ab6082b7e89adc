import { useCallback } from 'react';
import { MAX_KEPT } from '../../../domain/friends/limits';
import { storedKeptCodes } from '../../storage/friends';
import { useOwnStored } from '../common/useOwnStored';

const NONE: string[] = [];

/** Friend codes that were typed, opened or scanned with no signal. */
export function useKeptCodes() {
  const [codes, change] = useOwnStored(storedKeptCodes, NONE);
  return {
    codes,
    keep: useCallback(
      (code: string) => change((before) => [...new Set([...before, code])].slice(-MAX_KEPT)),
      [change],
    ),
    forget: useCallback(
      (code: string) => change((before) => before.filter((each) => each !== code)),
      [change],
    ),
  };
}
