import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Summary } from '../../../../domain/catalogue/tables';
import { useOpenRecord } from '../../../hooks/catalogue/useOpenRecord';
import { useRecentlyViewed } from '../../../hooks/catalogue/useRecentlyViewed';
import { useRecordLabels } from '../../../hooks/catalogue/useRecordLabels';
import { space } from '../../../theme';
import { Section, Text, Touchable } from '../../common';
import { artOf, KindArt } from '../KindArt';
import { SakenowaCredit } from '../SakenowaCredit';
import { Strip } from './Strip';

const CARD_SIZE = 100;

export function RecentlyViewed() {
  const { t } = useTranslation();
  const viewed = useRecentlyViewed();
  const labelsOf = useRecordLabels();
  const open = useOpenRecord();
  const { fontScale } = useWindowDimensions();
  if (viewed.length === 0) return null;

  function renderCard(summary: Summary) {
    const { name } = labelsOf(summary);
    const sort = t(`common.type.${summary.type}`);
    return (
      <Touchable
        label={`${name}, ${sort}`}
        onPress={() => open(summary)}
        style={{ width: CARD_SIZE * fontScale }}
      >
        <KindArt {...artOf(summary)} size={CARD_SIZE * fontScale} />
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        <Text variant="caption">{sort}</Text>
      </Touchable>
    );
  }

  return (
    <Section title={t('search.recentlyViewed')}>
      <Strip items={viewed} keyOf={({ type, id }) => type + id} render={renderCard} />
      <SakenowaCredit shown={viewed} />
    </Section>
  );
}

const styles = StyleSheet.create({ name: { marginTop: space.sm } });
