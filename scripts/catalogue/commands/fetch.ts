import { parseArgs } from 'node:util';
import { downloadFiles } from '../download';
import { PINNED_SOURCES } from '../pinnedSources';

export async function run(args: string[]): Promise<void> {
  const { values } = parseArgs({
    args,
    options: {
      out: { type: 'string', default: '.data/sources' },
      mirror: { type: 'string', default: 'https://raw.githubusercontent.com' },
    },
  });
  const files = PINNED_SOURCES.flatMap(({ id, files }) =>
    files.map((file) => ({ ...file, name: `${id}/${file.name}` })),
  );
  await downloadFiles(values.mirror.replace(/\/$/, ''), files, values.out, console.error);
  console.log(`All ${files.length} files are in ${values.out}`);
}
