import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildCatalogue } from './seed';

const FOLDER = '.data/catalogue';
const FETCHED_SOURCES = '.data/sources';
const STAMP = path.join(FOLDER, 'inputs.sha256');
const OWN_INPUTS = ['content/catalogue', 'scripts/catalogue', 'domain/catalogue', 'domain/near_me'];

function fingerprint(folders: string[]): string {
  const hash = createHash('sha256');
  for (const folder of folders) {
    for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' }).sort()) {
      const file = path.resolve(folder, name);
      hash.update(`${file} ${statSync(file).mtimeMs}\n`);
    }
  }
  return hash.digest('hex');
}

/** Builds the development catalogue, unless nothing that it is made from has changed. */
export async function prepareDevCatalogue(): Promise<string> {
  const sources = process.env.CATALOGUE_SOURCES || [FETCHED_SOURCES].find(existsSync);
  if (sources && !existsSync(sources))
    throw new Error(`CATALOGUE_SOURCES names ${sources}, which does not exist.`);
  if (!sources)
    console.log('Using the starter catalogue. For all of it: npm run catalogue -- fetch');

  const inputs = fingerprint(sources ? [...OWN_INPUTS, sources] : OWN_INPUTS);
  if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== inputs) {
    await buildCatalogue(FOLDER, sources ? ['--sources', sources] : []);
    writeFileSync(STAMP, inputs);
  }
  return FOLDER;
}
