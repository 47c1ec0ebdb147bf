import type { Bill } from '@/lib/bills/bill';
import { refuse } from '@/lib/refusal';
import { billRunBy } from '../bills/access';
import type { Reader } from '../core/store';

export function refuseUnlessFinal(bill: Bill | null): asserts bill {
  if (bill?.state !== 'final')
    refuse(
      'failed-precondition',
      'This bill is still being worked on. Wait until it is final.',
    );
}

export async function finalRunBy(reader: Reader, billId: string, uid: string) {
  const bill = await billRunBy(reader, billId, uid);
  refuseUnlessFinal(bill);
  return bill;
}
