import type { Hue } from '../../../../domain/catalogue/hue';
import { categoryColors, colors, hueColors } from '../../../theme';

export type Tint = keyof typeof categoryColors;

function mix(from: string, to: string, share: number): string {
  const channel = (color: string, at: number) => parseInt(color.slice(at, at + 2), 16);
  const channels = [1, 3, 5].map((at) =>
    Math.round(channel(from, at) * (1 - share) + channel(to, at) * share),
  );
  return `rgb(${channels.join()})`;
}

/** Every picture is drawn in shades of its category's colour, or of the app's own. */
export function paletteOf(tint: Tint, hue?: Hue) {
  const main = tint === 'other' ? colors.accent : categoryColors[tint];
  const dusk = (share: number) => mix(main, colors.band, share);
  const liquid = hue ? hueColors[hue] : main;
  return {
    liquid,
    bottled: mix(liquid, colors.band, 0.3),
    light: mix(main, colors.white, 0.8),
    soft: mix(main, colors.white, 0.4),
    main,
    shade: dusk(0.3),
    deep: dusk(0.52),
    glow: dusk(0.68),
    sky: dusk(0.78),
    dark: dusk(0.89),
  };
}

/** A filled path or, with a width, a stroked one. */
export type Shape = [tone: keyof ReturnType<typeof paletteOf>, path: string, strokeWidth?: number];

export const box = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

export const disc = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0z`;

/** A doorway standing on `floor`. */
export const arch = (x: number, floor: number, r: number, height: number) =>
  `M${x - r} ${floor}v${r - height}a${r} ${r} 0 0 1 ${2 * r} 0v${height - r}z`;

export const hexagon = (x: number, y: number) => `M${x} ${y - 9}l8 4.5v9l-8 4.5l-8-4.5v-9z`;

export const poplar = (x: number, floor: number, height: number) =>
  `M${x - 1} ${floor}q${-height / 3} ${-height / 4} 1 ${-height}q${height / 3} ${height * 0.75} 1 ${height}z`;
