import type { Centavos } from '../../money';
import { rankBy } from '../ranking';
import { likeliest, priorOfPrice, VAT } from './amounts';
import { isOneOf, mentions, type RowKind } from './kinds';
import type { PricedRow } from './parseRows';
import { tillWordsIn } from './tillWords';
import { WEIGHTS, type RowRole, type RoleCosts } from './weights';

/** One way to count a row. Its `cost` is in negative log odds. */
export type RoleChoice = {
  row: PricedRow;
  role: 'line' | 'charge' | 'none';
  amount: Centavos;
  /** The part of a deduction that is VAT, where no row shows it. */
  unprintedRelief?: Centavos;
  cost: number;
};

const { amongLines, belowLines, extra, print } = WEIGHTS;

const MOST_AMOUNTS = 6;

/** By law a senior or PWD gets 20% off, and a solo parent 10%, on a share that is also free of VAT. */
export const PERSONAL_RATES = [0.2, 0.1];

export const costOfChance = (chance: number) => -print.trust * Math.log(chance);

const costsFor = (
  table: typeof amongLines | typeof belowLines,
  kind: RowKind,
): RoleCosts => (table as Record<string, RoleCosts>)[kind] ?? table.otherwise;

const plus = (costs: RoleCosts, added: RoleCosts): RoleCosts =>
  Object.fromEntries(
    Object.entries(costs).map(([role, cost]) => [
      role,
      cost + (added[role as RowRole] ?? 0),
    ]),
  );

function choicesFrom(
  row: PricedRow,
  odds: Iterable<[Centavos, number]>,
  { none = 0, ...counted }: RoleCosts,
): RoleChoice[] {
  const ranked = rankBy(odds, ([, chance]) => chance).slice(0, MOST_AMOUNTS);
  const choices = Object.entries(counted).flatMap(([role, cost]) =>
    ranked
      .filter(([size]) => size > 0)
      .map(([size, chance]): RoleChoice => ({
        row,
        role: role === 'line' || role === 'credit' ? 'line' : 'charge',
        amount: role === 'credit' || role === 'deduct' ? -size : size,
        cost: cost + costOfChance(chance / ranked[0]![1]),
      })),
  );
  const asZero = costOfChance(
    (row.amounts.get(0) ?? 0) / row.amounts.get(likeliest(row))!,
  );
  return [
    ...choices,
    { row, role: 'none', amount: 0, cost: Math.min(none, asZero || 0) },
  ];
}

/** A discount worked out on the price without VAT may take that VAT off too, with no row to say so. */
function withUnprintedRelief(
  choices: RoleChoice[],
  summary: PricedRow[],
): RoleChoice[] {
  const deduction = choices.find(({ amount }) => amount < 0);
  if (!deduction?.row.regular || !isOneOf(deduction.row, 'discount', 'item'))
    return choices;
  const reliefs = [...PERSONAL_RATES, 1].flatMap((rate) =>
    [0, -1, 1].map(
      (step) => Math.round((-deduction.amount / rate) * VAT) + step,
    ),
  );
  if (
    summary.some(
      (row) => row.kind === 'vatRelief' && reliefs.includes(likeliest(row)),
    )
  )
    return choices;
  return [
    ...choices,
    ...reliefs.map((unprintedRelief) => ({
      ...deduction,
      unprintedRelief,
      amount: deduction.amount - unprintedRelief,
      cost: deduction.cost + extra.unprintedRelief,
    })),
  ];
}

/** A printed unit price vouches for its multiple. */
function oddsAsLine(row: PricedRow): [Centavos, number][] {
  const { amounts, count, unitPrice } = row;
  const product = (unitPrice ?? 0) * (count ?? 1);
  const multiple = product || likeliest(row) * (count ?? 1);
  return [
    ...new Map(amounts).set(
      multiple,
      (amounts.get(multiple) ?? 0) + print.unitPriceOnly,
    ),
  ].map(([amount, chance]) => [
    amount,
    chance *
      priorOfPrice(amount) *
      (amount === product ? print.countTimesUnitPrice : 1),
  ]);
}

function costsAmongLines(row: PricedRow): RoleCosts {
  const costs = costsFor(amongLines, row.kind);
  if (row.tail.negative)
    return {
      ...plus(costs, { line: extra.againstMinusSign }),
      ...(!row.regular && { none: amongLines.stray.line }),
    };
  // No dish is called just "Subtotal", though one is called "Maya-Maya".
  if (
    isOneOf(row, 'subtotal', 'total', 'net', 'change') &&
    !row.proven &&
    tillWordsIn(row.label).exactly
  )
    return { none: row.recap || !row.regular ? 0 : costs.none };
  if (row.recap)
    return isOneOf(row, 'tax', 'service')
      ? amongLines.sectionCharge
      : { ...plus(costs, amongLines.recap), none: 0 };
  if (!row.regular && !isOneOf(row, 'discount', 'vatRelief'))
    return { ...plus(costs, amongLines.stray), none: 0 };
  if (row.kind === 'item') return row.slight ? amongLines.slight : costs;
  if (row.amongDishes && row.kind !== 'section')
    return { ...costs, ...amongLines.amongDishes };
  return row.kind === 'fee'
    ? plus(costs, { line: extra.uncountedFeeAsLine })
    : costs;
}

export const choicesAmongLines = (row: PricedRow) =>
  choicesFrom(row, oddsAsLine(row), costsAmongLines(row));

const has = (rows: PricedRow[], ...kinds: RowKind[]) =>
  rows.some((row) => kinds.includes(row.kind) && likeliest(row) > 0);

function costsBelowLines(
  row: PricedRow,
  above: PricedRow[],
  below: PricedRow[],
): RoleCosts {
  const costs = costsFor(belowLines, row.kind);
  if (!row.regular && row.tail.form === 'bare') return {};
  const underTotal = has(above, 'total');
  // A tip under the total was the payer's own choice, and is no part of the amount due.
  if (row.kind === 'tip' && (underTotal || has(above, 'payment'))) return {};
  if ((underTotal || has(above, 'payment')) && !has(below, 'total')) {
    // A payment may stand in for the last total.
    const unpaid = has(below, 'payment') && !has(above, 'payment');
    if (
      row.kind === 'deposit' ||
      (unpaid && isOneOf(row, 'tax', 'service', 'rounding'))
    )
      return costs;
    const late = { add: extra.belowLastTotal, deduct: extra.belowLastTotal };
    return { ...plus(costs, late), none: 0 };
  }
  const unsummed = !has(above, 'subtotal', 'total');
  const aboveSubtotal = unsummed && has(below, 'subtotal');
  if (
    (row.kind === 'section' && row.recap) ||
    (row.kind === 'void' && unsummed) ||
    (row.kind === 'fee' && (aboveSubtotal || row.amongDishes))
  )
    return plus(costs, { add: extra.lineAsCharge, deduct: extra.lineAsCharge });
  if (row.tail.negative && row.kind !== 'payment')
    return {
      ...plus(costs, {
        add: extra.againstMinusSign,
        none: extra.ignoringMinusSign,
      }),
      deduct: 0,
    };

  if (
    isOneOf(row, 'discount', 'service', 'fee', 'tax') &&
    mentions(row.label, 'total')
  )
    return {
      ...plus(costs, { add: extra.namedAsSum, deduct: extra.namedAsSum }),
      none: extra.namedAsSum,
    };
  if (row.kind !== 'item') return costs;
  // Under the subtotal, a name that no list holds is some charge. Above it, it is more likely a dish.
  const isDish =
    row.amongDishes ||
    (!above.some(({ recap }) => recap) &&
      (aboveSubtotal || above.every(({ kind }) => kind === 'item')));
  const none =
    !row.regular || row.recap
      ? 0
      : isDish && row.clarity > 0.9
        ? belowLines.likeDish.none
        : costs.none;
  return { ...(isDish ? belowLines.likeDish : costs), none };
}

/** `summary` is every priced row below the lines. */
export const choicesBelowLines = (
  row: PricedRow,
  at: number,
  summary: PricedRow[],
) =>
  withUnprintedRelief(
    choicesFrom(
      row,
      row.amounts,
      costsBelowLines(row, summary.slice(0, at), summary.slice(at + 1)),
    ),
    summary,
  );

/** One choice for each of some rows. `runnerUp` is the cost of the next best way to the same sum. */
export type Combination = {
  sum: Centavos;
  cost: number;
  runnerUp: number;
  choices: RoleChoice[];
};

type Path = Omit<Combination, 'choices'> & {
  choice?: RoleChoice;
  before?: Path;
};

function choicesAlong(end: Path): RoleChoice[] {
  const choices = [];
  for (let path = end; path.before; path = path.before)
    choices.push(path.choice!);
  return choices.reverse();
}

const MOST_SUMS = 300;

/** Beam search for the cheapest sums that taking one choice from each list can reach, cheapest first. */
export function combinationsOf(lists: RoleChoice[][]): Combination[] {
  let paths: Path[] = [{ sum: 0, cost: 0, runnerUp: Infinity }];
  for (const choices of lists) {
    const cheapest = Math.min(...choices.map(({ cost }) => cost));
    const limit =
      cheapest +
      Math.min(
        paths[0]!.cost + WEIGHTS.sums.mostExtra,
        paths[MOST_SUMS - 1]?.cost ?? Infinity,
      );
    const bySum = new Map<Centavos, Path>();
    for (const choice of choices) {
      for (const before of paths) {
        const cost = before.cost + choice.cost;
        if (cost > limit) break;
        const path = {
          sum: before.sum + choice.amount,
          cost,
          runnerUp: before.runnerUp + choice.cost,
          choice,
          before,
        };
        const held = bySum.get(path.sum);
        const [better, worse] =
          held && held.cost <= cost ? [held, path] : [path, held];
        if (worse && worse.before !== better.before)
          better.runnerUp = Math.min(better.runnerUp, worse.cost);
        bySum.set(path.sum, better);
      }
    }
    paths = [...bySum.values()]
      .sort((a, b) => a.cost - b.cost)
      .slice(0, MOST_SUMS);
  }
  return paths.map(({ sum, cost, runnerUp }, index) => ({
    sum,
    cost,
    runnerUp,
    choices: choicesAlong(paths[index]!),
  }));
}
