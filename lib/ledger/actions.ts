import { LIMITS } from '../limits';
import { formatPesos, type Centavos } from '../money';
import { netDueFrom, type Balance } from './balances';
import type { DebtCommandInput } from './commands';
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
import {
  PAYMENT_TRANSITIONS,
  paysOneAtATime,
  type DebtCommand,
} from './debtCommands';
import type { Payment } from './payments';

/** A button that the viewer gets: it sends the command `name` with `input`. */
export type DebtAction = {
  name: DebtCommand;
  label: string;
  input: DebtCommandInput;
  /** `input.amount` is only a suggestion, which the viewer may change. */
  anyAmount?: true;
};

/** What was on screen, so that a late request cannot land on other amounts. */
export const revisionsOf = (debts: Debt[]) =>
  Object.fromEntries(debts.map(({ id, revision }) => [id, revision]));

const inputFor = (
  debts: Debt[],
  personId: string,
  amount: Centavos,
  paymentId: string | null = null,
): DebtCommandInput => ({
  debts: revisionsOf(debts),
  personId,
  amount,
  paymentId,
});

/** `₱100.00`, or `₱100.00 back` where this sender was the one first owed. */
const sentBy = (senderId: string, debts: Debt[], amount: Centavos) =>
  formatPesos(amount) +
  (debts.every((debt) => sideOf(debt, senderId) === 'creditor') ? ' back' : '');

/** What the viewer may do about one payment. Nothing, if only some of its parts are loaded. */
export function actionsOnPayment(
  payment: Payment,
  { me }: Balance,
  uid: string,
): DebtAction[] {
  const { id, senderId, debts, amount, whole } = payment;
  const labels: Record<keyof typeof PAYMENT_TRANSITIONS, string> =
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
      (name) =>
        whole && PAYMENT_TRANSITIONS[name](payment, { uid, personId: me.id }),
    )
    .map((name) => ({ name, label: labels[name], input }));
}

/** What the viewer may do about a balance. `next` moves it towards settled. */
export function actionsOnBalance(balance: Balance, uid: string) {
  const { me, incoming } = balance;
  const [waiting] = incoming.slice(-1);
  if (waiting) {
    const [next = null, ...more] = actionsOnPayment(waiting, balance, uid);
    return { next, more };
  }

  const debts = balance.debts
    .filter((debt) => owingSide(debt) && !debt.disputedBy)
    .slice(0, LIMITS.debtsPerCommand);
  const due = netDueFrom(debts, me.id);
  const input = inputFor(debts, me.id, Math.abs(due));
  if (debts.length === 0)
    return { next: null, more: latePaymentActions(balance) };
  if (due < 0) {
    const label = `Received ${sentBy(balance.other.id, debts, -due)}`;
    const next: DebtAction = {
      name: 'markReceived',
      label,
      input,
      anyAmount: true,
    };
    return { next, more: creditorActions(debts, me.id, -due) };
  }
  const paying = paysOneAtATime(debts, { uid, personId: me.id })
    ? debts.filter((debt) => dueFromPerson(debt, me.id) > 0).slice(0, 1)
    : debts;
  return { next: payAction(paying, me.id), more: [] };
}

function payAction(debts: Debt[], personId: string): DebtAction {
  const due = netDueFrom(debts, personId);
  const input = inputFor(debts, personId, due);
  if (due === 0) return { name: 'markPaid', label: 'Call it even', input };
  const label = `I paid ${sentBy(personId, debts, due)}`;
  return { name: 'markPaid', label, input, anyAmount: true };
}

/** For money that was sent before a correction took the whole share away. */
function latePaymentActions({ me, debts }: Balance): DebtAction[] {
  const [debt, another] = debts;
  if (!debt || another || debt.open || sideOf(debt, me.id) !== 'debtor')
    return [];
  const input = inputFor(debts, me.id, 0);
  return [
    { name: 'markPaid', label: 'Record a payment', input, anyAmount: true },
  ];
}

function creditorActions(
  all: Debt[],
  personId: string,
  owed: Centavos,
): DebtAction[] {
  const debts = all.filter((debt) => dueFromPerson(debt, personId) < 0);
  const input = inputFor(debts, personId, owed);
  const actions: DebtAction[] = [
    {
      name: 'forgiveDebt',
      label: `Forgive ${formatPesos(owed)}`,
      input,
      anyAmount: true,
    },
  ];
  if (debts.some(({ reminders }) => reminders.stopped))
    actions.push({ name: 'resumeReminders', label: 'Resume reminders', input });
  else if (debts.some(({ remindAt }) => remindAt))
    actions.push({ name: 'stopReminders', label: 'Stop reminders', input });
  return actions;
}

/** An action on those of the debts that the viewer, as one person, owes or is owed. */
function actionAs(
  role: 'owing' | 'owed',
  all: Debt[],
  uid: string,
  action: Pick<DebtAction, 'name' | 'label'>,
): DebtAction[] {
  const personOn = (debt: Debt) => {
    const side = owingSide(debt);
    const seat = side && debt[role === 'owing' ? side : otherSide(side)];
    return seat && actorsOf(seat).includes(uid) && personIdOf(seat);
  };
  const personId = all.map(personOn).find(Boolean);
  if (!personId) return [];
  const debts = all.filter((debt) => personOn(debt) === personId);
  const due = netDueFrom(debts, personId);
  return [{ ...action, input: inputFor(debts, personId, Math.abs(due)) }];
}

/** "This isn't mine" and its answers, for the debts of one seat's share or for a single debt. */
export function actionsOnShare(debts: Debt[], uid: string): DebtAction[] {
  const flagged = debts.filter((debt) => debt.open && debt.disputedBy);
  // A payer acts for their guests, but does not dispute with themselves.
  const unflagged = debts.filter(
    (debt) => debt.open && !debt.disputedBy && !isOwedTo(debt, uid),
  );
  return [
    ...actionAs('owing', unflagged, uid, {
      name: 'disputeDebt',
      label: 'This isn’t mine',
    }),
    ...actionAs('owing', flagged, uid, {
      name: 'withdrawDispute',
      label: 'It is mine after all',
    }),
    ...actionAs(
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
