import { formatPesos, type Centavos } from '../money';
import type { Notice } from '../notices/notice';
import { billPath } from '../paths';
import { balanceOf, totalOf, type Ledger } from './share';
import type { StepName } from './steps';

type About = Pick<Ledger, 'billId' | 'billTitle'>;

const about = (
  { billId, billTitle }: About,
  kind: Notice['kind'],
  title: string,
  body: string,
): Notice => ({
  kind,
  title,
  body: `${billTitle}: ${body}`,
  path: billPath(billId),
});

/** What a diner is told when the bill becomes final. Null when there is no news. */
export function finalNotice(share: Ledger, corrected: boolean): Notice | null {
  const balance = balanceOf(share);
  const paid = totalOf(share.payments);
  const body =
    `the bill ${corrected ? 'was corrected' : 'is final'}, and your share is ${formatPesos(share.amount)}.` +
    (paid > 0 ? ` You have paid ${formatPesos(paid)}.` : '');
  if (balance > 0) {
    const title = `You owe ${formatPesos(balance)}${paid > 0 ? ' more' : ''}`;
    return about(share, 'youOwe', title, body);
  }
  if (!corrected) return null;
  const title =
    balance < 0 ? `You get ${formatPesos(-balance)} back` : 'Nothing to pay';
  return about(share, 'billActivity', title, body);
}

export const namedPayerNotice = (bill: About) =>
  about(
    bill,
    'reminder',
    'You are named as the payer',
    'if you paid it, open the bill to show the others your payment details.',
  );

const STEP_WORDS: Record<StepName, [Notice['kind'], string, string]> = {
  markPaid: [
    'billActivity',
    'was marked as paid to you',
    'tap Received once you have it.',
  ],
  undoPaid: [
    'billActivity',
    'is no longer marked as paid',
    'its sender took that back.',
  ],
  markReceived: ['billActivity', 'was received', 'your payment is confirmed.'],
  undoReceived: [
    'billActivity',
    'is no longer marked as received',
    'its receiver took that back.',
  ],
  markNotReceived: [
    'youOwe',
    'has not arrived',
    'check that your payment went through.',
  ],
};

/** What the other party is told of a step. */
export function stepNotice(share: About, step: StepName, amount: Centavos) {
  const [kind, happened, body] = STEP_WORDS[step];
  return about(share, kind, `${formatPesos(amount)} ${happened}`, body);
}

export const reopenedNotice = (bill: About) =>
  about(
    bill,
    'billActivity',
    'A bill is being corrected',
    'wait for your new share before you pay. What you have paid still counts.',
  );

export const deletedNotice = (bill: About): Notice => ({
  ...about(
    bill,
    'billActivity',
    'A bill was deleted',
    'its shares no longer count.',
  ),
  path: '/my-bills',
});

export const debtReminder = (bill: About) =>
  about(
    bill,
    'reminder',
    'Your share is still open',
    'pay when you can, then tap “I paid”.',
  );
