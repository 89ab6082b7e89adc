import { readPoint } from '../catalogue/coordinates';

/** A bare comma comes last, as it may be a decimal mark. */
const SEPARATORS = [/;/, /,\s+/, /\s+(?=[EW+−-]?\d)/i, /,/];

export const writePosition = ({ lat, lng }: { lat: number; lng: number }) =>
  `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;

/** A latitude and a longitude on one line, as map apps copy them in any language. */
export function readTypedPosition(text: string) {
  const bare = text.trim().replace(/^\((.*)\)$/, '$1');
  const [lat, lng] =
    SEPARATORS.map((mark) => bare.split(mark)).find((parts) => parts.length === 2) ?? [];
  const point = lat && lng ? readPoint(lat, lng) : undefined;
  // "49,12" is half a position with a decimal comma, not a door at two whole degrees.
  return point && !(Number.isInteger(point.lat) && Number.isInteger(point.lng)) ? point : undefined;
}
