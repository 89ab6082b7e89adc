import fc from 'fast-check';
import { DAY, MINUTE } from '../../../time';
import { Phone, Server } from './world';

const YEAR = 365 * DAY;

async function twoPhones() {
  const server = new Server();
  const [one, two] = [new Phone(server), new Phone(server)];
  await one.notes.put('n', 'first');
  const settle = async () => {
    one.link = two.link = 'up';
    for (const phone of [one, two, one]) await phone.notes.sync();
    server.time += MINUTE;
  };
  await settle();
  return { server, one, two, settle };
}

test('a note saved offline survives a restart and reaches the second phone once', async () => {
  const { server, one, two, settle } = await twoPhones();
  one.link = 'down';
  await one.notes.put('m', 'cellar');
  await one.restart();
  expect(one.notes.snapshot()?.get('m')).toMatchObject({ body: 'cellar', waiting: true });
  await settle();
  expect(two.shown()).toEqual({ n: 'first', m: 'cellar' });
  expect(one.notes.snapshot()?.get('m')?.waiting).toBeUndefined();
  expect(server.documents.size).toBe(2);
});

test('a phone that only looked, or refreshed offline, undoes and loses nothing', async () => {
  const { one, two, settle } = await twoPhones();
  one.link = 'down';
  await expect(one.notes.sync()).rejects.toThrow('offline');
  expect(one.shown()).toEqual({ n: 'first' });
  await two.notes.put('n', 'edited');
  await settle();
  expect([one.shown(), two.shown()]).toEqual([{ n: 'edited' }, { n: 'edited' }]);
});

test.each([-30 * YEAR, YEAR])(
  'an edit survives a clock out by %d ms that is put right before the sync',
  async (error) => {
    const { server, one, two, settle } = await twoPhones();
    await two.notes.put('n', 'earlier');
    await two.notes.sync();
    server.time += MINUTE;
    one.clockError = error;
    await one.notes.put('n', 'later');
    one.clockError = 0;
    await settle();
    expect(two.shown()).toEqual({ n: 'later' });
  },
);

test('an edit made while the last one is being sent is not marked as synced', async () => {
  const { one, two, settle } = await twoPhones();
  await one.notes.put('n', 'second');
  one.duringPush = () => one.notes.put('n', 'third');
  expect(await one.notes.sync()).toBe(false);
  one.duringPush = undefined;
  await settle();
  expect(two.shown()).toEqual({ n: 'third' });
});

test('a refused note stays in the outbox without holding up the others', async () => {
  const { server, one, two, settle } = await twoPhones();
  server.refuses.add('odd');
  await one.notes.put('odd', 'kept');
  await one.notes.put('next', 'sent');
  await settle();
  expect(one.notes.snapshot()?.get('odd')).toMatchObject({ body: 'kept', waiting: true });
  expect(two.shown()).toEqual({ n: 'first', next: 'sent' });
});

test('a save that the disk refuses fails, and is not shown as saved', async () => {
  const { one } = await twoPhones();
  one.diskFull = true;
  await expect(one.notes.put('n', 'lost')).rejects.toThrow('full');
  expect(one.shown()).toEqual({ n: 'first' });
});

test('a sync reads only what changed, also after a restart', async () => {
  const { server, one, two, settle } = await twoPhones();
  for (let i = 0; i < 50; i++) await one.notes.put(`n${i}`, 'old');
  await settle();
  await one.notes.put('n7', 'new');
  await one.notes.sync();
  await two.restart();
  server.reads = 0;
  await two.notes.sync();
  expect(server.reads).toBe(1);
});

test('two phones with wrong clocks, restarts and outages end with the last edit of every note', async () => {
  const step = fc.record({
    phone: fc.constantFrom('one' as const, 'two' as const),
    id: fc.constantFrom('n', 'a', 'b', 'c', 'd'),
    act: fc.constantFrom(
      'edit',
      'edit',
      'delete',
      'sync',
      'sync',
      'restart',
      'up',
      'down',
      'losesReplies',
    ),
  });
  const clockError = fc.constantFrom(0, -10 * MINUTE, 10 * MINUTE, -YEAR, YEAR);
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 60, size: 'max' }),
      clockError,
      clockError,
      async (steps, first, second) => {
        const world = await twoPhones();
        world.one.clockError = first;
        world.two.clockError = second;
        const expected: Record<string, string> = { n: 'first' };
        for (const [index, { phone: name, id, act }] of steps.entries()) {
          const phone = world[name];
          world.server.time += MINUTE;
          if (act === 'edit') await phone.notes.put(id, (expected[id] = `edit ${index}`));
          else if (act === 'delete') {
            delete expected[id];
            await phone.notes.put(id, null);
          } else if (act === 'sync') await phone.notes.sync().catch(() => undefined);
          else if (act === 'restart') await phone.restart();
          else phone.link = act;
        }
        await world.settle();
        expect([world.one.shown(), world.two.shown()]).toEqual([expected, expected]);
        expect([await world.one.notes.sync(), await world.two.notes.sync()]).toEqual([true, true]);
      },
    ),
    { numRuns: 300 },
  );
});
