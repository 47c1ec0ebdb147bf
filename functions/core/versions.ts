import type { DocumentSnapshot } from 'firebase-functions/firestore';
import { parseDocument } from '@/lib/collections';
import type { WithId } from '@/lib/refs';

/** Either is undefined if the document was absent then, or malformed. */
export type Versions<T> = { before?: T; after?: T };

const contentsOf = <T>(snapshot?: DocumentSnapshot) =>
  snapshot?.exists
    ? parseDocument<T>(snapshot.ref.path, snapshot.data()).document
    : undefined;

/** The document that set off a trigger, which costs no read. */
export const versionsOf = <T>(
  change?: Versions<DocumentSnapshot>,
): Versions<WithId<T>> => ({
  before: contentsOf<T>(change?.before),
  after: contentsOf<T>(change?.after),
});
