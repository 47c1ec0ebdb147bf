import { z } from 'zod/v3';
import { billTotal, portionSchema, sumOfLines } from '@/lib/bills/bill';
import { weightOf, type ClaimedBill } from '@/lib/bills/claims';
import { checkLimit } from '@/lib/bills/limits';
import { separateVouchers } from '@/lib/bills/scanned';
import { splitBill } from '@/lib/bills/split';
import { Refusal } from '@/lib/refusal';
import type { Trial } from '..';
import { readCases } from '../readCases';

const count = z.number().int().min(0);
const charge = count.nullish().transform((amount) => amount ?? 0);

const billCase = z.object({
  mode: z.enum(['equal', 'itemized']),
  diners: z.array(
    z.object({
      id: z.string().min(1),
      portion: portionSchema.nullish().transform((portion) => portion ?? 1),
      treated: z.boolean().optional(),
      ownOnly: z.boolean().optional(),
      coveredBy: z.string().nullish(),
    }),
  ),
  items: z
    .array(
      z.object({
        label: z.string().default(''),
        qty: z.number().positive().default(1),
        total: z.number().int(),
        claims: z.record(z.union([z.literal('share'), count])).default({}),
      }),
    )
    .default([]),
  subtotal: z.number().int().nullable().default(null),
  serviceCharge: charge,
  fees: z
    .array(z.object({ label: z.string().default('Fee'), amount: count }))
    .default([]),
  rounding: z
    .number()
    .int()
    .nullish()
    .transform((amount) => amount ?? 0),
  tax: charge,
  taxIncluded: z.boolean().default(true),
  tip: charge,
  discounts: z
    .array(
      z.object({
        amount: count,
        for: z
          .array(z.string())
          .nullish()
          .transform((ids) => ids ?? []),
      }),
    )
    .default([]),
});

const pricedCase = billCase.refine(
  ({ subtotal, items }) => subtotal !== null || items.length > 0,
  'A bill needs a subtotal or some items.',
);

function toTable(bill: z.output<typeof billCase>): ClaimedBill {
  const { lines, vouchers, subtotal } = separateVouchers(
    bill.items,
    bill.subtotal,
  );
  const claimsOn = ({ claims }: (typeof lines)[number]) =>
    Object.entries(claims).filter(([, claim]) => claim);
  // Whoever claims a line is a diner, listed or not.
  const unlisted = new Set(
    bill.mode === 'itemized' ? lines.flatMap(claimsOn).map(([id]) => id) : [],
  );
  for (const { id } of bill.diners) unlisted.delete(id);
  const diners = [...bill.diners, ...[...unlisted].map((id) => ({ id }))].map(
    (diner) => ({ ...diner, name: diner.id, uid: null }),
  );
  const weights = new Map(diners.map((diner) => [diner.id, weightOf(diner)]));
  const items = lines.map((line, index) => {
    const counts = new Map<string, number>();
    const sharers = new Map<string, number>();
    for (const [id, claim] of claimsOn(line)) {
      if (claim === 'share') sharers.set(id, weights.get(id) ?? 0);
      else counts.set(id, claim);
    }
    return { ...line, id: String(index), counts, sharers };
  });
  return {
    ...bill,
    items,
    diners,
    subtotal: subtotal ?? sumOfLines(items),
    discounts: [...bill.discounts, ...vouchers],
  };
}

function splitWithinLimits(table: ClaimedBill) {
  try {
    checkLimit('lines', table.items.length);
    checkLimit('diners', table.diners.length);
    checkLimit('total', billTotal(table));
    return splitBill(table);
  } catch (error) {
    if (error instanceof Refusal) return { problems: [error.message] };
    throw error;
  }
}

export const trial: Trial = (files) =>
  files
    .flatMap((file) => readCases(file, pricedCase))
    .map(toTable)
    .map(splitWithinLimits);
