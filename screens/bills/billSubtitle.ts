import type { Bill } from '@/lib/bills/bill';
import { billTotal } from '@/lib/bills/table';
import { formatPesos } from '@/lib/money';

export const billSubtitle = (bill: Bill, uid: string) =>
  `${formatPesos(billTotal(bill))} · paid by ${uid === bill.payerId ? 'you' : bill.payerName}`;
