import { listNames } from '../bills/wording';
import { formatPesos, sum, type Centavos } from '../money';
import { mention, type Notice, type NoticeKind } from '../notices/notice';
import { balancePath, billPath, groupPath } from '../paths';
import { countOf } from '../text';
import {
  counterpartOn,
  dueFromPerson,
  hasPayments,
  nameOfSeat,
  sideOf,
  type Debt,
  type DebtSeat,
} from './debt';
import type { DebtCommand } from './debtCommands';
import { awaitingAgreement } from './paymentDetails';
import { amountsOf, type Consent, type PostedBill } from './posting';

/** Whoever a notice names. */
type Named = Pick<DebtSeat, 'uid' | 'name'>;

const who = (person: Named) => mention(person.uid, nameOfSeat(person));

/** "Team dinner in Office", or "7 bills in Office and Barkada". */
function subjectOf(sources: Pick<Debt, 'title' | 'groupName'>[]): string {
  const groups = new Set(sources.flatMap(({ groupName }) => groupName ?? []));
  const [only, another] = sources;
  return (
    (only && !another ? only.title : countOf(sources.length, 'bill')) +
    (groups.size > 0 ? ` in ${listNames([...groups])}` : '')
  );
}

const aboutBill = (
  bill: PostedBill,
  title: string,
  body: string,
  kind: NoticeKind = 'billActivity',
): Notice => ({
  kind,
  title,
  body: `${subjectOf([bill])}: ${body}`,
  path: billPath(bill.id),
});

/** For debts between two people. */
function aboutDebts(
  debts: [Debt, ...Debt[]],
  title: string,
  body: string,
  kind: NoticeKind = 'billActivity',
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

/** In pesos, or null if they are owed nothing. */
function owedTo(uid: string, debts: Debt[]) {
  const owed = sum(debts.map((debt) => Math.max(-dueFromPerson(debt, uid), 0)));
  return owed > 0 ? formatPesos(owed) : null;
}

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
    return aboutBill(bill, owing + more, body, 'youOwe');
  }
  const owed = owedTo(uid, debts);
  if (!owed) return aboutBill(bill, 'Nothing to pay', body);
  if (mine(paid) === 0) return aboutBill(bill, `You get ${owed} back`, body);
  const title = `You are owed ${owed}`;
  if (awaitingAgreement(debts, uid).length === 0)
    return aboutBill(bill, title, body);
  const request = `${who(by)} says that you paid ${formatPesos(mine(paid))}. If you did, open the bill to show your payment details.`;
  return aboutBill(bill, title, request, 'billNeedsYou');
}

export const unchangedNotice = (bill: PostedBill, by: Named) =>
  aboutBill(
    bill,
    `${who(by)} corrected a bill`,
    'nothing has changed for you.',
  );

export const reopenedNotice = (bill: PostedBill, by: Named) =>
  aboutBill(
    bill,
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
    owed && `You get ${owed} back.`,
  ];
  const shown = debts.find(({ open }) => open) ?? debts[0];
  return {
    kind: owing ? 'youOwe' : 'billActivity',
    title: `${who(by)} deleted a bill`,
    body: `${subjectOf([bill])}: ${body.filter(Boolean).join(' ')}`,
    path: shown ? balancePath(shown.pair) : '/',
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
    `${who(by)} wants to ${action} a bill that you paid`,
    `someone would owe you less, so the ${ACTIONS[action]} waits until you agree.`,
    'billNeedsYou',
  );

export const declinedNotice = (
  bill: PostedBill,
  by: Named,
  { action }: Consent,
) =>
  aboutBill(
    bill,
    `${who(by)} did not agree to the ${ACTIONS[action]}`,
    'its last final amounts still stand.',
  );

type Wordings = Partial<
  Record<DebtCommand, [title: string, body: string, kind?: NoticeKind]>
>;

const wordsForAmount = (name: string, pesos: string): Wordings => ({
  markPaid: [`${name} paid ${pesos}`, 'tap Received once you have it.'],
  undoPaid: [
    `${name} has not paid ${pesos} after all`,
    'they took back “I paid”.',
  ],
  markReceived: [`${name} received ${pesos}`, 'the payment is confirmed.'],
  undoReceived: [
    `${name} no longer says that ${pesos} arrived`,
    'they took back “Received”.',
  ],
  markNotReceived: [
    `${name} has not received ${pesos}`,
    'check that the payment went through.',
    'youOwe',
  ],
  forgiveDebt: [`${name} forgave ${pesos}`, 'that is no longer owed.'],
  disputeDebt: [
    `${name} says that ${pesos} isn’t theirs`,
    'it stays out of the totals until the bill is corrected, the share is forgiven, or they take that back.',
    'billNeedsYou',
  ],
  withdrawDispute: [
    `${name} agrees that ${pesos} is theirs`,
    'it counts again.',
  ],
});

const OPEN_AGAIN = 'these are open again.';

/** For "Call it even", which is a payment of ₱0. */
const wordsForEven = (name: string): Wordings => ({
  markPaid: [
    `${name} wants to call it even`,
    'confirm it to close what you owe each other.',
  ],
  undoPaid: [`${name} took back “Call it even”`, OPEN_AGAIN],
  markReceived: [`You and ${name} are even`, 'these are settled.'],
  undoReceived: [`${name} took back “We’re even”`, OPEN_AGAIN],
  markNotReceived: [`${name} does not think that you are even`, OPEN_AGAIN],
});

/** What the other side is told of a command on debts between two people, if anything. */
export function debtCommandNotice(
  command: DebtCommand,
  personId: string,
  debts: [Debt, ...Debt[]],
  amount: Centavos,
): Notice | null {
  const [first] = debts;
  const name = who(first[sideOf(first, personId)]);
  const wordings =
    amount === 0
      ? wordsForEven(name)
      : wordsForAmount(name, formatPesos(amount));
  if (!wordings[command]) return null;
  const [title, body, kind] = wordings[command];
  const other = counterpartOn(first, personId);
  const prefix = other.uid ? '' : `For ${other.name}: `;
  return aboutDebts(debts, prefix + title, body, kind);
}

const PAY_SOON = 'pay when you can, then tap “I paid”.';

/** Null if this account has nothing to pay on the bill. */
export function billReminder(bill: PostedBill, uid: string, debts: Debt[]) {
  const title = youOwe(uid, debts);
  return title ? aboutBill(bill, title, PAY_SOON, 'reminder') : null;
}

export const personReminder = (
  uid: string,
  debts: [Debt, ...Debt[]],
  amount: Centavos,
) =>
  aboutDebts(
    debts,
    `You still owe ${who(counterpartOn(debts[0], uid))} ${formatPesos(amount)}`,
    PAY_SOON,
    'reminder',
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
      owing ?? (owed ? `You are owed ${owed}` : `${group.name} is settling up`),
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
