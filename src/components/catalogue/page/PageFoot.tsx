import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AnyRecord } from '../../../../domain/catalogue/packs/catalogues';
import type { Summary } from '../../../../domain/catalogue/tables';
import { space } from '../../../theme';
import { ListRow } from '../../common';
import { SakenowaCredit } from '../SakenowaCredit';
import { SourceNote } from './SourceNote';

/** The ways to correct a record, and its sources. */
export function PageFoot({ summary, record }: { summary: Summary; record?: AnyRecord }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { type, id, retired } = summary;
  return (
    <>
      <ListRow
        icon="flag-outline"
        title={t('catalogue.page.flag')}
        onPress={() => navigate('Flag', { type, id })}
      />
      {type === 'producer' && !retired && (
        <ListRow
          icon="ribbon-outline"
          title={t('catalogue.page.claim')}
          onPress={() => navigate('ClaimProducer', { id })}
        />
      )}
      <ListRow
        icon="library-outline"
        title={t('catalogue.credits.title')}
        onPress={() => navigate('DataCredits')}
      />
      <View style={styles.sources}>
        {record && <SourceNote record={record} />}
        <SakenowaCredit shown={[summary]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sources: { paddingHorizontal: space.xl, paddingTop: space.lg, gap: space.xs },
});
