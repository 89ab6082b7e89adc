import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogueKeeper } from '../../context/CatalogueContext';
import { useOnline } from '../../context/ConnectivityContext';
import { useFormat } from '../common/useFormat';

const TENTH_OF_A_MEGABYTE = 100_000;

/** "Download catalogue": its state, in figures and in words, and its two actions. */
export function useCatalogueDownload() {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { subscribe, getDownload, startDownload, removeDownload } = useCatalogueKeeper();
  const download = useSyncExternalStore(subscribe, getDownload);

  const megabytes = (bytes: number) => format.number(Math.ceil(bytes / TENTH_OF_A_MEGABYTE) / 10);
  // Firestore takes a while to give up on a read, but the phone knows at once.
  const cutOff = download.status === 'running' && !online;
  const problem = cutOff ? 'offline' : download.problem;
  return {
    status: cutOff ? 'stopped' : download.status,
    downloadedAt: download.downloadedAt,
    fraction: download.doneBytes / download.bytes,
    size: t('catalogue.download.size', { size: megabytes(download.bytes) }),
    progress: t('catalogue.download.progress', {
      done: megabytes(download.doneBytes),
      size: megabytes(download.bytes),
    }),
    problem: problem && t(`catalogue.problem.${problem}`),
    start: startDownload,
    remove: removeDownload,
  };
}

export type CatalogueDownload = ReturnType<typeof useCatalogueDownload>;
