import type { Seat } from '../bills/bill';
import { FORMER_MEMBER } from '../groups/group';
import type { Centavos } from '../money';
import type { WithId } from '../refs';
import { toShare, type Share } from './share';

type Finalizing = {
  bill: WithId<{ title: string; payerId: string; diners: Seat[] }>;
  amounts: Record<string, Centavos>;
  /** The shares from before the bill was reopened. */
  earlier: Share[];
  accountIds: string[];
};

/**
 * A share for each amount, and one of nothing for whoever has paid and no longer
 * has an amount, as after being removed or covered. Every payment is kept.
 */
export function sharesFor({
  bill,
  amounts,
  earlier,
  accountIds,
}: Finalizing): Share[] {
  const before = new Map(earlier.map((share) => [share.dinerId, share]));
  const people = new Map<string, { name: string; guest?: boolean }>([
    ...before,
    ...bill.diners.map((diner) => [diner.id, diner] as const),
  ]);
  // Above every earlier revision, so that a late "I paid" cannot land on a new amount.
  const revision = Math.max(-1, ...earlier.map((share) => share.revision)) + 1;

  return [...people].flatMap(([dinerId, { name, guest = false }]) => {
    const payments = before.get(dinerId)?.payments ?? [];
    if (!(dinerId in amounts) && payments.length === 0) return [];
    const parties = guest ? [bill.payerId] : [dinerId, bill.payerId];
    return toShare({
      billId: bill.id,
      billTitle: bill.title,
      payerId: bill.payerId,
      dinerId,
      // The bill may not yet know that this account is being deleted.
      name: guest || accountIds.includes(dinerId) ? name : FORMER_MEMBER,
      guest,
      accountIds: accountIds.filter((uid) => parties.includes(uid)),
      amount: amounts[dinerId] ?? 0,
      payments,
      revision,
    });
  });
}
