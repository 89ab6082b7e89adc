import L from 'leaflet';
import { nearestCopy, type LatLng } from '../../../domain/near_me/geo';
import type { TownLabel } from '../../../domain/near_me/townLabels';
import { offsetFrom, type Viewport } from '../../../domain/near_me/viewport';
import { fonts } from '../../theme';
import { mapColors } from '../../theme/map';

const MAX_LABELS = 18;
const FONT = `11px ${fonts.medium}`;
const LINE = 14;
const PIN = 32;
/** On the town, or clear of a pin that stands on it. */
const DROPS = [0, 12, -12, 24, -24, 32, -32];

const ruler = document.createElement('canvas').getContext('2d')!;

const boxAround = ({ x, y }: { x: number; y: number }, width: number, height: number) =>
  L.bounds([x - width / 2, y - height / 2], [x + width / 2, y + height / 2]);

function labelIcon(name: string, width: number, drop: number) {
  const html = Object.assign(document.createElement('div'), {
    textContent: name,
    ariaHidden: 'true',
  });
  Object.assign(html.style, {
    font: FONT,
    color: mapColors.label,
    textAlign: 'center',
    whiteSpace: 'nowrap',
    textShadow: `0 0 3px ${mapColors.labelHalo}`,
  });
  const iconAnchor = L.point(width / 2, LINE / 2 - drop);
  return L.divIcon({ html, className: '', iconSize: [width, LINE], iconAnchor });
}

/** Labels for as many of the towns as fit between the pins and each other. */
export function townMarkers(towns: TownLabel[], pins: LatLng[], view: Viewport): L.Marker[] {
  const screen = boxAround({ x: 0, y: 0 }, view.width, view.height);
  const taken = pins.map((pin) => boxAround(offsetFrom(view, pin), PIN, PIN));
  const labelled: L.Point[] = [];
  const markers: L.Marker[] = [];
  ruler.font = FONT;
  for (const town of towns) {
    const { x, y } = offsetFrom(view, town);
    // So close to a busier town, it is a suburb or another spelling.
    if (labelled.some((other) => other.distanceTo([x, y]) < PIN)) continue;
    labelled.push(L.point(x, y));
    const width = ruler.measureText(town.name).width + 6;
    const spot = DROPS.map((drop) => ({
      drop,
      box: boxAround({ x, y: y + drop }, width, LINE),
    })).find(({ box }) => screen.contains(box) && !taken.some((other) => other.overlaps(box)));
    if (!spot) continue;
    taken.push(spot.box);
    const marker = L.marker([town.lat, nearestCopy(town.lng, view.lng)], {
      icon: labelIcon(town.name, width, spot.drop),
      interactive: false,
      keyboard: false,
      pane: 'shadowPane',
    });
    if (markers.push(marker) === MAX_LABELS) break;
  }
  return markers;
}
