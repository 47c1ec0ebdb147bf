import { sum, type Centavos } from '../money';
import { allocate } from './allocate';
import { coverChains, dinersCoveredBy } from './covering';
import { isOverclaimed, isUnclaimed, type Table } from './table';
import { billTotal, sumOfLines } from './totals';

export type Problem =
  | 'unclaimed'
  | 'overclaimed'
  | 'subtotal-gap'
  | 'negative-total'
  | 'nobody-pays'
  | 'cover-circle';

export type Shares = Record<string, Centavos>;

/** A diner whom another covers has no share of their own. */
export type Split = { shares: Shares } | { problems: Problem[] };

const LARGEST_SPREAD_GAP = 1_00;

const isTooWide = (gap: Centavos) => Math.abs(gap) > LARGEST_SPREAD_GAP;

/** How far the lines are above the subtotal. An equal split ignores its lines. */
export const subtotalGap = ({ mode, items, subtotal }: Table): Centavos =>
  mode === 'itemized' ? sumOfLines(items) - subtotal : 0;

function findProblems(table: Table): Problem[] {
  const lines = table.mode === 'itemized' ? table.items : [];
  const checks: [Problem, boolean][] = [
    ['unclaimed', lines.some(isUnclaimed)],
    ['overclaimed', lines.some(isOverclaimed)],
    ['subtotal-gap', isTooWide(subtotalGap(table))],
    ['negative-total', billTotal(table) < 0],
  ];
  return checks.filter(([, found]) => found).map(([problem]) => problem);
}

export function splitBill(table: Table): Split {
  const problems = findProblems(table);
  if (problems.length > 0) return { problems };
  const { diners, somebodyPays } = allocate(table);
  if (!somebodyPays) return { problems: ['nobody-pays'] };
  const chains = coverChains(table.diners);
  if (!chains) return { problems: ['cover-circle'] };

  const shares = new Map<string, Centavos>();
  for (const { id, amount } of diners.values()) {
    const whoPays = chains.get(id)?.at(-1) ?? id;
    shares.set(whoPays, (shares.get(whoPays) ?? 0) + amount);
  }
  return { shares: Object.fromEntries(shares) };
}

/** A draft as diners see it meanwhile: a gap too wide to finalize is charged to nobody. */
export const withoutWideGap = (table: Table): Table =>
  isTooWide(subtotalGap(table))
    ? { ...table, subtotal: sumOfLines(table.items) }
    : table;

/** What a diner's claims come to so far, with charges and the people they cover. */
export function runningTotal(table: Table, dinerId: string): Centavos {
  const { diners } = allocate(withoutWideGap(table));
  const covered = dinersCoveredBy(table.diners, dinerId).map(({ id }) => id);
  return sum([dinerId, ...covered].map((id) => diners.get(id)?.amount ?? 0));
}
