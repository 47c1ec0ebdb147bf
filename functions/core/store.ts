import type {
  DocumentSnapshot,
  Firestore,
  Query,
  Transaction,
  UpdateData,
} from 'firebase-admin/firestore';
import { parseDocument } from '@/lib/collections';
import { logError } from '@/lib/log';
import {
  FORMAT_VERSION,
  stampsOf,
  type DocRef,
  type QueryRef,
  type WithId,
} from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import { ALL_COLLECTIONS, SKIPPED_IF_DAMAGED } from '../collections';
import { createFormatGate, refuseNewerFormat } from '../migrations/format';

export type Reader = {
  /** Refuses a damaged document, which a caller would overwrite if it seemed absent. */
  get<T>(ref: DocRef<T>): Promise<WithId<T> | null>;
  getAll<T>(refs: DocRef<T>[]): Promise<(WithId<T> | null)[]>;
  list<T>(ref: QueryRef<T>): Promise<WithId<T>[]>;
};

/** As in any Firestore transaction, every read comes before the first write. */
export type Tx = Reader & {
  /** Whose command this is. The sweep's and the triggers' work is nobody's. */
  callerId?: string;
  set<T extends object>(ref: DocRef<T>, data: NoInfer<T>): void;
  update<T>(ref: DocRef<T>, fields: NoInfer<Partial<T> | UpdateData<T>>): void;
  delete(ref: DocRef<unknown>): void;
};

export type Store = Reader & {
  transact<R>(work: (tx: Tx) => Promise<R>): Promise<R>;
  count(ref: QueryRef<unknown>): Promise<number>;
  /** Deletes a document and everything under it. */
  deleteTree(ref: DocRef<unknown>): Promise<void>;
  newId(): string;
};

function parse<T>(snapshot: DocumentSnapshot): WithId<T> | undefined {
  // Written back, it would lose the fields that this release does not know.
  if (snapshot.get('v') > FORMAT_VERSION) refuseNewerFormat();
  const { path } = snapshot.ref;
  const { document, problem } = parseDocument<T>(
    path,
    snapshot.data(),
    ALL_COLLECTIONS,
  );
  if (problem)
    logError('A stored document is damaged', undefined, { path, problem });
  return document;
}

const refuseDamaged = () =>
  refuse(
    'failed-precondition',
    'Something that this needs could not be read, so nothing was changed. Please contact support.',
  );

function toQuery(db: Firestore, ref: QueryRef<unknown>): Query {
  let query: Query = ref.anyParent
    ? db.collectionGroup(ref.path)
    : db.collection(ref.path);
  for (const [field, op, value] of ref.where ?? [])
    query = query.where(field, op, value);
  if (ref.orderBy) query = query.orderBy(...ref.orderBy);
  return ref.limit ? query.limit(ref.limit) : query;
}

function createReader(db: Firestore, transaction?: Transaction): Reader {
  async function getAll<T>(refs: DocRef<T>[]) {
    if (refs.length === 0) return [];
    const docs = refs.map((ref) => db.doc(ref.path));
    const snapshots = await (transaction
      ? transaction.getAll(...docs)
      : db.getAll(...docs));
    return snapshots.map((snapshot) =>
      snapshot.exists ? (parse<T>(snapshot) ?? refuseDamaged()) : null,
    );
  }
  return {
    getAll,
    get: async (ref) => (await getAll([ref]))[0] ?? null,
    async list<T>(ref: QueryRef<T>) {
      const query = toQuery(db, ref);
      const { docs } = await (transaction
        ? transaction.get(query)
        : query.get());
      return docs.flatMap((snapshot) => {
        const document = parse<T>(snapshot);
        if (document) return [document];
        const skipped =
          !transaction || SKIPPED_IF_DAMAGED.has(snapshot.ref.parent.id);
        return skipped ? [] : refuseDamaged();
      });
    },
  };
}

export function createTx(db: Firestore, transaction: Transaction): Tx {
  return {
    ...createReader(db, transaction),
    // `id` comes from the path, so a document that was read is stored without it.
    set: (ref, data) =>
      void transaction.set(db.doc(ref.path), {
        ...data,
        id: undefined,
        ...stampsOf(ref.path),
      }),
    update: (ref, fields) =>
      void transaction.update(db.doc(ref.path), fields as object),
    delete: (ref) => void transaction.delete(db.doc(ref.path)),
  };
}

const MOST_ATTEMPTS = 8;

/** Firestore, typed by the refs in `lib/`. It refuses everything until the data is in today's format. */
export function createStore(db: Firestore): Store {
  db.settings({ ignoreUndefinedProperties: true });
  const reader = createReader(db);
  const ifCurrent = createFormatGate(db);
  return {
    get: (ref) => ifCurrent(() => reader.get(ref)),
    getAll: (refs) => ifCurrent(() => reader.getAll(refs)),
    list: (ref) => ifCurrent(() => reader.list(ref)),
    transact: (work) =>
      ifCurrent(() =>
        db.runTransaction((transaction) => work(createTx(db, transaction)), {
          maxAttempts: MOST_ATTEMPTS,
        }),
      ),
    count: (ref) =>
      ifCurrent(
        async () => (await toQuery(db, ref).count().get()).data().count,
      ),
    deleteTree: (ref) => ifCurrent(() => db.recursiveDelete(db.doc(ref.path))),
    newId: () => db.collection('ids').doc().id,
  };
}
