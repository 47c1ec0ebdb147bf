import { z } from 'zod/v3';
import { postedFields } from '../ledger/posting';
import { sum, type Centavos } from '../money';
import { stripSchema } from '../receipts/reading';
import { soundEntries } from '../stored';

const whole = z.number().int();
const ids = z.array(z.string());

/** A percentage in hundredths: 1250 is 12.5%. */
export type Rate = number;
export const FULL_RATE = 100_00;

const claimSchema = z.union([z.literal('share'), whole]);

/** A share of a line, or a count of its units. Zero is no claim. */
export type Claim = z.infer<typeof claimSchema>;

const lineSchema = z.object({
  id: z.string(),
  label: z.string(),
  qty: whole.positive(),
  total: whole,
  doubtful: z.boolean().optional(),
  /** Where the photo shows this line. */
  strip: stripSchema.optional(),
});

export type BillLine = z.infer<typeof lineSchema>;

export const portionSchema = z.union([z.literal(1), z.literal(0.5)]);

export const seatSchema = z.object({
  /** An account's seat has its uid. A guest's has an id that no other seat shares. */
  id: z.string(),
  name: z.string(),
  /** Who holds the seat now. Their claims document has this name. */
  uid: z.string().nullable(),
  guest: z.boolean().optional(),
  /** The account that brought this guest, and may claim for them. */
  hostId: z.string().nullish(),
  /** The seat that this one counts as, if they were merged once the bill had been final. */
  mergedInto: z.string().optional(),
  /** Has no part in the split: they only paid, or a correction took them off. */
  absent: z.boolean().optional(),
  /** Became a diner by claiming a line, and is one only while they claim any. */
  selfAdded: z.boolean().optional(),
  leftGroup: z.boolean().optional(),
  portion: portionSchema.optional(),
  treated: z.boolean().optional(),
  /** Pays nothing toward the treated, so long as someone else does. */
  ownOnly: z.boolean().optional(),
  /** Counts only while that seat is a diner too. */
  coveredBy: z.string().nullish(),
});

export type Seat = z.infer<typeof seatSchema>;

const payerSchema = z.object({
  /** Null for a deposit, until someone says who paid it. */
  seatId: z.string().nullable(),
  /** Null for the one payer who paid the rest. */
  amount: whole.nullable(),
  /** Paid beforehand, so the receipt's amount due leaves it out. */
  deposit: z.boolean().optional(),
});

export type Payer = z.infer<typeof payerSchema>;

const feeSchema = z.object({
  id: z.string(),
  label: z.string(),
  amount: whole,
});

export type Fee = z.infer<typeof feeSchema>;

const discountSchema = feeSchema.extend({
  rate: whole.nullable(),
  /** A senior citizen's or PWD's, even while nobody has said whose. */
  personal: z.boolean(),
  /** The diners whom it comes off. With none, it comes off the whole table. */
  for: ids,
});

export type BillDiscount = z.infer<typeof discountSchema>;

export const assignmentSchema = z.object({
  lineId: z.string(),
  dinerId: z.string(),
  claim: claimSchema,
  /** The first revision of the bill that held it. */
  revision: whole,
  /** Who made it, where the diner has a phone and so may disagree. */
  by: z.string().optional(),
});

/** A claim made for someone by whoever runs the bill, or by a guest's host. */
export type Assignment = z.infer<typeof assignmentSchema>;

export const modeSchema = z.enum(['equal', 'itemized']);

/** Whether lines start as nobody's or as everybody's. */
export const styleSchema = z.enum(['own', 'shared']);

export const billSchema = z.object({
  groupId: z.string().nullable(),
  groupName: z.string().nullable(),
  planId: z.string().nullable(),
  title: z.string(),
  /** When the meal was, which may be days before the bill was made. */
  date: whole,
  organizerId: z.string(),
  mode: modeSchema,
  style: styleSchema,
  state: z.enum(['draft', 'final']),
  /** When it was first final. A draft that has this is being corrected. */
  finalizedAt: whole.optional(),
  ...postedFields,
  /** Members in join order, then guests in the order added. */
  seats: z.array(seatSchema),
  paidBy: z.array(payerSchema),
  /** The organizer and every seat's holder. The rules and queries read this list. */
  peopleIds: ids,
  /** Those of them who came by a link, and whom nobody has vouched for yet. They cannot see the photo. */
  heldBackIds: ids.optional(),
  /** So that one query finds a guest's bills. */
  guestSeatIds: ids.optional(),
  /** The revision at which each account was last taken off the bill. */
  removedAt: z.record(whole),
  /** Those who have been told that there are lines to claim. */
  notifiedIds: ids,
  lines: z.array(lineSchema),
  assignments: z.array(assignmentSchema),
  /** The revision at which each of these lines was given to every diner. */
  sharedAt: z.record(whole),
  subtotal: whole,
  serviceCharge: whole,
  fees: z.array(feeSchema),
  tax: whole,
  taxIncluded: z.boolean(),
  rounding: whole,
  tip: whole,
  discounts: z.array(discountSchema),
  /** A charge given as a percentage follows the subtotal. */
  rates: z.object({
    serviceCharge: whole.nullable(),
    tax: whole.nullable(),
    tip: whole.nullable(),
  }),
  /** The service percentage is of the prices without their VAT. */
  serviceBeforeVat: z.boolean().optional(),
  printedSubtotal: whole.nullable(),
  amountDue: whole.nullable(),
  photoIds: ids,
  /** A scan was unsure of its reading, and nobody has saved the lines since. */
  unchecked: z.boolean().optional(),
  revision: whole,
  createdAt: whole,
});

export type Bill = z.infer<typeof billSchema>;

export const claimsSchema = z.object({
  /** By line, as `writeClaim` puts them. */
  lines: soundEntries(z.string()).optional(),
  done: z.boolean().optional(),
  at: whole,
});

export type Claims = z.infer<typeof claimsSchema>;

export type ChargeName = 'serviceCharge' | 'tax' | 'tip';

export const CHARGE_LABELS: Record<ChargeName, string> = {
  serviceCharge: 'Service charge',
  tax: 'VAT',
  tip: 'Tip',
};

export type Discount = { label?: string; amount: Centavos; for?: string[] };

export type Charges = Pick<
  Bill,
  ChargeName | 'subtotal' | 'taxIncluded' | 'rounding'
> & {
  fees: { label: string; amount: Centavos }[];
  discounts: Discount[];
};

export const sumOfLines = (lines: { total: Centavos }[]) =>
  sum(lines.map((line) => line.total));

export const sumOfAmounts = (rows: { amount: Centavos }[]) =>
  sum(rows.map(({ amount }) => amount));

/** In a receipt's order. VAT that the prices already include is never added. */
export function addedCharges(charges: Charges) {
  const charge = (name: ChargeName) => ({
    label: CHARGE_LABELS[name],
    amount: charges[name],
  });
  return [
    charge('serviceCharge'),
    ...charges.fees.map(({ label, amount }) => ({ label, amount })),
    ...(charges.taxIncluded ? [] : [charge('tax')]),
    { label: 'Rounded by the till', amount: charges.rounding },
    charge('tip'),
  ];
}

export const billTotal = (charges: Charges): Centavos =>
  charges.subtotal +
  sumOfAmounts(addedCharges(charges)) -
  sumOfAmounts(charges.discounts);
