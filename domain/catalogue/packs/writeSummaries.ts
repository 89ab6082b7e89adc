import { append } from '../../collections';
import { CATEGORIES, PRODUCER_KINDS, type Category, type RecordType } from '../kinds';
import type { Catalogue, Drink, Producer, Venue } from '../records';
import type { PackFiles } from '../tables';
import { byId, perType, type AnyRecord } from './catalogues';
import { toDigits, writeRows, type Row } from './rowTable';
import {
  bucketOf,
  idTable,
  NO_TOWN,
  STYLE_TABLE,
  SUMMARY_DIRECTORY,
  summaryTable,
  UNPACKED,
  writeOrdinals,
  type SummaryDirectory,
} from './summaryLayout';

const IDS_PER_BUCKET = 4;

const unless = (inherited: string | undefined, value: string) => (value === inherited ? '' : value);
const retiredCell = (record: AnyRecord) => (record.retired ? '1' : '');
const categoryCell = (category?: Category) => (category ? `${CATEGORIES.indexOf(category)}` : '');

function referencesTo(keys: string[]) {
  const cells = new Map(keys.map((key, ordinal) => [key, toDigits(ordinal)]));
  return (key?: string) => (key === undefined ? '' : (cells.get(key) ?? UNPACKED + key));
}

function listsByProducer(records: (Drink | Venue)[]) {
  const lists = new Map<string, number[]>();
  records.forEach(({ producerId }, ordinal) => append(lists, producerId, ordinal));
  return (producerId: string) => writeOrdinals(lists.get(producerId) ?? [], records.length);
}

function bucketRows(summaries: Row[]): Row[] {
  const ids = summaries.map(([id]) => id);
  const length = Math.floor(ids.filter(Boolean).length / IDS_PER_BUCKET) + 1;
  const buckets = Array.from({ length }, (): number[] => []);
  ids.forEach((id, ordinal) => id && buckets[bucketOf(id, length)]!.push(ordinal));
  return buckets.map((ordinals) => [writeOrdinals(ordinals, ids.length)]);
}

function summaryRows(ordered: Catalogue, styles: string[]): Record<RecordType, Row[]> {
  const producers = byId(ordered.producers);
  const regions = byId(ordered.regions);
  const regionCell = referencesTo(ordered.regions.map(({ id }) => id));
  const producerCell = referencesTo(ordered.producers.map(({ id }) => id));
  const styleCell = referencesTo(styles);
  const venuesCell = listsByProducer(ordered.venues);
  const drinksCell = listsByProducer(ordered.drinks);

  const lastCells = (record: Producer | Drink | Venue) => [
    unless(regions.get(record.regionId)?.country, record.country),
    retiredCell(record),
  ];
  const ownedRow = (record: Drink | Venue, ...cells: string[]) => {
    const producer = producers.get(record.producerId);
    return [
      unless(producer?.id, record.id),
      unless(producer?.name, record.name),
      unless(regionCell(producer?.regionId), regionCell(record.regionId)),
      producerCell(record.producerId),
      ...cells,
      ...lastCells(record),
    ];
  };

  return {
    producer: ordered.producers.map((producer) => [
      producer.id,
      producer.name,
      regionCell(producer.regionId),
      PRODUCER_KINDS.indexOf(producer.kind) + producer.categories.map(categoryCell).join(''),
      producer.town ?? '',
      venuesCell(producer.id),
      drinksCell(producer.id),
      ...lastCells(producer),
    ]),
    drink: ordered.drinks.map((drink) =>
      ownedRow(drink, categoryCell(drink.category), styleCell(drink.style)),
    ),
    venue: ordered.venues.map((venue) =>
      ownedRow(
        venue,
        unless(producers.get(venue.producerId)?.town ?? NO_TOWN, venue.town ?? NO_TOWN),
      ),
    ),
    region: ordered.regions.map((region) => [
      region.id,
      region.name,
      regionCell(region.parentId),
      region.country,
      categoryCell(region.category),
      retiredCell(region),
    ]),
  };
}

/** What every phone knows of every record, and how to find one by its id. */
export function writeSummaries(ordered: Catalogue): PackFiles {
  const files: PackFiles = {};
  const styles = [...new Set(ordered.drinks.flatMap(({ style }) => style ?? []))];
  const rows = summaryRows(ordered, styles);
  const directory: SummaryDirectory = {
    rows: perType((type) => writeRows(files, summaryTable(type), rows[type])),
    buckets: perType((type) => writeRows(files, idTable(type), bucketRows(rows[type]))),
    styles: writeRows(
      files,
      STYLE_TABLE,
      styles.map((style) => [style]),
    ),
  };
  return { ...files, [SUMMARY_DIRECTORY]: JSON.stringify(directory) };
}
