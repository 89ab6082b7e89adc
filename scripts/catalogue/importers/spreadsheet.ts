import { isKana } from 'wanakana';
import {
  CATEGORY_OF_KIND,
  PRODUCER_KINDS,
  type ProducerKind,
} from '../../../domain/catalogue/kinds';
import { readingAliases } from '../clean/japanese';
import { matchKey } from '../clean/text';
import { mapDefined, memoize } from '../collections';
import { inFile, readText } from '../files';
import { countryCodeOf } from '../places/countries';
import { townKey } from '../places/gazetteer';
import type { Report } from '../report';
import type { ProducerRow } from '../rows';
import { readPoint } from '../../../domain/catalogue/coordinates';
import { readSheet, type SheetRow } from './spreadsheetTable';

const source = 'csv';

const KIND_OF_WORD = new Map<string, ProducerKind>([
  ...PRODUCER_KINDS.flatMap((kind) =>
    [kind, kind.replace(/y$/, 'ies'), CATEGORY_OF_KIND[kind] ?? kind].map(
      (word) => [matchKey(word), kind] as const,
    ),
  ),
  ['vineyard', 'winery'],
  ['brewpub', 'brewery'],
  ['microbrewery', 'brewery'],
]);
const kindOf = memoize((text: string) => KIND_OF_WORD.get(matchKey(text)));

const withRomaji = (alias: string) => [
  alias,
  ...(isKana(alias.trim()) ? readingAliases(alias) : []),
];

function toProducer({ line, cells, overflows }: SheetRow, report: Report): ProducerRow | undefined {
  const origin = { source, ref: `line ${line}`, name: cells.name } as const;
  if (overflows) {
    return report.leftOut(
      origin,
      'more cells than columns (quote a cell that holds the separator)',
    );
  }
  if (!cells.name) return report.leftOut(origin, 'no name');
  const kind = kindOf(cells.kind);
  if (!kind) {
    return report.leftOut(origin, `unknown kind (use ${PRODUCER_KINDS.join(', ')})`, cells.kind);
  }
  if (!cells.country) return report.leftOut(origin, 'no country');

  const position = readPoint(cells.lat, cells.lng);
  if (!position && (cells.lat || cells.lng)) {
    report.mended(
      origin,
      'dropped a position that is not two numbers',
      `${cells.lat} ${cells.lng}`,
    );
  }
  // Whole degrees tell namesakes apart, yet let a position be corrected without a new id.
  const place =
    cells.town ||
    (position ? `${Math.trunc(position.lat)}x${Math.trunc(position.lng)}` : cells.region);
  return {
    ...origin,
    key: `csv:${countryCodeOf(cells.country)}:${matchKey(cells.name)}:${townKey(place)}`,
    kind,
    aliases: cells.aliases.split('|').flatMap(withRomaji),
    country: cells.country,
    state: position ? undefined : cells.region,
    region: cells.region,
    town: cells.town,
    address: cells.address,
    position,
    website: cells.website,
    phone: cells.phone,
    hoursText: cells.hours,
  };
}

/** An operator's own list of producers. */
export function importSpreadsheet(path: string, report: Report): ProducerRow[] {
  const { rows, unusedHeadings } = inFile(path, () => readSheet(readText(path)));
  for (const name of unusedHeadings)
    report.leftOut({ source, ref: 'column', name }, 'unknown column');
  return mapDefined(rows, (row) => toProducer(row, report));
}
