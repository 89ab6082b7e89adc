import { userStore } from '../stores';
import { syncedDisk } from '../syncedDisk';

test('thousands of notes come back whole, apart from the saves and from other accounts', async () => {
  const entries = Array.from({ length: 5001 }, (_, i) => ({
    id: `n${i}`,
    updatedAt: i,
    body: 'x',
  }));
  const cursor = { seconds: 1, nanoseconds: 2, id: 'n3' };
  const notes = syncedDisk<string>(userStore('ana'), 'notes');
  await notes.write(entries, cursor);
  await notes.write([]);
  expect(await notes.read()).toEqual({ entries, cursor });
  expect(await syncedDisk(userStore('ana'), 'saves').read()).toEqual({ entries: [] });
  expect(await syncedDisk(userStore('ben'), 'notes').read()).toEqual({ entries: [] });
});
