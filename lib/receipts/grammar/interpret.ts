import { sum, type Centavos } from '../../money';
import { bestBy, rankBy } from '../ranking';
import { chanceOf, likeliest, roundsTo } from './amounts';
import { checksOf, type SumCheck, type Sums } from './checks';
import { isOneOf, standsAmongLines, type RowKind } from './kinds';
import type { PricedRow } from './parseRows';
import { printedSumOf } from './recaps';
import {
  choicesAmongLines,
  choicesBelowLines,
  combinationsOf,
  costOfChance,
  type RoleChoice,
  type Combination,
} from './roles';
import { WEIGHTS } from './weights';

/** One explanation of every figure on a receipt. */
export type Interpretation = Sums & {
  checks: SumCheck[];
  /** What the till rounded off with no row to say so. */
  unprintedRounding: Centavos;
  /** The lines come to `base`, and with the charges to `total`. */
  balanced: boolean;
  score: number;
};

type Candidate = Omit<Interpretation, 'checks' | 'score'> & { cost: number };

const MOST = {
  endings: 8,
  summaryRows: 70,
  bases: 8,
  chargeSums: 24,
  checked: 400,
};
const OUTSIZE_CHARGES = 0.6;

/** Where the lines may stop: at one of the till's own words, or at a figure that is their sum. */
function endingsOf(rows: PricedRow[]): number[] {
  let printedSum = 0;
  const endings = rows.flatMap((row, index) => {
    const isLine = (each?: PricedRow) =>
      !!each && (each.amongDishes || each.kind === 'item');
    const above = rows[index - 1];
    const signs = [
      !row.amongDishes &&
        (!above || standsAmongLines(above)) &&
        !standsAmongLines(row),
      isLine(above) && !isLine(row),
      printedSum > 0 && chanceOf(row, printedSum) > 0.01,
      isOneOf(row, 'subtotal', 'total') && 2,
    ];
    if (standsAmongLines(row) && !row.recap) printedSum += printedSumOf([row]);
    const strength = sum(signs.map(Number));
    return strength > 0 ? [{ index, strength }] : [];
  });
  const likely = rankBy(endings, ({ strength }) => strength).slice(
    0,
    MOST.endings,
  );
  return [
    ...likely.map(({ index }) => index).sort((a, b) => a - b),
    rows.length,
  ];
}

/** The combination with one worn amount read a digit differently, if that makes it come to `target`. */
function correctOneAmount(
  combination: Combination,
  target: Centavos,
): Combination | undefined {
  const gap = target - combination.sum;
  const chanceOfWear = ({ row, amount }: RoleChoice) =>
    amount * (amount + gap) > 0 ? chanceOf(row, Math.abs(amount + gap)) : 0;
  const worn = bestBy(combination.choices, chanceOfWear);
  if (!worn || chanceOfWear(worn) < 2 * WEIGHTS.print.coincidence)
    return undefined;
  const extra = costOfChance(chanceOfWear(worn)) + WEIGHTS.extra.wornDigit;
  const cost = combination.cost + extra;
  const choices = combination.choices.map((choice) =>
    choice === worn
      ? { ...choice, amount: choice.amount + gap, cost: extra }
      : choice,
  );
  return { sum: target, cost, runnerUp: cost, choices };
}

/** Finds the combination that comes to a sum, or else the cheapest, which leaves a gap. */
function lookUpIn(combinations: Combination[]) {
  const bySum = new Map(combinations.map((each) => [each.sum, each]));
  const asPrinted = combinations[0]!;
  return (target: Centavos) => {
    if (!bySum.has(target))
      bySum.set(target, correctOneAmount(asPrinted, target) ?? asPrinted);
    return bySum.get(target)!;
  };
}

function candidatesWith(
  lineChoices: RoleChoice[][],
  summary: PricedRow[],
): Candidate[] {
  const lineSums = combinationsOf(lineChoices);
  const chargeSums = combinationsOf(summary.map(choicesBelowLines));
  const [linesFor, chargesFor] = [lookUpIn(lineSums), lookUpIn(chargeSums)];

  const printed = (kind: RowKind) => {
    const rows = summary.filter(
      (row) => row.kind === kind && likeliest(row) > 0,
    );
    return [...new Set([...rows.slice(0, 3), ...rows.slice(-2)])].flatMap(
      ({ amounts }) =>
        [...amounts]
          .filter(([, chance]) => chance > 0.02)
          .slice(0, 3)
          .map(([amount]) => amount),
    );
  };
  const printedTotals = printed('total');

  function candidate(
    base: Centavos,
    charges: Combination,
    total = base + charges.sum,
  ): Candidate {
    const lines = linesFor(base);
    const exact = base + charges.sum;
    const rounded =
      printedTotals.includes(total) &&
      (charges.sum !== 0 || total % 5 === 0) &&
      roundsTo(exact, total);
    const gaps =
      Number(lines.sum !== base) +
      Number(exact !== total && !rounded) +
      Number(total < 0);
    // A room or a corkage fee can be of any size, but a tax or a service charge cannot.
    const proportional = charges.choices.filter(
      ({ row }) => row.kind !== 'fee',
    );
    const outsize =
      sum(proportional.map(({ amount }) => amount)) > OUTSIZE_CHARGES * base;
    return {
      lines,
      charges,
      base,
      total,
      unprintedRounding: rounded ? total - exact : 0,
      balanced: gaps === 0,
      cost:
        lines.cost +
        charges.cost +
        gaps * WEIGHTS.sums.gap +
        Number(rounded) * WEIGHTS.sums.unprintedRounding +
        Number(outsize) * WEIGHTS.sums.outsizeCharges,
    };
  }

  const bases = [
    ...new Set([
      ...lineSums.slice(0, MOST.bases).map((lines) => lines.sum),
      ...printed('subtotal'),
      ...printedTotals.slice(0, 1),
    ]),
  ];
  const totals = [
    ...new Set([
      ...printedTotals,
      ...printed('payment').flatMap((paid) =>
        [0, ...printed('change')].map((change) => paid - change),
      ),
      ...printed('net').flatMap((net) =>
        printed('tax').map((vat) => net + vat),
      ),
    ]),
  ].filter((total) => total > 0);
  return [
    ...chargeSums
      .slice(0, MOST.chargeSums)
      .flatMap((charges) =>
        [
          ...new Set([...bases, ...totals.map((total) => total - charges.sum)]),
        ].map((base) => candidate(base, charges)),
      ),
    ...bases.flatMap((base) => [
      ...totals.map((total) =>
        candidate(base, chargesFor(total - base), total),
      ),
      ...printedTotals.flatMap((total) => {
        const charges = chargeSums.find((each) =>
          roundsTo(base + each.sum, total),
        );
        return charges ? candidate(base, charges, total) : [];
      }),
    ]),
  ];
}

/** The plausible interpretations of the rows, the best supported first. */
export function interpretationsOf(rows: PricedRow[]): Interpretation[] {
  const asLines = rows.map(choicesAmongLines);
  const candidates = endingsOf(rows).flatMap((end) =>
    candidatesWith(
      asLines.slice(0, end),
      rows.slice(end, end + MOST.summaryRows),
    ),
  );
  const checked = [true, false].flatMap((balanced) =>
    rankBy(
      candidates.filter((each) => each.balanced === balanced),
      ({ cost }) => -cost,
    ).slice(0, MOST.checked),
  );
  return rankBy(
    checked.map(({ cost, ...sums }) => {
      const checks = checksOf(sums);
      return {
        ...sums,
        checks,
        score: sum(checks.map(({ weight }) => weight)) - cost,
      };
    }),
    ({ score }) => score,
  );
}
