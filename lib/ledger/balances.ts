import { tellApart } from '../groups/names';
import { shownName } from '../guests/pass';
import { sum, type Centavos } from '../money';
import {
  actorsOf,
  dueFromPerson,
  oldestFirst,
  otherSide,
  pairOf,
  personIdOf,
  sideOf,
  sumOf,
  unconfirmedOn,
  type Debt,
  type DebtSeat,
} from './debt';
import { paymentsIn, type Payment } from './payments';
import type { Transfer } from './transfers';

/** Whoever is behind one or more seats. An account's id is its uid. */
export type Person = Pick<DebtSeat, 'id' | 'name' | 'uid' | 'guest'>;

/** Everyone on these debts under their latest name, with namesakes told apart. */
export function peopleIn(debts: Debt[]): Map<string, Person> {
  const latest = new Map(
    [...debts]
      .sort((a, b) => +a.open - +b.open || a.updatedAt - b.updatedAt)
      .flatMap(({ debtor, creditor }) => [debtor, creditor])
      .map((seat) => [personIdOf(seat), seat]),
  );
  const people = [...latest]
    .map(([id, { name, uid, guest }]) => ({
      id,
      name: shownName(name, uid),
      uid,
      guest,
    }))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  const names = tellApart(people);
  return new Map(
    people.map((person) => [
      person.id,
      { ...person, name: names.get(person.id) ?? person.name },
    ]),
  );
}

export function byPair(debts: Debt[]): [Debt, ...Debt[]][] {
  const pairs = new Map<string, [Debt, ...Debt[]]>();
  for (const debt of oldestFirst(debts))
    if (!pairs.get(debt.pair)?.push(debt)) pairs.set(debt.pair, [debt]);
  return [...pairs.values()];
}

/** What this person has yet to send over these debts, less what they have yet to get. */
export const netDueFrom = (debts: Debt[], personId: string) =>
  sum(debts.map((debt) => dueFromPerson(debt, personId)));

const undisputed = (debts: Debt[]) => debts.filter((debt) => !debt.disputedBy);

/** Who has yet to send what to whom, netted within each pair of people. */
export function transfersDue(debts: Debt[]): Transfer[] {
  return byPair(undisputed(debts).filter(({ open }) => open))
    .map((between) => {
      const from = personIdOf(between[0].debtor);
      const to = personIdOf(between[0].creditor);
      const amount = netDueFrom(between, from);
      return amount < 0
        ? { from: to, to: from, amount: -amount }
        : { from, to, amount };
    })
    .filter(({ amount }) => amount > 0);
}

/** Where two people stand over some debts, as one of them sees it. */
export type Balance = {
  pair: string;
  /** The viewer, or a guest whom the viewer acts for. */
  me: Person;
  other: Person;
  /** Oldest first. */
  debts: Debt[];
  /** Above zero I am owed, and it falls when I confirm. Below zero I owe, and it rises when I say I paid. */
  net: Centavos;
  /** Flagged as "This isn't mine", and not in `net`. */
  disputed: Debt[];
  /** Marked as paid by the other, and waiting for me. */
  incoming: Payment[];
  outgoing: Payment[];
};

/** Of two people, the viewer themselves, or else the guest that they act for. If that is both, the one with a payment to confirm. */
function viewpointOf(debts: Debt[], uid: string) {
  const seats = [
    ...debts.flatMap((debt) =>
      unconfirmedOn(debt).map(({ sender }) => debt[otherSide(sender)]),
    ),
    ...debts.flatMap(({ creditor, debtor }) => [creditor, debtor]),
  ];
  const seat =
    seats.find((each) => each.uid === uid) ??
    seats.find((each) => actorsOf(each).includes(uid));
  return seat ? personIdOf(seat) : uid;
}

function balanceBetween(me: Person, other: Person, debts: Debt[]): Balance {
  const marked = paymentsIn(debts).filter(({ state }) => state === 'marked');
  const incoming = marked.filter(({ senderId }) => senderId !== me.id);
  return {
    pair: pairOf(me.id, other.id),
    me,
    other,
    debts,
    net: sumOf(incoming) - netDueFrom(undisputed(debts), me.id),
    disputed: debts.filter(({ disputedBy }) => disputedBy),
    incoming,
    outgoing: marked.filter(({ senderId }) => senderId === me.id),
  };
}

/** One balance for each person: first what waits for me, then what I owe, then what I am owed. */
export function balancesOf(all: Debt[], uid: string): Balance[] {
  const people = peopleIn(all);
  const rank = ({ incoming, net }: Balance) =>
    incoming.length > 0 ? 0 : net < 0 ? 1 : 2;

  return byPair(all.filter(({ actorIds }) => actorIds.includes(uid)))
    .flatMap((debts) => {
      const [first] = debts;
      const side = sideOf(first, viewpointOf(debts, uid));
      const me = people.get(personIdOf(first[side]));
      const other = people.get(personIdOf(first[otherSide(side)]));
      if (!me || !other || other === me) return [];
      const mine = debts.filter((debt) =>
        actorsOf(debt[sideOf(debt, me.id)]).includes(uid),
      );
      return balanceBetween(me, other, mine);
    })
    .sort((a, b) => rank(a) - rank(b) || Math.abs(b.net) - Math.abs(a.net));
}

/** The viewer's own totals, which leave out the guests that they act for. */
export function totalsOf(balances: Balance[], uid: string) {
  const own = balances.filter(({ me }) => me.uid === uid);
  return {
    youOwe: sum(own.map(({ net }) => Math.max(-net, 0))),
    owedToYou: sum(own.map(({ net }) => Math.max(net, 0))),
    toConfirm: sumOf(own.flatMap(({ incoming }) => incoming)),
    sent: sumOf(own.flatMap(({ outgoing }) => outgoing)),
  };
}
