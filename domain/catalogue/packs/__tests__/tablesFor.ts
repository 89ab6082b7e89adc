import type { Catalogue } from '../../records';
import type { CatalogueTables } from '../../tables';
import { buildPacks } from '../buildPacks';
import { emptyCatalogue } from '../catalogues';
import { readerOf } from '../manifest';
import { openTables } from '../openTables';

/** Packs a catalogue in memory and opens it as a phone would. */
export function tablesFor(
  catalogue: Partial<Catalogue>,
  edits: Partial<Catalogue> = {},
): CatalogueTables {
  const files = buildPacks({ ...emptyCatalogue(), ...catalogue });
  return openTables(readerOf(files), { ...emptyCatalogue(), ...edits });
}
