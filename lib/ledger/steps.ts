import { LIMITS } from '../limits';
import { sum, type Centavos } from '../money';
import { refuse } from '../refusal';
import type { Instant } from '../time';
import {
  actorsOf,
  dueFromPerson,
  isOwedBy,
  oldestFirst,
  otherSide,
  paymentPartsOn,
  personIdOf,
  restate,
  revise,
  seenFrom,
  sideOf,
  unconfirmedOn,
  withEntry,
  withoutSpareForgiving,
  type Debt,
  type LedgerEntry,
} from './debt';
import { paymentsIn, postPayment, type Payment } from './payments';

/** `uid` takes a step as `personId`: themselves, or a guest whom they act for. */
type Actor = { uid: string; personId: string };

export type StepRequest = Actor & {
  debts: Debt[];
  /** For a new payment, or for forgiving. */
  amount: Centavos;
  /** The payment that the step is about. Null makes a new one, under `newId`. */
  paymentId: string | null;
  newId: string;
  now: Instant;
};

/** The debts that a step changed, and the sum that it was about. */
export type StepResult = { debts: Debt[]; amount: Centavos };

export const counterpartOn = (debt: Debt, personId: string) =>
  debt[otherSide(sideOf(debt, personId))];

/** Nobody acts for the other side, or the same person does. */
const myWordSettles = (debts: Debt[], { uid, personId }: Actor) =>
  debts.every((debt) => {
    const others = actorsOf(counterpartOn(debt, personId));
    return others.length === 0 || others.includes(uid);
  });

/** Different people may act for one guest on different bills, and none could confirm a payment that covered them all. */
export const paysOneAtATime = (debts: Debt[], actor: Actor) =>
  debts.length > 1 &&
  debts.some((debt) => !counterpartOn(debt, actor.personId).uid) &&
  !myWordSettles(debts, actor);

type PaymentStep = (payment: Payment, actor: Actor) => Payment['state'] | false;

/** The state to which each step takes a payment, if this person may take it. */
export const PAYMENT_STEPS = {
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
      (state === 'received' && !cash && myWordSettles(debts, actor))) &&
    'undone',
} satisfies Record<string, PaymentStep>;

const notNow = (reason: string) => refuse('failed-precondition', reason);

function movePayment(step: PaymentStep, request: StepRequest): StepResult {
  const { debts, paymentId, now } = request;
  const payment = paymentsIn(debts).find(({ id }) => id === paymentId);
  const state = payment?.whole && step(payment, request);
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
      // Only what was forgiven since can have counted on this payment.
      const since = entries.slice(entries.findIndex(isPart));
      return since.some(({ kind }) => kind === 'forgiven')
        ? withoutSpareForgiving(debt, moved)
        : moved;
    }),
  };
}

function recordPayment(
  { amount, newId, now }: StepRequest,
  debts: Debt[],
  word: Pick<Payment, 'senderId' | 'state' | 'cash'>,
): StepResult {
  if (debts.some(({ disputedBy }) => disputedBy))
    notNow('This share is disputed. Correct it, or withdraw the flag, first.');
  if (
    debts.some((debt) => paymentPartsOn(debt).length >= LIMITS.paymentsPerDebt)
  )
    refuse(
      'resource-exhausted',
      `One debt can have at most ${LIMITS.paymentsPerDebt} payments.`,
    );
  const reached = postPayment(debts, { ...word, id: newId, amount, at: now });
  if (reached.length === 0) notNow('There is nothing to settle here.');
  return { debts: reached, amount };
}

function markPaid(request: StepRequest): StepResult {
  const { debts, personId } = request;
  // Money is paid back only once it is known to have arrived.
  const waitsForMe = (debt: Debt) =>
    unconfirmedOn(debt).some(({ sender }) => sender !== sideOf(debt, personId));
  if (debts.some(waitsForMe))
    notNow('Say first whether their payment arrived.');
  if (paysOneAtATime(debts, request)) notNow('Pay a guest one bill at a time.');
  const state = myWordSettles(debts, request) ? 'received' : 'marked';
  return recordPayment(request, debts, {
    senderId: personId,
    state,
    cash: false,
  });
}

function recordCash(request: StepRequest): StepResult {
  const { debts, personId } = request;
  // What I owe them closes only on their word.
  const reached = myWordSettles(debts, request)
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
function owedTo({ debts, personId, uid }: StepRequest) {
  // Acting for a guest does not let anyone off their own debt to that guest.
  const isOwed = (debt: Debt) =>
    dueFromPerson(debt, personId) < 0 && !isOwedBy(debt, uid);
  if (!debts.every(isOwed)) notNow('Only someone who is owed can do that.');
  return oldestFirst(debts);
}

function forgiveDebt(request: StepRequest): StepResult {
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
  ({ debts, personId, now }: StepRequest): StepResult => {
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
  (request: StepRequest): StepResult => ({
    amount: 0,
    debts: owedTo(request).map((debt) =>
      restate({ ...debt, reminders: { ...debt.reminders, stopped } }),
    ),
  });

const onPayment = (step: PaymentStep) => (request: StepRequest) =>
  movePayment(step, request);

const STEPS = {
  markPaid,
  undoPaid: onPayment(PAYMENT_STEPS.undoPaid),
  markReceived: (request: StepRequest) =>
    request.paymentId
      ? movePayment(PAYMENT_STEPS.markReceived, request)
      : recordCash(request),
  undoReceived: onPayment(PAYMENT_STEPS.undoReceived),
  markNotReceived: onPayment(PAYMENT_STEPS.markNotReceived),
  forgiveDebt,
  disputeDebt: setDispute(true),
  withdrawDispute: setDispute(false),
  stopReminders: setReminders(true),
  resumeReminders: setReminders(false),
};

export type StepName = keyof typeof STEPS;

export function takeStep(name: StepName, request: StepRequest): StepResult {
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
  return STEPS[name](request);
}
