import { cleanLabels } from '../clean/cleanRow';
import { groupBy, mapDefined } from '../collections';
import { findTown, townKey } from '../places/gazetteer';
import { stateCodeOf } from '../places/states';
import type { Report } from '../report';
import type { RegionRow } from '../rows';
import { isFromStarter, liesWithin, RegionTree, type RegionNode } from './regionTree';

/** Lists of municipalities differ in spelling and age, so nearly all counts as all. */
const NEARLY_ALL = 0.9;

function nodeFor(row: RegionRow, tree: RegionTree): RegionNode {
  const { country, source } = row;
  const names = [row.name, ...(row.aliases ?? [])];
  // An appellation that bears a state's name, such as Sicilia, is that state.
  const asState = row.wholeState ? [row.state] : source === 'eu-wine-pdo' ? names : [];
  const [stateCode] = mapDefined(asState, (name) => stateCodeOf(country, name));
  const known = mapDefined(names, (name) => tree.find(country, name)).find(
    (node) => node.names[0] === row.name || node.rows.every((other) => other.source !== source),
  );
  if (known && !row.wholeState) return known;
  return stateCode ? tree.state(country, stateCode) : tree.newArea(country, row.name);
}

const townsOf = ({ rows }: RegionNode) => rows.flatMap(({ towns = [] }) => towns);

function stateAround(node: RegionNode): string | undefined {
  const towns = mapDefined(townsOf(node), (name) => findTown(node.country, name));
  const states = groupBy(towns, ({ stateCode }) => [stateCode]);
  return [...states].find(([, { length }]) => length >= towns.length * NEARLY_ALL)?.[0];
}

function linkParents(tree: RegionTree): void {
  const areas = tree.nodes.filter(({ level }) => level === 'area');
  const wellKnown = areas
    .filter(isFromStarter)
    .map((node) => ({ node, towns: new Set(townsOf(node).map(townKey)) }))
    .sort((a, b) => a.towns.size - b.towns.size);

  function holdingItsTowns(inner: RegionNode): RegionNode | undefined {
    const own = townsOf(inner).map(townKey);
    if (own.length === 0) return undefined;
    return wellKnown.find(
      ({ node, towns }) =>
        node.country === inner.country &&
        own.filter((town) => towns.has(town)).length >= own.length * NEARLY_ALL,
    )?.node;
  }

  for (const area of areas) {
    const stated = mapDefined(area.rows[0]?.parents ?? [], (name) =>
      tree.find(area.country, name),
    ).find((parent) => !liesWithin(parent, area));
    if (stated) area.parent = stated;
    else if (area.rows[0]?.state)
      area.parent = tree.state(area.country, stateCodeOf(area.country, area.rows[0].state));
    else if (!isFromStarter(area)) {
      area.parent = holdingItsTowns(area) ?? tree.state(area.country, stateAround(area));
    }
  }
}

/** Takes the rows with the starter's first. Those of one name in one country become one region. */
export function buildRegionTree(rows: RegionRow[], report: Report): RegionTree {
  const tree = new RegionTree();
  for (const raw of rows) {
    const [name, ...aliases] = cleanLabels([raw.name, ...(raw.aliases ?? [])]);
    if (!name) {
      report.leftOut(raw, 'no name');
      continue;
    }
    const row = { ...raw, name, aliases };
    const node = nodeFor(row, tree);
    if (node.rows.length > 0) report.merged(row, 'same region as another row', node.names[0]);
    tree.describe(node, row);
  }
  linkParents(tree);
  return tree;
}
