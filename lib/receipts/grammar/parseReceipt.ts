import { sum, type Centavos } from '../../money';
import type { TextRow } from '../layout/boxes';
import type { ReceiptReading } from '../reading';
import { likeliest } from './amounts';
import { hasWords } from './cells';
import { chargesOf, printedAs } from './charges';
import { totalOf } from './checks';
import { currencyOf, dateOf, shopOf, type Currency } from './header';
import { interpretationsOf, type Interpretation } from './interpret';
import { isOneOf, mentions } from './kinds';
import { linesOf } from './lines';
import { parseRows } from './parseRows';
import { pricedRowsOf } from './pricedRows';
import type { RoleChoice } from './roles';
import { WEIGHTS } from './weights';

export type ParsedReceipt = {
  reading: ReceiptReading;
  /** The rows that each of the reading's items was printed on. */
  itemRows: TextRow[][];
  /** The subtotal as the till prints it, which may be net of VAT or of a discount. */
  printedSubtotal: Centavos | null;
  currency: Currency;
  /** How well the figures bear each other out. It compares readings of one receipt. */
  score: number;
  /** Any doubt that is left is about what the print means, so a closer look would not help. */
  settled: boolean;
};

const { lead, proof, mostRoleCost } = WEIGHTS.confidence;

const linesIn = ({ lines }: Interpretation) =>
  lines.choices.filter(({ role }) => role === 'line');

const weightForTotal = ({ checks }: Interpretation) =>
  sum(checks.map(({ weight, of }) => (of === 'total' ? weight : 0)));

/** A clear total after the last figure that was accounted for may be the real one. */
function unexplainedTotal({ charges, checks, total }: Interpretation) {
  const rows = charges.choices.map(({ row }) => row);
  const last = checks.findLast(
    ({ of, row }) => of === 'total' || row.kind === 'total',
  );
  const rest = rows.slice(rows.findIndex((row) => row === last?.row) + 1);
  const next = rest.find((row) => isOneOf(row, 'total', 'tip', 'change'));
  const amount = next?.kind === 'total' && next.regular ? likeliest(next) : 0;
  // A smaller one is what is left after a payment, or a part of the total, unless it is called due.
  const isDue =
    !!next &&
    mentions(next.label, 'due') &&
    !rows.some(({ kind }) => kind === 'payment');
  return amount > (isDue ? 0 : (last?.amount ?? 0)) && amount !== total
    ? amount
    : null;
}

function amountDueOf(best: Interpretation): Centavos | null {
  const weight = weightForTotal(best);
  if (weight > 2 * proof) return best.total;
  const printed = best.charges.choices.findLast(
    ({ row }) => row.kind === 'total' && row.regular && likeliest(row) > 0,
  );
  const unproven = printed
    ? likeliest(printed.row)
    : weight > 0
      ? best.total
      : null;
  return unexplainedTotal(best) ?? (weight > proof / 2 ? best.total : unproven);
}

/** The sums hold either way, but who owes what may differ. */
const isAmbiguous = ({ row, amount }: RoleChoice) =>
  // A gratuity that was taken for a tip written in by hand.
  (row.kind === 'tip' && mentions(row.label, 'gratuity')) ||
  // A round sum taken off under unknown words: a voucher, or someone's deposit.
  (row.kind === 'item' && amount < 0 && amount % 500_00 === 0);

/** The total that includes some charge is missing: the photo stops there, or its label cannot be read. */
function endsInCharge({ charges: { choices }, total }: Interpretation) {
  const printed = choices.filter(
    ({ row }) => row.regular && likeliest(row) > 0,
  );
  const mayBeTotal = (next?: RoleChoice) =>
    !next || (next.row.kind === 'item' && likeliest(next.row) > total);
  return (
    !choices.some(({ row }) => row.kind === 'payment') &&
    printed.some(
      ({ role, row }, at) =>
        role === 'none' &&
        isOneOf(row, 'service', 'fee') &&
        !row.tail.negative &&
        mayBeTotal(printed[at + 1]),
    )
  );
}

/** The sums hold, a printed total says so, and no interpretation with another outcome comes close. */
function isProven(
  best: Interpretation,
  others: Interpretation[],
  inPesos: boolean,
) {
  const { balanced, lines, charges, score } = best;
  function outcomeOf(each: Interpretation) {
    const { serviceCharge, fees, taxIncluded, discounts, deposit } = chargesOf(
      each,
      inPesos,
    );
    const sizes = [linesIn(each), fees].map((some) =>
      some.map(({ amount }) => amount),
    );
    return JSON.stringify([
      each.total,
      serviceCharge,
      taxIncluded,
      deposit,
      sizes,
      discounts.map(({ personal }) => personal),
    ]);
  }
  const outcome = outcomeOf(best);
  return (
    balanced &&
    !unexplainedTotal(best) &&
    !endsInCharge(best) &&
    charges.choices.every(
      ({ role, row }) => role === 'none' || hasWords(row.label),
    ) &&
    weightForTotal(best) >= proof &&
    lines.runnerUp - lines.cost >= lead &&
    [...lines.choices, ...charges.choices].every(
      ({ cost }) => cost <= mostRoleCost,
    ) &&
    !others.some(
      (other) => score - other.score < lead && outcomeOf(other) !== outcome,
    )
  );
}

/** Reads a receipt's rows. Only what is printed becomes a line, whatever the sums would like. */
export function parseReceipt(printed: TextRow[]): ParsedReceipt {
  const { rows, thousands } = parseRows(printed);
  const priced = pricedRowsOf(rows, thousands);
  const [best, ...others] = interpretationsOf(priced) as [
    Interpretation,
    ...Interpretation[],
  ];
  const currency = currencyOf(rows, best.base, thousands);
  const inPesos = currency === 'PHP';
  const proven = isProven(best, others, inPesos);
  const chosen = linesIn(best);
  const lines = linesOf(chosen, rows, { proven, inPesos });
  const printedSubtotal =
    printedAs('subtotal', best) ??
    best.checks.find(
      ({ row, of, amount }) =>
        row.kind === 'total' && of === 'part' && amount === best.base,
    )?.amount ??
    null;
  // A card slip adds up too.
  const isItemizedAndProven =
    proven &&
    chosen.some(
      ({ row }) => row.kind === 'item' || row.count || row.amongDishes,
    );

  return {
    reading: {
      shop: chosen[0]
        ? shopOf(
            rows.slice(
              0,
              Math.min(...lines[0]!.rows.map(({ index }) => index)),
            ),
          )
        : null,
      date: dateOf(rows, currency),
      items: lines.map(({ label, qty, total, doubtful }) => ({
        label,
        qty,
        total,
        doubtful,
      })),
      subtotal:
        printedSubtotal === null
          ? null
          : Math.max(0, totalOf(chosen) + best.base - best.lines.sum),
      ...chargesOf(best, inPesos),
      total: amountDueOf(best) || null,
      confident:
        isItemizedAndProven &&
        !lines.some(({ doubtful }) => doubtful) &&
        !best.charges.choices.some(isAmbiguous),
    },
    itemRows: lines.map((line) => line.rows),
    printedSubtotal,
    currency,
    score: best.score,
    settled: isItemizedAndProven && !lines.some(({ unclear }) => unclear),
  };
}
