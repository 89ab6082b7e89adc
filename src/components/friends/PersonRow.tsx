import type { Person } from '../../../domain/friends/friendship';
import { Avatar, ListRow, type ListRowProps } from '../common';

export function PersonRow({
  person,
  ...row
}: { person: Person } & Omit<ListRowProps, 'title' | 'icon' | 'leading'>) {
  return <ListRow {...row} title={person.name} leading={<Avatar name={person.name} />} />;
}
