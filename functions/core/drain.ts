import type { QueryRef, WithId } from '@/lib/refs';
import type { Store, Tx } from './store';

const PAGE = 200;

/** Rewrites all that a query finds, a page to a transaction. `write` must take each document out of the query. */
export async function drain<T>(
  store: Store,
  query: QueryRef<T>,
  write: (tx: Tx, document: WithId<T>) => void,
): Promise<void> {
  const found = await store.transact(async (tx) => {
    const page = await tx.list({ ...query, limit: PAGE });
    for (const document of page) write(tx, document);
    return page.length;
  });
  if (found === PAGE) await drain(store, query, write);
}
