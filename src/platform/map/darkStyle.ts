import type { MapStyleElement } from 'react-native-maps';
import { mapColors } from '../../theme/map';

const HIDDEN = [{ visibility: 'off' }];
const paint = (featureType: string, elementType: string, color: string) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

/** Google's own places are hidden: they would compete with the pins, and some are paid for. */
export const darkStyle: MapStyleElement[] = [
  paint('all', 'geometry', mapColors.land),
  paint('all', 'labels.text.fill', mapColors.label),
  paint('all', 'labels.text.stroke', mapColors.labelHalo),
  paint('administrative', 'geometry.stroke', mapColors.border),
  paint('poi.park', 'geometry', mapColors.park),
  paint('road', 'geometry', mapColors.road),
  paint('road.highway', 'geometry', mapColors.highway),
  paint('water', 'geometry', mapColors.water),
  { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
  { featureType: 'road', elementType: 'labels.icon', stylers: HIDDEN },
];
