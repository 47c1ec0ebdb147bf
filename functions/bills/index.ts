import { applyScan } from './applyScan';
import { remindClaims } from './claiming';
import { createBill } from './createBill';
import { changeBill, deleteBill, saveReceipt } from './drafting';
import { finalizeBill } from './finalizing';

export const billHandlers = {
  createBill,
  changeBill,
  saveReceipt,
  applyScan,
  remindClaims,
  finalizeBill,
  deleteBill,
};
