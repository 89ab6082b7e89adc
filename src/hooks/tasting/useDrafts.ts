import { useCallback } from 'react';
import type { Draft } from '../../../domain/tasting/noteForm';
import { useAccount } from '../../context/AccountContext';
import { userStore } from '../../storage/stores';
import { storedDrafts } from '../../storage/tasting';
import { useStored } from '../common/useStored';

const NONE: Record<string, Draft> = {};

/** Unsaved typing, by note id. */
export function useDrafts() {
  const [drafts, change, loaded] = useStored(userStore(useAccount().uid), storedDrafts, NONE);
  const setDraft = useCallback(
    (noteId: string, draft: Draft | undefined) =>
      change(({ [noteId]: _before, ...others }) =>
        draft ? { [noteId]: draft, ...others } : others,
      ),
    [change],
  );
  return { drafts, setDraft, loaded };
}
