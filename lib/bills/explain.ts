import { formatPesos, sum, type Centavos } from '../money';
import { addedCharges, sumOfAmounts } from './bill';
import { isOnLine, type ClaimedLine, type ClaimedBill } from './claims';
import { dinersCoveredBy } from './seats';
import {
  allocate,
  namesDiners,
  prorate,
  sliceLine,
  subtotalGap,
  type Allocation,
} from './split';
import { namesOf } from './wording';

type ShareRow = { label: string; detail?: string; amount: Centavos };

type Diner = NonNullable<ReturnType<Allocation['diners']['get']>>;

/** What one line costs a diner before charges, or null if they have none of it. */
export function explainLine(
  line: ClaimedLine,
  dinerId: string,
): ShareRow | null {
  if (!isOnLine(line, dinerId)) return null;
  const { qty, sharers } = line;
  const { slices, perUnit, perWeight: rest } = sliceLine(line);
  const count = line.counts.get(dinerId) ?? 0;
  const weight = sharers.get(dinerId) ?? 0;
  const shared = weight > 0 && sharers.size > 1;
  const units = count + (weight > 0 && !shared ? rest : 0);
  const detail = [
    units > 0 && qty > 1 && `${units} of ${qty}`,
    shared &&
      `${rest < qty ? `${rest} of ${qty} shared` : 'Shared'} by ${sharers.size}`,
  ].filter(Boolean);
  return {
    label: line.label,
    detail: detail.join(' · ') || undefined,
    amount: prorate(
      line.total,
      BigInt(count * perUnit + weight * rest),
      BigInt(slices),
    ),
  };
}

function foodRows(
  claimed: ClaimedBill,
  diner: Diner,
  whole: bigint,
): ShareRow[] {
  const { mode, items, diners, subtotal } = claimed;
  if (mode === 'itemized')
    return items.flatMap((line) => explainLine(line, diner.id) ?? []);
  const portions = sum(diners.map(({ portion = 1 }) => portion));
  const isHalf = diners.some(
    ({ id, portion }) => id === diner.id && portion === 0.5,
  );
  return [
    {
      label: isHalf ? 'Half portion' : 'Equal share',
      detail: `${formatPesos(subtotal)} among ${String(portions).replace(/^0?\.5|\.5/, '½')}`,
      amount: prorate(subtotal, diner.own, whole),
    },
  ];
}

/** The whole table's charges and vouchers, which are divided like the food. */
function tableCharges(claimed: ClaimedBill): ShareRow[] {
  return [
    ...addedCharges(claimed),
    ...claimed.discounts
      .filter((discount) => !namesDiners(discount))
      .map(({ label = 'Discount', amount }) => ({ label, amount: -amount })),
    { label: 'Gap to the printed subtotal', amount: -subtotalGap(claimed) },
  ];
}

function discountRows(allocation: Allocation, diner: Diner): ShareRow[] {
  const { personal, total, whole, scale, allOwing } = allocation;
  let left = prorate(total + sumOfAmounts(personal), diner.own, whole);
  const own = personal
    .filter(({ named }) => named.has(diner.id))
    .map(({ label = 'Personal discount', ...discount }) => {
      const used = Math.min(
        left,
        prorate(discount.amount, diner.own, discount.whole),
      );
      left -= used;
      return { label, amount: -used };
    });
  const excess = {
    label: 'Discount passed on',
    detail: 'More than its holder could use',
    amount:
      prorate(total, diner.owing, allOwing) - prorate(1, diner.owing, scale),
  };
  return [...own, excess];
}

function treatRow(
  claimed: ClaimedBill,
  { treatEach }: Allocation,
  diner: Diner,
): ShareRow {
  return {
    label: 'Treat',
    detail: `For ${namesOf(claimed.diners.filter(({ treated }) => treated))}`,
    amount: diner.chipsIn ? treatEach : 0,
  };
}

/** One diner's lines, charges and discounts, which add up to their amount before covering. */
function ownRows(
  claimed: ClaimedBill,
  allocation: Allocation,
  dinerId: string,
) {
  const { diners, whole } = allocation;
  const diner = diners.get(dinerId);
  if (!diner) return [];
  const food = foodRows(claimed, diner, whole);
  const adjustments: ShareRow[] = [
    ...tableCharges(claimed).map(({ label, amount }) => ({
      label,
      amount: prorate(amount, diner.own, whole),
    })),
    ...discountRows(allocation, diner),
    treatRow(claimed, allocation, diner),
  ];
  const balance: ShareRow = {
    label: diner.treated ? 'Treated by the table' : 'Rounding',
    amount: diner.amount - sumOfAmounts([...food, ...adjustments]),
  };
  return [
    ...food,
    ...[...adjustments, balance].filter(({ amount }) => amount !== 0),
  ];
}

/** A diner's rows, then those of each diner whom they cover. They add up exactly to the share. */
export function explainShare(
  claimed: ClaimedBill,
  dinerId: string,
): ShareRow[] {
  const allocation = allocate(claimed);
  return [
    ...ownRows(claimed, allocation, dinerId),
    ...dinersCoveredBy(claimed.diners, dinerId).flatMap(({ id, name }) =>
      ownRows(claimed, allocation, id).map((row) => ({
        ...row,
        label: `${name}: ${row.label}`,
      })),
    ),
  ];
}
