import type { LinkTarget } from '../links';
import { otherPerson, type FRIENDS_FORMAT, type Friendship, type Person } from './friendship';

export type InboxTarget = LinkTarget | { kind: 'group'; id: string };

/** `users/{uid}/inbox/{inboxItemId}` */
export interface InboxItem {
  version: typeof FRIENDS_FORMAT;
  fromId: string;
  fromName: string;
  target: InboxTarget;
  targetKey: string;
  title: string;
  opened: boolean;
  at: number;
}

/** A row of the one inbox: a friend request, an invite or a thing sent. */
export interface InboxEntry {
  id: string;
  from: Person;
  target: InboxTarget | { kind: 'request'; id: string };
  title: string;
  opened: boolean;
  at: number;
}

/** What a tap opens. A request or a group invite opens nothing: it is answered. */
export const linkTargetOf = ({ target }: InboxEntry): LinkTarget | undefined =>
  target.kind === 'request' || target.kind === 'group' ? undefined : target;

export const targetKeyOf = ({ kind, id }: InboxTarget) => `${kind}_${id}`;

/** Sending the same thing again replaces the item, so a retry never doubles it. */
export const inboxItemId = (fromId: string, target: InboxTarget) =>
  `${fromId}_${targetKeyOf(target)}`;

/** Requests first, as someone is waiting on them; then newest first. */
export function inboxEntries(
  uid: string,
  pending: readonly Friendship[],
  items: readonly InboxItem[],
): InboxEntry[] {
  const newestFirst = (a: InboxEntry, b: InboxEntry) => b.at - a.at;
  const requests = pending
    .filter(({ requesterId }) => requesterId !== uid)
    .map((friendship): InboxEntry => {
      const from = otherPerson(friendship, uid);
      const target = { kind: 'request', id: from.id } as const;
      return {
        id: `request_${from.id}`,
        from,
        target,
        title: '',
        opened: false,
        at: friendship.at,
      };
    });
  const sent = items.map(({ fromId, fromName, target, title, opened, at }) => ({
    id: inboxItemId(fromId, target),
    from: { id: fromId, name: fromName },
    target,
    title,
    opened,
    at,
  }));
  return [...requests.sort(newestFirst), ...sent.sort(newestFirst)];
}
