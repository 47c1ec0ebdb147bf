import { formatPesos, type Centavos } from '../money';
import { countOf } from '../text';
import { billTotal, type Bill, type BillLine, type Seat } from './bill';
import { dinersOf, findDiner, findSeat } from './seats';

export const STYLE_WORDS = {
  own: { label: 'Own orders', hint: 'Each taps what they had' },
  shared: { label: 'Shared everything', hint: 'Mark only the exceptions' },
} satisfies Record<Bill['style'], object>;

export function listNames(names: string[], most = 8): string {
  const shown =
    names.length > most
      ? [...names.slice(0, most - 1), `${names.length - most + 1} more`]
      : names;
  return [shown.slice(0, -1).join(', '), shown.at(-1)]
    .filter(Boolean)
    .join(' and ');
}

export const namesOf = (seats: Seat[]) =>
  listNames(seats.map(({ name }) => name));

export function describeGuest(bill: Pick<Bill, 'seats'>, guest: Seat): string {
  const host = findSeat(bill, guest.hostId);
  return host ? `Guest of ${host.name}` : 'Guest';
}

/** What sets a diner's share apart from the others'. */
export const traitsOf = (bill: Bill, diner: Seat): string[] =>
  [
    bill.discounts.some((discount) => discount.for.includes(diner.id)) &&
      'Senior or PWD',
    diner.portion === 0.5 && 'Half portion',
    !!diner.treated && 'Treated',
  ].filter((trait) => trait !== false);

/** "Guest · Half portion · Ben pays" */
export function describeDiner(bill: Bill, diner: Seat): string {
  const coverer = findDiner(bill, diner.coveredBy);
  const own = diner.ownOnly ? 'Pays only their own part' : 'Pays their own';
  return [
    diner.guest && 'Guest',
    ...traitsOf(bill, diner),
    !diner.treated && (coverer ? `${coverer.name} pays` : own),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "2 seniors or PWDs · 3 half portions", or what could be said. */
export function describeTable(bill: Bill): string {
  const diners = dinersOf(bill);
  const holders = bill.discounts.flatMap((discount) => discount.for);
  const count = (is: (diner: Seat) => unknown, one: string, many = one) => {
    const { length } = diners.filter(is);
    return length > 0 && countOf(length, one, many);
  };
  return (
    [
      count(
        ({ id }) => holders.includes(id),
        'senior or PWD',
        'seniors or PWDs',
      ),
      count(({ portion }) => portion === 0.5, 'half portion', 'half portions'),
      count(({ treated }) => treated, 'treated'),
      count(
        ({ coveredBy }) => coveredBy && findDiner(bill, coveredBy),
        'paid for by another',
        'paid for by others',
      ),
    ]
      .filter(Boolean)
      .join(' · ') || 'Each pays their own'
  );
}

/** Those who paid the restaurant, for this reader: "you and Ben". */
export const describePayers = (bill: Bill, uid: string) =>
  listNames(
    [...new Set(bill.paidBy.map(({ seatId }) => seatId))]
      .flatMap((id) => findSeat(bill, id) ?? [])
      .map((seat) => (seat.uid === uid ? 'you' : seat.name)),
    3,
  );

export const describeUnits = ({
  qty,
  total,
}: Pick<BillLine, 'qty' | 'total'>) =>
  total % qty === 0
    ? `${qty} × ${formatPesos(total / qty)}`
    : `${qty} for ${formatPesos(total)}`;

/** A long name goes by its first word, where no other's starts the same. */
export function shortName(name: string, people: { name: string }[]): string {
  if (name.length <= 10) return name;
  const [first = name] = name.split(' ');
  return people.filter((other) => other.name.startsWith(first)).length > 1
    ? name
    : first;
}

export const describeGap = (gap: Centavos, target: string) =>
  `${formatPesos(Math.abs(gap))} ${gap < 0 ? 'short of' : 'over'} the ${target}`;

export const billSubtitle = (bill: Bill, uid: string) =>
  `${formatPesos(billTotal(bill))} · paid by ${describePayers(bill, uid)}`;
