import type { Bill } from '@/lib/bills/bill';
import { billTotal } from '@/lib/bills/totals';
import { describePayers } from '@/lib/bills/wording';
import { formatPesos } from '@/lib/money';

export const billSubtitle = (bill: Bill, uid: string) =>
  `${formatPesos(billTotal(bill))} · paid by ${describePayers(bill, uid)}`;
