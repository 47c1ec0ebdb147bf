import Fraction from 'fraction.js';
import { sum, type Centavos } from '../money';
import { billTotal, countClaims, type Table } from './table';

export type Problem =
  | 'unclaimed'
  | 'overclaimed'
  | 'subtotal-gap'
  | 'negative-total'
  | 'nobody-pays';

export type Split =
  { shares: Record<string, Centavos> } | { problems: Problem[] };

type Seat = { id: string; treated: boolean; own: Fraction; owed: Fraction };

const ZERO = new Fraction(0);
const add = (amounts: Fraction[]) => amounts.reduce((a, b) => a.add(b), ZERO);

export const unclaimedLines = (table: Table) =>
  table.items.filter((line) => {
    const { unitsLeft, sharers } = countClaims(line);
    return line.total > 0 && unitsLeft > 0 && sharers === 0;
  });

function findProblems(table: Table): Problem[] {
  const problems: Problem[] = [];
  if (table.mode === 'itemized') {
    if (unclaimedLines(table).length > 0) problems.push('unclaimed');
    if (
      table.items
        .map(countClaims)
        .some(({ unitsLeft, sharers }) => unitsLeft < Math.min(sharers, 1))
    ) {
      problems.push('overclaimed');
    }
    if (
      Math.abs(sum(table.items.map((line) => line.total)) - table.subtotal) >
      100
    )
      problems.push('subtotal-gap');
  }
  if (billTotal(table) < 0) problems.push('negative-total');
  return problems;
}

function ownPart(table: Table, dinerId: string): Fraction {
  if (table.mode === 'equal') return new Fraction(1);
  return add(
    table.items.map((line) => {
      const claim = line.claims[dinerId] ?? 0;
      const { unitsLeft, sharers } = countClaims(line);
      const units =
        claim === 'share'
          ? new Fraction(unitsLeft, sharers)
          : new Fraction(claim);
      return units.mul(line.total).div(line.qty);
    }),
  );
}

function spread(
  amount: Fraction,
  seats: Seat[],
  weigh: (seat: Seat) => Fraction,
) {
  const whole = add(seats.map(weigh));
  if (whole.equals(0)) return;
  for (const seat of seats)
    seat.owed = seat.owed.add(amount.mul(weigh(seat)).div(whole));
}

export function splitBill(table: Table): Split {
  const problems = findProblems(table);
  if (problems.length > 0) return { problems };

  const seats = table.diners.map(({ id, treated = false }) => ({
    id,
    treated,
    own: ownPart(table, id),
    owed: ZERO,
  }));
  const paying = seats.filter((seat) => !seat.treated && seat.own.gt(0));
  if (paying.length === 0) return { problems: ['nobody-pays'] };

  const total = billTotal(table);
  const personal = table.discounts.filter((discount) => discount.for?.length);
  spread(
    new Fraction(total + sum(personal.map((d) => d.amount))),
    seats,
    (seat) => seat.own,
  );
  for (const discount of personal) {
    spread(
      new Fraction(-discount.amount),
      seats.filter((seat) => discount.for?.includes(seat.id)),
      (seat) => seat.own,
    );
  }
  for (const seat of seats) if (seat.owed.lt(0)) seat.owed = ZERO;
  spread(
    new Fraction(total).sub(add(seats.map((seat) => seat.owed))),
    seats,
    (seat) => seat.owed,
  );

  for (const seat of seats.filter(({ treated }) => treated)) {
    spread(seat.owed, paying, () => new Fraction(1));
    seat.owed = ZERO;
  }

  let leftover = total - sum(seats.map((seat) => seat.owed.floor().valueOf()));
  const coverers = new Map(
    table.diners.map((diner) => [diner.id, diner.coveredBy]),
  );
  const whoPays = (id: string): string => {
    const coverer = coverers.get(id);
    return coverer ? whoPays(coverer) : id;
  };
  const shares: Record<string, Centavos> = {};
  for (const seat of seats) {
    const extra = seat.owed.gt(0) && leftover-- > 0 ? 1 : 0;
    const id = whoPays(seat.id);
    shares[id] = (shares[id] ?? 0) + seat.owed.floor().valueOf() + extra;
  }
  return { shares };
}
