import type { Centavos } from '../money';
import type { Instant } from '../time';

/** A share of a line, or a count of its units. Zero is no claim. */
export type Claim = 'share' | number;

/** A percentage in hundredths: 1250 is 12.5%. */
export type Rate = number;
export const FULL_RATE = 100_00;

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
  /** The member who brought this guest, and may claim for them. */
  hostId?: string | null;
  treated?: boolean;
  /** Pays nothing toward the treated, so long as someone else does. */
  ownOnly?: boolean;
  coveredBy?: string | null;
};

/** Comes off the diners that it names, or else off the whole table. */
export type Discount = { label?: string; amount: Centavos; for?: string[] };

export type BillDiscount = Required<Discount> & {
  id: string;
  rate: Rate | null;
  /** A senior citizen's or PWD's, even while nobody has said whose. */
  personal: boolean;
};

export const CHARGE_NAMES = ['serviceCharge', 'tax', 'tip'] as const;
export type ChargeName = (typeof CHARGE_NAMES)[number];

export const CHARGE_LABELS: Record<ChargeName, string> = {
  serviceCharge: 'Service charge',
  tax: 'VAT',
  tip: 'Tip',
};

export type Charges = Record<ChargeName, Centavos> & {
  subtotal: Centavos;
  taxIncluded: boolean;
  discounts: Discount[];
};

/** A claim set for someone by whoever runs the bill, or by a guest's host. */
export type Ruling = {
  lineId: string;
  /** Null gives the line to every diner. */
  dinerId: string | null;
  claim: Claim;
  /** The first revision of the bill that held it. */
  revision: number;
  /** Absent in a phone's preview, until the server has it. */
  at?: Instant;
};

export type Bill = Omit<Charges, 'discounts'> & {
  groupId: string;
  planId: string | null;
  title: string;
  organizerId: string;
  payerId: string;
  payerName: string;
  /** Who last agreed, as its payer, to have their payment details on this bill. */
  confirmedPayerId?: string;
  mode: 'equal' | 'itemized';
  state: 'draft' | 'final';
  /** Members in join order, then guests in the order added. */
  diners: Diner[];
  /** The accounts on this bill: its member diners, organizer and payer. */
  peopleIds: string[];
  /** The revision at which each member was last taken off the bill. */
  removedAt: Record<string, number>;
  /** The accounts that know that the lines are ready to claim. */
  toldIds: string[];
  lines: BillLine[];
  rulings: Ruling[];
  /** Lines whose unclaimed units are divided among all the diners. */
  restSharedIds: string[];
  discounts: BillDiscount[];
  /** A charge given as a percentage follows the subtotal. */
  rates: Record<ChargeName, Rate | null>;
  /** While this is null, the subtotal is the sum of the lines. */
  printedSubtotal: Centavos | null;
  amountDue: Centavos | null;
  photoIds: string[];
  /** A scan was unsure of its reading, and nobody has saved the lines since. */
  unchecked?: boolean;
  /** Reopened after money moved, so it keeps its payer and cannot be deleted. */
  paymentsMade?: boolean;
  revision: number;
  createdAt: Instant;
};

export type OwnClaim = {
  claim: Claim;
  /** The revision of the bill that the diner was looking at. */
  seen: number;
  /** When it was made, by the server's clock, if the phone could tell. */
  madeAt?: Instant | null;
};

export type Claims = {
  lines?: Record<string, OwnClaim>;
  done?: boolean;
  at: Instant;
};

export const runsBill = (bill: Bill, uid: string) =>
  uid === bill.organizerId || uid === bill.payerId;

export const RUNNERS_ONLY = 'Only the bill’s organizer or payer can do that.';

export const mayActFor = (bill: Bill, uid: string, diner?: Diner) =>
  runsBill(bill, uid) || diner?.hostId === uid;

export const findDiner = (
  { diners }: Pick<Bill, 'diners'>,
  id?: string | null,
) => diners.find((diner) => diner.id === id);

export const maySeePhoto = (bill: Bill, uid: string) =>
  bill.photoIds.length > 0 && bill.peopleIds.includes(uid);
