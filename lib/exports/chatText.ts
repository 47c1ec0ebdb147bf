import type { Bill } from '../bills/bill';
import { dinersCoveredBy, dinersOf } from '../bills/seats';
import { namesOf } from '../bills/wording';
import { peopleIn, transfersDue } from '../ledger/balances';
import { dueFrom, type Debt } from '../ledger/debt';
import { waysToPay, type PaymentDetails } from '../ledger/paymentDetails';
import { paymentsIn } from '../ledger/payments';
import { describeLine, type SettleLine } from '../ledger/statement';
import { formatPesos, sum } from '../money';
import { countOf } from '../text';

const paragraphs = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join('\n\n');

function whoPaysWhom(debts: Debt[]): string {
  const people = peopleIn(debts);
  const nameOf = (id: string) => people.get(id)?.name;
  return transfersDue(debts)
    .map(
      ({ from, to, amount }) =>
        `• ${nameOf(from)} pays ${nameOf(to)} ${formatPesos(amount)}`,
    )
    .sort((a, b) => a.localeCompare(b))
    .join('\n');
}

/** A bill's shares. With several payers it also says who pays whom. */
export function billText(bill: Bill, lines: SettleLine[]): string {
  const total = formatPesos(sum(lines.map(({ share }) => share)));
  const payers = lines.filter(({ paid }) => paid > 0).map(({ seat }) => seat);
  const shares = lines.map((line) => {
    const covered = dinersCoveredBy(dinersOf(bill), line.seat.id);
    const covers = covered.length > 0 ? ` (with ${namesOf(covered)})` : '';
    return `• ${line.seat.name}${covers}: ${formatPesos(line.share)}, ${describeLine(line)}`;
  });
  return paragraphs(
    `${bill.title}: ${total}, paid by ${namesOf(payers)}`,
    shares.join('\n'),
    payers.length > 1 &&
      whoPaysWhom([...new Set(lines.flatMap(({ debts }) => debts))]),
  );
}

/** What "who pays whom" does not count, as a sentence. Empty if it counts everything. */
export function describeLeftOut(open: Debt[]): string {
  const disputed = sum(
    open.map((debt) => (debt.disputedBy ? dueFrom(debt, debt.disputedBy) : 0)),
  );
  const marked = paymentsIn(open).filter(({ state }) => state === 'marked');
  const parts = [
    disputed > 0 && `${formatPesos(disputed)} that is disputed`,
    marked.length > 0 &&
      `${countOf(marked.length, 'payment')} waiting to be confirmed`,
  ].filter(Boolean);
  return parts.length > 0 ? `This leaves out ${parts.join(', and ')}.` : '';
}

export const balancesText = (groupName: string, open: Debt[]) =>
  paragraphs(
    `${groupName}: who pays whom`,
    whoPaysWhom(open) || 'Nobody has anything to pay.',
    describeLeftOut(open),
  );

type Payee = { name: string; details: PaymentDetails };

const whereToPay = ({ name, details }: Payee) =>
  [
    `To pay ${name}:`,
    ...waysToPay(details).map(({ label, number }) => `${label}: ${number}`),
    ...(details.accountName ? [`Account name: ${details.accountName}`] : []),
  ].join('\n');

export const chatMessage = (text: string, url: string, payee?: Payee) =>
  paragraphs(text, payee && whereToPay(payee), `See how it adds up: ${url}`);
