import { useCallback, useEffect } from 'react';
import { MAX_KEPT } from '../../../domain/friends/limits';
import { parseLink, withoutTarget, type LinkTarget } from '../../../domain/links';
import { linkOrigin, watchLinks } from '../../platform/links';
import { storedWaitingLinks } from '../../storage/friends';
import { deviceStore } from '../../storage/stores';
import { useStored } from '../common/useStored';

const NONE: LinkTarget[] = [];

/** Every link waits here, through sign-up and restarts, until a member's screens can show it. */
export function useWaitingLinks() {
  const [links, change] = useStored(deviceStore, storedWaitingLinks, NONE);
  return {
    links,
    add: useCallback(
      (link: LinkTarget) =>
        change((before) => [...withoutTarget(before, link), link].slice(-MAX_KEPT)),
      [change],
    ),
    remove: useCallback(
      (link: LinkTarget) => change((before) => withoutTarget(before, link)),
      [change],
    ),
  };
}

/** Takes in links whoever is signed in. Call it once, above the choice of navigator. */
export function useLinkCapture(): void {
  const { add } = useWaitingLinks();
  useEffect(
    () =>
      watchLinks((url) => {
        const link = parseLink(url, linkOrigin);
        if (link) add(link);
      }),
    [add],
  );
}
