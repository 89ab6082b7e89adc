import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CatalogueTables } from '../../../domain/catalogue/tables';
import { useCatalogue } from '../../context/CatalogueContext';
import { useOnline } from '../../context/ConnectivityContext';
import { useFormat } from '../../hooks/common/useFormat';
import { ErrorState, LoadingState, OfflineState } from '../common';

/** Shows the loading, offline or error state until the phone has the catalogue's tables. */
export function CatalogueGate({ children }: { children: (tables: CatalogueTables) => ReactNode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { tables, opened, progress = 0, problem, refresh } = useCatalogue();

  if (tables) return children(tables);
  if (!opened) return <LoadingState />;
  if (!online || problem === 'offline')
    return <OfflineState hint={t('catalogue.firstFetch.offline')} onRetry={refresh} />;
  if (problem) return <ErrorState hint={t(`catalogue.problem.${problem}`)} onRetry={refresh} />;
  const percent = format.percent(Math.round(progress * 100) / 100);
  return <LoadingState label={t('catalogue.firstFetch.progress', { percent })} />;
}
