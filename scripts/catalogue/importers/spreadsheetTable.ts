import { parse } from 'csv-parse/sync';
import { matchKey } from '../clean/text';
import { mapDefined } from '../collections';

const HEADINGS = {
  name: ['producer', 'producername'],
  kind: ['type'],
  country: ['countrycode'],
  region: [],
  town: ['city'],
  address: ['streetaddress'],
  lat: ['latitude'],
  lng: ['lon', 'long', 'longitude'],
  website: ['url', 'web'],
  phone: ['tel', 'telephone', 'phonenumber'],
  hours: ['openinghours'],
  aliases: ['alias'],
} satisfies Record<string, string[]>;

export type Column = keyof typeof HEADINGS;

const COLUMNS = Object.keys(HEADINGS) as Column[];
const REQUIRED: Column[] = ['name', 'kind', 'country'];
const DELIMITERS = [',', ';', '\t', '|'];
/** How far down the header may be, under titles and notes. */
const HEADER_WITHIN_LINES = 30;
const NO_VALUE = /^(-+|[–—]|#?n\/a|null|none|nan|\\N)$/i;

export interface SheetRow {
  line: number;
  cells: Record<Column, string>;
  /** More cells than headings, so some are under the wrong one. */
  overflows: boolean;
}

function placesOf(headings: string[]): Record<Column, number> {
  const keys = headings.map((heading) => matchKey(heading.replace(/\(.*\)/, '')));
  const placeOf = (column: Column) =>
    [column, ...HEADINGS[column]].map((key) => keys.indexOf(key)).find((at) => at >= 0) ?? -1;
  return Object.fromEntries(COLUMNS.map((c) => [c, placeOf(c)])) as Record<Column, number>;
}

const split = (text: string, delimiter: string): string[][] =>
  parse(text, {
    delimiter,
    record_delimiter: '\n',
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
  });

function findHeader(lines: string[]) {
  const [best] = lines
    .flatMap((line, index) =>
      DELIMITERS.map((delimiter) => {
        const places = placesOf(line.slice(0, 5000).split(delimiter));
        return { index, delimiter, missing: REQUIRED.filter((column) => places[column] < 0) };
      }),
    )
    .sort((a, b) => a.missing.length - b.missing.length);
  if (best?.missing.length === 0) return best;
  throw new Error(
    `it has no column ${(best?.missing ?? REQUIRED).join(', ')}. ` +
      `The header row needs ${REQUIRED.join(', ')}, and may add ${COLUMNS.slice(3).join(', ')}.`,
  );
}

/** Undoes the ways in which spreadsheets keep a cell as text: ="0123" and '+44. */
function readCell(cell = ''): string {
  const text = cell
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'(?=[\d+=@-])/, '');
  return NO_VALUE.test(text) ? '' : text;
}

/** Reads a table as people and their spreadsheets save one. */
export function readSheet(saved: string): { rows: SheetRow[]; unusedHeadings: string[] } {
  const text = saved.replace(/\r\n?/g, '\n');
  const top = text.split('\n', HEADER_WITHIN_LINES);
  const { index, delimiter } = findHeader(top);
  // Titles become blank lines, so that the parser's own errors give the file's line numbers.
  const titleLength = top.slice(0, index).reduce((sum, line) => sum + line.length + 1, 0);
  const table = split('\n'.repeat(index) + text.slice(titleLength), delimiter);
  const [headings = [], ...records] = table.slice(index);

  const places = placesOf(headings);
  const keys = headings.map(matchKey);
  const repeated = COLUMNS.find((column) => keys.indexOf(column) !== keys.lastIndexOf(column));
  if (repeated) throw new Error(`it has two columns called ${repeated}. Rename or remove one.`);

  const header = headings.join('');
  let nextLine = index + 2;
  const rows = mapDefined(records, (record) => {
    const line = nextLine;
    const whole = record.join('');
    nextLine += whole.split('\n').length;
    if (!whole.trim() || whole === header) return undefined;
    const cells = {} as SheetRow['cells'];
    for (const column of COLUMNS) cells[column] = readCell(record[places[column]]);
    return { line, cells, overflows: record.slice(headings.length).some((cell) => cell.trim()) };
  });
  const used = Object.values(places);
  return { rows, unusedHeadings: headings.filter((h, at) => h.trim() && !used.includes(at)) };
}
