import { listNames } from '../bills/wording';
import { formatPesos, sum, type Centavos } from '../money';
import { mention, type Notice, type NoticeKind } from '../notices/notice';
import { balancePath, billPath, groupPath } from '../paths';
import { countOf } from '../text';
import {
  counterpartOn,
  dueFromPerson,
  hasPayments,
  sideOf,
  type Debt,
  type DebtSeat,
} from './debt';
import type { DebtCommand } from './debtCommands';
import { awaitingAgreement } from './paymentDetails';
import { amountsOf, type Consent, type PostedBill } from './posting';

/** Whoever a notice names. */
export type Named = Pick<DebtSeat, 'uid' | 'name'>;

const who = ({ uid, name }: Named) => mention(uid, name);

/** "Team dinner in Office", or "7 bills in Office and Barkada". */
function subjectOf(sources: Pick<Debt, 'title' | 'groupName'>[]): string {
  const groups = new Set(sources.flatMap(({ groupName }) => groupName ?? []));
  const [only, another] = sources;
  return (
    (only && !another ? only.title : countOf(sources.length, 'bill')) +
    (groups.size > 0 ? ` in ${listNames([...groups])}` : '')
  );
}

type Words = [kind: NoticeKind, title: string, body: string];

const aboutBill = (
  bill: PostedBill,
  ...[kind, title, body]: Words
): Notice => ({
  kind,
  title,
  body: `${subjectOf([bill])}: ${body}`,
  path: billPath(bill.id),
});

/** For debts between two people. */
function aboutDebts(
  debts: [Debt, ...Debt[]],
  ...[kind, title, body]: Words
): Notice {
  const [{ billId, billState, pair }, another] = debts;
  const isOneBill = billId && billState !== 'deleted' && !another;
  return {
    kind,
    title,
    body: `${subjectOf(debts)}: ${body}`,
    path: isOneBill ? billPath(billId) : balancePath(pair),
  };
}

const owedBy = (uid: string, debts: Debt[]) =>
  debts.filter((debt) => !debt.disputedBy && dueFromPerson(debt, uid) > 0);

const owedTo = (uid: string, debts: Debt[]): Centavos =>
  sum(debts.map((debt) => Math.max(-dueFromPerson(debt, uid), 0)));

/** "You owe Ana ₱500.00 and Cai ₱100.00", or null if they owe nothing. */
function youOwe(uid: string, debts: Debt[]) {
  const sums = owedBy(uid, debts).map(
    (debt) =>
      `${who(counterpartOn(debt, uid))} ${formatPesos(dueFromPerson(debt, uid))}`,
  );
  return sums.length > 0 ? `You owe ${listNames(sums)}` : null;
}

/** What an account is told when a bill becomes final. `debts` are its own on that bill. */
export function finalNotice(
  bill: PostedBill,
  by: Named,
  uid: string,
  debts: Debt[],
): Notice {
  const { shares, paid } = amountsOf(bill);
  const mine = (amounts: Record<string, Centavos>) =>
    sum(bill.seats.map((seat) => (seat.uid === uid && amounts[seat.id]) || 0));
  const verb = bill.postings?.length === 1 ? 'finalized' : 'corrected';
  const body = `${who(by)} ${verb} the bill, and your share is ${formatPesos(mine(shares))}.`;

  const owing = youOwe(uid, debts);
  if (owing) {
    const more = owedBy(uid, debts).some(hasPayments) ? ' more' : '';
    return aboutBill(bill, 'youOwe', owing + more, body);
  }
  const owed = owedTo(uid, debts);
  if (owed === 0)
    return aboutBill(bill, 'billActivity', 'Nothing to pay', body);
  if (mine(paid) === 0)
    return aboutBill(
      bill,
      'billActivity',
      `You get ${formatPesos(owed)} back`,
      body,
    );
  const title = `You are owed ${formatPesos(owed)}`;
  return awaitingAgreement(debts, uid).length === 0
    ? aboutBill(bill, 'billActivity', title, body)
    : aboutBill(
        bill,
        'billNeedsYou',
        title,
        `${who(by)} says that you paid ${formatPesos(mine(paid))}. If you did, open the bill to show your payment details.`,
      );
}

export const unchangedNotice = (bill: PostedBill, by: Named) =>
  aboutBill(
    bill,
    'billActivity',
    `${who(by)} corrected a bill`,
    'nothing has changed for you.',
  );

export const reopenedNotice = (bill: PostedBill, by: Named) =>
  aboutBill(
    bill,
    'billActivity',
    `${who(by)} is correcting a bill`,
    'your share may change. Whatever you pay still counts.',
  );

export function deletedNotice(
  bill: PostedBill,
  by: Named,
  uid: string,
  debts: Debt[],
): Notice {
  const owing = youOwe(uid, debts);
  const owed = owedTo(uid, debts);
  const body = [
    'its shares no longer count.',
    owing && `${owing} back.`,
    owed > 0 && `You get ${formatPesos(owed)} back.`,
  ];
  const [{ pair } = { pair: '' }] = debts;
  return {
    ...aboutBill(
      bill,
      owing ? 'youOwe' : 'billActivity',
      `${who(by)} deleted a bill`,
      body.filter(Boolean).join(' '),
    ),
    path: balancePath(debts.find(({ open }) => open)?.pair ?? pair),
  };
}

const ACTIONS = { correct: 'correction', delete: 'deletion' };

export const consentNotice = (
  bill: PostedBill,
  by: Named,
  { action }: Consent,
) =>
  aboutBill(
    bill,
    'billNeedsYou',
    `${who(by)} wants to ${action} a bill that you paid`,
    `someone would owe you less, so the ${ACTIONS[action]} waits until you agree.`,
  );

export const declinedNotice = (
  bill: PostedBill,
  by: Named,
  { action }: Consent,
) =>
  aboutBill(
    bill,
    'billActivity',
    `${who(by)} did not agree to the ${ACTIONS[action]}`,
    'its last final amounts still stand.',
  );

const PAYMENT_WORDS: Partial<
  Record<DebtCommand, (name: string, pesos: string) => Words>
> = {
  markPaid: (name, pesos) => [
    'billActivity',
    `${name} paid ${pesos}`,
    'tap Received once you have it.',
  ],
  undoPaid: (name, pesos) => [
    'billActivity',
    `${name} has not paid ${pesos} after all`,
    'they took back “I paid”.',
  ],
  markReceived: (name, pesos) => [
    'billActivity',
    `${name} received ${pesos}`,
    'the payment is confirmed.',
  ],
  undoReceived: (name, pesos) => [
    'billActivity',
    `${name} no longer says that ${pesos} arrived`,
    'they took back “Received”.',
  ],
  markNotReceived: (name, pesos) => [
    'youOwe',
    `${name} has not received ${pesos}`,
    'check that the payment went through.',
  ],
  forgiveDebt: (name, pesos) => [
    'billActivity',
    `${name} forgave ${pesos}`,
    'that is no longer owed.',
  ],
  disputeDebt: (name, pesos) => [
    'billNeedsYou',
    `${name} says that ${pesos} isn’t theirs`,
    'it stays out of the totals until the bill is corrected, the share is forgiven, or they take that back.',
  ],
  withdrawDispute: (name, pesos) => [
    'billActivity',
    `${name} agrees that ${pesos} is theirs`,
    'it counts again.',
  ],
};

/** For a payment of nothing. */
const EVEN_WORDS: typeof PAYMENT_WORDS = {
  markPaid: (name) => [
    'billActivity',
    `${name} wants to call it even`,
    'confirm it to close what you owe each other.',
  ],
  undoPaid: (name) => [
    'billActivity',
    `${name} took back “Call it even”`,
    'these are open again.',
  ],
  markReceived: (name) => [
    'billActivity',
    `You and ${name} are even`,
    'these are settled.',
  ],
  undoReceived: (name) => [
    'billActivity',
    `${name} took back “We’re even”`,
    'these are open again.',
  ],
  markNotReceived: (name) => [
    'billActivity',
    `${name} does not think that you are even`,
    'these are open again.',
  ],
};

/** What the other side is told of a step on debts between two people. Null where that is nothing. */
export function debtCommandNotice(
  step: DebtCommand,
  personId: string,
  debts: [Debt, ...Debt[]],
  amount: Centavos,
): Notice | null {
  const [first] = debts;
  const words = (amount === 0 ? EVEN_WORDS : PAYMENT_WORDS)[step];
  if (!words) return null;
  const [kind, title, body] = words(
    who(first[sideOf(first, personId)]),
    formatPesos(amount),
  );
  const other = counterpartOn(first, personId);
  return aboutDebts(
    debts,
    kind,
    other.uid ? title : `For ${other.name}: ${title}`,
    body,
  );
}

const PAY_SOON = 'pay when you can, then tap “I paid”.';

/** Null if this account has nothing to pay on the bill. */
export function billReminder(bill: PostedBill, uid: string, debts: Debt[]) {
  const title = youOwe(uid, debts);
  return title ? aboutBill(bill, 'reminder', title, PAY_SOON) : null;
}

export const personReminder = (
  uid: string,
  debts: [Debt, ...Debt[]],
  amount: Centavos,
) =>
  aboutDebts(
    debts,
    'reminder',
    `You still owe ${who(counterpartOn(debts[0], uid))} ${formatPesos(amount)}`,
    PAY_SOON,
  );

type NamedGroup = { id: string; name: string };

/** `transfers` are the member's own new debts, either way. */
export function settleUpNotice(
  group: NamedGroup,
  by: Named,
  uid: string,
  transfers: Debt[],
): Notice {
  const owing = youOwe(uid, transfers);
  const owed = owedTo(uid, transfers);
  return {
    kind: owing ? 'youOwe' : 'billActivity',
    title:
      owing ??
      (owed > 0
        ? `You are owed ${formatPesos(owed)}`
        : `${group.name} is settling up`),
    body: `${who(by)} replaced the debts in ${group.name} by the fewest transfers. Nobody’s total has changed.`,
    path: groupPath(group.id),
  };
}

export const settleUpUndoneNotice = (group: NamedGroup, by: Named): Notice => ({
  kind: 'youOwe',
  title: `${who(by)} undid the settle-up in ${group.name}`,
  body: 'The earlier debts are back. Check whom you owe before you pay.',
  path: groupPath(group.id),
});
