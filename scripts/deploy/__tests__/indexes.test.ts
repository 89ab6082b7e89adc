import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import indexFile from '../../../firestore.indexes.json';
import { findQueries } from '../findQueries';
import { missingIndex, type IndexFile } from '../indexes';

const deployed: IndexFile = indexFile;
const queries = findQueries(['functions/src', 'src/api', 'scripts']);

const unserved = (file: IndexFile) =>
  queries.flatMap((query) => {
    const missing = missingIndex(query, file);
    return missing ? `${query.place} needs ${missing}` : [];
  });

const without = <Item>(items: Item[], gone: Item) => items.filter((item) => item !== gone);

function indexesNeededBy(source: string) {
  const folder = mkdtempSync(join(tmpdir(), 'queries-'));
  const imports = `import { collection, orderBy, query, where as only } from 'firebase/firestore';`;
  try {
    writeFileSync(join(folder, 'new.ts'), `${imports}\n${source}`);
    return findQueries([folder]).flatMap((query) => missingIndex(query, deployed) ?? []);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

test('firestore.indexes.json serves every query in the source', () => {
  expect(unserved(deployed)).toEqual([]);
});

test('taking away any one index leaves some query unserved', () => {
  const spareComposites = deployed.indexes.filter(
    (index) => unserved({ ...deployed, indexes: without(deployed.indexes, index) }).length === 0,
  );
  const spareOverrides = deployed.fieldOverrides.filter((override) =>
    override.indexes.some((index) => {
      const lesser = { ...override, indexes: without(override.indexes, index) };
      const fieldOverrides = [...without(deployed.fieldOverrides, override), lesser];
      return unserved({ ...deployed, fieldOverrides }).length === 0;
    }),
  );
  expect([...spareComposites, ...spareOverrides]).toEqual([]);
});

test.each([
  ['cataloguePacks', 'text'],
  ['friendList', 'names'],
  ['challenges', 'names'],
  ['challenges', 'scores'],
  ['flights', 'tasters'],
  ['learning', 'topics'],
  ['notes', 'values'],
  ['venues', 'hours'],
])('%s.%s, which grows large, is not indexed', (collectionGroup, fieldPath) => {
  expect(deployed.fieldOverrides).toContainEqual({ collectionGroup, fieldPath, indexes: [] });
});

test('a new query is found through constants, helpers, callbacks, branches and spreads', () => {
  const source = `
    const casks = db.collection('cellars/one/casks');
    const full = () => casks.where('full', '==', true);
    full().where('wood', 'in', woods);
    full().limit(5).where('age', '>', 3);
    function each(kind: 'vat' | 'tun', pick) { pick(db.collectionGroup(\`\${kind}s\` as const)); }
    each(someKind, (all) => all.where('size', '==', 1));
    const newest = (name: string, ...more) => query(collection(db, name), ...more, orderBy('at', 'desc'));
    newest('corks');
    newest('labels', ...(mine ? [only('ids', 'array-contains', me)] : []));
    db.collection('friendList').orderBy('names.ana');
    db.collection('blocks').where('userId', '==', me);
    db.collection('flights').where('memberIds', 'array-contains', me).orderBy('createdAt');`;
  expect(indexesNeededBy(source)).toEqual([
    'COLLECTION casks: full ASCENDING, age ASCENDING',
    'COLLECTION_GROUP vats: size ASCENDING',
    'COLLECTION_GROUP tuns: size ASCENDING',
    'COLLECTION labels: ids CONTAINS, at DESCENDING',
    'COLLECTION friendList: names.ana ASCENDING',
    'COLLECTION blocks: userId ASCENDING',
    'COLLECTION flights: memberIds CONTAINS, createdAt ASCENDING',
  ]);
});

test.each([
  `export const by = (field: string) => db.collection('casks').orderBy(field);`,
  `let casks = db.collection('casks'); casks = casks.where('age', '>', 3);`,
  `const parts = []; parts.push(orderBy('age')); query(collection(db, 'casks'), ...parts);`,
])('a query that cannot be followed is an error: %s', (source) => {
  expect(() => indexesNeededBy(source)).toThrow('new.ts:2: cannot tell');
});
