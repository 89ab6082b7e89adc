/** One version of a note or a save. A deletion is a version with no body. */
export interface Version<Body> {
  id: string;
  /** By the server's clock. */
  updatedAt: number;
  body: Body | null;
}

/** A change that has not been given its `updatedAt` yet. */
export interface UndatedEdit {
  phoneTime: number;
  /** The latest server time that the phone had seen: the edit cannot be older. */
  after: number;
}

/** A version as the phone keeps it. The waiting ones are the outbox. */
export interface Entry<Body> extends Version<Body> {
  waiting?: true;
  undated?: UndatedEdit;
}

/** The last change read from the server, in the order that it took them. */
export interface Cursor {
  seconds: number;
  nanoseconds: number;
  id: string;
}

export interface Disk<Body> {
  read(): Promise<{ entries: Entry<Body>[]; cursor?: Cursor }>;
  /** All or nothing. */
  write(entries: Entry<Body>[], cursor?: Cursor): Promise<void>;
}

/** Each method rejects when the server cannot be reached. */
export interface Remote<Body> {
  now(): Promise<number>;
  /** Gives what the server holds as a result, or nothing if it would not take this version. */
  push(version: Version<Body>): Promise<Version<Body>[]>;
  pull(after?: Cursor): Promise<{ versions: Version<Body>[]; cursor?: Cursor; more: boolean }>;
}
