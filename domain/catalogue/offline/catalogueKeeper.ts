import type { RecordType } from '../kinds';
import { readerOf } from '../packs/manifest';
import { openTables } from '../packs/openTables';
import type { CatalogueTables } from '../tables';
import { fetchLatest, loadHeld, storeHeld, type HeldCatalogue } from './heldCatalogue';
import { oneAtATime } from './oneAtATime';
import { createPackShelf } from './packShelf';
import type { CataloguePorts } from './ports';
import { problemOf, type CatalogueProblem } from './problems';
import { createRecordDownload, type DownloadState } from './recordDownload';
import { findRecord } from './recordReader';

export interface CatalogueState {
  /** The phone's store has been read, so missing `tables` have to be fetched. */
  opened?: boolean;
  /** Undefined until the core packs are on the phone; a new object after each change. */
  tables?: CatalogueTables;
  /** Names the packs behind `tables`. An edit leaves it as it is. */
  edition?: string;
  /** How much of the first fetch has arrived, from 0 to 1. */
  progress?: number;
  /** Why the last refresh failed. */
  problem?: CatalogueProblem;
}

export type CatalogueKeeper = ReturnType<typeof createCatalogueKeeper>;

/** Keeps a phone's copy of the catalogue. What is stored opens without waiting for the network. */
export function createCatalogueKeeper(ports: CataloguePorts) {
  const shelf = createPackShelf(ports);
  const listeners = new Set<() => void>();
  let held: HeldCatalogue | undefined;
  let stored: HeldCatalogue | undefined;
  let headMayLag = false;
  let opening: Promise<void> | undefined;

  const download = createRecordDownload(ports, shelf, () => held?.core.manifest, announce);
  let state: CatalogueState = {};
  let downloadState: DownloadState = download.state();

  function announce(change?: CatalogueState) {
    if (change) state = { ...state, ...change };
    downloadState = download.state();
    listeners.forEach((listener) => listener());
  }

  function adopt(next: HeldCatalogue) {
    held = next;
    const { files, edition } = next.core;
    announce({ tables: openTables(readerOf(files), next.edits), edition, progress: undefined });
  }

  async function load() {
    await shelf.takeStock();
    await download.load().catch(() => {});
    stored = await loadHeld(ports, shelf);
    adopt(stored);
  }
  // With nothing usable in the store, the next refresh fetches whatever is missing.
  const open = () =>
    (opening ??= load()
      .catch(() => {})
      .then(() => announce({ opened: true })));

  async function catchUp() {
    const trustHead = !(held && headMayLag);
    headMayLag = false;
    const next = await fetchLatest(ports, shelf, held, {
      trustHead,
      onProgress: (progress) => held || announce({ progress }),
    });
    if (next !== held) {
      // A whole download gives way only to another whole one.
      if (download.state().status === 'done') await download.fetchFor(next.core.manifest);
      adopt(next);
    }
    if (next !== stored) await storeHeld(ports, shelf, next);
    stored = next;
  }

  /** Never rejects: a failure leaves the last good catalogue, and is told in `problem`. */
  const followHead = oneAtATime(async () => {
    await open();
    if (state.problem) announce({ problem: undefined });
    await catchUp().catch((error: unknown) => announce({ problem: problemOf(error, ports) }));
    void download.resume();
  });

  /** Also asks for edits that the head does not show: a listened-to head can lag one just made. */
  function refresh() {
    headMayLag = true;
    return followHead();
  }

  async function readRecord<Type extends RecordType>(type: Type, id: string) {
    await open();
    try {
      return await findRecord({ held, shelf, server: ports.server }, type, id);
    } finally {
      // The read may have found a stored pack damaged.
      if (download.state().status !== downloadState.status) void download.resume();
    }
  }

  async function startDownload() {
    await open();
    await download.start();
    // The server drops an edition's packs some time after replacing it.
    if (downloadState.problem === 'damaged') await followHead();
  }

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    open,
    followHead,
    refresh,
    readRecord,
    startDownload,
    removeDownload: download.remove,
    subscribe,
    getState: () => state,
    getDownload: () => downloadState,
  };
}
