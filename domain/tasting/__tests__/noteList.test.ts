import { newestFirst, noteSearch } from '../noteList';
import type { Note } from '../notes';

const entry = (id: string, createdAt: number, note: Partial<Note>) => ({
  id,
  updatedAt: 1,
  body: { drinkName: id, gridId: 'wine', values: {}, createdAt, ...note },
});
const notes = newestFirst([
  entry('a', 1, { drinkName: 'Großbach Grüner', vintage: 2019, values: { aromas: ['pear'] } }),
  { id: 'deleted', updatedAt: 1, body: null },
  entry('b', 2, {
    producerName: 'Miller’s',
    category: 'beer',
    values: { comments: 'ビール 2019' },
  }),
]);
const search = noteSearch(notes, { aroma: () => 'Birne', category: () => 'Bier' });

test.each([
  ['  ', 'ba'],
  ['2019', 'ba'],
  ['GRUNER gross', 'a'],
  ['birne, 2019', 'a'],
  ['millers bier', 'b'],
  ['びーる', 'b'],
  ['birne bier', ''],
  ['.*', ''],
])('%j finds %j', (query, ids) => {
  expect(search(query).map(({ id }) => id)).toEqual([...ids]);
});
