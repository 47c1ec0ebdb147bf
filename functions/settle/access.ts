import { runsBill } from '@/lib/bills/bill';
import { billDoc } from '@/lib/bills/refs';
import { refuse } from '@/lib/refusal';
import type { Reader } from '../core/store';

export async function finalRunBy(reader: Reader, billId: string, uid: string) {
  const bill = await reader.get(billDoc(billId));
  if (!bill || !runsBill(bill, uid))
    refuse(
      'permission-denied',
      "Only the bill's organizer or payer can do that.",
    );
  if (bill.state !== 'final')
    refuse('failed-precondition', 'This bill is not final yet.');
  return bill;
}
