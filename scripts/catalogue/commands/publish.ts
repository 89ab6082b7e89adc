import { parseArgs } from 'node:util';
import { aimAt } from '../../stack/aimAt';
import { readEditionFolder } from '../folder';

export async function run(args: string[]): Promise<void> {
  const { values } = parseArgs({
    args,
    options: {
      from: { type: 'string' },
      project: { type: 'string' },
      'retire-missing': { type: 'boolean' },
      'packs-only': { type: 'boolean' },
    },
  });
  if (!values.from) throw new Error('Name the built catalogue: publish --from DIR');
  const edition = readEditionFolder(values.from);

  await aimAt(values.project);
  // The Admin SDK reads its target from the environment as it loads.
  const { publishEdition } = await import('../publish/publishEdition');
  const result = await publishEdition(edition, {
    now: Date.now(),
    retireMissing: values['retire-missing'],
    packsOnly: values['packs-only'],
    report: console.log,
  });
  if (!result) return console.log('This catalogue is already published.');

  const { packs, documents, editsKept, retired, spared } = result;
  console.log(
    `Wrote ${packs} packs and ${documents} records. Kept ${editsKept} edited; retired ${retired}.`,
  );
  if (spared > 0) {
    console.warn(
      `${spared} published records are missing from this build, too many to retire unasked, so ` +
        'they stay listed. If they should go, publish again with --retire-missing.',
    );
  }
}
