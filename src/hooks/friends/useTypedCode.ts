import { useState } from 'react';
import type { CodeKind } from '../../../domain/codes';
import { readCodeOrLink } from '../../../domain/links';
import { linkOrigin } from '../../platform/links';
import { useOpenTarget } from './useOpenTarget';

/** The text of a `CodeField` that joins a room or a flight. */
export function useTypedCode(kind: CodeKind, initial: string) {
  const openTarget = useOpenTarget();
  const [text, setText] = useState(initial);
  const [unreadable, setUnreadable] = useState(false);

  return {
    text,
    unreadable,
    type(typed: string) {
      setText(typed);
      setUnreadable(false);
    },
    /** Gives the code, if the text holds one. A link to something else is opened instead. */
    submit(): string | undefined {
      const target = readCodeOrLink(kind, text, linkOrigin);
      setUnreadable(!target);
      if (target?.kind === kind) return target.id;
      if (target) openTarget(target);
      return undefined;
    },
  };
}
