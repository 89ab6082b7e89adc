import type { RecordType } from '../kinds';
import type { Drink, Producer, Region, Venue } from '../records';
import type { Summary } from '../tables';
import type { AnyRecord } from './catalogues';

type Owner = Pick<Summary, 'name' | 'kind' | 'categories'>;

/** Gives a drink's or venue's summary what it takes from its producer. */
export function withProducer(summary: Summary, producer: Owner | undefined): Summary {
  if (!producer) return summary;
  const { categories } = summary.type === 'venue' ? producer : summary;
  return { ...summary, producerName: producer.name, kind: producer.kind, categories };
}

/** The part of a summary that the record alone decides. */
export function summarise(type: RecordType, record: AnyRecord): Summary {
  const { id, name, country } = record;
  const common = { type, id, name, country, retired: record.retired || undefined };
  switch (type) {
    case 'producer': {
      const { regionId, kind, categories, town } = record as Producer;
      return { ...common, regionId, kind, categories, town };
    }
    case 'drink': {
      const { regionId, producerId, category, style } = record as Drink;
      return { ...common, regionId, producerId, categories: [category], style };
    }
    case 'venue': {
      const { regionId, producerId, town } = record as Venue;
      return { ...common, regionId, producerId, categories: [], town };
    }
    case 'region': {
      const { parentId, category } = record as Region;
      return { ...common, regionId: parentId, categories: category ? [category] : [] };
    }
  }
}

/** The reverse: the fields of a record that its summary holds. Absent ones are undefined. */
export function fieldsInSummary(summary: Summary): Record<string, unknown> {
  const { id, name, country, regionId, producerId, kind, categories, town, style } = summary;
  const own = {
    producer: { regionId, kind, categories, town },
    drink: { regionId, producerId, category: categories[0], style },
    venue: { regionId, producerId, town },
    region: { parentId: regionId, category: categories[0] },
  };
  return { id, name, country, ...own[summary.type] };
}
