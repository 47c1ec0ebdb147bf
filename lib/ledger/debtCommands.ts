import { LIMITS } from '../limits';
import { sum, type Centavos } from '../money';
import { refuse } from '../refusal';
import type { Instant } from '../time';
import {
  actorsOf,
  counterpartOn,
  dueFromPerson,
  isOwedBy,
  oldestFirst,
  paymentPartsOn,
  personIdOf,
  withDerivedFields,
  revise,
  seenFrom,
  sideOf,
  unconfirmedOn,
  withEntry,
  capForgiveness,
  type Debt,
  type LedgerEntry,
} from './debt';
import { paymentsIn, postPayment, type Payment } from './payments';

/** `uid` acts as `personId`: themselves, or a guest whom they act for. */
type Actor = { uid: string; personId: string };

export type DebtRequest = Actor & {
  debts: Debt[];
  /** For a new payment, or for forgiving. */
  amount: Centavos;
  /** The payment that the command is about. Null makes a new one, under `newId`. */
  paymentId: string | null;
  newId: string;
  now: Instant;
};

/** The debts that a command changed, and the sum that it was about. */
export type DebtUpdate = { debts: Debt[]; amount: Centavos };

/** Nobody acts for the other side, or the same person does. */
const needsNoConfirmation = (debts: Debt[], { uid, personId }: Actor) =>
  debts.every((debt) => {
    const others = actorsOf(counterpartOn(debt, personId));
    return others.length === 0 || others.includes(uid);
  });

/** Different people may act for one guest on different bills, and none could confirm a payment that covered them all. */
export const paysOneAtATime = (debts: Debt[], actor: Actor) =>
  debts.length > 1 &&
  debts.some((debt) => !counterpartOn(debt, actor.personId).uid) &&
  !needsNoConfirmation(debts, actor);

type PaymentTransition = (
  payment: Payment,
  actor: Actor,
) => Payment['state'] | false;

/** The state to which each command takes a payment, or false if this person may not send it. */
export const PAYMENT_TRANSITIONS = {
  markReceived: ({ receiverId, state }, { personId }) =>
    receiverId === personId && state === 'marked' && 'received',
  markNotReceived: ({ receiverId, state }, { personId }) =>
    receiverId === personId && state === 'marked' && 'notReceived',
  undoReceived: ({ receiverId, state, cash }, { personId }) =>
    receiverId === personId &&
    state === 'received' &&
    (cash ? 'undone' : 'marked'),
  undoPaid: ({ senderId, state, cash, debts }, actor) =>
    senderId === actor.personId &&
    (state === 'marked' ||
      (state === 'received' && !cash && needsNoConfirmation(debts, actor))) &&
    'undone',
} satisfies Record<string, PaymentTransition>;

const notNow = (reason: string) => refuse('failed-precondition', reason);

function movePayment(
  transition: PaymentTransition,
  request: DebtRequest,
): DebtUpdate {
  const { debts, paymentId, now } = request;
  const payment = paymentsIn(debts).find(({ id }) => id === paymentId);
  const state = payment?.whole && transition(payment, request);
  if (!state) return notNow('You cannot do that to this payment now.');
  const isPart = (entry: LedgerEntry) =>
    entry.kind === 'payment' && entry.paymentId === paymentId;
  return {
    amount: payment.amount,
    debts: payment.debts.map((debt) => {
      const { entries } = debt;
      const moved = revise(debt, now, {
        entries: entries.map((entry) =>
          isPart(entry) ? { ...entry, state } : entry,
        ),
      });
      // Forgiveness that came after this payment may have assumed that it stands.
      const since = entries.slice(entries.findIndex(isPart));
      return since.some(({ kind }) => kind === 'forgiven')
        ? capForgiveness(debt, moved)
        : moved;
    }),
  };
}

function recordPayment(
  { amount, newId, now }: DebtRequest,
  debts: Debt[],
  fields: Pick<Payment, 'senderId' | 'state' | 'cash'>,
): DebtUpdate {
  if (debts.some(({ disputedBy }) => disputedBy))
    notNow('This share is disputed. Correct it, or withdraw the flag, first.');
  if (
    debts.some((debt) => paymentPartsOn(debt).length >= LIMITS.paymentsPerDebt)
  )
    refuse(
      'resource-exhausted',
      `One debt can have at most ${LIMITS.paymentsPerDebt} payments.`,
    );
  const reached = postPayment(debts, { ...fields, id: newId, amount, at: now });
  if (reached.length === 0) notNow('There is nothing to settle here.');
  return { debts: reached, amount };
}

function markPaid(request: DebtRequest): DebtUpdate {
  const { debts, personId } = request;
  // Money is paid back only once it is known to have arrived.
  const waitsForMe = (debt: Debt) =>
    unconfirmedOn(debt).some(({ sender }) => sender !== sideOf(debt, personId));
  if (debts.some(waitsForMe))
    notNow('Say first whether their payment arrived.');
  if (paysOneAtATime(debts, request)) notNow('Pay a guest one bill at a time.');
  const state = needsNoConfirmation(debts, request) ? 'received' : 'marked';
  return recordPayment(request, debts, {
    senderId: personId,
    state,
    cash: false,
  });
}

function recordCash(request: DebtRequest): DebtUpdate {
  const { debts, personId } = request;
  // What I owe them is offset only once they confirm it too.
  const reached = needsNoConfirmation(debts, request)
    ? debts
    : debts.filter((debt) => dueFromPerson(debt, personId) < 0);
  const first = reached[0] ?? notNow('Nothing is owed to you here.');
  const senderId = personIdOf(counterpartOn(first, personId));
  return recordPayment(request, reached, {
    senderId,
    state: 'received',
    cash: true,
  });
}

/** Oldest first. Refuses unless every one is owed to this person. */
function owedTo({ debts, personId, uid }: DebtRequest) {
  // Acting for a guest does not let anyone off their own debt to that guest.
  const isOwed = (debt: Debt) =>
    dueFromPerson(debt, personId) < 0 && !isOwedBy(debt, uid);
  if (!debts.every(isOwed)) notNow('Only someone who is owed can do that.');
  return oldestFirst(debts);
}

function forgiveDebt(request: DebtRequest): DebtUpdate {
  const { personId, amount, now } = request;
  let left = amount;
  const debts = owedTo(request).flatMap((debt) => {
    const part = Math.min(left, -dueFromPerson(debt, personId));
    left -= part;
    const entry = { amount: seenFrom(sideOf(debt, personId), part), at: now };
    return part > 0 ? withEntry(debt, { ...entry, kind: 'forgiven' }) : [];
  });
  if (left > 0 || amount === 0)
    notNow('You can forgive any part of what you are owed, and no more.');
  return { debts, amount };
}

const setDispute =
  (on: boolean) =>
  ({ debts, personId, now }: DebtRequest): DebtUpdate => {
    const dues = debts.map((debt) => dueFromPerson(debt, personId));
    if (dues.some((due) => due <= 0)) notNow('You owe nothing on this.');
    if (debts.some(({ disputedBy }) => on === (disputedBy !== null)))
      notNow(on ? 'This is already flagged.' : 'This is not flagged.');
    return {
      amount: sum(dues),
      debts: debts.map((debt) =>
        revise(debt, now, { disputedBy: on ? sideOf(debt, personId) : null }),
      ),
    };
  };

const setReminders =
  (stopped: boolean) =>
  (request: DebtRequest): DebtUpdate => ({
    amount: 0,
    debts: owedTo(request).map((debt) =>
      withDerivedFields({ ...debt, reminders: { ...debt.reminders, stopped } }),
    ),
  });

const onPayment = (transition: PaymentTransition) => (request: DebtRequest) =>
  movePayment(transition, request);

const DEBT_COMMANDS = {
  markPaid,
  undoPaid: onPayment(PAYMENT_TRANSITIONS.undoPaid),
  markReceived: (request: DebtRequest) =>
    request.paymentId
      ? movePayment(PAYMENT_TRANSITIONS.markReceived, request)
      : recordCash(request),
  undoReceived: onPayment(PAYMENT_TRANSITIONS.undoReceived),
  markNotReceived: onPayment(PAYMENT_TRANSITIONS.markNotReceived),
  forgiveDebt,
  disputeDebt: setDispute(true),
  withdrawDispute: setDispute(false),
  stopReminders: setReminders(true),
  resumeReminders: setReminders(false),
};

export type DebtCommand = keyof typeof DEBT_COMMANDS;

export function applyDebtCommand(
  name: DebtCommand,
  request: DebtRequest,
): DebtUpdate {
  const { debts, uid, personId } = request;
  const seats = debts.map((debt) => debt[sideOf(debt, personId)]);
  if (
    !seats.every(
      (seat) => personIdOf(seat) === personId && actorsOf(seat).includes(uid),
    )
  )
    refuse('permission-denied', 'Only the two people on a debt can settle it.');

  const otherIds = debts.map((debt) =>
    personIdOf(counterpartOn(debt, personId)),
  );
  // One share may be owed to two payers, and is disputed whole.
  const isFlag = name === 'disputeDebt' || name === 'withdrawDispute';
  if (otherIds.includes(personId) || (new Set(otherIds).size > 1 && !isFlag))
    notNow('A payment is between two people.');
  return DEBT_COMMANDS[name](request);
}
