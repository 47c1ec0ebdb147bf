import { createBill, finalizeBill } from './billing';

export const billHandlers = { createBill, finalizeBill };
