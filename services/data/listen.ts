import {
  collection,
  collectionGroup,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';
import type { QueryRef } from '@/lib/refs';
import type { Database } from './ports';

// Without these, nothing tells us when a cached answer is confirmed unchanged.
const WITH_METADATA = { includeMetadataChanges: true };

const contents = (snapshot: DocumentSnapshot) =>
  snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : null;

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
        if (!snapshot.metadata.fromCache) onData(contents(snapshot));
      },
      onError,
    );
  }
  // Only changed documents are decoded again, and the rest keep their identity.
  const decoded = new Map<string, unknown>();
  let unreported = true;
  return onSnapshot(
    toQuery(db, ref),
    WITH_METADATA,
    (snapshot) => {
      for (const change of snapshot.docChanges()) {
        if (change.type === 'removed') decoded.delete(change.doc.ref.path);
        else decoded.set(change.doc.ref.path, contents(change.doc));
        unreported = true;
      }
      if (snapshot.metadata.fromCache || !unreported) return;
      unreported = false;
      onData(snapshot.docs.map((each) => decoded.get(each.ref.path)));
    },
    onError,
  );
}
