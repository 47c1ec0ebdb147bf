import {
  collection,
  collectionGroup,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';
import type { QueryRef } from '@/lib/refs';
import type { ReadDocument } from './overlay';
import type { Database } from './ports';
import { readDocument } from './readDocument';

// Without these, nothing tells us when a cached answer is confirmed unchanged.
const WITH_METADATA = { includeMetadataChanges: true };

function toQuery(db: Firestore, ref: QueryRef<unknown>) {
  return query(
    ref.anyParent ? collectionGroup(db, ref.path) : collection(db, ref.path),
    ...(ref.where ?? []).map(([field, op, value]) => where(field, op, value)),
    ...(ref.orderBy ? [orderBy(...ref.orderBy)] : []),
    ...(ref.limit ? [limit(ref.limit)] : []),
  );
}

export function listen(
  db: Firestore,
  ...[ref, onData, onError]: Parameters<Database['listen']>
) {
  if (ref.kind === 'doc') {
    return onSnapshot(
      doc(db, ref.path),
      WITH_METADATA,
      (snapshot) => {
        if (snapshot.metadata.fromCache) return;
        const data = snapshot.exists()
          ? readDocument(ref, ref.path, snapshot.data())
          : null;
        if (data === undefined) onError({ code: 'data-loss' });
        else onData(data);
      },
      onError,
    );
  }
  // Only changed documents are decoded again, and the rest keep their identity.
  const decoded = new Map<string, ReadDocument | undefined>();
  let unreported = true;
  return onSnapshot(
    toQuery(db, ref),
    WITH_METADATA,
    (snapshot) => {
      for (const change of snapshot.docChanges()) {
        const { path } = change.doc.ref;
        if (change.type === 'removed') decoded.delete(path);
        else decoded.set(path, readDocument(ref, path, change.doc.data()));
        unreported = true;
      }
      // A new connection's first answer counts, even if nothing has changed.
      unreported ||= snapshot.metadata.fromCache;
      if (snapshot.metadata.fromCache || !unreported) return;
      unreported = false;
      onData(snapshot.docs.flatMap((each) => decoded.get(each.ref.path) ?? []));
    },
    onError,
  );
}
