import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '../../domain/time';
import { importOsmExport } from './importers/osmExport';
import { importSpreadsheet } from './importers/spreadsheet';
import { importStarter } from './importers/starter';
import { PINNED_SOURCES } from './pinnedSources';
import type { Report } from './report';
import type { Imported, Progress } from './rows';
import { STARTER_FOLDER } from './starter/readStarter';

export interface Inputs {
  sources?: string;
  osm?: string[];
  csv?: string[];
}

export function readSources(folder: string, report: Report, progress: Progress): Imported[] {
  const isThere = (id: string) => existsSync(join(folder, id));
  if (!PINNED_SOURCES.some(({ id }) => isThere(id))) {
    throw new Error(
      `${folder} holds no sources. Download them with: npm run catalogue -- fetch --out ${folder}`,
    );
  }
  return PINNED_SOURCES.map(({ id, read }) => {
    progress(`Reading ${id}`);
    if (isThere(id)) return read(join(folder, id), report);
    report.leftOut({ source: id, ref: 'folder', name: join(folder, id) }, 'its folder is missing');
    return {};
  });
}

/** The starter catalogue and every input named, as rows. */
export function readInputs(
  { sources, osm = [], csv = [] }: Inputs,
  report: Report,
  progress: Progress,
): Imported[] {
  const ownFile = (read: typeof importSpreadsheet) => (path: string) => {
    progress(`Reading ${path}`);
    const rows = read(path, report);
    const updatedAt = Math.floor(statSync(path).mtimeMs / DAY) * DAY;
    return { producers: rows.map((row) => ({ ...row, updatedAt })) };
  };
  // The operator's own files come first, so that a mistake in one stops the build at once.
  return [
    ...csv.map(ownFile(importSpreadsheet)),
    ...osm.map(ownFile(importOsmExport)),
    ...(sources === undefined ? [] : readSources(sources, report, progress)),
    importStarter(STARTER_FOLDER, report),
  ];
}
