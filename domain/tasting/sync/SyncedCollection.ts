import { dateEdit } from './dateEdit';
import type { Cursor, Disk, Entry, Remote } from './types';

export type Entries<Body> = ReadonlyMap<string, Entry<Body>>;

/**
 * One account's notes or saves on one phone. A change is on disk before it is shown, and waits
 * there until the server confirms it.
 */
export class SyncedCollection<Body> {
  private entries?: Entries<Body>;
  private cursor?: Cursor;
  private lastWrite: Promise<unknown> = Promise.resolve();
  private lastRound: Promise<unknown> = Promise.resolve();
  private nextRound?: Promise<boolean>;
  private closed = false;
  private readonly listeners = new Set<() => void>();
  private readonly editListeners = new Set<() => void>();
  private readonly disk: Disk<Body>;
  private readonly remote: Remote<Body>;
  private readonly phoneNow: () => number;

  constructor(disk: Disk<Body>, remote: Remote<Body>, phoneNow: () => number) {
    this.disk = disk;
    this.remote = remote;
    this.phoneNow = phoneNow;
  }

  /** Undefined until the disk has been read. A new map after each change. */
  snapshot = () => this.entries;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Hears only of changes made on this phone. */
  onEdit(listener: () => void) {
    this.editListeners.add(listener);
    return () => void this.editListeners.delete(listener);
  }

  open(): Promise<void> {
    this.closed = false;
    return this.commit(() => []);
  }

  /** Nothing is written after this, so a late reply cannot refill a wiped account's store. */
  close(): void {
    this.closed = true;
  }

  /** Null deletes. Resolves once the change is on disk, whatever the connection. */
  async put(id: string, body: Body | null): Promise<void> {
    await this.commit((entries) => {
      const updatedAt = entries.get(id)?.updatedAt ?? 0;
      const after = Math.max(updatedAt, (this.cursor?.seconds ?? 0) * 1000);
      const undated = { phoneTime: this.phoneNow(), after };
      return [{ id, updatedAt, body, waiting: true, undated }];
    });
    this.editListeners.forEach((listener) => listener());
  }

  /** Sends the outbox, then reads what changed. Resolves to whether the outbox is empty. */
  sync(): Promise<boolean> {
    if (this.nextRound) return this.nextRound;
    const round = this.lastRound.then(async () => {
      this.nextRound = undefined;
      await this.commit(() => []);
      await this.dateEdits();
      await this.push();
      await this.pull();
      return this.outbox().length === 0;
    });
    this.nextRound = round;
    this.lastRound = round.catch(() => undefined);
    return round;
  }

  private outbox() {
    return [...(this.entries?.values() ?? [])].filter((entry) => entry.waiting);
  }

  /** The date is stored before sending, so a repeat cannot overtake another phone's later edit. */
  private async dateEdits() {
    if (!this.outbox().some((entry) => entry.undated)) return;
    const now = { server: await this.remote.now(), phone: this.phoneNow() };
    await this.commit(() =>
      this.outbox().flatMap(({ undated, ...entry }) =>
        undated ? [{ ...entry, updatedAt: dateEdit(undated, now) }] : [],
      ),
    );
  }

  private async push() {
    for (const sent of this.outbox()) {
      if (sent.undated) continue;
      const held = await this.remote.push({
        id: sent.id,
        updatedAt: sent.updatedAt,
        body: sent.body,
      });
      await this.commit((entries) =>
        held.filter(({ id }) => entries.get(id) === sent || !entries.get(id)?.waiting),
      );
    }
  }

  private async pull() {
    for (let more = true; more;) {
      const page = await this.remote.pull(this.cursor);
      // A waiting entry is settled when it is sent: the server then says which version won.
      await this.commit(
        (entries) => page.versions.filter(({ id }) => !entries.get(id)?.waiting),
        page.cursor,
      );
      more = page.more;
    }
  }

  /** Changes take turns, so each is decided on what the one before it left. */
  private commit(decide: (entries: Entries<Body>) => Entry<Body>[], cursor?: Cursor) {
    const write = this.lastWrite.then(async () => {
      if (this.closed) throw new Error('The collection is closed.');
      const before = this.entries ?? (await this.load());
      const changes = decide(before);
      if (changes.length === 0 && !cursor) return;
      await this.disk.write(changes, cursor);
      this.cursor = cursor ?? this.cursor;
      const after = new Map(before);
      for (const entry of changes) after.set(entry.id, entry);
      this.publish(after);
    });
    this.lastWrite = write.catch(() => undefined);
    return write;
  }

  private async load() {
    const { entries, cursor } = await this.disk.read();
    this.cursor = cursor;
    return this.publish(new Map(entries.map((entry) => [entry.id, entry])));
  }

  private publish(entries: Entries<Body>) {
    this.entries = entries;
    this.listeners.forEach((listener) => listener());
    return entries;
  }
}
