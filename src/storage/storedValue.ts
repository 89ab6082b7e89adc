import { z } from 'zod';
import type { Store } from './stores';

export interface StoredValue<Value> {
  /** Nothing, or anything unreadable, is `undefined`. */
  read(store: Store): Promise<Value | undefined>;
  /** `undefined` removes it. */
  write(store: Store, value: Value | undefined): Promise<void>;
}

/** One small value under a key, kept as `{version, value}` and checked when read. */
export function storedValue<Value>(
  key: string,
  version: number,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const envelope = z.object({ version: z.literal(version), value: schema });
  return {
    async read(store) {
      try {
        return envelope.safeParse(JSON.parse((await store.getItem(key)) ?? 'null')).data?.value;
      } catch {
        return undefined;
      }
    },
    write: (store, value) =>
      value === undefined
        ? store.removeItem(key)
        : store.setItem(key, JSON.stringify({ version, value })),
  };
}
