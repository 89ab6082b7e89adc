import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { bucketOf } from '../../../../domain/catalogue/packs/summaryLayout';
import type { Summary } from '../../../../domain/catalogue/tables';
import { categoryColors, colors } from '../../../theme';
import { GROUND, SCENE, SCENES } from './scenes';

const STARS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

/** A category's landscape at dusk. The record's id places the sun and stars, so each has its own. */
export function Scenery({ summary, height }: { summary: Summary; height: number }) {
  const sky = `sky${useId().replace(/\W/g, '')}`;
  const category = summary.categories[0] ?? 'other';
  const { skyline, landmark, lights, field, dotted } = SCENES[category];
  const tint = categoryColors[category];
  const pick = (what: string, range: number) => bucketOf(what + summary.id, range);
  const sun = { cx: 150 + pick('x', 120), cy: 58 + pick('y', 22) };

  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${SCENE.width} ${SCENE.height}`}
        preserveAspectRatio="xMaxYMax slice"
      >
        <Defs>
          <LinearGradient id={sky} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.selected} />
            <Stop offset="0.3" stopColor={colors.primary} />
            <Stop offset="0.62" stopColor={tint} />
          </LinearGradient>
        </Defs>
        <Rect {...SCENE} fill={`url(#${sky})`} />
        {STARS.map((star) => (
          <Circle
            key={star}
            cx={pick(`${star}x`, SCENE.width)}
            cy={6 + pick(`${star}y`, 37)}
            r={0.9}
            fill={colors.white}
            opacity={0.6}
          />
        ))}
        <Circle {...sun} r={36} fill={colors.white} opacity={0.12} />
        <Circle {...sun} r={22} fill={colors.white} opacity={0.85} />
        <Path d={skyline} fill={colors.selected} />
        <Path d={skyline} fill={tint} opacity={0.2} />
        <Path d={landmark} fill={colors.page} />
        <Path d={GROUND} fill={colors.page} />
        <Path d={lights} fill={tint} />
        <Path
          d={field}
          fill="none"
          stroke={tint}
          strokeOpacity={0.35}
          strokeLinecap="round"
          strokeWidth={dotted ? 4 : 1.5}
          strokeDasharray={dotted ? [0.1, 8] : undefined}
        />
      </Svg>
    </View>
  );
}
