import type { Person } from '../../../domain/friends/friendship';
import type { CodeTarget } from '../../../domain/links';
import { AddFriendScreen } from '../../screens/friends/AddFriendScreen';
import { BlockedScreen } from '../../screens/friends/BlockedScreen';
import { GroupScreen } from '../../screens/friends/GroupScreen';
import { InviteQrScreen } from '../../screens/friends/InviteQrScreen';
import { MyCodeScreen } from '../../screens/friends/MyCodeScreen';
import { ReportUserScreen } from '../../screens/friends/ReportUserScreen';
import { ScanScreen } from '../../screens/friends/ScanScreen';
import type { Screens } from '../types';

export type FriendsParams = {
  AddFriend: { code?: string } | undefined;
  /** `from` is the screen with the field for this kind of code. */
  Scan: { from: 'JoinRoom' | 'JoinFlight' } | undefined;
  MyCode: undefined;
  InviteQr: CodeTarget & { title: string };
  Group: { id: string };
  Blocked: undefined;
  /** Carries the name, as the profile of someone who blocks the user cannot be read. */
  ReportUser: Person;
};

export const friendsScreens: Screens<FriendsParams> = {
  AddFriend: AddFriendScreen,
  Scan: ScanScreen,
  MyCode: MyCodeScreen,
  InviteQr: InviteQrScreen,
  Group: GroupScreen,
  Blocked: BlockedScreen,
  ReportUser: ReportUserScreen,
};
