import type { friendsCalls } from '../../../domain/friends/calls';
import type { Feature } from '../shared/feature';
import { lookUpFriendCode, requestFriend, resetFriendCode } from './friendCodes';
import { acceptFriend, dropFriendRequest, removeFriend, requestPeopleAt } from './friendships';
import {
  createGroup,
  deleteGroup,
  inviteToGroup,
  joinGroup,
  leaveGroup,
  removeFromGroup,
  renameGroup,
} from './groups';
import { dismissInboxItem, openInboxItem, sendToFriends } from './inbox';
import { blockUser, reportUser, unblockUser } from './safety';
import { eraseUser, exportUser, onRename } from './userData';

export const friends: Feature<typeof friendsCalls> = {
  handlers: {
    lookUpFriendCode,
    resetFriendCode,
    requestFriend,
    requestPeopleAt,
    acceptFriend,
    dropFriendRequest,
    removeFriend,
    blockUser,
    unblockUser,
    reportUser,
    createGroup,
    renameGroup,
    inviteToGroup,
    joinGroup,
    leaveGroup,
    removeFromGroup,
    deleteGroup,
    sendToFriends,
    openInboxItem,
    dismissInboxItem,
  },
  onRename,
  eraseUser,
  exportUser,
};
