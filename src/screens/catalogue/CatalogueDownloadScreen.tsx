import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CatalogueGate } from '../../components/catalogue/CatalogueGate';
import { DownloadStatus } from '../../components/catalogue/DownloadStatus';
import { Button, ButtonRow, Hero, ListRow, Notice, Screen } from '../../components/common';
import { useCatalogue } from '../../context/CatalogueContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useCatalogueDownload } from '../../hooks/catalogue/useCatalogueDownload';
import { useAction } from '../../hooks/common/useAction';
import { Icon } from '../../platform/Icon';
import { colors } from '../../theme';

export function CatalogueDownloadScreen() {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { tables, problem, refresh } = useCatalogue();
  const download = useCatalogueDownload();
  const { status, start } = download;

  const remove = useAction(async () => {
    const agreed =
      status !== 'done' ||
      (await confirm({
        title: t('catalogue.download.removeTitle'),
        message: t('catalogue.download.removeHint'),
        confirmLabel: t('common.remove'),
        danger: true,
      }));
    if (agreed) await download.remove();
  });

  const availability = (onPhone: boolean) => ({
    subtitle: t(onPhone ? 'catalogue.download.worksOffline' : 'catalogue.download.notYet'),
    leading: (
      <Icon
        name={onPhone ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={onPhone ? colors.success : colors.muted}
      />
    ),
  });

  const buttons = (
    <ButtonRow>
      {' '}
      {status !== 'none' && (
        <Button
          variant="neutral"
          label={t(status === 'done' ? 'catalogue.download.remove' : 'common.cancel')}
          onPress={remove.run}
        />
      )}
      {status === 'none' && (
        <Button icon="download-outline" label={t('catalogue.download.start')} onPress={start} />
      )}
      {status === 'stopped' && <Button label={t('catalogue.download.resume')} onPress={start} />}
    </ButtonRow>
  );

  return (
    <Screen title={t('catalogue.download.title')} footer={tables && buttons}>
      <CatalogueGate>
        {() => (
          <>
            <Hero
              title={t('catalogue.download.offer')}
              subtitle={t('catalogue.download.intro')}
              glyph="image-filter-hdr"
            />
            <DownloadStatus download={download} />
            {problem && problem !== 'offline' && status !== 'stopped' && (
              <Notice
                kind="error"
                message={t(`catalogue.problem.${problem}`)}
                action={{ label: t('common.retry'), onPress: refresh }}
              />
            )}
            <View>
              <ListRow inset title={t('catalogue.download.core')} {...availability(true)} />
              <ListRow
                inset
                title={t('catalogue.download.rest')}
                {...availability(status === 'done')}
              />
            </View>
          </>
        )}
      </CatalogueGate>
    </Screen>
  );
}
