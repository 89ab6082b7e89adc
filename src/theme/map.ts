/** The ground of both maps: quiet, so that the pins carry the colour. */
export const mapColors = {
  land: '#262626',
  water: '#12181f',
  park: '#232b25',
  road: '#3a3a3a',
  highway: '#4d4d4d',
  border: '#555555',
  grid: 'rgba(255, 255, 255, 0.04)',
  label: '#aaaaaa',
  labelHalo: '#1a1a1a',
  ring: '#bb87d0',
  ringFill: 'rgba(142, 68, 173, 0.1)',
  /** The blue that phones use for "you are here". */
  user: '#4285f4',
  userHalo: 'rgba(66, 133, 244, 0.3)',
} as const;
