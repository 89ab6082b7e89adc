import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordType } from '../../../../domain/catalogue/kinds';
import type { RecordOf } from '../../../../domain/catalogue/records';
import type { CatalogueTables, Summary } from '../../../../domain/catalogue/tables';
import { useRecordPage } from '../../../hooks/catalogue/useRecordPage';
import { EmptyState, IconButton, Loaded, Notice, Screen } from '../../common';
import { CatalogueGate } from '../CatalogueGate';
import { Band } from './PageBody';
import { PageFoot } from './PageFoot';
import { PageHead } from './PageHead';
import { ShareCardSheet } from './ShareCardSheet';

export interface BodyProps<Type extends RecordType> {
  tables: CatalogueTables;
  summary: Summary;
  /** Undefined while it is read, and offline on a phone without the download. */
  record?: RecordOf[Type];
}

interface Props<Type extends RecordType> {
  type: Type;
  id: string;
  Body: ComponentType<BodyProps<Type>>;
}

/** What the four pages share: artwork, name, saving, sharing, corrections and sources. */
export function RecordPage<Type extends RecordType>({ type, id, Body }: Props<Type>) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { summary, record, lacksDetails } = useRecordPage(type, id);
  const [sharing, setSharing] = useState(false);

  const notices = (
    <>
      {summary?.retired && <Notice message={t('catalogue.page.retired')} />}
      {lacksDetails && <Notice kind="offline" message={t('catalogue.page.partial')} />}
      {record.status === 'error' && (
        <Notice
          kind="error"
          message={t(record.reason)}
          action={{ label: t('common.retry'), onPress: record.retry }}
        />
      )}
    </>
  );

  const missing = () => (
    <EmptyState
      icon="help-circle-outline"
      title={t('catalogue.page.missingTitle')}
      hint={t('catalogue.page.missingHint')}
      action={{ label: t('common.search'), onPress: () => navigate('Search') }}
    />
  );

  return (
    <Screen
      title={t(`common.type.${type as RecordType}`)}
      layout="flush"
      action={
        summary && (
          <IconButton
            icon="share-outline"
            label={t('catalogue.share.title')}
            onPress={() => setSharing(true)}
          />
        )
      }
    >
      <CatalogueGate>
        {(tables) =>
          summary ? (
            <>
              <PageHead summary={summary}>{notices}</PageHead>
              <Band />
              <Body key={id} tables={tables} summary={summary} record={record.value} />
              <Band />
              <PageFoot summary={summary} record={record.value} />
              <ShareCardSheet
                visible={sharing}
                summary={summary}
                onClose={() => setSharing(false)}
              />
            </>
          ) : (
            <Loaded from={record}>{missing}</Loaded>
          )
        }
      </CatalogueGate>
    </Screen>
  );
}
