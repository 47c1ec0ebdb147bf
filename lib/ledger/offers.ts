import { LIMITS } from '../limits';
import { formatPesos, type Centavos } from '../money';
import { netDueFrom, type Balance } from './balances';
import type { StepInput } from './commands';
import {
  actorsOf,
  dueFromPerson,
  isOwedBy,
  isOwedTo,
  otherSide,
  owingSide,
  personIdOf,
  sideOf,
  type Debt,
} from './debt';
import type { Payment } from './payments';
import { PAYMENT_STEPS, paysOneAtATime, type StepName } from './steps';

/** A step that the viewer may take now: send the command `name` with `input`. */
export type Offer = {
  name: StepName;
  label: string;
  input: StepInput;
  /** `input.amount` is only a suggestion, which the viewer may change. */
  anyAmount?: true;
};

/** What was on screen, so that a late request cannot land on other amounts. */
export const asSeen = (debts: Debt[]) =>
  Object.fromEntries(debts.map(({ id, revision }) => [id, revision]));

const inputFor = (
  debts: Debt[],
  personId: string,
  amount: Centavos,
  paymentId: string | null = null,
): StepInput => ({ debts: asSeen(debts), personId, amount, paymentId });

/** `₱100.00`, or `₱100.00 back` where this sender was the one first owed. */
const sentBy = (senderId: string, debts: Debt[], amount: Centavos) =>
  formatPesos(amount) +
  (debts.every((debt) => sideOf(debt, senderId) === 'creditor') ? ' back' : '');

/** What the viewer may do about one payment. Nothing, if only some of its parts are at hand. */
export function offersOnPayment(
  payment: Payment,
  { me }: Balance,
  uid: string,
): Offer[] {
  const { id, senderId, debts, amount, whole } = payment;
  const labels: Record<keyof typeof PAYMENT_STEPS, string> =
    amount === 0
      ? {
          markReceived: 'Yes, we’re even',
          markNotReceived: 'We’re not even',
          undoReceived: 'Undo “We’re even”',
          undoPaid: 'Undo “Call it even”',
        }
      : {
          markReceived: `Received ${sentBy(senderId, debts, amount)}`,
          markNotReceived: 'Not received',
          undoReceived: 'Undo “Received”',
          undoPaid: 'Undo “I paid”',
        };
  const input = inputFor(debts, me.id, amount, id);
  return (Object.keys(labels) as (keyof typeof labels)[])
    .filter(
      (name) => whole && PAYMENT_STEPS[name](payment, { uid, personId: me.id }),
    )
    .map((name) => ({ name, label: labels[name], input }));
}

/** What the viewer may do about a balance. `next` moves it towards settled. */
export function offersOn(balance: Balance, uid: string) {
  const { me, incoming } = balance;
  const [waiting] = incoming.slice(-1);
  if (waiting) {
    const [next = null, ...more] = offersOnPayment(waiting, balance, uid);
    return { next, more };
  }

  const debts = balance.debts
    .filter((debt) => owingSide(debt) && !debt.disputedBy)
    .slice(0, LIMITS.debtsPerStep);
  const due = netDueFrom(debts, me.id);
  const input = inputFor(debts, me.id, Math.abs(due));
  if (debts.length === 0) return { next: null, more: paymentUnasked(balance) };
  if (due < 0) {
    const label = `Received ${sentBy(balance.other.id, debts, -due)}`;
    const next: Offer = { name: 'markReceived', label, input, anyAmount: true };
    return { next, more: offersToOneOwed(debts, me.id, -due) };
  }
  const paying = paysOneAtATime(debts, { uid, personId: me.id })
    ? debts.filter((debt) => dueFromPerson(debt, me.id) > 0).slice(0, 1)
    : debts;
  return { next: offerToPay(paying, me.id), more: [] };
}

function offerToPay(debts: Debt[], personId: string): Offer {
  const due = netDueFrom(debts, personId);
  const input = inputFor(debts, personId, due);
  if (due === 0) return { name: 'markPaid', label: 'Call it even', input };
  const label = `I paid ${sentBy(personId, debts, due)}`;
  return { name: 'markPaid', label, input, anyAmount: true };
}

/** For money that was sent before a correction took the whole share away. */
function paymentUnasked({ me, debts }: Balance): Offer[] {
  const [debt, another] = debts;
  if (!debt || another || debt.open || sideOf(debt, me.id) !== 'debtor')
    return [];
  const input = inputFor(debts, me.id, 0);
  return [
    { name: 'markPaid', label: 'Record a payment', input, anyAmount: true },
  ];
}

function offersToOneOwed(
  all: Debt[],
  personId: string,
  owed: Centavos,
): Offer[] {
  const debts = all.filter((debt) => dueFromPerson(debt, personId) < 0);
  const input = inputFor(debts, personId, owed);
  const offers: Offer[] = [
    {
      name: 'forgiveDebt',
      label: `Forgive ${formatPesos(owed)}`,
      input,
      anyAmount: true,
    },
  ];
  if (debts.some(({ reminders }) => reminders.stopped))
    offers.push({ name: 'resumeReminders', label: 'Resume reminders', input });
  else if (debts.some(({ remindAt }) => remindAt))
    offers.push({ name: 'stopReminders', label: 'Stop reminders', input });
  return offers;
}

/** An offer on those of the debts that the viewer, as one person, owes or is owed. */
function offerAs(
  role: 'owing' | 'owed',
  all: Debt[],
  uid: string,
  offer: Pick<Offer, 'name' | 'label'>,
): Offer[] {
  const personOn = (debt: Debt) => {
    const side = owingSide(debt);
    const seat = side && debt[role === 'owing' ? side : otherSide(side)];
    return seat && actorsOf(seat).includes(uid) && personIdOf(seat);
  };
  const personId = all.map(personOn).find(Boolean);
  if (!personId) return [];
  const debts = all.filter((debt) => personOn(debt) === personId);
  const due = netDueFrom(debts, personId);
  return [{ ...offer, input: inputFor(debts, personId, Math.abs(due)) }];
}

/** "This isn't mine" and its answers, for the debts of one seat's share or for a single debt. */
export function offersOnShare(debts: Debt[], uid: string): Offer[] {
  const flagged = debts.filter((debt) => debt.open && debt.disputedBy);
  // A payer acts for their guests, but does not dispute with themselves.
  const unflagged = debts.filter(
    (debt) => debt.open && !debt.disputedBy && !isOwedTo(debt, uid),
  );
  return [
    ...offerAs('owing', unflagged, uid, {
      name: 'disputeDebt',
      label: 'This isn’t mine',
    }),
    ...offerAs('owing', flagged, uid, {
      name: 'withdrawDispute',
      label: 'It is mine after all',
    }),
    ...offerAs(
      'owed',
      flagged.filter((debt) => !isOwedBy(debt, uid)),
      uid,
      {
        name: 'forgiveDebt',
        label: 'Forgive it',
      },
    ),
  ];
}
