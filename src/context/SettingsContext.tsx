import { useEffect, useMemo, type ReactNode } from 'react';
import type { Settings } from '../../domain/account/settings';
import { saveSettings, watchSettings } from '../api/account';
import { useLanguage } from '../hooks/account/useLanguage';
import { explain } from '../hooks/common/remote';
import { useLive } from '../hooks/common/useLive';
import { useStored } from '../hooks/common/useStored';
import { NO_SETTINGS, storedSettings } from '../storage/account';
import { userStore } from '../storage/stores';
import { useAccount } from './AccountContext';
import { requiredContext } from './requiredContext';

const [Context, useSettings] = requiredContext<{
  settings: Settings;
  change(changes: Partial<Settings>): Promise<void>;
}>('Settings');
export { useSettings };

/** A change applies at once, also offline, and is sent until the server confirms it. */
export function SettingsProvider({ children }: { children: ReactNode }) {
  const { uid } = useAccount();
  const [{ confirmed, unsent }, store, loaded] = useStored(
    userStore(uid),
    storedSettings,
    NO_SETTINGS,
  );
  const fromServer = useLive(useMemo(() => watchSettings(uid), [uid])).value;

  useEffect(() => {
    if (fromServer) store((before) => ({ ...before, confirmed: fromServer }));
  }, [fromServer, store]);

  useEffect(() => {
    if (Object.keys(unsent).length === 0) return;
    saveSettings(uid, unsent).then(
      () =>
        store((now) =>
          now.unsent === unsent ? { confirmed: { ...now.confirmed, ...unsent }, unsent: {} } : now,
        ),
      explain,
    );
  }, [store, uid, unsent]);

  const value = useMemo(
    () => ({
      settings: { ...confirmed, ...unsent },
      change: (changes: Partial<Settings>) =>
        store((before) => ({ ...before, unsent: { ...before.unsent, ...changes } })),
    }),
    [confirmed, store, unsent],
  );

  const speaking = useLanguage(loaded ? value.settings.language : undefined);
  return speaking ? <Context value={value}>{children}</Context> : null;
}
