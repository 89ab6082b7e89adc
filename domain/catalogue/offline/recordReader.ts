import type { RecordType } from '../kinds';
import { recordsOf } from '../packs/catalogues';
import { readerOf } from '../packs/manifest';
import { openRecords } from '../packs/recordPacks';
import { recordIdSchema, recordSchemas, type RecordOf } from '../records';
import type { HeldCatalogue } from './heldCatalogue';
import type { PackShelf } from './packShelf';
import type { CatalogueServer } from './ports';

/** A whole record from the nearest place that has it. Undefined: there is no such record. */
export async function findRecord<Type extends RecordType>(
  { held, shelf, server }: { held?: HeldCatalogue; shelf: PackShelf; server: CatalogueServer },
  type: Type,
  id: string,
): Promise<RecordOf[Type] | undefined> {
  if (!recordIdSchema.safeParse(id).success) return undefined;

  async function fromPack(obtain: (hash: string) => Promise<string | undefined>) {
    if (!held) return undefined;
    const files = { ...held.core.files };
    const { ordinalOf, packHolding, recordAt } = openRecords(readerOf(files));
    const ordinal = ordinalOf(type, id);
    if (ordinal === undefined) return undefined;
    const name = packHolding(type, ordinal);
    const text = await obtain(held.core.manifest.packs.find((pack) => pack.name === name)!.hash);
    if (text === undefined) return undefined;
    files[name] = text;
    return recordAt(type, ordinal);
  }

  async function fromDocument() {
    return recordSchemas[type].safeParse(await server.readRecord(type, id)).data as
      RecordOf[Type] | undefined;
  }

  const edited = held && recordsOf(held.edits, type).find((record) => record.id === id);
  // A publish writes its packs before its documents, so a document can be briefly missing.
  return edited ?? (await fromPack(shelf.read)) ?? (await fromDocument()) ?? fromPack(shelf.fetch);
}
