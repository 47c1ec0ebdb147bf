import {
  uncountedUnits,
  weightOf,
  type ClaimedLine,
  type Table,
} from './table';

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

export function ownParts({ mode, diners, items }: Table): OwnParts {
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
