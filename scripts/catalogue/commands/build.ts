import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { buildCatalogue } from '../buildCatalogue';
import { countCatalogue, describeCounts } from '../counts';
import { writeCatalogueFolder } from '../folder';
import { readInputs } from '../readInputs';
import { readIdBook, writeIdBook } from '../records/idBookFile';
import { describeEntry, Report } from '../report';

const MOST_ROWS_SHOWN = 50;
const progress = (step: string) => console.error(`${step}…`);

function printReport(report: Report, file: string): void {
  if (report.entries.length === 0) return;
  // The operator can correct a spreadsheet's rows, so those are shown one by one.
  const ownRows = report.entries.filter(({ source }) => source === 'csv');
  const lines = [...report.summary(), ...ownRows.slice(0, MOST_ROWS_SHOWN).map(describeEntry)];
  console.log(`${lines.join('\n')}\nEvery row left out, mended or merged is listed in ${file}\n`);
}

export function run(args: string[]): void {
  const { values } = parseArgs({
    args,
    options: {
      sources: { type: 'string' },
      csv: { type: 'string', multiple: true },
      osm: { type: 'string', multiple: true },
      out: { type: 'string' },
      json: { type: 'boolean' },
    },
  });
  const { out } = values;
  if (!out) throw new Error('Name the folder to build into: build --out DIR');
  if (statSync(out, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`${out} is a file. --out takes a folder.`);
  }

  const report = new Report();
  const ids = readIdBook(out);
  const catalogue = buildCatalogue(readInputs(values, report, progress), { ids, report, progress });
  progress('Writing packs');
  writeCatalogueFolder(out, catalogue);
  writeIdBook(out, ids);
  const reportFile = join(out, 'report.txt');
  writeFileSync(reportFile, report.entries.map((entry) => `${describeEntry(entry)}\n`).join(''));

  const counts = countCatalogue(catalogue);
  if (values.json) return console.log(JSON.stringify({ ...counts, report: report.entries }));
  printReport(report, reportFile);
  console.log(`Built ${out}\n${describeCounts(counts)}`);
}
