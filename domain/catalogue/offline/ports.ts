import type { RecordType } from '../kinds';

/** The server's side of the catalogue. Each read rejects when it cannot be answered. */
export interface CatalogueServer {
  readHead(): Promise<unknown>;
  readPack(hash: string): Promise<unknown>;
  /** Records with a later `updatedAt`, oldest first. */
  readEdits(type: RecordType, after: number): Promise<unknown[]>;
  readRecord(type: RecordType, id: string): Promise<unknown>;
}

/** A key-value store that the catalogue has to itself. */
export interface CatalogueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface CataloguePorts {
  server: CatalogueServer;
  store: CatalogueStore;
  sha256(text: string): string;
  now(): number;
  /** Hears of failures that nobody foresaw. */
  report?(error: unknown): void;
}
