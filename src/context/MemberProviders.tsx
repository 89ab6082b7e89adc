import type { ReactNode } from 'react';
import type { Member } from '../storage/account';
import { AccountContext } from './AccountContext';
import { CatalogueProvider } from './CatalogueContext';
import { FriendsProvider } from './FriendsContext';
import { SettingsProvider } from './SettingsContext';
import { TastingProvider } from './TastingContext';

/** Keyed by the uid, so nothing of one account is left in memory for the next. */
export function MemberProviders({ member, children }: { member: Member; children: ReactNode }) {
  return (
    <AccountContext key={member.uid} value={member}>
      <SettingsProvider>
        <CatalogueProvider>
          <TastingProvider>
            <FriendsProvider>{children}</FriendsProvider>
          </TastingProvider>
        </CatalogueProvider>
      </SettingsProvider>
    </AccountContext>
  );
}
