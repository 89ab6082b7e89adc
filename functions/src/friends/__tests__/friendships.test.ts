import { friendsCalls } from '../../../../domain/friends/calls';
import { MAX_FRIENDS } from '../../../../domain/friends/limits';
import { rateLimits } from '../../shared/rateLimit';
import { readAccount, userRef } from '../../shared/users';
import { friendListRef, friendshipsOf } from '../refs';
import { listOf, makeFriends, stateOf, trio } from './support';

it('shows the name first, then goes from request to friends to strangers', async () => {
  const [ana, ben] = await trio();
  const code = { code: ben.friendCode };
  expect(await ana.call('lookUpFriendCode', code)).toEqual({
    id: ben.uid,
    name: 'Ben',
    relation: 'none',
  });
  expect(await stateOf(ana, ben)).toBeUndefined();

  expect(await ana.call('requestFriend', code)).toBe('sent');
  expect(await ana.call('requestFriend', code)).toBe('sent');
  await expect(ana.call('acceptFriend', { userId: ben.uid })).rejects.toThrow('gone');
  expect(await listOf(ana)).toEqual({});

  await ben.call('acceptFriend', { userId: ana.uid });
  await ben.call('acceptFriend', { userId: ana.uid });
  expect([await listOf(ana), await listOf(ben)]).toEqual([
    { [ben.uid]: 'Ben' },
    { [ana.uid]: 'Ana' },
  ]);
  expect(await ana.call('requestFriend', code)).toBe('friends');

  await ben.call('removeFriend', { userId: ana.uid });
  expect([await stateOf(ana, ben), await listOf(ana), await listOf(ben)]).toEqual([
    undefined,
    {},
    {},
  ]);
});

it('lets either side drop a request, but a late cancel does not end a friendship', async () => {
  const [ana, ben] = await trio();
  for (const [dropper, other] of [
    [ana, ben],
    [ben, ana],
  ] as const) {
    await ana.call('requestFriend', { code: ben.friendCode });
    await dropper.call('dropFriendRequest', { userId: other.uid });
    await expect(ben.call('acceptFriend', { userId: ana.uid })).rejects.toThrow('gone');
  }
  await makeFriends(ana, ben);
  await ana.call('dropFriendRequest', { userId: ben.uid });
  expect(await stateOf(ana, ben)).toBe('accepted');
});

it('writes nothing for an own, unknown or suspended code', async () => {
  const [ana, ben] = await trio();
  await userRef(ben.uid).update({ suspended: true });
  await expect(ana.call('requestFriend', { code: ana.friendCode })).rejects.toThrow('ownCode');
  await expect(ana.call('requestFriend', { code: '00000000' })).rejects.toThrow('unknownCode');
  await expect(ana.call('requestFriend', { code: ben.friendCode })).rejects.toThrow('unknownCode');
  expect((await friendshipsOf(ana.uid).get()).size).toBe(0);
});

it('ends the old code on a reset, and keeps the new one when the call is repeated', async () => {
  const [ana, ben] = await trio();
  await ana.call('resetFriendCode', { code: ana.friendCode });
  const code = (await readAccount(ana.uid))!.friendCode;
  await ana.call('resetFriendCode', { code: ana.friendCode });
  await expect(ben.call('requestFriend', { code: ana.friendCode })).rejects.toThrow('unknownCode');
  expect(await ben.call('requestFriend', { code })).toBe('sent');
});

it('limits look-ups and the length of a list', async () => {
  const [ana, ben] = await trio();
  await ana.call('lookUpFriendCode', { code: ben.friendCode }, 0);
  const { docs } = await rateLimits.where('uid', '==', ana.uid).get();
  await Promise.all(
    docs.map(({ ref }) => ref.update({ count: friendsCalls.lookUpFriendCode.perHour })),
  );
  await expect(ana.call('lookUpFriendCode', { code: ben.friendCode }, 0)).rejects.toThrow(
    'tooFast',
  );

  const names = Object.fromEntries(Array.from({ length: MAX_FRIENDS }, (_, n) => [`u${n}`, 'X']));
  await friendListRef(ben.uid).set({ version: 1, names });
  await expect(ana.call('requestFriend', { code: ben.friendCode })).rejects.toThrow(
    'tooManyFriends',
  );
});
