import { z } from 'zod';
import { inParallel } from '../../inParallel';
import { totalBytes, type Manifest } from '../packs/manifest';
import { oneAtATime } from './oneAtATime';
import { PACKS_AT_ONCE, type PackShelf } from './packShelf';
import type { CataloguePorts } from './ports';
import { problemOf, type CatalogueProblem } from './problems';

const REQUEST_KEY = 'download';
/** Stored for as long as the user wants the whole catalogue. `at` is when it was last fetched. */
const requestSchema = z.object({ version: z.literal(1), at: z.int() });

export interface DownloadState {
  status: 'none' | 'running' | 'stopped' | 'done';
  bytes: number;
  doneBytes: number;
  downloadedAt?: number;
  /** Why it stopped. */
  problem?: CatalogueProblem;
}

const recordPacks = (manifest?: Manifest) => manifest?.packs.filter(({ core }) => !core) ?? [];

/** "Download catalogue". Its progress is simply which packs the shelf has, so it always resumes. */
export function createRecordDownload(
  ports: CataloguePorts,
  shelf: PackShelf,
  currentManifest: () => Manifest | undefined,
  onChange: () => void,
) {
  const { store, now } = ports;
  let request: z.infer<typeof requestSchema> | undefined;
  let running = false;
  let problem: CatalogueProblem | undefined;

  const missingFrom = (manifest?: Manifest) =>
    recordPacks(manifest).filter(({ hash }) => !shelf.has(hash));

  const problemIn = (work: Promise<void>) =>
    work.then(
      () => undefined,
      (error: unknown) => problemOf(error, ports),
    );

  const discardFor = (manifest?: Manifest) =>
    shelf.discard(recordPacks(manifest).map(({ hash }) => hash));

  async function noteRequest() {
    request = { version: 1, at: now() };
    await shelf.write(REQUEST_KEY, JSON.stringify(request));
  }

  async function fetchFor(manifest?: Manifest) {
    const missing = missingFrom(manifest);
    try {
      await inParallel(missing, PACKS_AT_ONCE, async ({ hash }) => {
        if (request) await shelf.keep(hash, await shelf.fetch(hash));
        onChange();
      });
      if (request && missing.length > 0) await noteRequest();
    } finally {
      // The user may have removed the download while these were on their way.
      if (!request) await discardFor(manifest);
    }
  }

  const resume = oneAtATime(async () => {
    if (!request || missingFrom(currentManifest()).length === 0) return;
    running = true;
    onChange();
    problem = await problemIn(fetchFor(currentManifest()));
    running = false;
    onChange();
  });

  async function start() {
    problem = await problemIn(noteRequest());
    if (!problem) await resume();
    onChange();
  }

  async function remove() {
    request = undefined;
    await store.removeMany([REQUEST_KEY]);
    await discardFor(currentManifest());
    onChange();
  }

  async function load() {
    request = requestSchema.safeParse(
      JSON.parse((await store.getItem(REQUEST_KEY)) ?? 'null'),
    ).data;
  }

  function state(): DownloadState {
    const manifest = currentManifest();
    const bytes = totalBytes(recordPacks(manifest));
    const size = { bytes, doneBytes: bytes - totalBytes(missingFrom(manifest)) };
    if (!request) return { status: 'none', ...size };
    if (manifest && size.doneBytes === bytes)
      return { status: 'done', ...size, downloadedAt: request.at };
    return running ? { status: 'running', ...size } : { status: 'stopped', ...size, problem };
  }

  return { load, state, start, resume, remove, fetchFor };
}
