import { slices } from '../../domain/collections';
import type { Cursor, Disk, Entry } from '../../domain/tasting/sync/types';
import type { Store } from './stores';

const FORMAT = 1;
/** SQLite before Android 12 takes at most 999 values in a query. */
const KEYS_PER_READ = 500;

/** One key for each note or save, so saving one costs the same however many there are. */
export function syncedDisk<Body>(store: Store, name: string): Disk<Body> {
  const prefix = `${name}/${FORMAT}/entry/`;
  const cursorKey = `${name}/${FORMAT}/cursor`;
  return {
    async read() {
      const keys = (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
      const entries: Entry<Body>[] = [];
      for (const slice of slices(keys, KEYS_PER_READ)) {
        const texts = await store.getMany(slice);
        for (const text of Object.values(texts)) if (text) entries.push(JSON.parse(text));
      }
      const cursor = await store.getItem(cursorKey);
      return { entries, cursor: cursor ? (JSON.parse(cursor) as Cursor) : undefined };
    },

    write: (entries, cursor) =>
      store.setMany({
        ...Object.fromEntries(entries.map((entry) => [prefix + entry.id, JSON.stringify(entry)])),
        ...(cursor && { [cursorKey]: JSON.stringify(cursor) }),
      }),
  };
}
