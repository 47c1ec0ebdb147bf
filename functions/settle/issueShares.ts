import type { Bill } from '@/lib/bills/bill';
import type { Centavos } from '@/lib/money';
import type { WithId } from '@/lib/refs';
import { shareDoc } from '@/lib/settle/refs';
import type { Instant } from '@/lib/time';
import type { Tx } from '../core/store';

/** Turns a split into debts. It may read, so call it before the transaction's first write. */
export async function issueShares(
  tx: Tx,
  _now: Instant,
  bill: WithId<Bill>,
  amounts: Record<string, Centavos>,
) {
  const { id: billId, payerId } = bill;
  for (const [dinerId, amount] of Object.entries(amounts)) {
    const settled = dinerId === payerId || amount === 0;
    tx.set(shareDoc(billId, dinerId), {
      billId,
      payerId,
      amount,
      state: settled ? 'received' : 'owed',
      openFor: settled ? [] : [dinerId, payerId],
      revision: 0,
    });
  }
}
