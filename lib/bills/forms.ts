import { z } from 'zod/v3';
import { LIMITS } from '../limits';
import { formatAmount } from '../money';
import { parseAmount, parseRate, type Unreadable } from './amount';
import { guestNameField, labelField, type Figure } from './fields';
import { BILL_LIMITS, describeLimit } from './limits';
import { unitsOf } from './scanned';

function reject(
  context: z.RefinementCtx,
  field: string,
  { problem }: Unreadable,
) {
  context.addIssue({ code: 'custom', path: [field], message: problem });
  return z.NEVER;
}

const quantityField = z
  .string()
  .trim()
  // "1,250" could be a weight or a count.
  .regex(
    /^(?![1-9]\d*,\d{3}$)\d*[.,]?\d+$/,
    'Enter a quantity, like 2 or 0.35.',
  )
  .transform((typed) => Number(typed.replace(',', '.')))
  .refine((qty) => qty > 0, 'Enter a quantity above zero.')
  .refine(
    (qty) => qty <= LIMITS.unitsPerLine,
    `A quantity can be at most ${LIMITS.unitsPerLine}.`,
  );

/** A negative total is for the caller to turn into a discount. */
export const lineForm = z
  .object({
    label: labelField,
    qty: quantityField,
    price: z.string(),
    priceOf: z.enum(['line', 'unit']),
  })
  .transform(({ label, qty, price, priceOf }, context) => {
    const read = parseAmount(price, { signed: true });
    if ('problem' in read) return reject(context, 'price', read);
    const thousandths = priceOf === 'unit' ? Math.round(qty * 1000) : 1000;
    const total = Math.round((read.centavos * thousandths) / 1000);
    if (Math.abs(total) > BILL_LIMITS.total)
      return reject(context, 'price', { problem: describeLimit('total') });
    return { label, qty: unitsOf(qty), total };
  });

const typedFigure = z.object({
  typed: z.string(),
  unit: z.enum(['pesos', 'percent']),
});

export type TypedFigure = z.output<typeof typedFigure>;

export function typeFigure(figure: Figure): TypedFigure {
  if ('rate' in figure)
    return { typed: String(figure.rate / 100), unit: 'percent' };
  return {
    typed: figure.amount ? formatAmount(figure.amount) : '',
    unit: 'pesos',
  };
}

/** Blank is nothing, and a typed % sign outranks the chosen unit. */
export function readFigure(
  { typed, unit }: TypedFigure,
  { signed = false } = {},
): Figure | Unreadable {
  if (!typed.trim()) return { amount: 0 };
  if (unit === 'percent' || typed.includes('%')) return parseRate(typed);
  const read = parseAmount(typed, { signed });
  return 'problem' in read ? read : { amount: Math.abs(read.centavos) };
}

export const chargeForm = z
  .object({
    figure: typedFigure,
    included: z.boolean(),
    beforeVat: z.boolean(),
  })
  .transform((charge, context) => {
    const figure = readFigure(charge.figure);
    return 'problem' in figure
      ? reject(context, 'figure', figure)
      : { ...charge, figure };
  });

export const discountForm = z
  .object({
    label: labelField,
    figure: typedFigure,
    personal: z.boolean(),
    for: z.array(z.string()),
  })
  .transform((discount, context) => {
    // Receipts print a discount with a minus as often as without.
    const figure = readFigure(discount.figure, { signed: true });
    if ('problem' in figure) return reject(context, 'figure', figure);
    if (!discount.figure.typed.trim())
      return reject(context, 'figure', { problem: 'Enter the discount.' });
    if (discount.personal && 'rate' in figure)
      return reject(context, 'figure', {
        problem: 'Enter the amount that the receipt prints.',
      });
    return { ...discount, figure, for: discount.personal ? discount.for : [] };
  });

export function parseTotal(typed: string) {
  const read = parseAmount(typed);
  return 'centavos' in read && read.centavos === 0
    ? { problem: 'Enter an amount above zero.' }
    : read;
}

/** Blank means that the receipt does not print it. */
export const printedForm = (options: { signed: boolean }) =>
  z.object({ amount: z.string() }).transform(({ amount }, context) => {
    const read = amount.trim()
      ? parseAmount(amount, options)
      : { centavos: null };
    return 'problem' in read ? reject(context, 'amount', read) : read;
  });

const typedAmount = z.string().transform((typed, context) => {
  const read = parseTotal(typed);
  if ('centavos' in read) return read.centavos;
  context.addIssue({ code: 'custom', message: read.problem });
  return z.NEVER;
});

export const feeForm = z.object({ label: labelField, amount: typedAmount });

export const paidByForm = z.object({
  restId: z.string(),
  others: z.array(
    z.object({
      seatId: z.string().min(1, 'Choose who paid this.'),
      amount: typedAmount,
    }),
  ),
  depositId: z.string().nullable(),
});

/** Guests' names, typed with commas between them. */
export const guestNamesField = z
  .string()
  .transform((typed) => typed.split(/[,;\n]/).filter((name) => name.trim()))
  .pipe(z.array(guestNameField));
