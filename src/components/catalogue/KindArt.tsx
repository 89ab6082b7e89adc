import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { hueOf } from '../../../domain/catalogue/hue';
import {
  CATEGORY_OF_KIND,
  type Category,
  type ProducerKind,
  type RecordType,
} from '../../../domain/catalogue/kinds';
import { bucketOf } from '../../../domain/catalogue/packs/summaryLayout';
import type { Summary } from '../../../domain/catalogue/tables';
import { radius } from '../../theme';
import { DRINK_ART } from './art/drinks';
import { BACKDROP, LANDSCAPE_BOX, REGION_ART } from './art/landscapes';
import { paletteOf, type Shape, type Tint } from './art/shapes';
import { PRODUCER_ART, VENUE_PIN } from './art/subjects';

interface Props {
  /** Without it, a `kind` draws the producer and a `category` the drink. */
  type?: RecordType;
  kind?: ProducerKind;
  category?: Category | null;
  /** Colours what is in the glass. */
  drinkStyle?: string;
  /** Chooses among the pictures of a region or a producer. */
  id?: string;
  /** The side of a rounded thumbnail. Without it, the picture fills its parent. */
  size?: number;
}

/** `<KindArt {...artOf(summary)} />` */
export const artOf = ({ type, kind, categories, style, id, producerId }: Summary): Props => ({
  type,
  kind,
  category: categories[0],
  drinkStyle: style,
  id: producerId ?? id,
});

function shapesOf(type: RecordType, kind: ProducerKind, tint: Tint, id: string): Shape[] {
  const oneOf = (pictures: Shape[][]) => pictures[id ? bucketOf(id, pictures.length) : 0]!;
  if (type === 'region') return oneOf(REGION_ART[tint]);
  if (type === 'drink') return [...BACKDROP, ...DRINK_ART[tint]];
  return [...BACKDROP, ...oneOf(PRODUCER_ART[kind]), ...(type === 'venue' ? VENUE_PIN : [])];
}

/** The catalogue has no photographs, so every record gets a drawing. */
export const KindArt = memo(function KindArt({
  kind,
  type = kind ? 'producer' : 'drink',
  category,
  drinkStyle,
  id = '',
  size,
}: Props) {
  const tint = (kind && type !== 'drink' ? CATEGORY_OF_KIND[kind] : category) ?? 'other';
  const palette = paletteOf(tint, category && drinkStyle ? hueOf(category, drinkStyle) : undefined);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { backgroundColor: palette.sky },
        size ? { width: size, height: size, borderRadius: radius.input } : StyleSheet.absoluteFill,
      ]}
    >
      <Svg width="100%" height="100%" viewBox={LANDSCAPE_BOX} preserveAspectRatio="xMidYMid slice">
        {shapesOf(type, kind ?? 'other', tint, id).map(([tone, path, strokeWidth], index) => (
          <Path
            key={index}
            d={path}
            fill={strokeWidth ? 'none' : palette[tone]}
            stroke={strokeWidth ? palette[tone] : 'none'}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
