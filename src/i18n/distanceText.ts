import { distanceFigure, type DistanceUnit } from '../../domain/near_me/distanceUnits';
import { i18next } from '.';
import { formatFor } from './format';

export function distanceTextFor(language: string, unit: DistanceUnit) {
  const t = i18next.getFixedT(language);
  const format = formatFor(language);

  function write(km: number, rough: boolean): string {
    const figure = distanceFigure(km, unit, rough);
    const value = figure.decimals
      ? format.tenths(figure.value)
      : format.number(Math.round(figure.value));
    return t(`nearMe.distance.${figure.unit}`, { value });
  }

  return {
    radius: (km: number) => write(km, true),
    distance: (km: number, approximate = false) =>
      approximate ? t('nearMe.distance.about', { distance: write(km, true) }) : write(km, false),
  };
}
