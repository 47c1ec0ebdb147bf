import { MOST_UNITS } from '../../bills/limits';
import { sum, type Centavos } from '../../money';
import type { Print } from '../print';
import { bestBy } from '../ranking';
import type { ReceiptLine, ReceiptReading } from '../reading';
import { accountsOf, type Account } from './accounts';
import { likeliest } from './amounts';
import type { Choice } from './choices';
import {
  isDoubtful,
  isLine,
  isProven,
  unexplainedTotal,
  weightForTotal,
} from './doubts';
import { entriesOf } from './entries';
import type { Entry } from './entry';
import { isPersonal, type Kind } from './kinds';

export type ParsedReceipt = {
  reading: ReceiptReading;
  /** The subtotal as the till prints it, which may be net of VAT or of a discount. */
  printedSubtotal: Centavos | null;
  currency: 'PHP' | 'USD';
  /** How well the figures bear each other out. It compares readings of one receipt. */
  score: number;
};

const SEVERAL_WITNESSES = 10;

const totalOf = (choices: Choice[]) => sum(choices.map(({ amount }) => amount));

function toLine(choice: Choice, proven: boolean): ReceiptLine {
  const { label, qty, unit } = choice.entry;
  const units = Math.abs(choice.amount) / (unit ?? NaN);
  const byUnitPrice = Number.isInteger(units) && units <= MOST_UNITS;
  return {
    label: label || 'Unreadable item',
    qty: byUnitPrice ? units : (qty ?? 1),
    total: choice.amount,
    doubtful: isDoubtful(choice, proven),
  };
}

/** The amount on the first row of a kind, as the arithmetic reads it where it can. */
function printedAs(
  kind: Kind,
  { charges, witnesses }: Account,
): Centavos | null {
  const heard = (entry: Entry) =>
    witnesses.find((witness) => witness.entry === entry);
  const entry = bestBy(
    charges.choices
      .map((choice) => choice.entry)
      .filter((each) => each.kind === kind && (each.regular || heard(each))),
    (each) => Number(!!heard(each)),
  );
  return entry ? (heard(entry)?.amount ?? likeliest(entry.amounts)) : null;
}

/** Some tills print net sales, VAT and the total on one row. */
function vatInTable({ witnesses, total }: Account): Centavos | null {
  const first = witnesses.find(
    ({ entry, amount }) => entry.kind === 'net' && amount === total,
  )?.entry.unit;
  return first && first < total ? Math.min(first, total - first) : null;
}

function chargesOf(account: Account) {
  const counted = [...account.lines.choices, ...account.charges.choices].filter(
    ({ amount }) => amount !== 0,
  );
  const playing = (role: Choice['role']) =>
    counted.filter((choice) => choice.role === role);
  const added = totalOf(playing('tax'));
  // A till may take all the VAT off, then add back the part that is still due.
  const relief = playing('discount').find(
    ({ entry, amount }) => entry.kind === 'vatRelief' && -amount >= added,
  );
  const included = account.witnesses.find(
    ({ of, weight }) => of === 'vat' && weight > 1.5,
  );
  // A bill has one tax, so a local tax on top of included VAT joins the service charge.
  const localTax = included && !relief ? added : 0;
  return {
    serviceCharge: totalOf(playing('service')) + localTax || null,
    tax:
      included?.amount ??
      (added || (printedAs('tax', account) ?? vatInTable(account))),
    taxAdded: added > 0 && !relief && !included,
    discounts: playing('discount')
      .map((choice) => ({
        label: choice.entry.label || 'Discount',
        amount: -choice.amount - (choice === relief ? added : 0),
        personal: isPersonal(choice.entry.label),
      }))
      .filter(({ amount }) => amount > 0),
  };
}

function amountDueOf(account: Account): Centavos | null {
  const weight = weightForTotal(account);
  if (weight > SEVERAL_WITNESSES) return account.total;
  return (
    unexplainedTotal(account) ??
    (weight > 0 ? account.total : printedAs('total', account))
  );
}

function currencyOf(rows: Print[], taxAdded: boolean) {
  const text = rows.map((row) => row.text).join('\n');
  if (/₱|\bphp|\b[vu]at(able)?\b/i.test(text)) return 'PHP';
  return taxAdded || /\$ ?\d/.test(text) ? 'USD' : 'PHP';
}

/** Reads a receipt's rows. Only what is printed becomes a line, whatever the sums would like. */
export function parseReceipt(rows: Print[]): ParsedReceipt {
  const [account, ...others] = accountsOf(entriesOf(rows)) as [
    Account,
    ...Account[],
  ];
  const proven = isProven(account, others);
  const lines = account.lines.choices.filter(isLine);
  const items = lines.map((line) => toLine(line, proven));
  const { taxAdded, ...charges } = chargesOf(account);
  const printedSubtotal = printedAs('subtotal', account);
  const currency = currencyOf(rows, taxAdded);
  return {
    reading: {
      shop: null,
      date: null,
      fees: [],
      rounding: null,
      deposit: null,
      items,
      subtotal:
        printedSubtotal === null
          ? null
          : Math.max(0, totalOf(lines) + account.base - account.lines.sum),
      ...charges,
      taxIncluded: !taxAdded && (currency === 'PHP' || !!charges.tax),
      total: amountDueOf(account) || null,
      confident:
        proven && items.length > 0 && !items.some((item) => item.doubtful),
    },
    printedSubtotal,
    currency,
    score: account.score,
  };
}
