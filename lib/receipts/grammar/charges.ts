import { sum, type Centavos } from '../../money';
import { bestBy } from '../ranking';
import type { ReceiptReading } from '../reading';
import { likeliest, netOfVat, VAT } from './amounts';
import { percentageIn, totalOf } from './checks';
import type { Interpretation } from './interpret';
import { isOneOf, mentions, spellOut, type RowKind } from './kinds';
import type { PricedRow } from './parseRows';
import { PERSONAL_RATES, type RoleChoice } from './roles';

type Purpose =
  'service' | 'fee' | 'tax' | 'rounding' | 'deposit' | 'relief' | 'discount';

/** More rows than this for one kind of holder are one for each dish, unless they are equal shares. */
const MOST_HOLDERS = 4;

/** The amount on the first row of a kind, as the arithmetic reads it where it can. */
export function printedAs(
  kind: RowKind,
  { charges, checks }: Interpretation,
): Centavos | null {
  const checkOf = (row: PricedRow) => checks.find((check) => check.row === row);
  const row = bestBy(
    charges.choices
      .filter(({ role }) => role === 'none')
      .map((choice) => choice.row)
      .filter((each) => each.kind === kind && (each.regular || checkOf(each))),
    (each) => Number(!!checkOf(each)),
  );
  return row ? (checkOf(row)?.amount ?? likeliest(row)) : null;
}

/** The VAT that the prices include. A till may call it anything, but it is 12% of a figure near it. */
function includedVatOf({ charges, checks, total }: Interpretation) {
  const shown = charges.choices
    .filter(({ role, row }) => role === 'none' && isOneOf(row, 'tax', 'net'))
    .map(({ row }) => likeliest(row));
  // Some tills print net sales, VAT and the total on one row.
  const first = checks.find(
    ({ row, amount }) => row.kind === 'net' && amount === total,
  )?.row;
  const inTable =
    first?.unitPrice &&
    first.unitPrice < total &&
    Math.min(first.unitPrice, total - first.unitPrice);
  return (
    checks.find(({ of, weight }) => of === 'vat' && weight > 1.5)?.amount ??
    shown.find(
      (vat) => vat > 0 && shown.some((net) => Math.abs(net * VAT - vat) <= 2),
    ) ??
    (inTable || null)
  );
}

/** Whether a charge is a whole or half percentage of something that a till would take it from. */
function isPercentage({ row, amount }: RoleChoice, bases: Centavos[]): boolean {
  const isRate = (base: Centavos) => {
    const halves = Math.round((200 * amount) / base);
    return (
      halves >= 10 &&
      halves <= 30 &&
      Math.abs((base * halves) / 200 - amount) <= 1
    );
  };
  return (
    percentageIn(row.label) >= 0.05 ||
    (amount % 50_00 !== 0 && bases.some(isRate))
  );
}

/** Gives a function that says what each counted charge is for, by its words or else its size. */
function purposesOf(counted: RoleChoice[], base: Centavos, inPesos: boolean) {
  const has = (kind: RowKind) => counted.some(({ row }) => row.kind === kind);
  const discounts = totalOf(
    counted.filter(({ row }) => row.kind === 'discount'),
  );
  const relief = totalOf(counted.filter(({ row }) => row.kind === 'vatRelief'));
  const bases = [
    base,
    base + discounts + relief,
    netOfVat(base),
    netOfVat(base) + discounts,
  ];

  return (choice: RoleChoice): Purpose => {
    const { row, amount } = choice;
    const named = isOneOf(
      row,
      'service',
      'tax',
      'fee',
      'discount',
      'vatRelief',
    );
    if (
      row.kind === 'rounding' ||
      (!named && Math.abs(amount) < Math.min(1_00, base / 200))
    )
      return 'rounding';
    if (amount < 0) {
      if (isOneOf(row, 'deposit', 'payment')) return 'deposit';
      // Whatever it is called, VAT relief is 12 parts to its discount's 20.
      const earned =
        relief === 0 &&
        counted.some(
          (other) =>
            other !== choice &&
            Math.abs((other.amount / PERSONAL_RATES[0]!) * VAT - amount) <= 1 &&
            holderOf(other.row),
        );
      return earned || isOneOf(row, 'vatRelief', 'tax', 'aside')
        ? 'relief'
        : 'discount';
    }
    if (isOneOf(row, 'service', 'tip')) return 'service';
    // A bill has one tax. In the Philippines that is VAT, and a city's own is a fee.
    if (isOneOf(row, 'tax', 'vatRelief'))
      return inPesos && mentions(spellOut(row.label) ?? row.label, 'local')
        ? 'fee'
        : 'tax';
    if (mentions(row.label, 'fee', 'deposit')) return 'fee';
    if (!inPesos && !has('tax') && row.kind !== 'fee') return 'tax';
    return !has('service') && isPercentage(choice, bases) ? 'service' : 'fee';
  };
}

function holderOf({ label }: PricedRow) {
  const [senior, pwd] = [
    mentions(spellOut(label) ?? label, 'senior') || mentions(label, 'sc'),
    mentions(label, 'pwd'),
  ];
  if (senior === pwd) return senior ? 'Senior or PWD' : null;
  return senior ? 'Senior' : 'PWD';
}

/** Joins each holder's 20% to their VAT relief, however many rows the till spends on the two. */
function discountsOf(
  deductions: RoleChoice[],
  relief: Centavos,
  amongLines: RoleChoice[],
): ReceiptReading['discounts'] {
  const printed = deductions.map((choice) => ({
    choice,
    holder: holderOf(choice.row),
    amount: -choice.amount - (choice.unprintedRelief ?? 0),
  }));
  type Printed = typeof printed;
  const sizeOf = (some: Printed) => sum(some.map(({ amount }) => amount));
  const earns = (some: Printed, rate: number) =>
    relief > 0 &&
    Math.abs((sizeOf(some) / rate) * VAT - relief) <= 2 * some.length;

  // The size of the relief shows which discounts it goes with, whatever they are called.
  const named = printed.filter(({ holder }) => holder);
  const groups = [named, ...printed.map((each) => [each]), printed];
  const personal =
    groups.find((some) => PERSONAL_RATES.some((rate) => earns(some, rate))) ??
    named;
  const relieved =
    personal.length > 0
      ? personal
      : (groups.find((some) => earns(some, 1)) ?? []);

  let [reliefLeft, sizeLeft] = [relief, sizeOf(relieved)];
  const merged = new Map<unknown, ReceiptReading['discounts'][number]>();
  for (const each of printed) {
    const share = relieved.includes(each)
      ? Math.round((reliefLeft * each.amount) / sizeLeft)
      : 0;
    if (relieved.includes(each))
      [reliefLeft, sizeLeft] = [reliefLeft - share, sizeLeft - each.amount];
    const isPersonal = personal.includes(each);
    const label = isPersonal
      ? `${each.holder ?? 'Senior or PWD'} discount`
      : each.choice.row.label || 'Discount';
    const alike = personal.filter(({ holder }) => holder === each.holder);
    const byDish =
      amongLines.includes(each.choice) ||
      (isPersonal &&
        alike.length > MOST_HOLDERS &&
        alike.some(({ amount }) => amount !== each.amount));
    const key = byDish ? label : each;
    const amount = (merged.get(key)?.amount ?? 0) + each.amount + share;
    merged.set(key, { label, amount, personal: isPersonal });
  }
  const unclaimed = {
    label: 'VAT exemption',
    amount: reliefLeft,
    personal: true,
  };
  return [...merged.values(), unclaimed].filter(({ amount }) => amount > 0);
}

/** Gives each counted charge its place on a bill. */
export function chargesOf(interpretation: Interpretation, inPesos: boolean) {
  const { lines, charges, base, unprintedRounding } = interpretation;
  const counted = [...lines.choices, ...charges.choices].filter(
    ({ role }) => role === 'charge',
  );
  const purposeOf = purposesOf(counted, base, inPesos);
  const chargesFor = (purpose: Purpose) =>
    counted.filter((choice) => purposeOf(choice) === purpose);

  const includedVat = includedVatOf(interpretation);
  const takenOff =
    sum(counted.map((choice) => choice.unprintedRelief ?? 0)) -
    totalOf(chargesFor('relief'));
  const isVat = ({ row }: RoleChoice) => mentions(row.label, 'vat');
  const hasVat =
    inPesos && (!!includedVat || takenOff > 0 || chargesFor('tax').some(isVat));
  const otherTaxes = chargesFor('tax').filter(
    (choice) => hasVat && !isVat(choice),
  );
  const added = totalOf(chargesFor('tax')) - totalOf(otherTaxes);
  // A till may take all the VAT off, then add back the part that is still due.
  const addedBack = added <= takenOff ? added : 0;

  // The deductions that follow the last dish belong to it as much as the others do to theirs.
  const firstSum = charges.choices.findIndex(({ row }) =>
    isOneOf(row, 'subtotal', 'total'),
  );
  const byDish = lines.choices.some(({ role }) => role === 'charge')
    ? [...lines.choices, ...charges.choices.slice(0, Math.max(firstSum, 0))]
    : [];
  return {
    serviceCharge: totalOf(chargesFor('service')) || null,
    fees: counted
      .filter(
        (choice) => purposeOf(choice) === 'fee' || otherTaxes.includes(choice),
      )
      .map(({ row, amount }) => ({ label: row.label || 'Fee', amount })),
    tax: added || includedVat || printedAs('tax', interpretation),
    taxIncluded: added === addedBack,
    discounts: discountsOf(
      chargesFor('discount'),
      takenOff - addedBack,
      byDish,
    ),
    rounding: totalOf(chargesFor('rounding')) + unprintedRounding || null,
    deposit: -totalOf(chargesFor('deposit')) || null,
  };
}
