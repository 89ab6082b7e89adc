import type { CataloguePorts } from './ports';
import { CatalogueFault } from './problems';

const KEY_PREFIX = 'pack:';
/** Few enough that a weak signal still finishes some, each of which is kept. */
export const PACKS_AT_ONCE = 3;

export type PackShelf = ReturnType<typeof createPackShelf>;

/** Texts kept under their hashes. A new one never replaces an old one, so none is half-written. */
export function createPackShelf({ store, server, sha256 }: CataloguePorts) {
  const present = new Set<string>();

  async function takeStock() {
    for (const key of await store.getAllKeys()) {
      if (key.startsWith(KEY_PREFIX)) present.add(key.slice(KEY_PREFIX.length));
    }
  }

  async function discard(hashes: string[]) {
    if (hashes.length === 0) return;
    hashes.forEach((hash) => present.delete(hash));
    await store.removeMany(hashes.map((hash) => KEY_PREFIX + hash));
  }

  /** A pack that has been damaged on the phone counts as missing. */
  async function read(hash: string): Promise<string | undefined> {
    if (!present.has(hash)) return undefined;
    const text = await store.getItem(KEY_PREFIX + hash).catch(() => null);
    if (text !== null && sha256(text) === hash) return text;
    present.delete(hash);
    return undefined;
  }

  async function fetch(hash: string): Promise<string> {
    const text = await server.readPack(hash);
    if (typeof text !== 'string' || sha256(text) !== hash) throw new CatalogueFault('damaged');
    return text;
  }

  const write = (key: string, text: string) =>
    store.setItem(key, text).catch(() => Promise.reject(new CatalogueFault('noSpace')));

  async function keep(hash: string, text: string) {
    if (present.has(hash)) return;
    await write(KEY_PREFIX + hash, text);
    present.add(hash);
  }

  return {
    takeStock,
    read,
    fetch,
    write,
    keep,
    has: (hash: string) => present.has(hash),
    discardAllBut: (wanted: string[]) =>
      discard([...present].filter((hash) => !wanted.includes(hash))),
    discard,
  };
}
