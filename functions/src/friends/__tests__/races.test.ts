import { Refusal } from '../../../../domain/calls/refusal';
import { newCaller, type Caller } from '../../../test/callers';
import { isBlocked } from '../blocks';
import { friendshipsOf } from '../refs';
import { listOf } from './support';

type Pair = [Caller, Caller];

const ask = ([a, b]: Pair) => a.call('requestFriend', { code: b.friendCode });
const askBack = ([a, b]: Pair) => ask([b, a]);
const accept = ([a, b]: Pair) => b.call('acceptFriend', { userId: a.uid });
const block = ([a, b]: Pair) => a.call('blockUser', { userId: b.uid });
const blockBack = ([a, b]: Pair) => block([b, a]);
// A look-up first makes the block land while the requests are being written.
const blockLate = (pair: Pair) =>
  pair[0].call('lookUpFriendCode', { code: pair[1].friendCode }).then(() => block(pair));

const RACES = [
  { blocked: false, calls: [ask, askBack, ask, askBack, ask] },
  { blocked: false, calls: [ask, ask, accept, askBack, accept] },
  { blocked: true, calls: [ask, askBack, ask, accept, block] },
  { blocked: true, calls: [blockBack, ask, askBack, block, ask] },
  { blocked: true, calls: [ask, askBack, blockLate, askBack, ask] },
];

it('stays consistent under fifty simultaneous crossed, repeated and blocking calls', async () => {
  const races = await Promise.all(
    [...RACES, ...RACES].map(async (race) => ({
      ...race,
      pair: await Promise.all([newCaller('Ana'), newCaller('Ben')]),
    })),
  );

  const results = await Promise.allSettled(
    races.flatMap(({ calls, pair }) => calls.map((call) => call(pair))),
  );

  expect(results).toHaveLength(50);
  expect(
    results.filter((result) => result.status === 'rejected' && !(result.reason instanceof Refusal)),
  ).toEqual([]);
  for (const {
    blocked,
    pair: [a, b],
  } of races) {
    const { docs } = await friendshipsOf(a.uid).get();
    expect(await isBlocked(a.uid, b.uid)).toBe(blocked);
    expect(docs.map((doc) => doc.data().state)).toEqual(blocked ? [] : ['accepted']);
    expect([await listOf(a), await listOf(b)]).toEqual(
      blocked ? [{}, {}] : [{ [b.uid]: 'Ben' }, { [a.uid]: 'Ana' }],
    );
  }
}, 180_000);
