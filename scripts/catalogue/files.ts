import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { parse, type Options } from 'csv-parse/sync';
import { z } from 'zod';

/** Runs `read`, and names the file in whatever goes wrong. */
export function inFile<T>(path: string, read: () => T): T {
  try {
    return read();
  } catch (error) {
    throw new Error(`Cannot read ${path}: ${explain(error)}`, { cause: error });
  }
}

function explain(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError({ issues: error.issues.slice(0, 5) });
  const { code, message } = error as NodeJS.ErrnoException;
  if (code === 'ENOENT') return 'there is no such file.';
  if (code === 'EISDIR') return 'it is a folder, not a file.';
  if (code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
    return 'it is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".';
  }
  return message;
}

export const readText = (path: string): string =>
  new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path));

export const readJson = <T>(path: string, schema: z.ZodType<T>): T =>
  inFile(path, () => schema.parse(JSON.parse(readText(path))));

/** A published table, whose header must hold `columns`. */
export function readTable<const C extends string>(
  path: string,
  columns: readonly C[],
  options: Pick<Options, 'delimiter' | 'relax_quotes'> = {},
): Record<C, string>[] {
  return inFile(path, () => {
    const [header = [], ...lines] = parse(readText(path), {
      skip_empty_lines: true,
      relax_column_count: true,
      ...options,
    });
    const missing = columns.filter((column) => !header.includes(column));
    if (missing.length > 0) throw new Error(`it has no column ${missing.join(', ')}.`);
    const places = columns.map((column) => [column, header.indexOf(column)] as const);
    return lines.map(
      (cells) =>
        Object.fromEntries(places.map(([column, at]) => [column, cells[at] ?? ''])) as Record<
          C,
          string
        >,
    );
  });
}

/** The file takes its name only once it is whole. */
export function replaceFile(path: string, content: string | Buffer): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(`${path}.part`, content);
  renameSync(`${path}.part`, path);
}
