import type { Seat } from '../bills/bill';
import { coverChains } from '../bills/covering';
import { listNames } from '../bills/wording';
import { formatPesos, sum } from '../money';
import { waysToPay, type PaymentDetails } from './payment';
import type { Share } from './share';
import { describeStatus } from './statement';

export type SeatedShare = Share & {
  /** The names of those whose amounts are in this share. */
  covers: string[];
};

/** Shares in the diners' order and under their present names. Removed diners come last. */
export function seatShares(
  { diners }: { diners: Seat[] },
  shares: Share[],
): SeatedShare[] {
  const chains = coverChains(diners);
  const seats = new Map(diners.map(({ id }, index) => [id, index]));
  const seatOf = ({ dinerId }: Share) => seats.get(dinerId) ?? diners.length;
  const coveredBy = ({ dinerId }: Share) =>
    diners.filter(
      ({ id }) => id !== dinerId && chains?.get(id)?.at(-1) === dinerId,
    );
  return shares
    .map((share) => ({
      ...share,
      name: diners[seatOf(share)]?.name ?? share.name,
      covers: coveredBy(share).map(({ name }) => name),
    }))
    .sort((a, b) => seatOf(a) - seatOf(b));
}

/** The bill as a message for the group chat. */
export function summaryText(
  bill: { title: string; payerName: string },
  shares: SeatedShare[],
  details: PaymentDetails,
  url: string,
): string {
  const total = formatPesos(sum(shares.map(({ amount }) => amount)));
  const lineFor = (share: SeatedShare) => {
    const covers = share.covers.length
      ? ` (with ${listNames(share.covers)})`
      : '';
    return `• ${share.name}${covers}: ${formatPesos(share.amount)}, ${describeStatus(share)}`;
  };
  const ways = waysToPay(details).map((way) => `${way.label}: ${way.number}`);
  if (details.accountName) ways.push(`Account name: ${details.accountName}`);
  return [
    `${bill.title}: ${total}, paid by ${bill.payerName}`,
    shares.map(lineFor).join('\n'),
    ways.join('\n'),
    `See how it adds up: ${url}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

export const guestMessage = (share: Share, url: string) =>
  `${share.name}, here is your share of ${share.billTitle}: ${url}`;
