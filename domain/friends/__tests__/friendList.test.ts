import { listFriends, matching } from '../friendList';

const friends = listFriends({
  a: 'Zoë O’Neill',
  b: 'Émile',
  c: 'ana-Maria',
  d: 'Søren',
  e: 'サトウ',
});
const names = (query: string) => matching(friends, query).map(({ name }) => name);

it('orders names without regard to case or accents', () => {
  expect(names(' ')).toEqual(['ana-Maria', 'Émile', 'Søren', 'Zoë O’Neill', 'サトウ']);
});

it.each([
  ['oneill ZOE', 'Zoë O’Neill'],
  ["o'neill", 'Zoë O’Neill'],
  ['ana maria', 'ana-Maria'],
  ['soren', 'Søren'],
  ['さと', 'サトウ'],
])('finds %j', (query, name) => expect(names(query)).toEqual([name]));
