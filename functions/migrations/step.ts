import type { Auth } from 'firebase-admin/auth';
import type { Fields } from '@/lib/patch';
import type { Tx } from '../core/store';

export type RawDocument = { path: string; id: string; fields: Fields };

/** Reads documents exactly as they are stored, with no upgrade and no schema. */
export type RawReader = {
  get(path: string): Promise<RawDocument | null>;
  list(collectionPath: string): Promise<RawDocument[]>;
};

/** A change that reads several documents and writes others. */
export type MigrationStep = {
  /** The format that it leads to. */
  to: number;
  /** Progress is saved under this. */
  name: string;
  collection: string;
  /**
   * Takes effect exactly once for each document of the collection, in order of
   * path, and before that format's upgrades of single documents. What it does
   * outside `tx` may happen twice.
   */
  migrate(
    document: RawDocument,
    tx: Tx,
    raw: RawReader,
    services: { auth: Auth },
  ): Promise<void>;
};
