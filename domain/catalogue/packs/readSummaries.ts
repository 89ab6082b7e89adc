import { CATEGORIES, PRODUCER_KINDS, type RecordType } from '../kinds';
import type { OwnedType, Summary } from '../tables';
import { perType } from './catalogues';
import { fromDigits, openRows, type ReadPack, type Row } from './rowTable';
import {
  bucketOf,
  idTable,
  NO_TOWN,
  readOrdinals,
  STYLE_TABLE,
  SUMMARY_DIRECTORY,
  summaryTable,
  UNPACKED,
  type SummaryDirectory,
} from './summaryLayout';

const categoriesIn = (cell = '') => cell.split('').map((index) => CATEGORIES[Number(index)]!);

function openSummaryTables(readPack: ReadPack) {
  const { rows, buckets, styles }: SummaryDirectory = JSON.parse(readPack(SUMMARY_DIRECTORY));
  return {
    rows: perType((type) => openRows(readPack, summaryTable(type), rows[type])),
    buckets: perType((type) => openRows(readPack, idTable(type), buckets[type])),
    styles: openRows(readPack, STYLE_TABLE, styles),
  };
}

/** The summaries exactly as packed. Nothing is read until it is asked for. */
export function readSummaries(readPack: ReadPack) {
  let opened: ReturnType<typeof openSummaryTables> | undefined;
  const tables = () => (opened ??= openSummaryTables(readPack));
  const count = (type: RecordType) => tables().rows[type].count;
  const rowAt = (type: RecordType, ordinal: number) => tables().rows[type].rowAt(ordinal);

  const regions = new Map<string, { id: string; country?: string }>();
  function regionIn(cell: string) {
    if (cell[0] === UNPACKED) return { id: cell.slice(1) };
    if (!regions.has(cell)) {
      const { 0: id = '', 3: country } = rowAt('region', fromDigits(cell));
      regions.set(cell, { id, country });
    }
    return regions.get(cell)!;
  }

  // Cells are picked by index: on Hermes, array destructuring runs the slow iterator protocol.
  function producerFrom(row: Row): Summary {
    const { 0: id = '', 1: name = '', 2: regionCell = '', 3: sort = '', 4: town } = row;
    const { 7: country, 8: retired } = row;
    const region = regionIn(regionCell);
    return {
      type: 'producer',
      id,
      name,
      country: country || region.country!,
      regionId: region.id,
      kind: PRODUCER_KINDS[Number(sort[0])],
      categories: categoriesIn(sort.slice(1)),
      town: town || undefined,
      retired: retired ? true : undefined,
    };
  }

  function ownedFrom(type: OwnedType, row: Row, country?: string, retired?: string): Summary {
    const { 0: id, 1: name, 2: regionCell, 3: producerCell = '' } = row;
    const producer =
      producerCell[0] === UNPACKED
        ? [producerCell.slice(1)]
        : rowAt('producer', fromDigits(producerCell));
    const { 0: producerId = '', 1: producerName, 2: producerRegion = '', 3: sort = '' } = producer;
    const region = regionIn(regionCell || producerRegion);
    const town = type === 'venue' && (row[4] || producer[4]);
    return {
      type,
      id: id || producerId,
      name: name || producerName!,
      country: country || region.country!,
      regionId: region.id,
      kind: PRODUCER_KINDS[Number(sort[0])],
      categories: categoriesIn(type === 'drink' ? row[4] : sort.slice(1)),
      town: town && town !== NO_TOWN ? town : undefined,
      producerId,
      producerName,
      style: type === 'drink' ? styleIn(row[5]) : undefined,
      retired: retired ? true : undefined,
    };
  }

  const styleIn = (cell?: string) =>
    cell ? tables().styles.rowAt(fromDigits(cell))[0] : undefined;

  function regionFrom(row: Row): Summary {
    const { 0: id = '', 1: name = '', 2: parent, 3: country = '', 4: category, 5: retired } = row;
    return {
      type: 'region',
      id,
      name,
      country,
      regionId: parent ? regionIn(parent).id : undefined,
      categories: categoriesIn(category),
      retired: retired ? true : undefined,
    };
  }

  function summaryAt(type: RecordType, ordinal: number): Summary {
    const row = rowAt(type, ordinal);
    if (type === 'producer') return producerFrom(row);
    if (type === 'drink') return ownedFrom(type, row, row[6], row[7]);
    if (type === 'venue') return ownedFrom(type, row, row[5], row[6]);
    return regionFrom(row);
  }

  function idAt(type: RecordType, ordinal: number) {
    const { 0: id, 3: producer = '' } = rowAt(type, ordinal);
    return id || rowAt('producer', fromDigits(producer))[0];
  }

  function ordinalOf(type: RecordType, id: string): number | undefined {
    const buckets = tables().buckets[type];
    const bucket = buckets.rowAt(bucketOf(id, buckets.count));
    const hasId = (ordinal: number) => idAt(type, ordinal) === id;
    const listed = readOrdinals(bucket[0]!, count(type)).find(hasId);
    if (listed !== undefined || type === 'producer' || type === 'region') return listed;
    const producer = ordinalOf('producer', id);
    return producer === undefined ? undefined : ownedOrdinals(type, producer).find(hasId);
  }

  function ownedOrdinals(type: OwnedType, producerOrdinal: number): number[] {
    const { 5: venues = '', 6: drinks = '' } = rowAt('producer', producerOrdinal);
    return readOrdinals(type === 'venue' ? venues : drinks, count(type));
  }

  return { count, summaryAt, ordinalOf, ownedOrdinals };
}
