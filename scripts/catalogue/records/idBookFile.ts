import { existsSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { readJson } from '../files';
import { IdBook } from './idBook';

const FILE = 'ids.json';
const VERSION = 1;
const fileSchema = z.object({
  version: z.literal(VERSION),
  given: z.array(z.tuple([z.string(), z.string()])),
});

/** The ids of the earlier builds into `folder`. */
export function readIdBook(folder: string): IdBook {
  const path = join(folder, FILE);
  return new IdBook(new Map(existsSync(path) ? readJson(path, fileSchema).given : []));
}

export function writeIdBook(folder: string, { given }: IdBook): void {
  const path = join(folder, FILE);
  writeFileSync(`${path}.part`, JSON.stringify({ version: VERSION, given: [...given] }));
  renameSync(`${path}.part`, path);
}
