import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Person } from '../../../domain/friends/friendship';
import { ranked, type Scorer } from '../../../domain/learn/ranking';
import { useAccount } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import { categoryColors, colors, radius, space } from '../../theme';
import { Text, Touchable } from '../common';

const MEDALS = [colors.warning, colors.body, categoryColors.sake];

interface Props {
  entries: (Scorer & { gained?: number })[];
  /** Given, scores are right answers out of this many. Otherwise they are points. */
  total?: number;
  onOpen: (person: Person) => void;
}

export function Ranking({ entries, total, onOpen }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { uid } = useAccount();

  return ranked(entries).map(({ id, name, rank, score, gained }) => {
    const medal = score > 0 ? MEDALS[rank - 1] : undefined;
    const figure = total ? t('learn.score', { score, total }) : format.number(score);
    return (
      <Touchable
        key={id}
        label={[format.number(rank), name, figure].join(', ')}
        onPress={() => onOpen({ id, name })}
        style={[styles.card, id === uid && styles.own]}
      >
        <View style={[styles.rank, { backgroundColor: medal ?? colors.divider }]}>
          <Text variant="strong" color={medal ? 'onLight' : 'body'} maxFontSizeMultiplier={1.3}>
            {format.number(rank)}
          </Text>
        </View>
        <View style={styles.who}>
          <Text variant="strong">{name}</Text>
          {id === uid && (
            <Text variant="caption" color="onSelected">
              {t('learn.you')}
            </Text>
          )}
        </View>
        <View style={styles.figures}>
          <Text variant="strong">{figure}</Text>
          {gained ? (
            <Text variant="caption" color="success">
              +{format.number(gained)}
            </Text>
          ) : null}
        </View>
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 64,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  own: { borderColor: colors.accent, backgroundColor: colors.selected },
  rank: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  who: { flex: 1 },
  figures: { alignItems: 'flex-end' },
});
