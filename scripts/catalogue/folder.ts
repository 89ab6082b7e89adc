import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import {
  parseManifest,
  readerOf,
  type Manifest,
  type PackEntry,
} from '../../domain/catalogue/packs/manifest';
import { openTables } from '../../domain/catalogue/packs/openTables';
import { unpackCatalogue } from '../../domain/catalogue/packs/recordPacks';
import type { Catalogue } from '../../domain/catalogue/records';
import type { CatalogueTables } from '../../domain/catalogue/tables';
import { buildEdition, sha256, type Edition } from '../../functions/src/catalogue/edition';
import { replaceFile } from './files';

const MANIFEST_FILE = 'manifest.json';
const PACK_FILE = /\.[0-9a-f]{12}\.pack\.json$/;

const fileOf = ({ name, hash }: PackEntry) => `${name}.${hash.slice(0, 12)}.pack.json`;
const unusable = (dir: string, fault: string) =>
  new Error(`${dir} ${fault}. Build one with: npm run catalogue -- build --out ${dir}`);

/** The manifest is replaced last, so a build that is cut off leaves the previous one whole. */
export function writeCatalogueFolder(dir: string, catalogue: Catalogue): Manifest {
  const { manifest, files } = buildEdition(catalogue);
  for (const pack of manifest.packs) replaceFile(join(dir, fileOf(pack)), files[pack.name]!);
  replaceFile(join(dir, MANIFEST_FILE), JSON.stringify(manifest, null, 2));

  const current = new Set(manifest.packs.map(fileOf));
  for (const file of readdirSync(dir)) {
    if (PACK_FILE.test(file) && !current.has(file)) rmSync(join(dir, file));
  }
  return manifest;
}

function readManifest(dir: string): Manifest {
  const path = join(dir, MANIFEST_FILE);
  if (!existsSync(path)) throw unusable(dir, 'holds no catalogue');
  const text = readFileSync(path, 'utf8');
  try {
    return parseManifest(text);
  } catch {
    throw unusable(dir, 'holds a catalogue that is damaged or of another version');
  }
}

/** Every pack, each checked against its hash. */
export function readEditionFolder(dir: string): Edition {
  const manifest = readManifest(dir);
  const entries = manifest.packs.map((pack) => {
    const path = join(dir, fileOf(pack));
    const text = existsSync(path) ? readFileSync(path, 'utf8') : '';
    if (sha256(text) !== pack.hash) {
      throw unusable(dir, `holds a catalogue whose ${fileOf(pack)} is missing or damaged`);
    }
    return [pack.name, text] as const;
  });
  return { manifest, files: Object.fromEntries(entries) };
}

export const readCatalogueFolder = (dir: string): Catalogue =>
  unpackCatalogue(readerOf(readEditionFolder(dir).files));

export const openCatalogueFolder = (dir: string): CatalogueTables =>
  openTables(readerOf(readEditionFolder(dir).files));
