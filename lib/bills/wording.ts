import { formatPesos, type Centavos } from '../money';
import { countOf } from '../text';
import { findDiner, type Bill, type BillLine, type Diner } from './bill';
import { subtotalGap, type Problem } from './split';
import {
  billTotal,
  countClaims,
  isOverclaimed,
  isUnclaimed,
  looseUnits,
  type ClaimedLine,
  type Table,
} from './table';

const MOST_NAMES = 8;

export function listNames(names: string[]): string {
  const shown =
    names.length > MOST_NAMES
      ? [
          ...names.slice(0, MOST_NAMES - 1),
          `${names.length - MOST_NAMES + 1} more`,
        ]
      : names;
  return [shown.slice(0, -1).join(', '), shown.at(-1)]
    .filter(Boolean)
    .join(' and ');
}

export function describeGuest(
  bill: Pick<Bill, 'diners'>,
  guest: Diner,
): string {
  const host = findDiner(bill, guest.hostId);
  return host ? `Guest of ${host.name}` : 'Guest';
}

export const describeUnits = ({
  qty,
  total,
}: Pick<BillLine, 'qty' | 'total'>) =>
  total % qty === 0
    ? `${qty} × ${formatPesos(total / qty)}`
    : `${qty} for ${formatPesos(total)}`;

/** Who has a line, with the reader first: "You ×2, Ben and Cai". */
export function describeHolders(
  line: ClaimedLine,
  diners: Diner[],
  uid: string,
): string {
  const { sharers } = countClaims(line);
  if (sharers > 2 && sharers === diners.length) return 'Everyone';
  const names = diners
    .filter(({ id }) => line.claims.has(id))
    .sort((a, b) => Number(b.id === uid) - Number(a.id === uid))
    .map(({ id, name }) => {
      const claim = line.claims.get(id);
      return (
        (id === uid ? 'You' : name) + (claim === 'share' ? '' : ` ×${claim}`)
      );
    });
  if (line.restShared && looseUnits(line) > 0)
    return names.length > 0
      ? `${listNames(names)}; the rest is split among all`
      : 'Split among all';
  return listNames(names) || (line.total > 0 ? 'Nobody yet' : 'Free');
}

export const describeGap = (gap: Centavos, target: string) =>
  `${formatPesos(Math.abs(gap))} ${gap < 0 ? 'short of' : 'over'} the ${target}`;

export function describeProblem(problem: Problem, table: Table): string {
  switch (problem) {
    case 'unclaimed':
      return `${countOf(table.items.filter(isUnclaimed).length, 'item')} unclaimed`;
    case 'overclaimed':
      return `${countOf(table.items.filter(isOverclaimed).length, 'item')} overclaimed`;
    case 'subtotal-gap':
      return `Lines are ${describeGap(subtotalGap(table), 'subtotal')}`;
    case 'negative-total':
      return `Discounts are ${describeGap(-billTotal(table), 'bill')}`;
    case 'nobody-pays':
      return 'Nobody is left to pay';
    case 'cover-circle':
      return 'Diners cover each other in a circle';
  }
}

export const namesOf = (diners: Diner[]) =>
  listNames(diners.map(({ name }) => name));

export function describeTreats(diners: Diner[]): string | null {
  const treated = diners.filter((diner) => diner.treated);
  const paying = diners.filter((diner) => !diner.treated);
  if (treated.length === 0) return null;
  if (paying.length === 0) return 'Everyone is treated.';
  if (paying.length <= treated.length)
    return `${namesOf(paying)} ${paying.length > 1 ? 'pay' : 'pays'} for everyone.`;
  return `${namesOf(treated)} ${treated.length > 1 ? 'are' : 'is'} treated.`;
}

export function describeCovering(diners: Diner[]): string | null {
  const sentences = diners.flatMap(({ id, name }) => {
    const covered = diners.filter(({ coveredBy }) => coveredBy === id);
    return covered.length > 0 ? `${name} covers ${namesOf(covered)}.` : [];
  });
  return sentences.join(' ') || null;
}

export const describeWhoPays = (diners: Diner[]) =>
  [describeTreats(diners), describeCovering(diners)]
    .filter(Boolean)
    .join(' ') || 'Each their own share';
