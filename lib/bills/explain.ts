import { formatPesos, type Centavos } from '../money';
import { dinersCoveredBy } from './covering';
import { sliceLine } from './ownParts';
import { namesDiners, portion, reckon, type Reckoning } from './reckon';
import { subtotalGap } from './split';
import {
  addedCharges,
  countClaims,
  sumOfAmounts,
  type ClaimedLine,
  type Table,
} from './table';
import { namesOf } from './wording';

export type ShareRow = { label: string; detail?: string; amount: Centavos };

type Seat = NonNullable<ReturnType<Reckoning['seats']['get']>>;

/** What one line costs a diner before charges, or null if they have none of it. */
export function explainLine(
  line: ClaimedLine,
  dinerId: string,
  dinerCount: number,
): ShareRow | null {
  const claim = line.claims.get(dinerId) ?? 0;
  const cut = sliceLine(line, dinerCount);
  if (!claim && !cut.perDiner) return null;
  const slices =
    cut.perDiner + (claim === 'share' ? cut.perSharer : claim * cut.perUnit);
  const { sharers } = countClaims(line);
  const units = claim === 'share' ? cut.perSharer : claim;
  const shared = claim === 'share' && sharers > 1;
  const sharedWhole = shared && units === line.qty;
  const detail = [
    units > 0 && line.qty > 1 && !sharedWhole && `${units} of ${line.qty}`,
    shared && `Shared by ${sharers}`,
    cut.perDiner > 0 && `Unclaimed part split among ${dinerCount}`,
  ].filter(Boolean);
  return {
    label: line.label,
    detail: detail.join(' · ') || undefined,
    amount: portion(line.total, BigInt(slices), BigInt(cut.slices)),
  };
}

function ownRows(table: Table, seat: Seat, whole: bigint): ShareRow[] {
  const { mode, items, diners, subtotal } = table;
  if (mode === 'itemized')
    return items.flatMap(
      (line) => explainLine(line, seat.id, diners.length) ?? [],
    );
  return [
    {
      label: 'Equal share',
      detail: `${formatPesos(subtotal)} among ${diners.length}`,
      amount: portion(subtotal, seat.own, whole),
    },
  ];
}

/** The whole table's charges and vouchers, which are divided like the food. */
function tableCharges(table: Table): ShareRow[] {
  return [
    ...addedCharges(table),
    ...table.discounts
      .filter((discount) => !namesDiners(discount))
      .map(({ label = 'Discount', amount }) => ({ label, amount: -amount })),
    { label: 'Gap to the printed subtotal', amount: -subtotalGap(table) },
  ];
}

function discountRows(reckoning: Reckoning, seat: Seat): ShareRow[] {
  const { personal, total, whole, scale, allOwing } = reckoning;
  let left = portion(total + sumOfAmounts(personal), seat.own, whole);
  const own = personal
    .filter(({ named }) => named.has(seat.id))
    .map(({ label = 'Personal discount', ...discount }) => {
      const used = Math.min(
        left,
        portion(discount.amount, seat.own, discount.whole),
      );
      left -= used;
      return { label, amount: -used };
    });
  const excess = {
    label: 'Discount passed on',
    detail: 'More than its holder could use',
    amount:
      portion(total, seat.owing, allOwing) - portion(1, seat.owing, scale),
  };
  return [...own, excess];
}

function treatRow(
  table: Table,
  { treatEach }: Reckoning,
  seat: Seat,
): ShareRow {
  const treated = table.diners.filter((diner) => diner.treated);
  return {
    label: 'Treat',
    detail: `For ${namesOf(treated)}`,
    amount: seat.chipsIn ? treatEach : 0,
  };
}

/** A diner's lines, charges and discounts, which add up exactly to their share. */
export function explainShare(table: Table, dinerId: string): ShareRow[] {
  const reckoning = reckon(table);
  const { seats, whole } = reckoning;
  const seat = seats.get(dinerId);
  if (!seat) return [];

  const own = ownRows(table, seat, whole);
  const adjustments = [
    ...tableCharges(table).map(({ label, amount }) => ({
      label,
      amount: portion(amount, seat.own, whole),
    })),
    ...discountRows(reckoning, seat),
    treatRow(table, reckoning, seat),
  ];
  const balance = {
    label: seat.treated ? 'Treated by the table' : 'Rounding',
    amount: seat.amount - sumOfAmounts([...own, ...adjustments]),
  };
  const covered = dinersCoveredBy(table.diners, dinerId).map(
    ({ id, name }) => ({
      label: `Covering ${name}`,
      amount: seats.get(id)?.amount ?? 0,
    }),
  );
  return [
    ...own,
    ...[...adjustments, balance, ...covered].filter(
      ({ amount }) => amount !== 0,
    ),
  ];
}
