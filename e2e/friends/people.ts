import type { Person } from '../support/phones';

export async function makeFriends(a: Person, b: Person) {
  await a.call('requestFriend', { code: b.friendCode });
  await b.call('acceptFriend', { userId: a.uid });
}
