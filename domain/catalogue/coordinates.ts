const NUMBER = String.raw`(\d+(?:\.\d*)?(?:E[+-]?\d+)?|\.\d+)`;
const DEGREES = new RegExp(
  `^([NSEW+-]?)${NUMBER}(?:[°º](?:${NUMBER}['′’](?:${NUMBER}["″”])?)?)?([NSEW-]?)$`,
);

/** Reads 44.5, "44,5", "−44.5", "44.5° S" and 44°30'00"S. No coordinate has a thousands mark. */
function readDegrees(text: string, hemispheres: string): number | undefined {
  const plain = text
    .replace(/[！-～]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .toUpperCase()
    .replace(/\s/g, '')
    .replaceAll(',', '.')
    .replace(/[\u2010-\u2015−]/g, '-')
    .replace(/^\((.*)\)$/, '-$1');
  const [, before = '', degrees, minutes = 0, seconds = 0, after = ''] = DEGREES.exec(plain) ?? [];
  const side = before + after;
  if (!degrees || side.length > 1 || !`${hemispheres}+-`.includes(side)) return undefined;
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[SW-]/.test(side) ? -size : size;
}

export function readPoint(
  latText: string,
  lngText: string,
): { lat: number; lng: number } | undefined {
  const lat = readDegrees(latText, 'NS');
  const lng = readDegrees(lngText, 'EW');
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}
