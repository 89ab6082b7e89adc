import { parseArgs } from 'node:util';
import { collectionOf, RECORD_TYPES } from '../../../domain/catalogue/kinds';
import { openSearch, type Results } from '../../../domain/catalogue/search/openSearch';
import type { Summary } from '../../../domain/catalogue/tables';
import { openCatalogueFolder } from '../folder';

const TOP_AS_JSON = 50;
const TOP_AS_TEXT = 10;

const asJson = (results: Results) =>
  JSON.stringify(
    Object.fromEntries(
      RECORD_TYPES.map((type) => [
        collectionOf(type),
        results[type].top(TOP_AS_JSON).map(({ id, name }) => ({ id, name })),
      ]),
    ),
  );

function lineOf({ type, name, producerName, town, country }: Summary): string {
  const details = [type === 'drink' ? producerName : town, country].filter(Boolean);
  return `    ${name} (${details.join(', ')})`;
}

function asText(query: string, results: Results): string {
  const lines = RECORD_TYPES.flatMap((type) => [
    `  ${collectionOf(type)}: ${results[type].count()}`,
    ...results[type].top(TOP_AS_TEXT).map(lineOf),
  ]);
  return [query, ...lines].join('\n');
}

export function run(args: string[]): void {
  const { values, positionals: queries } = parseArgs({
    args,
    allowPositionals: true,
    options: { from: { type: 'string' }, json: { type: 'boolean' } },
  });
  if (!values.from || queries.length === 0) {
    throw new Error('Name the built catalogue and a query: search --from DIR "german riesling"');
  }
  const search = openSearch(openCatalogueFolder(values.from));
  for (const query of queries) {
    const results = search.find(query);
    console.log(values.json ? asJson(results) : asText(query, results));
  }
}
