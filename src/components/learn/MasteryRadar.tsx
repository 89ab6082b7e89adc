import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';
import type { Mastery } from '../../../domain/learn/mastery';
import { useFormat } from '../../hooks/common/useFormat';
import { colors, radius, space } from '../../theme';
import { Text } from '../common';

const SIZE = 200;
const CENTRE = SIZE / 2;
const REACH = CENTRE - 5;
const RINGS = [20, 40, 60, 80, 100];

/** The axes point at the corners, clockwise from top left, where a long label has half the width. */
function pointAt(axis: number, percent: number) {
  const angle = ((axis - 1.5) * Math.PI) / 2;
  const distance = (REACH * percent) / 100;
  return { x: CENTRE + distance * Math.cos(angle), y: CENTRE + distance * Math.sin(angle) };
}

export function MasteryRadar({ mastery }: { mastery: Mastery[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const names = mastery.map(({ topic }) => t(`learn.titles.${topic}`));
  const points = mastery.map(({ percent }, axis) => pointAt(axis, percent));
  const spoken = mastery
    .map(({ percent }, axis) => `${names[axis]} ${format.percent(percent / 100)}`)
    .join(', ');
  const labels = (left: number, right: number) => (
    <View style={styles.labels}>
      {[left, right].map((axis) => (
        <Text key={axis} variant="label" color="body" centered style={styles.label}>
          {names[axis]}
        </Text>
      ))}
    </View>
  );

  return (
    <View accessible role="img" aria-label={spoken} style={styles.card}>
      {labels(0, 1)}
      <Svg width={SIZE} height={SIZE} style={styles.chart}>
        {RINGS.map((percent) => (
          <Circle
            key={percent}
            cx={CENTRE}
            cy={CENTRE}
            r={(REACH * percent) / 100}
            stroke={colors.divider}
            fill="none"
          />
        ))}
        {mastery.map(({ topic }, axis) => {
          const { x, y } = pointAt(axis, 100);
          return <Line key={topic} x1={CENTRE} y1={CENTRE} x2={x} y2={y} stroke={colors.border} />;
        })}
        <Polygon
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill={colors.primary}
          fillOpacity={0.4}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {points.map(({ x, y }, axis) => (
          <Circle key={axis} cx={x} cy={y} r={4} fill={colors.onSelected} />
        ))}
      </Svg>
      {labels(3, 2)}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  chart: { marginVertical: -space.xs },
  labels: { flexDirection: 'row', width: '100%', maxWidth: 340, gap: space.page },
  label: { flex: 1 },
});
