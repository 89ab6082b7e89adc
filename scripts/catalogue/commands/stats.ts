import { parseArgs } from 'node:util';
import { countCatalogue, describeCounts } from '../counts';
import { readCatalogueFolder } from '../folder';

export function run(args: string[]): void {
  const { values } = parseArgs({
    args,
    options: { from: { type: 'string' }, json: { type: 'boolean' } },
  });
  if (!values.from) throw new Error('Name the built catalogue: stats --from DIR');
  const counts = countCatalogue(readCatalogueFolder(values.from));
  console.log(values.json ? JSON.stringify(counts) : describeCounts(counts));
}
