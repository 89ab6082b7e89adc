import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Summary } from '../../../../domain/catalogue/tables';
import { useRecordLabels } from '../../../hooks/catalogue/useRecordLabels';
import { useRegionPath } from '../../../hooks/catalogue/useRegionPath';
import { space } from '../../../theme';
import { Chip, ChipRow, Text } from '../../common';
import { SendToFriendSheet } from '../../friends';
import { SaveButtons } from '../../tasting/SaveButtons';
import { artOf, KindArt } from '../KindArt';
import { RecordBadges } from './RecordBadges';

export function PageHead({ summary, children }: { summary: Summary; children: ReactNode }) {
  const { t } = useTranslation();
  const { type, id, producerName } = summary;
  const { name } = useRecordLabels()(summary);
  const { place } = useRegionPath(summary);
  const [sending, setSending] = useState(false);
  const subtitle = type === 'drink' ? producerName : place;

  return (
    <>
      <View style={styles.stage}>
        <KindArt {...artOf(summary)} />
      </View>
      <View style={styles.head}>
        <View style={styles.titles}>
          <Text role="heading" variant="display" selectable>
            {name}
          </Text>
          {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
        </View>
        <RecordBadges summary={summary} />
        <ChipRow>
          <SaveButtons type={type} id={id} />
          <Chip
            icon="paper-plane-outline"
            label={t('catalogue.page.send')}
            onPress={() => setSending(true)}
          />
        </ChipRow>
        {children}
      </View>
      <SendToFriendSheet
        visible={sending}
        target={{ kind: type, id }}
        title={name}
        onClose={() => setSending(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { height: 190 },
  head: { padding: space.xl, paddingBottom: space.lg, gap: space.md },
  titles: { gap: space.xs },
});
