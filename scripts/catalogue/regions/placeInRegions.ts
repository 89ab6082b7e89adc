import { groupBy, mapDefined } from '../collections';
import { countryCodeOf } from '../places/countries';
import { townKey } from '../places/gazetteer';
import { middleOf } from '../places/geometry';
import { stateCodeOf } from '../places/states';
import type { CleanRow, PlacedRow } from '../rows';
import { areaByOutline } from './areaByOutline';
import { areaByTown } from './areaByTown';
import { liesWithin, smallestAround, type RegionNode, type RegionTree } from './regionTree';

function regionNamed(tree: RegionTree, country: string, name?: string): RegionNode | undefined {
  if (!name) return undefined;
  const described = tree.find(country, name);
  if (described) return described;
  const stateCode = stateCodeOf(country, name);
  const isNoArea = stateCode || !townKey(name) || countryCodeOf(name) === country;
  return isNoArea ? tree.state(country, stateCode) : undefined;
}

/** Valpolicella Classico lies in Valpolicella. */
function regionItIsNamedAfter(tree: RegionTree, country: string, name: string) {
  const [, outer] = /^(.+?)[ -](Classico|Superiore|Villages|Colli)\b/.exec(name) ?? [];
  return outer ? tree.find(country, outer) : undefined;
}

/** A region that rows name and no list of regions knows is added where those rows are. */
function addNamedRegions(rows: CleanRow[], tree: RegionTree): void {
  const mentions = rows.flatMap((row) =>
    mapDefined([row, ...row.drinks], ({ region }) =>
      region && !regionNamed(tree, row.country, region) ? { row, name: region } : undefined,
    ),
  );
  for (const group of groupBy(mentions, ({ row, name }) => [
    row.country + townKey(name),
  ]).values()) {
    const [
      {
        name,
        row: { source, ref, country, updatedAt },
      },
    ] = group;
    const centre = middleOf(mapDefined(group, ({ row }) => row.position));
    const area = tree.newArea(country, name);
    area.parent =
      regionItIsNamedAfter(tree, country, name) ??
      smallestAround(group.map(({ row }) => tree.state(country, row.stateCode)));
    tree.describe(area, { source, ref, key: name, name, country, centre, updatedAt });
  }
}

/** Gives each row the smallest region that its data supports: an area, else its state or country. */
export function placeInRegions(rows: CleanRow[], tree: RegionTree): PlacedRow[] {
  const areas = tree.nodes.filter(({ level }) => level === 'area');
  const byOutline = areaByOutline(areas);
  const byTown = areaByTown(areas);
  addNamedRegions(rows, tree);

  function regionAround(row: CleanRow): RegionNode {
    const state = tree.state(row.country, row.stateCode);
    const [outlined, listed] = [byOutline(row, state), byTown(row)];
    if (outlined && listed) return liesWithin(outlined, listed) ? outlined : listed;
    return outlined ?? listed ?? state;
  }

  return rows.map((row) => {
    const drinks = row.drinks.map((drink) => ({
      ...drink,
      home: regionNamed(tree, row.country, drink.region),
    }));
    const stated =
      regionNamed(tree, row.country, row.region) ??
      smallestAround(mapDefined(drinks, ({ home }) => home));
    return { ...row, drinks, home: stated ?? regionAround(row) };
  });
}
