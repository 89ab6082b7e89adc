import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Summary } from '../../../domain/catalogue/tables';
import { useOpenRecord } from '../../hooks/catalogue/useOpenRecord';
import { useRecordLabels } from '../../hooks/catalogue/useRecordLabels';
import { useCramped } from '../../hooks/common/useCramped';
import { colors, space } from '../../theme';
import { Text, Touchable } from '../common';
import { CategoryBadge } from './CategoryBadge';
import { artOf, KindArt } from './KindArt';

interface Props {
  summary: Summary;
  /** Opens the record's page unless given. */
  onPress?: (summary: Summary) => unknown;
  /** A figure at the end, such as a distance. */
  value?: string;
  /** Controls beside the row, outside its own touch area. */
  actions?: ReactNode;
  /** Drops the row's own gutters, inside a card or a padded screen. */
  inset?: boolean;
}

export const RecordRow = memo(function RecordRow({
  summary,
  onPress,
  value,
  actions,
  inset,
}: Props) {
  const { t } = useTranslation();
  const cramped = useCramped();
  const open = useOpenRecord();
  const { name, detail, country } = useRecordLabels()(summary);
  const kind = summary.type === 'drink' ? undefined : summary.kind;
  const category = summary.categories[0];
  const sort = kind ? t(`common.kind.${kind}`) : category && t(`common.category.${category}`);

  return (
    <View style={[styles.row, !inset && styles.gutters]}>
      <Touchable
        testID={`${summary.type}-row`}
        label={[name, sort, detail, country, value].filter(Boolean).join(', ')}
        onPress={() => (onPress ?? open)(summary)}
        style={styles.body}
      >
        <KindArt {...artOf(summary)} size={cramped ? 44 : 64} />
        <View style={styles.words}>
          <Text variant="strong">{name}</Text>
          {detail ? <Text variant="secondary">{detail}</Text> : null}
          <View style={styles.tags}>
            {kind ? (
              <CategoryBadge kind={kind} />
            ) : (
              category && <CategoryBadge category={category} />
            )}
            {country ? <Text variant="caption">{country}</Text> : null}
          </View>
          {value && cramped ? (
            <Text variant="label" color="accent">
              {value}
            </Text>
          ) : null}
        </View>
        {value && !cramped ? (
          <Text variant="label" color="accent" style={styles.value}>
            {value}
          </Text>
        ) : null}
      </Touchable>
      {actions}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  gutters: { paddingHorizontal: space.xl },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    marginTop: 2,
  },
  value: { maxWidth: '30%', textAlign: 'right' },
});
