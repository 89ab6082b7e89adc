import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { watchAccount, watchProfile } from '../api/account';
import { endSignIn, watchSignIn, type SignIn } from '../api/signIn';
import { useMissedDeletion } from '../hooks/account/useMissedDeletion';
import { useSignUpProgress } from '../hooks/account/useSignUpProgress';
import { isCutOff, type Remote } from '../hooks/common/remote';
import { useLive } from '../hooks/common/useLive';
import { useSignalSearch } from '../hooks/common/useSignalSearch';
import { useStored } from '../hooks/common/useStored';
import { reportError } from '../platform/crashReports';
import { signOutOfGoogle } from '../platform/googleSignIn';
import { storedMember, type Member } from '../storage/account';
import { deviceStore, userStore } from '../storage/stores';
import { requiredContext } from './requiredContext';

type SessionState =
  | { status: 'starting' | 'signedOut' }
  /** Signed in, and waiting to hear whether there is an account. */
  | { status: 'checking'; progress: Remote<unknown> }
  | { status: 'needsAccount'; signIn: SignIn }
  | { status: 'member'; member: Member };

interface SessionActions {
  /** What the account keeps on this phone stays, for its next sign-in. */
  signOut(): Promise<void>;
  eraseFromPhone(uid: string): Promise<void>;
}

const [Context, useSession] = requiredContext<SessionState & SessionActions>('Session');
export { useSession };

export function SessionProvider({ children }: { children: ReactNode }) {
  const [remembered, remember, loaded] = useStored<Member | undefined>(
    deviceStore,
    storedMember,
    undefined,
  );
  // Firebase can take a minute to answer on a weak signal; until then the remembered member stands.
  const [firebase, setFirebase] = useState<{ signIn: SignIn | undefined }>();
  useEffect(() => watchSignIn((signIn) => setFirebase({ signIn })), []);

  const signIn = firebase?.signIn;
  const uid = signIn?.uid;
  const accountWatch = useLive(useMemo(() => (uid ? watchAccount(uid) : undefined), [uid]));
  useSignalSearch(isCutOff(accountWatch));
  const account = accountWatch.value;
  const mayReadProfile = account?.suspended === false;
  const liveName = useLive(
    useMemo(() => (uid && mayReadProfile ? watchProfile(uid) : undefined), [uid, mayReadProfile]),
  ).value?.displayName;
  const hasNoAccount = accountWatch.status === 'ready' && !account;

  useEffect(() => {
    if (!firebase) return;
    remember((before) => {
      const known = before?.uid === signIn?.uid ? before : undefined;
      if (!signIn || hasNoAccount) return undefined;
      const displayName = liveName ?? known?.displayName ?? (account?.suspended ? '' : undefined);
      if (!account || displayName === undefined) return known;
      return {
        uid: signIn.uid,
        email: signIn.email,
        hasPassword: signIn.hasPassword,
        displayName,
        account,
      };
    });
  }, [account, firebase, hasNoAccount, liveName, remember, signIn]);

  // The next person to sign up on this phone must pass the gate themselves.
  const { age, forgetAge } = useSignUpProgress();
  useEffect(() => {
    if (remembered && age) forgetAge();
  }, [age, forgetAge, remembered]);

  const signOut = useCallback(async () => {
    setFirebase({ signIn: undefined });
    await Promise.all([
      remember(() => undefined),
      endSignIn(),
      signOutOfGoogle().catch(reportError),
    ]);
  }, [remember]);

  const eraseFromPhone = useCallback(
    (id: string) => signOut().then(() => userStore(id).clear()),
    [signOut],
  );

  // An account that this phone knew and the server no longer has was deleted, here or elsewhere.
  const deletedUid = hasNoAccount && remembered?.uid === uid ? uid : undefined;
  useEffect(() => {
    if (deletedUid) eraseFromPhone(deletedUid).catch(reportError);
  }, [deletedUid, eraseFromPhone]);
  useMissedDeletion(firebase);

  const session = useMemo(() => {
    function describe(): SessionState {
      if (!loaded) return { status: 'starting' };
      if (remembered && (!firebase || remembered.uid === uid))
        return { status: 'member', member: remembered };
      if (!firebase) return { status: 'starting' };
      if (!signIn) return { status: 'signedOut' };
      return hasNoAccount
        ? { status: 'needsAccount', signIn }
        : { status: 'checking', progress: accountWatch };
    }
    return { ...describe(), signOut, eraseFromPhone };
  }, [
    accountWatch,
    eraseFromPhone,
    firebase,
    hasNoAccount,
    loaded,
    remembered,
    signIn,
    signOut,
    uid,
  ]);

  return <Context value={session}>{children}</Context>;
}
