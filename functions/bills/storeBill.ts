import type { Bill } from '@/lib/bills/bill';
import { checkReceiptLimits } from '@/lib/bills/receipt';
import { billDoc } from '@/lib/bills/refs';
import { peopleOn } from '@/lib/bills/seats';
import type { WithId } from '@/lib/refs';
import type { Tx } from '../core/store';

/** Every write of a whole bill goes through here, which keeps its limits and who may read it. */
export function storeBill(tx: Tx, bill: WithId<Bill>): void {
  checkReceiptLimits(bill);
  const guestSeatIds = bill.seats.flatMap(({ id, guest, mergedInto }) =>
    guest ? (mergedInto ?? id) : [],
  );
  tx.set(billDoc(bill.id), {
    ...bill,
    peopleIds: peopleOn(bill),
    guestSeatIds,
  });
}
