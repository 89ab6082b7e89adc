import { hash } from 'node:crypto';

export interface IdRequest {
  /** The most lasting first, the most exact last. */
  keys: string[];
  /** The id to give if the record has none yet. */
  wanted?: string;
}

const idFrom = (seed: string) => parseInt(hash('sha1', seed).slice(0, 12), 16).toString(36);

function sharedKeys(keysOfRecords: string[][]): Set<string> {
  const owners = new Map<string, string[]>();
  const shared = new Set<string>();
  for (const keys of keysOfRecords) {
    for (const key of keys) {
      if ((owners.get(key) ?? keys) === keys) owners.set(key, keys);
      else shared.add(key);
    }
  }
  return shared;
}

/**
 * Gives records their ids. An id is made from a row's key, so it is the same on every machine. The
 * book remembers what each key was given, so that a record keeps its id as rows join or leave it.
 */
export class IdBook {
  /** For each type of record, the id of each key. */
  constructor(readonly given: Record<string, Map<string, string>> = {}) {}

  /** Takes all the records of one type. */
  assign(type: string, records: IdRequest[]): string[] {
    const keysOfRecords = records.map(({ keys }) => keys);
    const given = (this.given[type] ??= new Map<string, string>());
    const shared = sharedKeys(keysOfRecords);
    const ownKeys = keysOfRecords.map((keys) =>
      keys.filter((key) => !shared.has(key) || key === keys.at(-1)),
    );

    const taken = new Set<string>();
    const take = (id: string | undefined) => id !== undefined && !taken.has(id) && taken.add(id);
    function newId(seed: string): string {
      for (let attempt = 0; ; attempt++) {
        const id = idFrom(`${seed}${attempt || ''}`);
        if (take(id)) return id;
      }
    }

    const remembered = ownKeys.map((keys) => keys.map((key) => given.get(key)).find(take));
    return ownKeys.map((keys, at) => {
      const id = remembered[at] ?? [records[at]!.wanted].find(take) ?? newId(`${type} ${keys[0]}`);
      for (const key of keys) given.set(key, id);
      return id;
    });
  }
}
