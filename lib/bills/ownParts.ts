import { countClaims, type ClaimedLine, type Table } from './table';

/** What each diner ate, as whole numbers in the right proportion to each other. */
type OwnParts = { parts: Map<string, bigint>; unclaimed: bigint };

const gcd = (a: bigint, b: bigint): bigint => (b === 0n ? a : gcd(b, a % b));
const lcm = (a: bigint, b: bigint) => (a / gcd(a, b)) * b;

/** Cuts a line into equal slices, so that every claim on it is a whole number of them. */
export function sliceLine(line: ClaimedLine, dinerCount: number) {
  const { unitsLeft, sharers } = countClaims(line);
  const rest = Math.max(unitsLeft, 0);
  const toAll = sharers === 0 && !!line.restShared && dinerCount > 0;
  const perUnit = toAll ? dinerCount : Math.max(sharers, 1);
  return {
    // While counts exceed the quantity, the line still costs no more than its total.
    slices: (line.qty - unitsLeft + rest) * perUnit,
    perUnit,
    perSharer: rest,
    perDiner: toAll ? rest : 0,
    unclaimed: sharers > 0 || toAll ? 0 : rest,
  };
}

export function ownParts({ mode, diners, items }: Table): OwnParts {
  if (mode === 'equal')
    return { parts: new Map(diners.map(({ id }) => [id, 1n])), unclaimed: 0n };

  const cuts = items.map((line) => ({
    line,
    ...sliceLine(line, diners.length),
  }));
  const denominator = [...new Set(cuts.map(({ slices }) => slices))]
    .map(BigInt)
    .reduce(lcm, 1n);

  const parts = new Map<string, bigint>();
  const add = (id: string, part: bigint) =>
    parts.set(id, (parts.get(id) ?? 0n) + part);
  let common = 0n;
  let unclaimed = 0n;
  for (const { line, ...cut } of cuts) {
    const slice = (BigInt(line.total) * denominator) / BigInt(cut.slices);
    const share = slice * BigInt(cut.perSharer);
    line.claims.forEach((claim, id) =>
      add(id, claim === 'share' ? share : slice * BigInt(claim * cut.perUnit)),
    );
    common += slice * BigInt(cut.perDiner);
    unclaimed += slice * BigInt(cut.unclaimed);
  }
  for (const { id } of diners) add(id, common);
  return { parts, unclaimed };
}
