import { useCallback } from 'react';
import type { Draft } from '../../../domain/tasting/noteForm';
import { storedDrafts } from '../../storage/tasting';
import { useOwnStored } from '../common/useOwnStored';

const NONE: Record<string, Draft> = {};

/** Unsaved typing, by note id. */
export function useDrafts() {
  const [drafts, change, loaded] = useOwnStored(storedDrafts, NONE);
  const setDraft = useCallback(
    (noteId: string, draft: Draft | undefined) =>
      change(({ [noteId]: _before, ...others }) =>
        draft ? { [noteId]: draft, ...others } : others,
      ),
    [change],
  );
  return { drafts, setDraft, loaded };
}
