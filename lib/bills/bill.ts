import type { Centavos } from '../money';
import type { Instant } from '../time';

/** A share of a line, or a count of its units. Zero is no claim. */
export type Claim = 'share' | number;

export type BillLine = {
  id: string;
  label: string;
  qty: number;
  total: Centavos;
  doubtful?: boolean;
};

/** A member's id is their uid. A guest has no account. */
export type Diner = {
  id: string;
  name: string;
  guest?: boolean;
  treated?: boolean;
  coveredBy?: string | null;
};

/** Personal when it names diners, else for the whole table. */
export type Discount = { label?: string; amount: Centavos; for?: string[] };

export type Charges = {
  subtotal: Centavos;
  serviceCharge: Centavos;
  tax: Centavos;
  taxIncluded: boolean;
  tip: Centavos;
  discounts: Discount[];
};

export type Bill = Charges & {
  groupId: string;
  planId: string | null;
  title: string;
  organizerId: string;
  payerId: string;
  payerName: string;
  mode: 'equal' | 'itemized';
  state: 'draft' | 'final';
  /** Members in join order, then guests in the order added. */
  diners: Diner[];
  /** The accounts on this bill: its member diners, organizer and payer. */
  peopleIds: string[];
  lines: BillLine[];
  amountDue: Centavos | null;
  photoIds: string[];
  revision: number;
  createdAt: Instant;
};

export type Claims = {
  lines?: Record<string, { claim: Claim; at: Instant }>;
  done?: boolean;
  at: Instant;
};

export const runsBill = (bill: Bill, uid: string) =>
  uid === bill.organizerId || uid === bill.payerId;
