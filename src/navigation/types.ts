import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountParams } from './routes/account';
import type { CatalogueParams } from './routes/catalogue';
import type { CurationParams } from './routes/curation';
import type { FriendsParams } from './routes/friends';
import type { LearnParams } from './routes/learn';
import type { NearMeParams } from './routes/nearMe';
import type { SearchParams } from './routes/search';
import type { TastingParams } from './routes/tasting';

export type TabParams = Record<'Discover' | 'Taste' | 'Learn' | 'Friends' | 'Profile', undefined>;

/** Routes carry ids, never whole objects, so each can be opened from a link. */
export type MemberParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  CatalogueParams &
  CurationParams &
  FriendsParams &
  LearnParams &
  NearMeParams &
  SearchParams &
  TastingParams;

export type ScreenProps<Name extends keyof MemberParams> = NativeStackScreenProps<
  MemberParams,
  Name
>;

export type Screens<Params> = {
  [Name in keyof Params & keyof MemberParams]: ComponentType<ScreenProps<Name>>;
};

export type OnboardingParams = {
  Welcome: undefined;
  AgeGate: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ResetPassword: { email: string };
  ChooseName: undefined;
};

export type OnboardingProps<Name extends keyof OnboardingParams> = NativeStackScreenProps<
  OnboardingParams,
  Name
>;

declare global {
  // React Navigation types `useNavigation()` from this declaration.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends MemberParams {}
  }
}
