import { createHash } from 'node:crypto';
import { buildPacks } from '../../../domain/catalogue/packs/buildPacks';
import { PACK_FORMAT, type Manifest } from '../../../domain/catalogue/packs/manifest';
import { isRecordPack } from '../../../domain/catalogue/packs/recordPacks';
import type { Catalogue } from '../../../domain/catalogue/records';
import { MAX_PACK_BYTES, type PackFiles } from '../../../domain/catalogue/tables';

/** One packing of the whole catalogue. */
export interface Edition {
  manifest: Manifest;
  files: PackFiles;
}

export const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');

export const editionId = ({ manifest }: Edition) => sha256(JSON.stringify(manifest));

export function buildEdition(catalogue: Catalogue): Edition {
  const files = buildPacks(catalogue);
  const packs = Object.entries(files).map(([name, text]) => {
    const bytes = Buffer.byteLength(text);
    if (bytes > MAX_PACK_BYTES) {
      throw new Error(`Pack ${name} has ${bytes} bytes; the limit is ${MAX_PACK_BYTES}`);
    }
    return { name, hash: sha256(text), bytes, core: !isRecordPack(name) };
  });
  return { manifest: { format: PACK_FORMAT, packs }, files };
}
