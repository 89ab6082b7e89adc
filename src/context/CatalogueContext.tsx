import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';
import {
  createCatalogueKeeper,
  type CatalogueKeeper,
} from '../../domain/catalogue/offline/catalogueKeeper';
import { SECOND } from '../../domain/time';
import { catalogueServer } from '../api/catalogue';
import { db } from '../api/firebase';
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
  }));

/** Opens the stored catalogue, and refreshes it at the start, on return and on reconnection. */
export function CatalogueProvider({ children }: { children: ReactNode }) {
  const [keeper] = useState(openKeeper);
  const online = useOnline();

  useEffect(() => {
    if (!online) return void keeper.open();
    keeper.refresh();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') keeper.refresh();
    });
    // A weak signal comes and goes while the phone believes it is connected all along.
    const retries = setInterval(() => {
      const problems = [keeper.getState().problem, keeper.getDownload().problem];
      if (problems.includes('offline')) keeper.refresh();
    }, WEAK_SIGNAL_RETRY);
    return () => {
      subscription.remove();
      clearInterval(retries);
    };
  }, [keeper, online]);

  return <Context value={keeper}>{children}</Context>;
}

/** `tables` is undefined until the phone has the catalogue. Await `refresh()` after an edit. */
export function useCatalogue() {
  const { subscribe, getState, refresh, readRecord } = useCatalogueKeeper();
  return { ...useSyncExternalStore(subscribe, getState), refresh, readRecord };
}
