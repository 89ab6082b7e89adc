import { SyncedCollection } from '../SyncedCollection';
import type { Cursor, Disk, Entry, Remote, Version } from '../types';

/** A server with the rules' logic. The rules themselves are tested on the emulator. */
export class Server {
  time = Date.UTC(2027, 0, 1);
  reads = 0;
  refuses = new Set<string>();
  readonly documents = new Map<string, { version: Version<string>; syncedAt: number }>();

  push(version: Version<string>) {
    if (this.refuses.has(version.id)) return [];
    const held = this.documents.get(version.id)?.version;
    if (held && held.updatedAt >= version.updatedAt) return [held];
    if (version.updatedAt > this.time + 300_000) return [];
    this.documents.set(version.id, { version, syncedAt: ++this.time });
    return [version];
  }

  pull(after?: Cursor) {
    const since = after ? after.seconds * 1000 + after.nanoseconds / 1e6 : 0;
    const page = [...this.documents.values()]
      .filter(({ syncedAt }) => syncedAt > since)
      .sort((a, b) => a.syncedAt - b.syncedAt)
      .slice(0, 3);
    this.reads += page.length;
    const last = page.at(-1);
    return {
      versions: page.map(({ version }) => version),
      more: page.length === 3,
      cursor: last && {
        seconds: Math.floor(last.syncedAt / 1000),
        nanoseconds: (last.syncedAt % 1000) * 1e6,
        id: last.version.id,
      },
    };
  }
}

export class Phone {
  link: 'up' | 'down' | 'losesReplies' = 'up';
  clockError = 0;
  diskFull = false;
  duringPush?: () => Promise<void>;
  notes: SyncedCollection<string>;
  private stored = new Map<string, string>();
  private cursor?: Cursor;

  constructor(private server: Server) {
    this.notes = this.launch();
  }

  async restart() {
    this.notes.close();
    this.notes = this.launch();
    await this.notes.open();
  }

  shown() {
    const entries = [...(this.notes.snapshot()?.values() ?? [])];
    return Object.fromEntries(
      entries.flatMap(({ id, body }) => (body === null ? [] : [[id, body]])),
    );
  }

  private launch() {
    const disk: Disk<string> = {
      read: async () => ({
        entries: [...this.stored.values()].map((text) => JSON.parse(text) as Entry<string>),
        cursor: this.cursor,
      }),
      write: async (entries, cursor) => {
        if (this.diskFull) throw new Error('full');
        entries.forEach((entry) => this.stored.set(entry.id, JSON.stringify(entry)));
        this.cursor = cursor ?? this.cursor;
      },
    };
    const reach = () => {
      if (this.link === 'down') throw new Error('offline');
      return this.server;
    };
    const remote: Remote<string> = {
      now: async () => reach().time,
      pull: async (after) => reach().pull(after),
      push: async (version) => {
        const held = reach().push(version);
        await this.duringPush?.();
        if (this.link === 'losesReplies') throw new Error('offline');
        return held;
      },
    };
    return new SyncedCollection(disk, remote, () => this.server.time + this.clockError);
  }
}
