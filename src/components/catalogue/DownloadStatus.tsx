import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CatalogueDownload } from '../../hooks/catalogue/useCatalogueDownload';
import { useFormat } from '../../hooks/common/useFormat';
import { space } from '../../theme';
import { Card, ProgressBar, Text } from '../common';

export function DownloadStatus({ download }: { download: CatalogueDownload }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, size, progress, fraction, problem, downloadedAt } = download;
  const underWay = status === 'running' || status === 'stopped';
  return (
    <Card>
      <View style={styles.line}>
        <Text variant="strong" color={status === 'done' ? 'success' : 'title'} aria-live="polite">
          {t(`catalogue.download.status.${status}`)}
        </Text>
        <Text variant="secondary">{underWay ? progress : size}</Text>
      </View>
      {underWay && <ProgressBar fraction={fraction} label={progress} />}
      {problem && (
        <Text variant="secondary" color="warning" role="alert">
          {problem}
        </Text>
      )}
      {downloadedAt !== undefined && (
        <Text variant="secondary">
          {t('catalogue.download.date', { date: format.date(downloadedAt) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
