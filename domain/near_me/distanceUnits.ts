export type DistanceUnit = 'km' | 'mi';

const KM_PER_MILE = 1.609344;
/** Where road signs give miles. */
const MILE_COUNTRIES = new Set(
  'US GB LR MM GU AS MP VI PR IM JE GG FK SH BS BZ KY VG AI AG DM GD KN LC VC MS TC'.split(' '),
);

export function distanceUnit(setting: DistanceUnit | 'auto', country = ''): DistanceUnit {
  if (setting !== 'auto') return setting;
  return MILE_COUNTRIES.has(country) ? 'mi' : 'km';
}

/** The figure to show: finer up close, whole numbers from ten, or always when `rough`. */
export function distanceFigure(km: number, unit: DistanceUnit, rough: boolean) {
  const value = unit === 'mi' ? km / KM_PER_MILE : km;
  if (rough) return { unit, value: Math.max(1, Math.round(value)), decimals: 0 } as const;
  if (unit === 'km' && km < 0.995) {
    return { unit: 'm', value: Math.max(1, Math.round(km * 100)) * 10, decimals: 0 } as const;
  }
  return { unit, value: Math.max(0.1, value), decimals: value < 9.95 ? 1 : 0 } as const;
}
