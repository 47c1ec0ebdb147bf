import type { Bill } from '@/lib/bills/bill';

/** A sheet for the editor to open with. A discount is then this diner's. */
export type EditorStart = {
  start?: 'scan' | 'line' | 'discount' | 'deposit';
  dinerId?: string;
};

/** Whom a bill is with: an outing, a group, or with neither just those at the table. */
export type Company = { groupId?: string; planId?: string };

export type NewBillParams = Company & { mode?: Bill['mode'] };

export type BillRoutes = {
  NewBill: NewBillParams;
  NewBillEditor: NewBillParams & EditorStart;
  WithWhom: NewBillParams;
  Bill: { billId: string };
  EditBill: { billId: string } & EditorStart;
};
