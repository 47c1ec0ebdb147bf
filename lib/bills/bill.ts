import { z } from 'zod/v3';
import type { Centavos } from '../money';
import { centavos, instant, soundEntries } from '../stored';
import { MOST_UNITS } from './limits';

/** A share of a line, or a count of its units. Zero is no claim. */
const claimSchema = z.union([
  z.literal('share'),
  z.number().int().min(0).max(MOST_UNITS),
]);
export type Claim = z.infer<typeof claimSchema>;

/** A percentage in hundredths: 1250 is 12.5%. */
const rateSchema = z.number();
export type Rate = z.infer<typeof rateSchema>;
export const FULL_RATE = 100_00;

const billLineSchema = z.object({
  id: z.string(),
  label: z.string(),
  qty: z.number(),
  total: centavos,
  doubtful: z.boolean().optional(),
});
export type BillLine = z.infer<typeof billLineSchema>;

/** A member's id is their uid. A guest has no account. */
const dinerSchema = z.object({
  id: z.string(),
  name: z.string(),
  guest: z.boolean().optional(),
  /** The member who brought this guest, and may claim for them. */
  hostId: z.string().nullish(),
  treated: z.boolean().optional(),
  /** Pays nothing toward the treated, so long as someone else does. */
  ownOnly: z.boolean().optional(),
  coveredBy: z.string().nullish(),
});
export type Diner = z.infer<typeof dinerSchema>;

/** Comes off the diners that it names, or else off the whole table. */
export type Discount = { label?: string; amount: Centavos; for?: string[] };

const billDiscountSchema = z.object({
  id: z.string(),
  label: z.string(),
  amount: centavos,
  for: z.array(z.string()),
  rate: rateSchema.nullable(),
  /** A senior citizen's or PWD's, even while nobody has said whose. */
  personal: z.boolean(),
});
export type BillDiscount = z.infer<typeof billDiscountSchema>;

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
const rulingSchema = z.object({
  lineId: z.string(),
  /** Null gives the line to every diner. */
  dinerId: z.string().nullable(),
  claim: claimSchema,
  /** The first revision of the bill that held it. */
  revision: z.number(),
  /** Absent in a phone's preview, until the server has it. */
  at: instant.optional(),
});
export type Ruling = z.infer<typeof rulingSchema>;

export const billSchema = z.object({
  groupId: z.string(),
  planId: z.string().nullable(),
  title: z.string(),
  organizerId: z.string(),
  payerId: z.string(),
  payerName: z.string(),
  /** Who last agreed, as its payer, to have their payment details on this bill. */
  confirmedPayerId: z.string().optional(),
  mode: z.enum(['equal', 'itemized']),
  state: z.enum(['draft', 'final']),
  /** Members in join order, then guests in the order added. */
  diners: z.array(dinerSchema),
  /** The accounts on this bill: its member diners, organizer and payer. */
  peopleIds: z.array(z.string()),
  /** The revision at which each member was last taken off the bill. */
  removedAt: z.record(z.number()),
  /** The accounts that know that the lines are ready to claim. */
  toldIds: z.array(z.string()),
  lines: z.array(billLineSchema),
  rulings: z.array(rulingSchema),
  /** Lines whose unclaimed units are divided among all the diners. */
  restSharedIds: z.array(z.string()),
  subtotal: centavos,
  serviceCharge: centavos,
  tax: centavos,
  taxIncluded: z.boolean(),
  tip: centavos,
  discounts: z.array(billDiscountSchema),
  /** A charge given as a percentage follows the subtotal. */
  rates: z.object({
    serviceCharge: rateSchema.nullable(),
    tax: rateSchema.nullable(),
    tip: rateSchema.nullable(),
  }),
  /** While this is null, the subtotal is the sum of the lines. */
  printedSubtotal: centavos.nullable(),
  amountDue: centavos.nullable(),
  photoIds: z.array(z.string()),
  /** A scan was unsure of its reading, and nobody has saved the lines since. */
  unchecked: z.boolean().optional(),
  /** Reopened after money moved, so it keeps its payer and cannot be deleted. */
  paymentsMade: z.boolean().optional(),
  revision: z.number(),
  createdAt: instant,
});
export type Bill = z.infer<typeof billSchema>;

const ownClaimSchema = z.object({
  claim: claimSchema,
  /** The revision of the bill that the diner was looking at. */
  seen: z.number().catch(-1),
  /** When it was made, by the server's clock, if the phone could tell. */
  madeAt: instant.nullish().catch(null),
});
export type OwnClaim = z.infer<typeof ownClaimSchema>;

export const claimsSchema = z.object({
  /** The rules cannot check each entry, so a phone may have written anything. */
  lines: soundEntries(ownClaimSchema).optional(),
  done: z.boolean().optional(),
  at: instant,
});
export type Claims = z.infer<typeof claimsSchema>;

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
