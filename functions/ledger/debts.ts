import { isDeepStrictEqual } from 'node:util';
import type { Debt } from '@/lib/ledger/debt';
import { debtDoc } from '@/lib/ledger/refs';
import type { Notice } from '@/lib/notices/notice';
import { refuse } from '@/lib/refusal';
import type { Call } from '../core/handler';
import type { Reader, Tx } from '../core/store';
import { notifyEach } from '../notices/notify';

export type Caller = Pick<Call, 'uid' | 'now'>;

/** Refuses unless each debt exists and is one that `allowed` accepts. */
export async function readDebts(
  reader: Reader,
  debtIds: string[],
  allowed: (debt: Debt) => boolean,
): Promise<Debt[]> {
  const found = await reader.getAll([...new Set(debtIds)].map(debtDoc));
  return found.map((debt) =>
    debt && allowed(debt)
      ? debt
      : refuse('permission-denied', 'That debt is not yours to settle.'),
  );
}

export function refuseIfChanged(debts: Debt[], seen: Record<string, number>) {
  if (debts.some(({ id, revision }) => seen[id] !== revision))
    refuse('aborted', 'These amounts have changed. Have another look.');
}

/** Writes those that differ from what is stored. */
export function storeDebts(tx: Tx, debts: Debt[], stored: Debt[] = []): void {
  const before = new Map(stored.map((debt) => [debt.id, debt]));
  for (const debt of debts)
    if (!isDeepStrictEqual(debt, before.get(debt.id)))
      tx.set(debtDoc(debt.id), debt);
}

export const holdersOf = (debts: Debt[]) => [
  ...new Set(
    debts
      .flatMap(({ debtor, creditor }) => [debtor, creditor])
      .flatMap(({ uid }) => uid ?? []),
  ),
];

export const heldBy = (uid: string, debts: Debt[]) =>
  debts.filter(
    ({ debtor, creditor }) => (debtor.uid === uid) !== (creditor.uid === uid),
  );

/** Tells each holder of these debts, other than the caller, about their own. */
export function notifyHolders(
  tx: Tx,
  caller: Caller,
  debts: Debt[],
  noticeFor: (uid: string, theirs: Debt[]) => Notice | null,
): void {
  const news = holdersOf(debts).flatMap((uid) => {
    const notice = uid !== caller.uid && noticeFor(uid, heldBy(uid, debts));
    return notice ? [[uid, notice] as const] : [];
  });
  notifyEach(tx, caller.now, news);
}
