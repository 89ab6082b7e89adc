import type { Caller } from './inProcess';

export async function makeFriends(a: Caller, b: Caller) {
  await a.call('requestFriend', { code: b.friendCode });
  await b.call('acceptFriend', { userId: a.uid });
}
