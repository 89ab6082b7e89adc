import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { readJson, replaceFile } from '../files';
import { IdBook } from './idBook';

const FILE = 'id-book.json';
const VERSION = 1;
const fileSchema = z.object({
  version: z.literal(VERSION),
  given: z.record(
    z.string(),
    z.array(z.tuple([z.string(), z.string()])).transform((pairs) => new Map(pairs)),
  ),
});

/** The ids of the earlier builds into `folder`. */
export function readIdBook(folder: string): IdBook {
  const path = join(folder, FILE);
  return new IdBook(existsSync(path) ? readJson(path, fileSchema).given : {});
}

export function writeIdBook(folder: string, book: IdBook): void {
  const given = Object.fromEntries(
    Object.entries(book.given).map(([type, ids]) => [type, [...ids]]),
  );
  replaceFile(join(folder, FILE), JSON.stringify({ version: VERSION, given }));
}
