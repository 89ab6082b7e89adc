import { CATEGORY_OF_KIND } from '../../../domain/catalogue/kinds';
import { groupBy, mapDefined } from '../collections';
import { countyOf, nearestTowns, townKey } from '../places/gazetteer';
import { boxAround, inBox, inOutline, pointsOf, sizeOf, wellInsideBox } from '../places/geometry';
import type { CleanRow, RegionRow } from '../rows';
import { lineOf, type RegionNode } from './regionTree';

const OWN_COUNTY_KM = 30;
const POINTS_OF_A_BOX = 5;

function toShape(area: RegionNode, { name, outline, counties = [], within = [] }: RegionRow) {
  if (!outline) return undefined;
  const points = pointsOf(outline);
  return {
    area,
    outline,
    name: townKey(name),
    box: boxAround(points),
    onlyABox: points.length <= POINTS_OF_A_BOX,
    counties: counties.map((county) => townKey(`${county} County`)),
    within: within.map(townKey),
  };
}

type Shape = NonNullable<ReturnType<typeof toShape>>;

const areNested = (a: Shape, b: Shape) =>
  a === b || a.within.includes(b.name) || b.within.includes(a.name);

/**
 * Gives a search for the smallest area around a row's position. A mere bounding box counts only
 * away from its corners, in one of the area's counties, and where no neighbour's box overlaps it.
 */
export function areaByOutline(areas: RegionNode[]) {
  const shapesOf = groupBy(
    areas
      .flatMap((area) => mapDefined(area.rows, (row) => toShape(area, row)))
      .sort((a, b) => sizeOf(a.box) - sizeOf(b.box)),
    ({ area }) => [`${area.country} ${area.category}`],
  );

  return ({ country, kind, position }: CleanRow, state: RegionNode): RegionNode | undefined => {
    const shapes = shapesOf.get(`${country} ${CATEGORY_OF_KIND[kind]}`);
    if (!position || !shapes) return undefined;
    const [town] = nearestTowns(country, position, 1, OWN_COUNTY_KM);
    const county = townKey((town && countyOf(town)) ?? '');
    const around = shapes.filter(
      ({ box, outline, onlyABox, counties }) =>
        inBox(position, box) &&
        (onlyABox ? counties.includes(county) : inOutline(position, outline)),
    );
    const isSure = (shape: Shape) =>
      !shape.onlyABox ||
      (wellInsideBox(position, shape.box) && around.every((other) => areNested(shape, other)));
    // An area that crosses a state line hangs under one state, which must not gain the other's rows.
    const inOwnState = ({ area }: Shape) =>
      lineOf(area).every((outer) => outer.level !== 'state' || outer === state);
    return around.find((shape) => isSure(shape) && inOwnState(shape))?.area;
  };
}
