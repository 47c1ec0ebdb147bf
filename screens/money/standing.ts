import type { Balance } from '@/lib/ledger/balances';
import { dueFromPerson, sideOf, sumOf, type Debt } from '@/lib/ledger/debt';
import type { Payment } from '@/lib/ledger/payments';
import { formatPesos, sum, type Centavos } from '@/lib/money';
import { countOf } from '@/lib/text';
import type { Tone } from '@/theme';

export type Standing = {
  headline: string;
  /** For a row, where it differs from the headline. */
  title?: string;
  amount?: Centavos;
  note?: string;
  tone: Tone;
};

/** One debt by its title, and several by their count. */
export function describeDebts(debts: Debt[]): string {
  const bills = debts.filter(({ billId }) => billId).length;
  const settleUps = debts.length - bills;
  if (debts.length === 1) return debts[0]?.title ?? '';
  return [
    bills > 0 && countOf(bills, 'bill'),
    settleUps > 0 && countOf(settleUps, 'settle-up'),
  ]
    .filter(Boolean)
    .join(' and ');
}

export const countedDebts = ({ debts }: Balance) =>
  debts.filter(({ open, disputedBy }) => open && !disputedBy);

export const disputedAmount = ({ disputed, me }: Balance) =>
  sum(disputed.map((debt) => Math.abs(dueFromPerson(debt, me.id))));

/** Seen from one bill or group, a payment's part may be nothing, or less. */
const aboveZero = (amount: Centavos) => (amount > 0 ? amount : undefined);

/** What was done by payments that put no money on these debts. */
export const describeOffset = (payments: Payment[]) =>
  payments.every(({ whole }) => whole)
    ? 'called it even'
    : 'set this against other bills';

/** Where two people stand, in words for the viewer. What waits for the viewer comes first. */
export function standingOf(balance: Balance, uid: string): Standing {
  const { me, other, net, incoming, outgoing } = balance;
  const own = me.uid === uid;
  const [subject, object] = own ? ['You', 'you'] : [me.name, me.name];
  const debts = countedDebts(balance);
  const back = debts.every(
    (debt) => sideOf(debt, me.id) === (net > 0 ? 'debtor' : 'creditor'),
  );

  if (incoming.length > 0) {
    const amount = aboveZero(sumOf(incoming));
    return amount
      ? {
          headline: `${other.name} paid ${object}`,
          amount,
          note: 'Confirm that it arrived',
          tone: 'sky',
        }
      : {
          headline: `${other.name} ${describeOffset(incoming)}`,
          note: 'Waiting for you to confirm',
          tone: 'sky',
        };
  }
  const sent = aboveZero(sumOf(outgoing));
  const note = sent && `${formatPesos(sent)} sent, not confirmed yet`;
  if (net < 0)
    return {
      headline: `${subject} ${own ? 'owe' : 'owes'} ${other.name}${back ? ' a refund' : ''}`,
      title: own ? `Pay ${other.name}${back ? ' back' : ''}` : undefined,
      amount: -net,
      note: note || undefined,
      tone: 'amber',
    };
  if (net > 0)
    return {
      headline: `${other.name} owes ${object}${back ? ' a refund' : ''}`,
      amount: net,
      note: note || undefined,
      tone: 'mint',
    };
  if (outgoing.length > 0)
    return {
      headline: `${subject} ${sent ? 'paid' : `${describeOffset(outgoing)} with`} ${other.name}`,
      amount: sent,
      note: 'Waiting for them to confirm',
      tone: 'sky',
    };
  if (debts.length > 0)
    return {
      headline: `${subject} and ${other.name} are even`,
      note: `${describeDebts(debts)} cancel out`,
      tone: 'neutral',
    };
  if (balance.disputed.length > 0)
    return {
      headline: `Disputed with ${other.name}`,
      amount: disputedAmount(balance),
      note: 'Left out of the totals',
      tone: 'neutral',
    };
  return { headline: `${subject} and ${other.name} are settled`, tone: 'mint' };
}
