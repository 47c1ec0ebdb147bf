import { z } from 'zod/v3';
import { idField, lineField } from '../fields';
import { FULL_RATE } from './bill';
import {
  BILL_LIMITS,
  describeLimit,
  LONGEST_LABEL,
  MOST_UNITS,
} from './limits';

/** No uid starts like this, so a guest cannot be passed off as an account. */
export const GUEST_PREFIX = 'guest-';

export const centavosField = z
  .number()
  .int()
  .min(0)
  .max(BILL_LIMITS.total, describeLimit('total'));

export const modeField = z.enum(['equal', 'itemized']);
export const billTitleField = lineField('a name for the bill', LONGEST_LABEL);
export const labelField = lineField('a name', LONGEST_LABEL);
export const guestNameField = lineField('the guest’s name', 40);

const dinerIds = z
  .array(idField)
  .max(BILL_LIMITS.diners, describeLimit('diners'));

const hasDistinctIds = (entries: { id: string }[]) =>
  new Set(entries.map(({ id }) => id)).size === entries.length;

const figureField = z.union([
  z.object({ amount: centavosField }),
  z.object({ rate: z.number().int().min(0).max(FULL_RATE) }),
]);

/** An amount, or a percentage of the subtotal. */
export type Figure = z.output<typeof figureField>;

export const receiptField = z.object({
  lines: z
    .array(
      z.object({
        id: idField,
        label: labelField,
        qty: z.number().int().min(1).max(MOST_UNITS),
        total: centavosField,
        doubtful: z.boolean().optional(),
      }),
    )
    .max(BILL_LIMITS.lines, describeLimit('lines'))
    .refine(hasDistinctIds),
  printedSubtotal: centavosField.nullable(),
  serviceCharge: figureField,
  tax: figureField,
  taxIncluded: z.boolean(),
  tip: figureField,
  discounts: z
    .array(
      z.object({
        id: idField,
        label: labelField,
        figure: figureField,
        personal: z.boolean(),
        for: dinerIds,
      }),
    )
    .max(BILL_LIMITS.discounts, describeLimit('discounts'))
    .refine(hasDistinctIds),
  amountDue: centavosField.nullable(),
});

/** The part of a bill that the editor changes. */
export type Receipt = z.output<typeof receiptField>;

const change = <Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape,
) => z.object({ kind: z.literal(kind), ...shape });

const on = z.boolean();

const changeField = z.discriminatedUnion('kind', [
  change('title', { title: billTitleField }),
  change('mode', { mode: modeField }),
  change('payer', { uid: idField }),
  change('addMember', { uid: idField }),
  change('addGuest', {
    dinerId: idField.refine((id) => id.startsWith(GUEST_PREFIX)),
    name: guestNameField,
    hostId: idField.nullable(),
  }),
  change('nameGuest', { dinerId: idField, name: guestNameField }),
  change('removeDiner', { dinerId: idField }),
  change('treat', { dinerIds, on }),
  change('ownOnly', { dinerIds, on }),
  change('cover', { dinerId: idField, by: idField.nullable() }),
  change('discountFor', { discountId: idField, dinerId: idField, on }),
  change('claim', {
    lineId: idField,
    dinerId: idField,
    claim: z.union([
      z.literal('share'),
      z.number().int().min(0).max(MOST_UNITS),
    ]),
  }),
  change('everyone', { lineId: idField, on }),
  change('shareRest', { lineIds: z.array(idField).max(BILL_LIMITS.lines), on }),
]);

/** Says one thing only, so that two people's changes do not overwrite each other. */
export type Change = z.output<typeof changeField>;

export const changesField = z.array(changeField).max(2000);
