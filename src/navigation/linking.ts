import {
  StackActions,
  type getActionFromState,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { APP_ROOT, appLinkFor, parseLinkPath, type LinkTarget } from '../../domain/links';
import { useWaitingLinks } from '../hooks/friends/useWaitingLinks';
import { navigationTakesLinks } from '../platform/links';
import { pushFor, routeFor } from './linkRoutes';
import type { MemberParams } from './types';

type Navigation = NavigationContainerRef<MemberParams>;

function isOnTop(navigation: Navigation, link: LinkTarget): boolean {
  const { name, params } = routeFor(link);
  const top = navigation.getCurrentRoute();
  return top?.name === name && JSON.stringify(top.params) === JSON.stringify(params);
}

/** The library dispatches any action, though its type for one leaves out a push. */
const pushFirstRoute = ({ routes: [route] }: Parameters<typeof getActionFromState>[0]) =>
  route && StackActions.push(route.name, route.params);

/**
 * React Navigation's linking, fed from the waiting links. Left to read the system's links itself,
 * it would drop one that comes before sign-in, or later than 150 ms into a cold start.
 * `navigation` comes once it is ready.
 */
export function useLinking(navigation: Navigation | undefined): LinkingOptions<MemberParams> {
  const { links, remove } = useWaitingLinks();
  const deliver = useRef<(url: string) => void>(undefined);

  // Newest first, which leaves the one that came first on top.
  const next = links.at(-1);
  useEffect(() => {
    if (!next || !navigation) return;
    remove(next);
    if (isOnTop(navigation, next)) return;
    if (navigationTakesLinks) deliver.current?.(appLinkFor(next));
    else navigation.dispatch(pushFor(next));
  }, [navigation, next, remove]);

  return useMemo(
    () => ({
      enabled: navigationTakesLinks,
      prefixes: [APP_ROOT],
      getInitialURL: () => null,
      subscribe(listener) {
        deliver.current = listener;
      },
      getStateFromPath(path) {
        const link = parseLinkPath(path);
        return link && { routes: [routeFor(link)] };
      },
      getActionFromState: pushFirstRoute as unknown as typeof getActionFromState,
    }),
    [],
  );
}
