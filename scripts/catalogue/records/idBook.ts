import { hash } from 'node:crypto';

const idFrom = (key: string) => parseInt(hash('sha1', key).slice(0, 12), 16).toString(36);

/**
 * Gives records their ids. An id is made from a row's key, so it is the same on every machine. The
 * book remembers what each key was given, so that a record keeps its id as rows join or leave it.
 */
export class IdBook {
  constructor(readonly given = new Map<string, string>()) {}

  /** Takes the keys of each record of one type, the most lasting first. Records may share a key. */
  assign(type: string, keysOfRecords: string[][]): string[] {
    const records = keysOfRecords.map((keys) => ({
      id: '',
      keys: keys.map((key) => `${type} ${key}`),
    }));
    const owners = new Map<string, object | 'shared'>();
    for (const record of records) {
      for (const key of record.keys)
        owners.set(key, (owners.get(key) ?? record) === record ? record : 'shared');
    }

    const taken = new Set<string>();
    for (const record of records) {
      record.keys = record.keys.filter(
        (key, at) => owners.get(key) === record || at === record.keys.length - 1,
      );
      record.id =
        record.keys.map((key) => this.given.get(key)).find((id) => id && !taken.has(id)) ?? '';
      taken.add(record.id);
    }
    for (const record of records) {
      for (let seed = record.keys[0]!; !record.id; seed += '+') {
        const id = idFrom(seed);
        if (!taken.has(id)) record.id = id;
      }
      taken.add(record.id);
      for (const key of record.keys) this.given.set(key, record.id);
    }
    return records.map(({ id }) => id);
  }
}
