import { z } from 'zod';
import type { ProducerKind } from '../../../domain/catalogue/kinds';
import type { SourceId } from '../../../domain/catalogue/sources';
import { readingAliases } from '../clean/japanese';
import { joinParts, matchKey } from '../clean/text';
import { mapDefined } from '../collections';
import { readJson } from '../files';
import { boxAround, centreOf, pointsOf } from '../places/geometry';
import type { Report } from '../report';
import type { Point, ProducerRow } from '../rows';
import { kindByName } from './kindByName';
import { faultInName } from './mappedName';

type Tags = Partial<Record<string, string>>;

export interface OsmFeature {
  /** Such as `node/17`. */
  id?: string;
  ref: string;
  tags: Tags;
  position?: Point;
}

const collectionSchema = z.object({
  features: z.array(
    z.object({
      id: z.unknown().optional(),
      geometry: z.object({ coordinates: z.unknown().optional() }).nullish(),
      properties: z.custom<{ tags?: object }>((value) => typeof value === 'object').nullish(),
    }),
    'Expected a GeoJSON FeatureCollection. In Overpass Turbo, choose Export, then GeoJSON.',
  ),
});

function textFieldsOf(...objects: (object | null | undefined)[]): Tags {
  const tags: Tags = Object.create(null);
  for (const [tag, value] of objects.flatMap((object) => Object.entries(object ?? {}))) {
    if (typeof value === 'string' || typeof value === 'number') tags[tag] = String(value);
  }
  return tags;
}

/** Reads tags that are a feature's properties, or are nested in them under `tags`. */
export function readOsmFeatures(path: string): OsmFeature[] {
  return readJson(path, collectionSchema).features.map((feature, index) => {
    const tags = textFieldsOf(feature.properties, feature.properties?.tags);
    const id = [feature.id, tags['@id'], tags.id]
      .map(String)
      .find((candidate) => /^(node|way|relation)\/\d+$/.test(candidate));
    const points = pointsOf(feature.geometry?.coordinates);
    const position = points.length > 0 ? centreOf(boxAround(points)) : undefined;
    return { id, ref: id ?? `feature ${index + 1}`, tags, position };
  });
}

/** Stands in for a missing id. A tenth of a degree tells namesakes apart, yet lets a pin be moved. */
export const nameAndPlace = (name: string, position?: Point): string =>
  `${matchKey(name)}:${position?.lat.toFixed(1)},${position?.lng.toFixed(1)}`;

const KIND_OF_TRADE = new Map<string, ProducerKind>([
  ['winery', 'winery'],
  ['brewery', 'brewery'],
  ['distillery', 'distillery'],
  ['sake_brewery', 'sake_brewery'],
  ['sake', 'sake_brewery'],
  ['meadery', 'meadery'],
  ['mead', 'meadery'],
  ['cidery', 'cidery'],
  ['cider', 'cidery'],
]);
const KIND_OF_WORKS = new Map<string, ProducerKind>([
  ...KIND_OF_TRADE,
  ['wine', 'winery'],
  ['beer', 'brewery'],
  ['spirits', 'distillery'],
  ['whisky', 'distillery'],
]);
const ALIAS_TAG = /^((alt|official|short|int|loc)_name|name:[a-z]{2,3}([-_]\w+)?)$/;
const READING_TAG = /^name:ja[-_](Hira|Kana|kana)$/;

const valuesOf = (tag?: string) => tag?.split(';').map((value) => value.trim()) ?? [];
const firstKind = (kinds: Map<string, ProducerKind>, ...tags: (string | undefined)[]) =>
  mapDefined(tags.flatMap(valuesOf), (value) => kinds.get(value))[0];

function kindOf(tags: Tags, name: string): ProducerKind | undefined {
  const trade =
    firstKind(KIND_OF_TRADE, tags.craft, tags.industrial, tags.amenity, tags.tourism) ??
    (tags.man_made === 'works' ? firstKind(KIND_OF_WORKS, tags.product) : undefined) ??
    (tags.microbrewery === 'yes' ? 'brewery' : undefined);
  if (trade !== 'winery' && trade !== 'brewery') return trade;
  return firstKind(KIND_OF_TRADE, valuesOf(tags.product)[0]) ?? kindByName(name, trade);
}

function lifecycleFault(tags: Tags): string | undefined {
  const marked = (...stages: string[]) =>
    stages.some(
      (stage) =>
        tags[stage] === 'yes' ||
        (!tags.craft && (tags[`${stage}:craft`] || tags[`${stage}:industrial`])),
    );
  if (marked('disused', 'abandoned', 'demolished', 'ruins', 'was')) return 'closed';
  if (tags.end_date || /^(closed|off)$/.test(tags.opening_hours ?? '')) return 'closed';
  return marked('proposed', 'planned', 'construction') ? 'only planned' : undefined;
}

function aliasesOf(tags: Tags): string[] {
  return Object.entries(tags).flatMap(([tag, value = '']) => {
    if (READING_TAG.test(tag)) return readingAliases(value);
    return ALIAS_TAG.test(tag) ? valuesOf(value) : [];
  });
}

const STREET_TAKES_NUMBER_FIRST =
  /\b(road|rd|street|st|avenue|ave|lane|drive|highway|hwy|way|trail|boulevard|court|parkway|route|rue|chemin|place|impasse|allée|quai)\b/i;

function addressOf(tags: Tags): string | undefined {
  const street = tags['addr:street'] ?? tags['addr:place'];
  if (!street) return tags['addr:full'];
  const line = [street, tags['addr:housenumber']];
  if (STREET_TAKES_NUMBER_FIRST.test(street)) line.reverse();
  return joinParts([joinParts(line, ' '), tags['addr:city'], tags['addr:postcode']]);
}

/** Takes facts only: never e-mail addresses, `operator` (often a person) or descriptions. */
export function producerFromFeature(
  source: SourceId,
  { id, ref, tags, position }: OsmFeature,
  report: Report,
): ProducerRow | undefined {
  const origin = { source, ref, name: tags.name ?? tags['name:en'] ?? '' };
  const kind = kindOf(tags, origin.name);
  const website = tags.website ?? tags['contact:website'] ?? tags.url;
  const fault = lifecycleFault(tags) ?? (kind && faultInName(origin.name, website));
  if (fault || !kind) return report.leftOut(origin, fault ?? 'not a producer');
  if (!position) return report.leftOut(origin, 'no position');
  return {
    ...origin,
    key: `osm:${id ?? nameAndPlace(origin.name, position)}`,
    kind,
    position,
    aliases: aliasesOf(tags),
    town: tags['addr:city'],
    address: addressOf(tags),
    website,
    phone: tags.phone ?? tags['contact:phone'],
    hoursText: tags.opening_hours,
  };
}
