import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mayBeFromSakenowa } from '../../../../domain/catalogue/pages/provenance';
import type { Summary } from '../../../../domain/catalogue/tables';
import { useRecordLabels } from '../../../hooks/catalogue/useRecordLabels';
import { useRegionPath } from '../../../hooks/catalogue/useRegionPath';
import { linkTo } from '../../../navigation/linkRoutes';
import { colors, space } from '../../../theme';
import { Text } from '../../common';
import { LinkQr } from '../../friends';
import { artOf, KindArt } from '../KindArt';
import { RecordBadges } from './RecordBadges';

/** A picture, so its text keeps one size. It shows the link, as some apps drop text sent with one. */
export function ShareCard({ summary, ref }: { summary: Summary; ref: Ref<View> }) {
  const { t } = useTranslation();
  const { type, id, producerName } = summary;
  const { name } = useRecordLabels()(summary);
  const { place } = useRegionPath(summary);
  const target = { kind: type, id };

  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <View style={styles.stage}>
        <KindArt {...artOf(summary)} />
      </View>
      <View style={styles.words}>
        <Text allowFontScaling={false} variant="caption" color="accent">
          {t(`common.type.${type}`)}
        </Text>
        <Text allowFontScaling={false} variant="display">
          {name}
        </Text>
        <Text allowFontScaling={false} variant="secondary" style={styles.place}>
          {[type === 'drink' && producerName, place].filter(Boolean).join(' · ')}
        </Text>
        <RecordBadges summary={summary} />
      </View>
      <View style={styles.foot}>
        <View style={styles.link}>
          <Text allowFontScaling={false} variant="strong">
            {t('common.appName')}
          </Text>
          <Text allowFontScaling={false} variant="caption" color="white">
            {linkTo(target)}
          </Text>
          {mayBeFromSakenowa(summary) && (
            <Text allowFontScaling={false} variant="caption" color="white">
              {t('catalogue.source.sakenowa')}
            </Text>
          )}
        </View>
        <LinkQr target={target} size={112} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card },
  stage: { height: 150 },
  words: { padding: space.xl, gap: space.xs },
  place: { marginBottom: space.xs },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    backgroundColor: colors.primary,
  },
  link: { flex: 1, gap: space.xs },
});
