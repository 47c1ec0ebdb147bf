import { DAY, formatManila, fromManila, type Instant } from '@/lib/time';
import type { Server } from '../core/server';
import {
  accountsCreatedOn,
  billsCreatedOn,
  groupsCreatedOn,
  plansCreatedOn,
  reviewsCreatedOn,
  usageDoc,
} from './refs';

const COUNTED = {
  accounts: accountsCreatedOn,
  groups: groupsCreatedOn,
  plans: plansCreatedOn,
  bills: billsCreatedOn,
  reviews: reviewsCreatedOn,
};

/** Counts yesterday's new documents, once. No command or phone reports anything. */
export async function countUsage({ store }: Server, now: Instant) {
  const date = formatManila(now - DAY, 'yyyy-MM-dd');
  if (await store.get(usageDoc(date))) return;
  const dayStart = fromManila(`${date}T00:00`);
  const counts = await Promise.all(
    Object.entries(COUNTED).map(async ([name, createdOn]) => [
      name,
      await store.count(createdOn(dayStart)),
    ]),
  );
  await store.transact(async (tx) =>
    tx.set(usageDoc(date), Object.fromEntries(counts)),
  );
}
