import { z } from 'zod';
import { defineCall } from '../calls/defineCall';
import { codeSchema } from '../codes';
import { documentIdSchema as id, linkTargetSchema } from '../links';
import type { Person, Relation, Standing } from './friendship';
import {
  MAX_GROUP_NAME_LENGTH,
  MAX_GROUPS,
  MAX_RECIPIENTS,
  MAX_REPORT_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits';
import { REPORT_REASONS } from './report';

const byCode = z.object({ code: codeSchema('friend') });
const aboutPerson = z.object({ userId: id });
const aboutGroup = z.object({ groupId: id });
const aboutItem = z.object({ itemId: z.string().regex(/^[A-Za-z0-9][\w-]{0,299}$/) });

export const groupNameForm = z.object({
  name: z.string().trim().min(1).max(MAX_GROUP_NAME_LENGTH),
});
export const reportForm = z.object({
  reason: z.enum(REPORT_REASONS),
  details: z.string().trim().max(MAX_REPORT_LENGTH),
});

/** What the friend-or-group picker gives. */
export const recipientsSchema = z.object({
  friendIds: z.array(id).max(MAX_RECIPIENTS),
  groupIds: z.array(id).max(MAX_GROUPS),
});
export type Recipients = z.infer<typeof recipientsSchema>;

/** Somewhere people meet: a document with `memberIds`, in the collection named after its kind. */
const placeSchema = z.object({ kind: z.enum(['group', 'flight', 'room']), id });
export type Place = z.infer<typeof placeSchema>;

export interface CodeOwner extends Person {
  relation: Standing;
}

export const friendsCalls = {
  lookUpFriendCode: defineCall<CodeOwner>()({ input: byCode, perHour: 200 }),
  resetFriendCode: defineCall()({ input: byCode, perHour: 10 }),
  requestFriend: defineCall<Relation>()({ input: byCode, perHour: 200 }),
  requestPeopleAt: defineCall()({
    input: z.object({ place: placeSchema, only: id.optional() }),
    perHour: 120,
  }),
  acceptFriend: defineCall()({ input: aboutPerson, perHour: 600 }),
  dropFriendRequest: defineCall()({ input: aboutPerson, perHour: 600 }),
  removeFriend: defineCall()({ input: aboutPerson, perHour: 600 }),

  blockUser: defineCall()({
    input: aboutPerson.extend({ knownAs: z.string().max(MAX_TITLE_LENGTH).default('') }),
    perHour: 200,
  }),
  unblockUser: defineCall()({ input: aboutPerson, perHour: 200 }),
  reportUser: defineCall()({
    input: aboutPerson.extend({ reportId: id, ...reportForm.shape }),
    perHour: 20,
  }),

  createGroup: defineCall()({ input: aboutGroup.extend(groupNameForm.shape), perHour: 30 }),
  renameGroup: defineCall()({ input: aboutGroup.extend(groupNameForm.shape), perHour: 60 }),
  inviteToGroup: defineCall()({
    input: aboutGroup.extend({ friendIds: z.array(id).min(1).max(MAX_RECIPIENTS) }),
    perHour: 120,
  }),
  joinGroup: defineCall()({ input: aboutGroup, perHour: 200 }),
  leaveGroup: defineCall()({ input: aboutGroup, perHour: 200 }),
  removeFromGroup: defineCall()({ input: aboutGroup.extend(aboutPerson.shape), perHour: 200 }),
  deleteGroup: defineCall()({ input: aboutGroup, perHour: 200 }),

  sendToFriends: defineCall()({
    input: recipientsSchema.extend({
      // Only its host's choice of players puts a Challenge in an inbox. A friend code there
      // would outlast its owner's account.
      target: linkTargetSchema.refine(({ kind }) => kind !== 'challenge' && kind !== 'friend'),
      title: z.string().trim().max(MAX_TITLE_LENGTH),
    }),
    perHour: 120,
  }),
  openInboxItem: defineCall()({ input: aboutItem, perHour: 1000 }),
  dismissInboxItem: defineCall()({ input: aboutItem, perHour: 1000 }),
};

export const friendsReasons = [
  'friends.errors.ownCode',
  'friends.errors.unknownCode',
  'friends.errors.youBlocked',
  'friends.errors.gone',
  'friends.errors.tooManyFriends',
  'friends.errors.groupFull',
  'friends.errors.tooManyGroups',
  'friends.errors.nobody',
  'friends.errors.tooManyPeople',
] as const;
