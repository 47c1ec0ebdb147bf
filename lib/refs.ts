/**
 * Documents and queries as plain data. The app and the server read through the
 * same declarations, and a test checks each query against the indexes.
 */

/** Stored in each document as `v`. See docs/stored-data.md. */
export const FORMAT_VERSION = 2;

export type WithId<T> = T & { id: string };

/** As a phone reads a document through a query under any parent. */
export type Located<T> = T & { docPath: string };

type Scalar = string | number | boolean | null;

export type Filter =
  | [
      field: string,
      op: '==' | '<' | '<=' | '>' | '>=' | 'array-contains',
      value: Scalar,
    ]
  | [field: string, op: 'in', value: Scalar[]];

type RefOptions = {
  /** Kept out of the device's saved copy, as photos must be. */
  transient?: boolean;
};

export type DocRef<T> = RefOptions & { kind: 'doc'; path: string; shape?: T };

type QueryOptions = RefOptions & {
  /** Reads every collection of this name, under any parent. */
  anyParent?: boolean;
  where?: Filter[];
  orderBy?: [field: string, direction: 'asc' | 'desc'];
  limit?: number;
};

export type QueryRef<T> = QueryOptions & {
  kind: 'query';
  path: string;
  shape?: T;
};

export type Ref = DocRef<unknown> | QueryRef<unknown>;

/** What reading a ref gives: a list, or a document that may be absent. */
export type Contents<R> =
  R extends QueryRef<infer T>
    ? WithId<T>[]
    : R extends DocRef<infer T>
      ? WithId<T> | null
      : never;

export function docRef<T>(path: string, options?: RefOptions): DocRef<T> {
  return { kind: 'doc', path, ...options };
}

export function queryRef<T>(path: string, options?: QueryOptions): QueryRef<T> {
  return { kind: 'query', path, ...options };
}

export const idOf = (documentPath: string) =>
  documentPath.split('/').at(-1) ?? '';

export const collectionOf = (documentPath: string) =>
  documentPath.split('/').at(-2) ?? '';

// A query under any parent cannot ask for an id, so these repeat theirs in a field.
const FOUND_BY_OWNER = ['ballots', 'rsvps'];

/** What every write adds to a document's own fields. */
export const stampsOf = (documentPath: string) => ({
  v: FORMAT_VERSION,
  ...(FOUND_BY_OWNER.includes(collectionOf(documentPath)) && {
    ownerId: idOf(documentPath),
  }),
});
