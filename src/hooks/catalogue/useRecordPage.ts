import { useMemo } from 'react';
import type { RecordType } from '../../../domain/catalogue/kinds';
import { summarise } from '../../../domain/catalogue/packs/summarise';
import { useCatalogue } from '../../context/CatalogueContext';
import { useCatalogueDownload } from './useCatalogueDownload';
import { useMarkViewed } from './useRecentlyViewed';
import { useRecord } from './useRecord';

/** A page's summary, which every phone has at once, and its whole record, which may never come. */
export function useRecordPage<Type extends RecordType>(type: Type, id: string) {
  const { tables } = useCatalogue();
  const record = useRecord(type, id);
  const downloaded = useCatalogueDownload().status === 'done';
  // A link can bring a record that is newer than the phone's tables.
  const summary = useMemo(
    () => tables && (tables.summary(type, id) ?? (record.value && summarise(type, record.value))),
    [tables, type, id, record.value],
  );
  useMarkViewed(type, summary?.id);
  return { summary, record, lacksDetails: record.status === 'offline' && !downloaded };
}
