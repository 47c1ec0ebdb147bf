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

export function listNames(names: string[], most = 8): string {
  const shown =
    names.length > most
      ? [...names.slice(0, most - 1), `${names.length - most + 1} more`]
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

/** A long name goes by its first word, where no other diner's starts the same. */
function shortName({ name }: Diner, diners: Diner[]): string {
  if (name.length <= 10) return name;
  const [first = name] = name.split(' ');
  return diners.filter((other) => other.name.startsWith(first)).length > 1
    ? name
    : first;
}

/** Who has a line, with the reader first: "You ×2, Ben and Cai". */
export function describeHolders(
  line: ClaimedLine,
  diners: Diner[],
  uid: string,
): string {
  const list = (some: Diner[]) =>
    listNames(
      some
        .sort((a, b) => Number(b.id === uid) - Number(a.id === uid))
        .map((diner) => {
          const name = diner.id === uid ? 'You' : shortName(diner, diners);
          const claim = line.claims.get(diner.id);
          return typeof claim === 'number' ? `${name}\u00A0×${claim}` : name;
        }),
      5,
    );
  const { sharers } = countClaims(line);
  if (
    sharers === line.claims.size &&
    sharers > 2 * Math.max(diners.length - sharers, 1)
  ) {
    const others = list(diners.filter(({ id }) => !line.claims.has(id)));
    return others
      ? `Everyone but ${others.replace(/^You\b/, 'you')}`
      : 'Everyone';
  }
  const holders = list(diners.filter(({ id }) => line.claims.has(id)));
  if (line.restShared && looseUnits(line) > 0)
    return holders ? `${holders}; the rest split among all` : 'Split among all';
  return holders || (line.total > 0 ? 'Nobody yet' : 'Free');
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
  const apart = paying.filter(({ ownOnly }) => ownOnly);
  const treating = paying.filter(({ ownOnly }) => !ownOnly);
  const pay = (some: Diner[]) =>
    `${namesOf(some)} ${some.length > 1 ? 'pay' : 'pays'}`;
  const treat = (by: Diner[], whom: string) =>
    by.length <= treated.length
      ? `${pay(by)} for ${whom}.`
      : `${namesOf(treated)} ${treated.length > 1 ? 'are' : 'is'} treated.`;
  return apart.length > 0 && treating.length > 0
    ? `${pay(apart)} only their own part. ${treat(treating, 'everyone else')}`
    : treat(paying, 'everyone');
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
