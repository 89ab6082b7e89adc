import { gatherExport } from '../../../../domain/account/dataExport';
import { newCaller } from '../../../test/callers';
import { db } from '../../shared/firebase';
import { userRef } from '../../shared/users';
import { PART_BYTES } from '../exportMyData';

test('a large account, even a suspended one, is exported whole in replies of bounded size', async () => {
  const ana = await newCaller('Ana', { suspended: true });
  async function fill(list: string, count: number, bytesEach: number) {
    const items = Array.from({ length: count }, (_, at) => ({
      id: `n${1000 + at}`,
      text: '酒'.repeat(bytesEach / 3),
    }));
    const own = userRef(ana.uid).collection(list);
    const batch = db.batch().set(own.doc('gone'), { deleted: true });
    for (const { id, text } of items) batch.set(own.doc(id), { text });
    await batch.commit();
    return items;
  }
  const notes = await fill('notes', 25, PART_BYTES / 20);
  const saves = await fill('saves', 501, 3);
  const attempts = await fill('attempts', 25, PART_BYTES / 20);

  const first = await ana.call('exportMyData', {});
  const parts = [first];
  const json = await gatherExport(first, async (cursor) => {
    parts.push(await ana.call('exportMore', cursor));
    return parts.at(-1)!;
  });
  expect(JSON.parse(json)).toMatchObject({ account: { id: ana.uid }, notes, saves, attempts });
  expect(parts.map((part) => Buffer.byteLength(part.json) < 1.1 * PART_BYTES)).toEqual([
    true,
    true,
    true,
  ]);
});
