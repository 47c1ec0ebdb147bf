import { z } from 'zod/v3';
import { idField, instantField, lineField } from '../fields';
import { LIMITS } from '../limits';
import { stripSchema } from '../receipts/reading';
import { FULL_RATE, modeSchema, portionSchema, styleSchema } from './bill';
import { BILL_LIMITS, describeLimit, LONGEST_LABEL } from './limits';

export const centavosField = z
  .number()
  .int()
  .min(0)
  .max(BILL_LIMITS.total, describeLimit('total'));

export const billTitleField = lineField('a name for the bill', LONGEST_LABEL);
export const labelField = lineField('a name', LONGEST_LABEL);
export const guestNameField = lineField('the guest’s name', 40);

// Every claim repeats its line's id, and the rules bound the size of a claims document.
const lineIdField = idField.refine((id) => id.length <= 24);

const dinerIds = z
  .array(idField)
  .max(BILL_LIMITS.diners, describeLimit('diners'));

const hasDistinctIds = (rows: { id: string }[]) =>
  new Set(rows.map(({ id }) => id)).size === rows.length;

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
        id: lineIdField,
        label: labelField,
        qty: z.number().int().min(1).max(LIMITS.unitsPerLine),
        total: centavosField,
        doubtful: z.boolean().optional(),
        strip: stripSchema.optional(),
      }),
    )
    .max(BILL_LIMITS.lines, describeLimit('lines'))
    .refine(hasDistinctIds),
  printedSubtotal: centavosField.nullable(),
  serviceCharge: figureField,
  serviceBeforeVat: z.boolean(),
  fees: z
    .array(z.object({ id: idField, label: labelField, amount: centavosField }))
    .max(BILL_LIMITS.fees, describeLimit('fees'))
    .refine(hasDistinctIds),
  tax: figureField,
  taxIncluded: z.boolean(),
  rounding: z.number().int().min(-BILL_LIMITS.total).max(BILL_LIMITS.total),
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
  deposit: centavosField,
  amountDue: centavosField.nullable(),
});

/** The part of a bill that the editor changes. */
export type Receipt = z.output<typeof receiptField>;

const change = <Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape,
) => z.object({ kind: z.literal(kind), ...shape });

const on = z.boolean();

const payersField = z
  .array(z.object({ seatId: idField, amount: centavosField.min(1).nullable() }))
  .max(BILL_LIMITS.payers, describeLimit('payers'))
  .refine(
    (payers) => payers.filter(({ amount }) => amount === null).length === 1,
    'Exactly one payer pays the rest.',
  )
  .refine(
    (payers) => hasDistinctIds(payers.map(({ seatId: id }) => ({ id }))),
    'Name each payer once.',
  );

const changeField = z.discriminatedUnion('kind', [
  change('title', { title: billTitleField }),
  change('date', { date: instantField }),
  change('mode', { mode: modeSchema }),
  change('style', { style: styleSchema }),
  change('paidBy', { payers: payersField }),
  change('depositBy', { seatId: idField }),
  change('addMember', { uid: idField }),
  change('addGuest', {
    dinerId: idField,
    name: guestNameField,
    hostId: idField.nullable(),
  }),
  change('nameGuest', { dinerId: idField, name: guestNameField }),
  change('removeDiner', { dinerId: idField }),
  change('clearDiners', {}),
  change('treat', { dinerIds, on }),
  change('ownOnly', { dinerIds, on }),
  change('portion', { dinerId: idField, portion: portionSchema }),
  change('cover', { dinerId: idField, by: idField.nullable() }),
  change('discountFor', { discountId: idField, dinerId: idField, on }),
  change('discountForTable', { discountId: idField }),
  change('claim', {
    lineId: idField,
    dinerId: idField,
    claim: z.union([
      z.literal('share'),
      z.number().int().min(0).max(LIMITS.unitsPerLine),
    ]),
  }),
  change('everyone', { lineIds: z.array(idField).max(BILL_LIMITS.lines), on }),
]);

/** Says one thing only, so that two people's changes do not overwrite each other. */
export type BillChange = z.output<typeof changeField>;

export const changesField = z.array(changeField).max(2000);
