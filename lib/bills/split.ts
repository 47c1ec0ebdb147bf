import { sum, type Centavos } from '../money';
import { billTotal, sumOfAmounts, sumOfLines, type Discount } from './bill';
import {
  isOverclaimed,
  isUnclaimed,
  uncountedUnits,
  weightOf,
  type ClaimedLine,
  type ClaimedBill,
} from './claims';
import { coverChains, dinersCoveredBy } from './seats';

/** What each diner ate, as whole numbers in the right proportion to each other. */
type OwnParts = { parts: Map<string, bigint>; unclaimed: bigint };

const gcd = (a: bigint, b: bigint): bigint => (b === 0n ? a : gcd(b, a % b));
const lcm = (a: bigint, b: bigint) => (a / gcd(a, b)) * b;

/** Cuts a line into equal slices, so that every claim on it is a whole number of them. */
export function sliceLine(line: ClaimedLine) {
  const uncounted = uncountedUnits(line);
  const rest = Math.max(uncounted, 0);
  let weights = 0;
  for (const weight of line.sharers.values()) weights += weight;
  const perUnit = Math.max(weights, 1);
  return {
    // While counts exceed the quantity, the line still costs no more than its total.
    slices: (line.qty - uncounted + rest) * perUnit,
    perUnit,
    perWeight: rest,
    unclaimed: weights > 0 ? 0 : rest,
  };
}

function ownParts({ mode, diners, items }: ClaimedBill): OwnParts {
  if (mode === 'equal')
    return {
      parts: new Map(diners.map((each) => [each.id, BigInt(weightOf(each))])),
      unclaimed: 0n,
    };

  const cuts = items.map((line) => ({ line, ...sliceLine(line) }));
  const denominator = [...new Set(cuts.map(({ slices }) => slices))]
    .map(BigInt)
    .reduce(lcm, 1n);

  const parts = new Map<string, bigint>();
  const add = (id: string, part: bigint) =>
    parts.set(id, (parts.get(id) ?? 0n) + part);
  let unclaimed = 0n;
  for (const { line, ...cut } of cuts) {
    const slice = (BigInt(line.total) * denominator) / BigInt(cut.slices);
    line.counts.forEach((count, id) =>
      add(id, slice * BigInt(count * cut.perUnit)),
    );
    line.sharers.forEach((weight, id) =>
      add(id, slice * BigInt(weight * cut.perWeight)),
    );
    unclaimed += slice * BigInt(cut.unclaimed);
  }
  return { parts, unclaimed };
}

const add = (values: bigint[]) => values.reduce((a, b) => a + b, 0n);

/** `amount × part ÷ whole` to the nearest centavo, for showing and never for adding up. */
export const prorate = (
  amount: Centavos,
  part: bigint,
  whole: bigint,
): Centavos =>
  whole === 0n
    ? 0
    : Math.sign(amount) *
      Number((2n * BigInt(Math.abs(amount)) * part + whole) / (2n * whole));

export const namesDiners = (discount: Discount) => !!discount.for?.length;

/**
 * Each diner's part of the total before personal discounts, less their own
 * discounts, down to zero. `owing` is in centavos times `scale`, so it is exact.
 */
function chargeAndDiscount(claimed: ClaimedBill, total: Centavos) {
  const { parts, unclaimed } = ownParts(claimed);
  const partOf = (id: string) => parts.get(id) ?? 0n;
  const whole = add([...parts.values(), unclaimed]);
  const personal = claimed.discounts.filter(namesDiners).map((discount) => {
    const named = new Set(discount.for);
    return { ...discount, named, whole: add([...named].map(partOf)) };
  });

  const scale = [
    ...new Set([whole, ...personal.map((each) => each.whole)]),
  ].reduce((product, each) => product * (each || 1n), 1n);
  const perPart = (amount: Centavos, among: bigint) =>
    among === 0n ? 0n : BigInt(amount) * (scale / among);
  const charge = perPart(total + sumOfAmounts(personal), whole);
  const reliefs = personal.map((each) => ({
    named: each.named,
    relief: perPart(each.amount, each.whole),
  }));

  const diners = claimed.diners.map(({ id, treated = false, ownOnly }) => {
    const net = reliefs.reduce(
      (left, { named, relief }) => (named.has(id) ? left - relief : left),
      charge,
    );
    const own = partOf(id);
    return { id, treated, ownOnly, own, owing: net > 0n ? own * net : 0n };
  });
  const allOwing = add(diners.map(({ owing }) => owing)) + unclaimed * charge;
  return { diners, whole, personal, scale, allOwing };
}

/**
 * What each diner pays before covering. Unclaimed lines keep their part of the
 * charges to themselves, so the amounts also serve as running totals.
 */
export function allocate(claimed: ClaimedBill) {
  const total = Math.max(billTotal(claimed), 0);
  const charged = chargeAndDiscount(claimed, total);
  const treats = add(
    charged.diners.filter(({ treated }) => treated).map(({ owing }) => owing),
  );
  const paying = charged.diners.filter(
    ({ treated, own }) => !treated && own > 0n,
  );
  const willing = paying.filter(({ ownOnly }) => !ownOnly);
  const treating = new Set(willing.length > 0 ? willing : paying);
  const treaters = BigInt(treating.size);

  // Dividing the total by these weights also takes any excess discount off everyone.
  const allWeight = charged.allOwing * treaters;
  const floored = charged.diners.map((diner) => {
    const chipsIn = treating.has(diner);
    const weight = diner.treated
      ? 0n
      : diner.owing * treaters + (chipsIn ? treats : 0n);
    const amount = weight && (BigInt(total) * weight) / allWeight;
    return { ...diner, chipsIn, weight, amount: Number(amount) };
  });

  const allClaimed = add(floored.map(({ weight }) => weight)) === allWeight;
  let leftover = allClaimed ? total - sumOfAmounts(floored) : 0;
  const diners = floored.map((diner) =>
    diner.weight > 0n && leftover-- > 0
      ? { ...diner, amount: diner.amount + 1 }
      : diner,
  );
  return {
    ...charged,
    total,
    diners: new Map(diners.map((diner) => [diner.id, diner])),
    somebodyPays: paying.length > 0,
    treatEach: prorate(total, treats, allWeight),
  };
}

export type Allocation = ReturnType<typeof allocate>;

export type SplitProblem =
  | 'unclaimed'
  | 'overclaimed'
  | 'subtotal-gap'
  | 'negative-total'
  | 'nobody-pays'
  | 'cover-circle';

export type Shares = Record<string, Centavos>;

/** A diner whom another covers has no share of their own. */
export type Split = { shares: Shares } | { problems: SplitProblem[] };

const LARGEST_SPREAD_GAP = 1_00;

const isTooWide = (gap: Centavos) => Math.abs(gap) > LARGEST_SPREAD_GAP;

/** How far the lines are above the subtotal. An equal split ignores its lines. */
export const subtotalGap = ({
  mode,
  items,
  subtotal,
}: ClaimedBill): Centavos =>
  mode === 'itemized' ? sumOfLines(items) - subtotal : 0;

function findProblems(claimed: ClaimedBill): SplitProblem[] {
  const lines = claimed.mode === 'itemized' ? claimed.items : [];
  const checks: [SplitProblem, boolean][] = [
    ['unclaimed', lines.some(isUnclaimed)],
    ['overclaimed', lines.some(isOverclaimed)],
    ['subtotal-gap', isTooWide(subtotalGap(claimed))],
    ['negative-total', billTotal(claimed) < 0],
  ];
  return checks.filter(([, found]) => found).map(([problem]) => problem);
}

export function splitBill(claimed: ClaimedBill): Split {
  const problems = findProblems(claimed);
  if (problems.length > 0) return { problems };
  const { diners, somebodyPays } = allocate(claimed);
  if (!somebodyPays) return { problems: ['nobody-pays'] };
  const chains = coverChains(claimed.diners);
  if (!chains) return { problems: ['cover-circle'] };

  const shares = new Map<string, Centavos>();
  for (const { id, amount } of diners.values()) {
    const whoPays = chains.get(id)?.at(-1) ?? id;
    shares.set(whoPays, (shares.get(whoPays) ?? 0) + amount);
  }
  return { shares: Object.fromEntries(shares) };
}

/** A draft as diners see it meanwhile: a gap too wide to finalize is charged to nobody. */
export const withoutWideGap = (claimed: ClaimedBill): ClaimedBill =>
  isTooWide(subtotalGap(claimed))
    ? { ...claimed, subtotal: sumOfLines(claimed.items) }
    : claimed;

/** What a diner's claims come to so far, with charges and the people they cover. */
export function runningTotal(claimed: ClaimedBill, dinerId: string): Centavos {
  const { diners } = allocate(withoutWideGap(claimed));
  const covered = dinersCoveredBy(claimed.diners, dinerId).map(({ id }) => id);
  return sum([dinerId, ...covered].map((id) => diners.get(id)?.amount ?? 0));
}
