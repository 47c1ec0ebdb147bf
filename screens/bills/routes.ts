import type { Bill } from '@/lib/bills/bill';
import { BillScreen } from './BillScreen';
import { EditBillScreen } from './edit/EditBillScreen';
import { NewBillScreen } from './start/NewBillScreen';

/** A sheet that the editor can open with. */
export type EditorStart = 'scan' | 'line' | 'personalDiscount';

export type BillRoutes = {
  NewBill: { groupId: string; planId?: string; mode?: Bill['mode'] };
  Bill: { billId: string };
  EditBill: { billId: string; start?: EditorStart };
};

export const billScreens = {
  NewBill: { path: 'groups/:groupId/new-bill', component: NewBillScreen },
  Bill: { path: 'bills/:billId', component: BillScreen },
  EditBill: { path: 'bills/:billId/edit', component: EditBillScreen },
};
