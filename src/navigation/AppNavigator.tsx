import { MemberProviders } from '../context/MemberProviders';
import { useSession } from '../context/SessionContext';
import { useLanguage } from '../hooks/account/useLanguage';
import { useLinkCapture } from '../hooks/friends/useWaitingLinks';
import { CheckingAccountScreen } from '../screens/account/CheckingAccountScreen';
import { MemberNavigator } from './MemberNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SuspendedNavigator } from './SuspendedNavigator';

/** The sign-in state selects the routes. */
export function AppNavigator() {
  const session = useSession();
  useLinkCapture();
  if (session.status === 'starting') return null;
  if (session.status !== 'member') return <VisitorNavigator />;
  if (session.member.account.suspended) return <SuspendedNavigator member={session.member} />;
  return (
    <MemberProviders member={session.member}>
      <MemberNavigator />
    </MemberProviders>
  );
}

function VisitorNavigator() {
  const session = useSession();
  if (!useLanguage('auto')) return null;
  if (session.status === 'checking') return <CheckingAccountScreen progress={session.progress} />;
  return <OnboardingNavigator signedIn={session.status === 'needsAccount'} />;
}
