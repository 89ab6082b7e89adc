import type { TFunction } from 'i18next';
import type { InboxEntry } from '../../domain/friends/inbox';

const INVITES = ['group', 'room', 'flight', 'challenge'] as const;

/** The same words for an inbox row and its notification. */
export function describeEntry({ from: { name }, target, title }: InboxEntry, t: TFunction) {
  if (target.kind === 'request') return { title: name, body: t('friends.relation.received') };
  const wording = INVITES.find((kind) => kind === target.kind) ?? 'from';
  return { title, body: t(`friends.inbox.${wording}`, { name }) };
}
