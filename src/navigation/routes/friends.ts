import type { Screens } from '../types';

export type FriendsParams = {
  AddFriend: { code?: string } | undefined;
  Scan: undefined;
  Blocked: undefined;
};

export const friendsScreens: Screens<FriendsParams> = {};
