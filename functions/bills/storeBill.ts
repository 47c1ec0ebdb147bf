import type { Bill } from '@/lib/bills/bill';
import { checkReceiptLimits } from '@/lib/bills/receipt';
import { billDoc } from '@/lib/bills/refs';
import { peopleOn } from '@/lib/bills/seats';
import { currentSeatId } from '@/lib/ledger/debt';
import { LIMITS } from '@/lib/limits';
import type { WithId } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import type { Tx } from '../core/store';

/**
 * A bill is one document of at most 1 MiB. These leave room for a correction's edits, and
 * then for what is never refused: finalizing, seating a claimer and passing the bill on.
 */
const MOST_BYTES = { toReopen: 850_000, toGrow: 900_000 };

/** As JSON, which is a little larger than what Firestore counts. */
const sizeOf = (bill: Bill) => Buffer.byteLength(JSON.stringify(bill));

/** An edit that makes a full bill smaller is always allowed. */
export function checkGrowth(before: Bill, after: Bill): void {
  const size = sizeOf(after);
  if (size > MOST_BYTES.toGrow && size > sizeOf(before))
    refuse(
      'resource-exhausted',
      `A bill holds at most ${MOST_BYTES.toGrow / 1000} KB, and this one is full. Delete some lines or discounts, or let people claim for themselves.`,
    );
}

/** Refuses to reopen a bill that could not be finalized again. */
export function checkCorrectable(bill: Bill): void {
  if ((bill.postings?.length ?? 0) > LIMITS.correctionsPerBill)
    refuse(
      'resource-exhausted',
      `A bill’s amounts can be corrected at most ${LIMITS.correctionsPerBill} times. Add a new bill for the difference.`,
    );
  if (sizeOf(bill) > MOST_BYTES.toReopen)
    refuse(
      'resource-exhausted',
      `This bill and its history are over ${MOST_BYTES.toReopen / 1000} KB, too large to correct. Add a new bill for the difference.`,
    );
}

/** Every write of a whole bill goes through here, which keeps its limits and who may read it. */
export function storeBill(tx: Tx, bill: WithId<Bill>): void {
  checkReceiptLimits(bill);
  const guestSeatIds = bill.seats.flatMap((seat) =>
    seat.guest ? currentSeatId(seat) : [],
  );
  tx.set(billDoc(bill.id), {
    ...bill,
    peopleIds: peopleOn(bill),
    guestSeatIds,
  });
}
