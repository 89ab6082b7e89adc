import type { RecordType } from '../kinds';
import type { Catalogue, RecordOf } from '../records';
import type { PackFiles } from '../tables';
import { catalogueFrom, perType, recordsOf, type AnyRecord } from './catalogues';
import { readSummaries } from './readSummaries';
import {
  fromDigits,
  openRows,
  toDigits,
  writeRows,
  type ReadPack,
  type RowCounts,
} from './rowTable';
import { fieldsInSummary, summarise } from './summarise';

/*
 * Record packs hold the fields that summaries leave out, a column each, in the summaries' order.
 * A cell is empty (no value), `'` and a string, `#` and the index of a common cell, or JSON.
 */
const RECORD_DIRECTORY = 'records';
const TEXT = "'";
const COMMON = '#';
const MAX_COMMON_CELLS = 200;
const MAX_COMMON_LENGTH = 80;

interface Layout {
  rows: RowCounts;
  columns: string[];
  common: string[];
}

const recordTable = (type: RecordType) => `${RECORD_DIRECTORY}-${type}`;
export const isRecordPack = (name: string) => name.startsWith(`${RECORD_DIRECTORY}-`);

function cellOf(value: unknown): string {
  if (value === undefined) return '';
  return typeof value === 'string' ? TEXT + value : JSON.stringify(value);
}

function valueIn(cell: string, common: string[]): unknown {
  if (cell[0] === COMMON) return valueIn(common[fromDigits(cell.slice(1))]!, common);
  return cell[0] === TEXT ? cell.slice(1) : JSON.parse(cell);
}

function commonestCells(rows: string[][]): string[] {
  const uses = new Map<string, number>();
  for (const cell of rows.flat()) {
    if (cell.length > 3 && cell.length <= MAX_COMMON_LENGTH)
      uses.set(cell, (uses.get(cell) ?? 0) + 1);
  }
  return [...uses]
    .filter(([, count]) => count > 1)
    .sort((a, b) => b[1] - a[1])
    .slice(0, MAX_COMMON_CELLS)
    .map(([cell]) => cell);
}

function columnsOf(type: RecordType, records: AnyRecord[]): string[] {
  if (!records[0]) return [];
  const summarised = fieldsInSummary(summarise(type, records[0]));
  const fields = new Set<string>();
  for (const record of records) Object.keys(record).forEach((field) => fields.add(field));
  return [...fields].filter((field) => !(field in summarised)).sort();
}

export function writeRecords(ordered: Catalogue): PackFiles {
  const files: PackFiles = {};
  const layouts = perType((type): Layout => {
    const records = recordsOf(ordered, type);
    const columns = columnsOf(type, records);
    const rows = records.map((record: Record<string, unknown>) =>
      columns.map((column) => cellOf(record[column])),
    );
    const common = commonestCells(rows);
    const short = new Map(common.map((cell, index) => [cell, COMMON + toDigits(index)]));
    const shortened = rows.map((row) => row.map((cell) => short.get(cell) ?? cell));
    return { columns, common, rows: writeRows(files, recordTable(type), shortened) };
  });
  return { ...files, [RECORD_DIRECTORY]: JSON.stringify(layouts) };
}

/** Reads whole records as packed. `readPack` must also give the core packs. */
export function openRecords(readPack: ReadPack) {
  const layouts: Record<RecordType, Layout> = JSON.parse(readPack(RECORD_DIRECTORY));
  const tables = perType((type) => openRows(readPack, recordTable(type), layouts[type].rows));
  const { summaryAt, count, ordinalOf } = readSummaries(readPack);

  function recordAt<T extends RecordType>(type: T, ordinal: number): RecordOf[T] {
    const { columns, common } = layouts[type];
    const record = Object.fromEntries(
      Object.entries(fieldsInSummary(summaryAt(type, ordinal))).filter(
        ([, value]) => value !== undefined,
      ),
    );
    tables[type].rowAt(ordinal).forEach((cell, column) => {
      if (cell) record[columns[column]!] = valueIn(cell, common);
    });
    return record as RecordOf[T];
  }

  const packHolding = (type: RecordType, ordinal: number) => tables[type].packHolding(ordinal);

  return { count, ordinalOf, recordAt, packHolding };
}

/** Every record, in name order. For the server and scripts: a phone reads one at a time. */
export function unpackCatalogue(readPack: ReadPack): Catalogue {
  const { count, recordAt } = openRecords(readPack);
  return catalogueFrom((type) =>
    Array.from({ length: count(type) }, (_, ordinal) => recordAt(type, ordinal)),
  );
}
