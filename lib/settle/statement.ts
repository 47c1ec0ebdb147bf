import type { ShareRow } from '../bills/explain';
import { formatPesos, sum, type Centavos } from '../money';
import {
  balanceOf,
  isParty,
  totalOf,
  unconfirmedFrom,
  type Ledger,
  type Payment,
} from './share';

export type Status =
  | 'payer'
  | 'nothing'
  | 'owes'
  | 'marked'
  | 'refundDue'
  | 'refundMarked'
  | 'settled';

export function statusOf(share: Ledger): Status {
  const balance = balanceOf(share);
  if (share.dinerId === share.payerId) return 'payer';
  if (balance !== 0) return balance > 0 ? 'owes' : 'refundDue';
  if (unconfirmedFrom(share, share.payerId).length > 0) return 'refundMarked';
  if (unconfirmedFrom(share, share.dinerId).length > 0) return 'marked';
  return share.payments.length > 0 ? 'settled' : 'nothing';
}

/** Where a share stands, in a few words for the whole table. */
export function describeStatus(share: Ledger): string {
  const left = formatPesos(Math.abs(balanceOf(share)));
  return {
    payer: 'paid the bill',
    nothing: 'nothing to pay',
    owes: share.payments.length > 0 ? `${left} left to pay` : 'to pay',
    marked: 'marked paid',
    refundDue: `gets ${left} back`,
    refundMarked: 'refund sent',
    settled: 'settled',
  }[statusOf(share)];
}

export type Standing = { headline: string; amount: Centavos; note?: string };

/** Where a share stands, for its own diner. After a correction, only the difference. */
export function standingOf(share: Ledger, payerName: string): Standing {
  const balance = balanceOf(share);
  const waiting = (id: string) => Math.abs(totalOf(unconfirmedFrom(share, id)));
  const payerIsHere = isParty(share, share.payerId);
  const payer = payerIsHere ? payerName : `a ${payerName}`;
  const note =
    share.payments.length > 0
      ? `Your share is now ${formatPesos(share.amount)}, and you have paid ${formatPesos(totalOf(share.payments))}.`
      : undefined;

  switch (statusOf(share)) {
    case 'owes':
      return { headline: `You owe ${payer}`, amount: balance, note };
    case 'refundDue':
      return { headline: `You get back from ${payer}`, amount: -balance, note };
    case 'marked':
      return {
        headline: `You paid ${payer}`,
        amount: waiting(share.dinerId),
        note: payerIsHere
          ? 'Waiting for them to confirm.'
          : 'Their account is gone, so nobody will confirm it here.',
      };
    case 'refundMarked':
      return {
        headline: `Sent back by ${payer}`,
        amount: waiting(share.payerId),
        note: 'Tap Received once you have it.',
      };
    case 'settled':
      return { headline: `Settled with ${payer}`, amount: share.amount };
    case 'nothing':
    case 'payer':
      return { headline: 'Nothing to pay', amount: 0 };
  }
}

/** A `sum` row is the total of all the other rows above it. */
export type StatementRow = ShareRow & { sum?: boolean };

const paymentRow = ({ amount, received }: Payment): ShareRow => ({
  label: amount > 0 ? 'Paid' : 'Paid back',
  detail: received ? 'Confirmed' : 'Not confirmed yet',
  amount: -amount,
});

/** A share's lines and charges, then its payments, down to what is left. */
export function statementOf(share: Ledger, parts: ShareRow[]): StatementRow[] {
  // A diner who paid and was then covered still has lines, but no share of them.
  const covered = sum(parts.map(({ amount }) => amount)) - share.amount;
  const rows = [
    ...parts,
    ...(covered ? [{ label: 'Covered by another', amount: -covered }] : []),
    { label: 'Share', amount: share.amount, sum: true },
  ];
  if (share.payments.length === 0) return rows;
  const balance = balanceOf(share);
  const label = balance < 0 ? 'To get back' : 'Left to pay';
  return [
    ...rows,
    ...share.payments.map(paymentRow),
    { label, amount: Math.abs(balance), sum: true },
  ];
}
