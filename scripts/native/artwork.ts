// The app's icons as SVG fragments, on a square of 1024 units centred on the origin. Backgrounds
// run past its edges, since Android's launcher moves and crops them.

const WINE_BOWL =
  'M-92-270H92C112-210 128-150 128-92C128-4 70 52 0 52S-128-4-128-92C-128-150-112-210-92-270Z';
const WINE_STEM =
  'M-34 44Q-13 60-13 100V206Q-13 236-44 242L-84 250A12 12 0 0 0-82 274H82A12 12 0 0 0 84 250L44 242Q13 236 13 206V100Q13 60 34 44Z';
const BEER_GLASS =
  'M-108-200H108C130-90 106-20 90 60C78 120 76 180 80 238Q81 263 56 263H-56Q-81 263-80 238C-76 180-78 120-90 60C-106-20-130-90-108-200Z';
const FOAM =
  'M-118-140V-178A48 48 0 0 1-78-256A62 62 0 0 1 22-274A50 50 0 0 1 88-252A46 46 0 0 1 118-178V-106C60-100 40-128-10-126S-80-146-118-140Z';
const OUTLINE = 'fill="none" stroke="#fff" stroke-width="22" stroke-linejoin="round"';

const circles = (spots: number[][]) =>
  spots.map(([x, y, radius]) => `<circle cx="${x}" cy="${y}" r="${radius}"/>`).join('');

/** A wine glass and a beer glass, raised in a toast. */
function toast(fills: { wine: string; beer: string }): string {
  return `
    <clipPath id="bowl"><path d="${WINE_BOWL}"/></clipPath>
    <g transform="translate(-166 62) rotate(10)">
      <path d="M-150-128C-70-170 20-120 150-186V80H-150Z" ${fills.wine} clip-path="url(#bowl)"/>
      <path d="${WINE_BOWL}" ${OUTLINE}/>
      <path d="${WINE_STEM}" fill="#fff"/>
      <path d="M-84-86Q-82-30-44-4" ${OUTLINE} style="stroke-width:15" stroke-linecap="round" opacity=".55"/>
    </g>
    <g transform="translate(178 62) rotate(-10)">
      <path d="${BEER_GLASS}" ${fills.beer}/>
      <path d="${BEER_GLASS}" ${OUTLINE}/>
      <path d="${FOAM}" fill="#fff"/>
      <path d="M-76 228H76V260H-76Z" fill="#fff"/>
      <g fill="#fff" opacity=".6">${circles([
        [34, -46, 15],
        [-26, 16, 12],
        [18, 90, 10],
      ])}</g>
    </g>
    <path d="M-8-278V-342M-72-268L-106-316M54-280L86-326" ${OUTLINE} stroke-linecap="round"/>`;
}

function ground(light: string, middle: string, dark: string): string {
  return `
    <radialGradient id="ground" gradientUnits="userSpaceOnUse" cx="-120" cy="-420" r="1120">
      <stop stop-color="${light}"/><stop offset=".5" stop-color="${middle}"/><stop offset="1" stop-color="${dark}"/>
    </radialGradient>
    <rect x="-800" y="-800" width="1600" height="1600" fill="url(#ground)"/>`;
}

function snowflake(x: number, y: number, scale: number): string {
  const arms = [0, 60, 120, 180, 240, 300].map(
    (angle) => `<path d="M0 0V-60M-15-48L0-34L15-48" transform="rotate(${angle})"/>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${scale})" fill="none" stroke="#d6ecff" stroke-width="8" stroke-linecap="round">${arms.join('')}</g>`;
}

export const MARK = `
  <linearGradient id="wine" x2="0" y2="1"><stop stop-color="#f4566b"/><stop offset="1" stop-color="#b3173f"/></linearGradient>
  <linearGradient id="beer" x2="0" y2="1"><stop stop-color="#ffd25e"/><stop offset="1" stop-color="#ee8f1c"/></linearGradient>
  ${toast({ wine: 'fill="url(#wine)"', beer: 'fill="url(#beer)"' })}`;

const TINT = 'fill="#fff" fill-opacity=".5"';
/** For themed launchers and the status bar, which keep only a picture's opacity. */
export const ONE_COLOUR_MARK = toast({ wine: TINT, beer: TINT });

export const BACKGROUNDS = {
  classic: ground('#a653cc', '#5c2480', '#1a1a1a'),
  seasonal: `
    ${ground('#3f8fd6', '#1f3f86', '#141a36')}
    ${snowflake(-352, -330, 1.2)}${snowflake(340, -350, 0.9)}${snowflake(404, 130, 0.7)}${snowflake(-400, 170, 0.6)}
    <g fill="#d6ecff">${circles([
      [-190, -420, 10],
      [170, -430, 12],
      [-430, -110, 11],
      [430, -140, 10],
      [0, 210, 10],
    ])}</g>
    <path d="M-800 440C-420 340-220 400 20 412S460 340 800 420V800H-800Z" fill="#d6ecff"/>`,
};
