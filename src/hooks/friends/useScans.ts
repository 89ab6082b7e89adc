import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { createScanGate } from '../../../domain/friends/scanGate';
import { parseLink } from '../../../domain/links';
import { routeFor } from '../../navigation/linkRoutes';
import { haptics } from '../../platform/haptics';
import { linkOrigin } from '../../platform/links';

/** Collects friends' codes, opens our other QRs, and never opens a foreign one. */
export function useScans() {
  const navigation = useNavigation();
  const [gate] = useState(createScanGate);
  const [codes, setCodes] = useState<string[]>([]);
  const [sawForeign, setSawForeign] = useState(false);

  function read(texts: string[]) {
    const targets = gate.pass(texts, Date.now()).map((text) => parseLink(text, linkOrigin));
    if (targets.length === 0 || !navigation.isFocused()) return;
    const ours = targets.filter((target) => target !== undefined);
    const [first] = ours;
    setSawForeign(!first);
    if (!first) return haptics.warning();

    haptics.success();
    const friendCodes = ours.filter(({ kind }) => kind === 'friend').map(({ id }) => id);
    if (friendCodes.length > 0)
      return setCodes((before) => [...new Set([...before, ...friendCodes])]);
    // The scanner stays underneath only if it holds people to come back to.
    const { name, params } = routeFor(first);
    navigation.dispatch(StackActions[codes.length > 0 ? 'push' : 'replace'](name, params));
  }

  return { codes, sawForeign, read, resume: () => gate.resume(Date.now()) };
}
