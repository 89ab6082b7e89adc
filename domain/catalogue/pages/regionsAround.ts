import type { CatalogueTables, Summary } from '../tables';

/** From the nearest out to the country. A region among its own ancestors ends the path. */
export function regionsAround(tables: CatalogueTables, { regionId }: Summary): Summary[] {
  const path = new Map<string, Summary>();
  for (let id = regionId; id && !path.has(id); id = path.get(id)?.regionId) {
    const region = tables.summary('region', id);
    if (region) path.set(id, region);
  }
  return [...path.values()];
}
