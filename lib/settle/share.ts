import type { Centavos } from '../money';

/** What one diner owes on a final bill. Its id is the diner's. */
export type Share = {
  billId: string;
  payerId: string;
  amount: Centavos;
  state: 'owed' | 'marked_paid' | 'received';
  /** The accounts for which this is still open money: the diner's and the payer's. */
  openFor: string[];
  revision: number;
};
