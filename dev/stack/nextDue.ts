import type { Server } from '@/functions/core/server';
import type { Store } from '@/functions/core/store';
import { sweep } from '@/functions/sweep';
import type { QueryRef } from '@/lib/refs';
import { HOUR } from '@/lib/time';

/** How long until a query for what is due finds something. */
async function waitFor(store: Store, ref: QueryRef<unknown>): Promise<number> {
  const due = ref.where?.find(([, op]) => op.startsWith('<'));
  if (typeof due?.[2] !== 'number') return Infinity;
  const [field, op, bound] = due;
  const [first] = await store.list({
    ...ref,
    where: ref.where?.map((filter) =>
      filter === due ? [field, op, Number.MAX_SAFE_INTEGER] : filter,
    ),
    orderBy: [field, 'asc'],
    limit: 1,
  } as QueryRef<Record<string, number>>);
  if (!first) return Infinity;
  const wait = Number(first[field]) - bound + Number(op === '<');
  // What is overdue was put off, as in the quiet hours.
  return wait > 0 ? wait : HOUR;
}

/** Sweeps, and tells from the sweep's own queries how long it will be until there is more to do. */
export async function sweepAndLookAhead(server: Server): Promise<number> {
  const { store } = server;
  const asked: QueryRef<unknown>[] = [];
  await sweep({
    ...server,
    store: {
      ...store,
      list(ref) {
        asked.push(ref);
        return store.list(ref);
      },
    },
  });
  return Math.min(
    ...(await Promise.all(asked.map((ref) => waitFor(store, ref)))),
  );
}
