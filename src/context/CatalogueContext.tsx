import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import {
  createCatalogueKeeper,
  type CatalogueKeeper,
} from '../../domain/catalogue/offline/catalogueKeeper';
import { SECOND } from '../../domain/time';
import { catalogueServer } from '../api/catalogue';
import { watchCatalogueHead } from '../api/catalogueHead';
import { db } from '../api/firebase';
import { useLive } from '../hooks/common/useLive';
import { reportError } from '../platform/crashReports';
import { sha256 } from '../platform/sha256';
import { catalogueStore } from '../storage/catalogue';
import { useOnline } from './ConnectivityContext';
import { requiredContext } from './requiredContext';

const WEAK_SIGNAL_RETRY = 15 * SECOND;

const [Context, useCatalogueKeeper] = requiredContext<CatalogueKeeper>('Catalogue');
export { useCatalogueKeeper };

// One for the app's life: two would each take the other's packs for leftovers.
let phonesKeeper: CatalogueKeeper | undefined;
const openKeeper = () =>
  (phonesKeeper ??= createCatalogueKeeper({
    server: catalogueServer(db),
    store: catalogueStore,
    sha256,
    now: Date.now,
    report: reportError,
  }));

/** Opens the stored catalogue at once, and keeps it up to date while the server is in reach. */
export function CatalogueProvider({ children }: { children: ReactNode }) {
  const [keeper] = useState(openKeeper);
  const online = useOnline();
  const head = useLive(useMemo(() => watchCatalogueHead(), []));

  useEffect(() => {
    if (head.status === 'loading') keeper.open();
    else keeper.followHead();
  }, [keeper, head.status, head.value]);

  useEffect(() => {
    if (!online) return;
    // A weak signal can lose a read without Firestore ever losing the server.
    const retries = setInterval(() => {
      const problems = [keeper.getState().problem, keeper.getDownload().problem];
      if (problems.includes('offline')) keeper.followHead();
    }, WEAK_SIGNAL_RETRY);
    return () => clearInterval(retries);
  }, [keeper, online]);

  return <Context value={keeper}>{children}</Context>;
}

/** `tables` is undefined until the phone has the catalogue. Await `refresh()` after an edit. */
export function useCatalogue() {
  const { subscribe, getState, refresh, readRecord } = useCatalogueKeeper();
  return { ...useSyncExternalStore(subscribe, getState), refresh, readRecord };
}
