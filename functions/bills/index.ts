import { readClock, remindClaims, seatClaimers } from './claiming';
import { changeBill, createBill, deleteBill, saveReceipt } from './drafting';
import { finalizeBill } from './finalizing';

export const billHandlers = {
  createBill,
  changeBill,
  saveReceipt,
  seatClaimers,
  readClock,
  remindClaims,
  finalizeBill,
  deleteBill,
};
