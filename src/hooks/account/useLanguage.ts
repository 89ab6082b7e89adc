import { useEffect, useState } from 'react';
import type { Settings } from '../../../domain/account/settings';
import { applyLanguage } from '../../i18n';
import { explain } from '../common/remote';

/** Keeps the app in a language. False until the first has loaded, so that English never flashes by. */
export function useLanguage(choice: Settings['language'] | undefined): boolean {
  const [speaking, setSpeaking] = useState(false);
  useEffect(() => {
    if (choice)
      applyLanguage(choice)
        .catch(explain)
        .then(() => setSpeaking(true));
  }, [choice]);
  return speaking;
}
