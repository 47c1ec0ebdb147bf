import { formatPesos, type Centavos } from '../money';
import {
  balanceOf,
  dueFrom,
  isParty,
  otherParty,
  receiverOf,
  totalOf,
  unconfirmedFrom,
  type Ledger,
  type Payment,
} from './share';

export type StepName =
  'markPaid' | 'undoPaid' | 'markReceived' | 'undoReceived' | 'markNotReceived';

/** The sum that a step is about, and the ledger's payments after it. */
export type Step = { amount: Centavos; payments: Payment[] };

type Rule = (ledger: Ledger, me: string, other: string) => Step | null;

const without = ({ payments }: Ledger, dropped: Payment[]) =>
  payments.filter((payment) => !dropped.includes(payment));

const add = (payments: Payment[], payment: Payment): Step => ({
  amount: Math.abs(payment.amount),
  payments: [...payments, payment],
});

const drop = (ledger: Ledger, dropped: Payment[]): Step | null =>
  dropped.length > 0
    ? { amount: Math.abs(totalOf(dropped)), payments: without(ledger, dropped) }
    : null;

const RULES: Record<StepName, Rule> = {
  markPaid(ledger, me, other) {
    if (dueFrom(ledger, me) === 0) return null;
    // Money is paid back only once it is known to have arrived.
    if (unconfirmedFrom(ledger, other).length > 0) return null;
    const amount = balanceOf(ledger);
    // A guest cannot confirm a refund, so the payer's word settles it.
    const received = amount < 0 && !ledger.accountIds.includes(other);
    return add(ledger.payments, { amount, marked: true, received });
  },

  undoPaid(ledger, me, other) {
    const onMyWordAlone =
      me === ledger.payerId && !ledger.accountIds.includes(other)
        ? ledger.payments.filter(({ amount }) => amount < 0)
        : unconfirmedFrom(ledger, me);
    return drop(ledger, onMyWordAlone.slice(-1));
  },

  markReceived(ledger, _me, other) {
    const sent = unconfirmedFrom(ledger, other);
    const marked = sent.length > 0;
    if (!marked && dueFrom(ledger, other) === 0) return null;
    const amount = marked ? totalOf(sent) : balanceOf(ledger);
    return add(without(ledger, sent), { amount, marked, received: true });
  },

  undoReceived(ledger, me) {
    const last = ledger.payments
      .filter((each) => each.received && receiverOf(ledger, each.amount) === me)
      .pop();
    if (!last) return null;
    return last.marked
      ? add(without(ledger, [last]), { ...last, received: false })
      : drop(ledger, [last]);
  },

  markNotReceived: (ledger, _me, other) =>
    drop(ledger, unconfirmedFrom(ledger, other)),
};

/** What this step would do if this person took it now. Null when they cannot. */
export const stepFor = (ledger: Ledger, name: StepName, uid: string) =>
  isParty(ledger, uid)
    ? RULES[name](ledger, uid, otherParty(ledger, uid))
    : null;

/** The step that moves a share towards settled. `urgent` when the other party waits for it. */
export function nextStep(ledger: Ledger, uid: string) {
  const name: StepName = stepFor(ledger, 'markPaid', uid)
    ? 'markPaid'
    : 'markReceived';
  const step = stepFor(ledger, name, uid);
  if (!step) return null;
  const amount = formatPesos(step.amount);
  if (name === 'markPaid')
    return { name, urgent: true, question: `Sent them ${amount}?` };
  return unconfirmedFrom(ledger, otherParty(ledger, uid)).length > 0
    ? { name, urgent: true, question: `Did ${amount} arrive?` }
    : { name, urgent: false, question: 'Paid you already?' };
}
