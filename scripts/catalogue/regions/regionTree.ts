import anyAscii from 'any-ascii';
import type { Category } from '../../../domain/catalogue/kinds';
import type { Region } from '../../../domain/catalogue/records';
import type { SourceId } from '../../../domain/catalogue/sources';
import { cleanGrapes, dateOfSource } from '../clean/cleanRow';
import { matchWords, otherNames } from '../clean/text';
import { unique, withoutUndefined } from '../collections';
import { countryNames } from '../places/countries';
import { townKey, townsIn, townsInState } from '../places/gazetteer';
import { middleOf, rounded } from '../places/geometry';
import { stateNamesOf } from '../places/states';
import type { Point, RegionRow } from '../rows';

export interface RegionNode {
  id: string;
  level: Region['level'];
  country: string;
  /** The first is the one shown. */
  names: string[];
  parent?: RegionNode;
  centre?: Point;
  category?: Category;
  /** What the sources say of it. A state or country known only from the gazetteer has none. */
  rows: RegionRow[];
}

/** The region, then each that it lies in, up to its country. */
export const lineOf = (node: RegionNode): RegionNode[] =>
  node.parent ? [node, ...lineOf(node.parent)] : [node];

export const liesWithin = (node: RegionNode, outer: RegionNode): boolean =>
  lineOf(node).includes(outer);

export const smallestAround = ([first, ...others]: RegionNode[]): RegionNode | undefined =>
  first && lineOf(first).find((outer) => others.every((other) => liesWithin(other, outer)));

export const isFromStarter = ({ rows }: RegionNode): boolean => rows[0]?.source === 'starter';

function toRecord({
  id,
  level,
  country,
  names,
  parent,
  centre,
  category,
  rows,
}: RegionNode): Region {
  const source: SourceId[] = rows.length > 0 ? unique(rows.map((row) => row.source)) : ['geonames'];
  const grapes = rows.find((row) => row.grapes?.length)?.grapes;
  return withoutUndefined({
    id,
    name: names[0]!,
    aliases: otherNames(names[0]!, names),
    country,
    level,
    parentId: parent?.id,
    centre: centre && rounded(centre),
    category,
    description: rows[0]?.description,
    featured: rows[0]?.featured,
    grapes: grapes && cleanGrapes(grapes),
    source,
    updatedAt: Math.max(...source.map(dateOfSource), rows[0]?.updatedAt ?? 0),
  });
}

/** Countries, their states and the areas in either. Countries and states appear when asked for. */
export class RegionTree {
  private readonly byId = new Map<string, RegionNode>();
  private readonly byName = new Map<string, RegionNode>();
  private readonly byStateCode = new Map<string, RegionNode>();

  get nodes(): RegionNode[] {
    return [...this.byId.values()];
  }

  country(country: string): RegionNode {
    const id = country.toLowerCase();
    if (!this.byId.has(id)) {
      const centre = middleOf(townsIn(country));
      this.byId.set(id, {
        id,
        level: 'country',
        country,
        names: countryNames(country),
        centre,
        rows: [],
      });
    }
    return this.byId.get(id)!;
  }

  /** The country, if the state is not known. */
  state(country: string, stateCode = ''): RegionNode {
    const names = stateNamesOf(stateCode);
    if (names.length === 0) return this.country(country);
    if (!this.byStateCode.has(stateCode)) {
      const node = this.add(stateCode.toLowerCase().replace('.', '-'), 'state', country);
      node.names = names;
      node.centre = middleOf(townsInState(country, stateCode));
      this.byStateCode.set(stateCode, node);
    }
    return this.byStateCode.get(stateCode)!;
  }

  newArea(country: string, name: string): RegionNode {
    const slug = [country.toLowerCase(), ...matchWords(anyAscii(name))].join('-').slice(0, 58);
    return this.add(slug, 'area', country);
  }

  /** Adds what `row` says of a region, and makes it findable by the row's key and names. */
  describe(node: RegionNode, row: RegionRow): void {
    const names = [row.name, ...(row.aliases ?? [])];
    const leads = row.source === 'starter';
    node.names = leads ? [...names, ...node.names] : [...node.names, ...names];
    node.centre = leads ? (row.centre ?? node.centre) : (node.centre ?? row.centre);
    node.category ??= row.category;
    node.rows.push(row);
    for (const name of [row.key, ...names]) {
      if (!this.find(row.country, name)) this.byName.set(row.country + townKey(name), node);
    }
  }

  find(country: string, nameOrKey: string): RegionNode | undefined {
    return this.byName.get(country + townKey(nameOrKey));
  }

  /** Those that a source describes or a record uses, with all that they lie in. */
  toRecords(idsInUse: Set<string>): Region[] {
    const wanted = this.nodes.filter(({ id, rows }) => rows.length > 0 || idsInUse.has(id));
    return unique(wanted.flatMap(lineOf)).map(toRecord);
  }

  private add(slug: string, level: Region['level'], country: string): RegionNode {
    let id = slug;
    for (let count = 2; this.byId.has(id); count++) id = `${slug}-${count}`;
    const node = { id, level, country, names: [], rows: [], parent: this.country(country) };
    this.byId.set(id, node);
    return node;
  }
}
