import { useEffect } from 'react';
import { wasDeleted, type SignIn } from '../../api/signIn';
import { useOnline } from '../../context/ConnectivityContext';
import { reportError } from '../../platform/crashReports';
import { storedLastSignIn } from '../../storage/account';
import { authStore, userStore } from '../../storage/stores';

/**
 * Clears an account that was deleted while this phone was off or out of reach. After a password
 * change its data stays, unsynced notes included. `firebase` comes once the sign-in is known.
 */
export function useMissedDeletion(firebase: { signIn: SignIn | undefined } | undefined): void {
  const online = useOnline();
  useEffect(() => {
    if (!firebase || !online) return;
    const { signIn } = firebase;
    let current = true;
    async function settle() {
      const last = await storedLastSignIn.read(authStore);
      if (last && last.uid !== signIn?.uid) {
        const deleted = await wasDeleted(last.refreshToken).catch(() => undefined);
        if (deleted) await userStore(last.uid).clear();
        if (deleted === undefined && !signIn) return;
      }
      const next = signIn && { uid: signIn.uid, refreshToken: signIn.refreshToken };
      if (current) await storedLastSignIn.write(authStore, next);
    }
    settle().catch(reportError);
    return () => void (current = false);
  }, [firebase, online]);
}
