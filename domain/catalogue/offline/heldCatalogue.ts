import { z } from 'zod';
import { inParallel } from '../../inParallel';
import {
  countRecords,
  emptyCatalogue,
  gatherCatalogue,
  layOver,
  recordsOf,
} from '../packs/catalogues';
import {
  hashSchema,
  headSchema,
  PACK_FORMAT,
  parseManifest,
  type Manifest,
} from '../packs/manifest';
import { recordSchemas, type Catalogue } from '../records';
import type { PackFiles } from '../tables';
import { PACKS_AT_ONCE, type PackShelf } from './packShelf';
import type { CataloguePorts, CatalogueServer } from './ports';
import { CatalogueFault } from './problems';

const CONTENTS_KEY = 'contents';
/** Pieces that end on a whole character and stay well below Android's limit on one value. */
const EDIT_PIECE_LENGTH = 150_000;

/** Names everything else in the store, and is written after it. */
const contentsSchema = z.object({
  version: z.literal(1),
  edition: hashSchema,
  packedAt: z.int(),
  clock: z.int(),
  edits: z.array(hashSchema),
});

interface CorePacks {
  edition: string;
  manifest: Manifest;
  files: PackFiles;
  /** The manifest and the core packs, by hash. */
  texts: Map<string, string>;
}

/** What a phone has in memory: one edition's core packs and the edits made since. */
export interface HeldCatalogue {
  core: CorePacks;
  packedAt: number;
  /** `edits` holds every edit up to this time of the head's clock. */
  clock: number;
  edits: Catalogue;
}

const unedited = (core: CorePacks, packedAt: number): HeldCatalogue => ({
  core,
  packedAt,
  clock: packedAt,
  edits: emptyCatalogue(),
});

async function gatherCore(
  edition: string,
  obtain: (hash: string) => Promise<string>,
  onProgress?: (share: number) => void,
): Promise<CorePacks> {
  const manifestText = await obtain(edition);
  const manifest = parseManifest(manifestText);
  const packs = manifest.packs.filter(({ core }) => core);
  const texts = new Map([[edition, manifestText]]);
  const files: PackFiles = {};
  await inParallel(packs, PACKS_AT_ONCE, async ({ name, hash }) => {
    const text = await obtain(hash);
    files[name] = text;
    texts.set(hash, text);
    onProgress?.(Object.keys(files).length / packs.length);
  });
  return { edition, manifest, files, texts };
}

/** Rejects when nothing is stored, or any part of it is damaged or of another version. */
export async function loadHeld(
  { store }: CataloguePorts,
  shelf: PackShelf,
): Promise<HeldCatalogue> {
  const contents = contentsSchema.parse(JSON.parse((await store.getItem(CONTENTS_KEY)) ?? 'null'));
  const stored = async (hash: string) =>
    (await shelf.read(hash)) ?? Promise.reject(new CatalogueFault('damaged'));
  const core = await gatherCore(contents.edition, stored);
  const { packedAt, clock } = contents;
  return Promise.all(contents.edits.map(stored)).then(
    (pieces) => ({ core, packedAt, clock, edits: JSON.parse(pieces.join('')) }),
    // Lost edits are read again; until then the packs alone are better than nothing.
    () => unedited(core, packedAt),
  );
}

function piecesOf(json: string): string[] {
  const pieces = [];
  for (let start = 0; start < json.length;) {
    const end = json.indexOf('"', start + EDIT_PIECE_LENGTH) + 1 || json.length;
    pieces.push(json.slice(start, end));
    start = end;
  }
  return pieces;
}

/** Until the last write succeeds, the store still holds the previous catalogue whole. */
export async function storeHeld(
  { sha256 }: CataloguePorts,
  shelf: PackShelf,
  { core, packedAt, clock, edits }: HeldCatalogue,
) {
  const pieces = piecesOf(JSON.stringify(edits)).map((text) => [sha256(text), text] as const);
  for (const [hash, text] of [...core.texts, ...pieces]) await shelf.keep(hash, text);

  const { edition, manifest } = core;
  const contents = { version: 1, edition, packedAt, clock, edits: pieces.map(([hash]) => hash) };
  await shelf.write(CONTENTS_KEY, JSON.stringify(contents));
  await shelf.discardAllBut([
    edition,
    ...contents.edits,
    ...manifest.packs.map(({ hash }) => hash),
  ]);
}

async function fetchHead(server: CatalogueServer) {
  const answer = await server.readHead();
  const format = headSchema.pick({ format: true }).safeParse(answer).data?.format ?? 0;
  if (format > PACK_FORMAT) throw new CatalogueFault('appTooOld');
  const head = format === PACK_FORMAT ? headSchema.parse(answer) : undefined;
  if (!head?.edition) throw new CatalogueFault('unpublished');
  return { ...head, edition: head.edition };
}

const fetchEdits = (server: CatalogueServer, known: Catalogue, packedAt: number) =>
  gatherCatalogue(async (type) => {
    const after = recordsOf(known, type).reduce(
      (latest, { updatedAt }) => Math.max(latest, updatedAt),
      packedAt,
    );
    // A record that only a newer app understands must not hold back the others.
    return (await server.readEdits(type, after)).flatMap(
      (edit) => recordSchemas[type].safeParse(edit).data ?? [],
    );
  });

/** The server's present catalogue, fetching only what `held` lacks. It is `held` if none. */
export async function fetchLatest(
  { server }: CataloguePorts,
  shelf: PackShelf,
  held: HeldCatalogue | undefined,
  { onProgress, trustHead }: { onProgress(share: number): void; trustHead: boolean },
): Promise<HeldCatalogue> {
  async function obtain(hash: string) {
    const text =
      held?.core.texts.get(hash) ?? (await shelf.read(hash)) ?? (await shelf.fetch(hash));
    // Kept at once, so a cut-off fetch resumes. A full phone with no other uses it from memory.
    await shelf.keep(hash, text).catch((error: unknown) => held && Promise.reject(error));
    return text;
  }

  const { edition, packedAt, clock } = await fetchHead(server);
  const core =
    held?.core.edition === edition ? held.core : await gatherCore(edition, obtain, onProgress);
  const base = held?.core === core && held.packedAt === packedAt ? held : unedited(core, packedAt);
  if (trustHead && base.clock === clock) return base;

  const fresh = await fetchEdits(server, base.edits, packedAt);
  if (countRecords(fresh) === 0 && base.clock === clock) return base;
  return { ...base, clock, edits: layOver(base.edits, fresh) };
}
