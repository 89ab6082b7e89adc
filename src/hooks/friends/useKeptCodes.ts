import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import type { CodeKind } from '../../../domain/codes';
import { MAX_KEPT } from '../../../domain/friends/limits';
import { withoutTarget, type CodeTarget } from '../../../domain/links';
import { storedKeptCodes } from '../../storage/friends';
import { useOwnStored } from '../common/useOwnStored';

const NONE: CodeTarget[] = [];

/** Codes of friends, flights and rooms that were typed, opened or scanned with no signal. */
export function useKeptCodes() {
  const [codes, change] = useOwnStored(storedKeptCodes, NONE);
  return {
    codes,
    keep: useCallback(
      (kind: CodeKind, id: string) =>
        change((before) => [...withoutTarget(before, { kind, id }), { kind, id }].slice(-MAX_KEPT)),
      [change],
    ),
    forget: useCallback(
      (kind: CodeKind, id: string) => change((before) => withoutTarget(before, { kind, id })),
      [change],
    ),
  };
}

/** Keeps a code on the phone until the user has seen the server's answer. */
export function useKeptUntilAnswered(kind: CodeKind, code: string, answered: boolean): void {
  const { keep, forget } = useKeptCodes();
  // After sign-up, one link's card can lie under another's.
  const inView = useIsFocused();
  useEffect(() => {
    if (!answered) keep(kind, code);
    else if (inView) forget(kind, code);
  }, [answered, code, forget, inView, keep, kind]);
}
