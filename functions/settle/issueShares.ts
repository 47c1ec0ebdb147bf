import { userDoc } from '@/lib/account/refs';
import type { Bill } from '@/lib/bills/bill';
import type { Centavos } from '@/lib/money';
import type { WithId } from '@/lib/refs';
import { sharesFor } from '@/lib/settle/issue';
import { finalNotice } from '@/lib/settle/notices';
import { shareDoc, sharesOf } from '@/lib/settle/refs';
import { isParty } from '@/lib/settle/steps';
import type { Instant } from '@/lib/time';
import type { Tx } from '../core/store';
import { notify } from '../notices/notify';
import { preparePaymentCopy } from './paymentCopies';

/**
 * Turns a split into debts. It reads, so call it before the transaction's first write.
 * Returns the final bill's `peopleIds`, which keep a removed diner who had paid.
 */
export async function issueShares(
  tx: Tx,
  now: Instant,
  bill: WithId<Bill>,
  amounts: Record<string, Centavos>,
): Promise<string[]> {
  const [earlier, writePaymentCopy] = await Promise.all([
    tx.list(sharesOf(bill.id)),
    preparePaymentCopy(tx, bill.id, bill.payerId),
  ]);
  const members = [...bill.diners, ...earlier].filter(({ guest }) => !guest);
  const uids = new Set([bill.payerId, ...members.map(({ id }) => id)]);
  const users = await tx.getAll([...uids].map(userDoc));
  const accountIds = users.flatMap((user) => user?.id ?? []);
  const shares = sharesFor({ bill, amounts, earlier, accountIds });

  writePaymentCopy();
  for (const { dinerId } of earlier) {
    if (!shares.some((share) => share.dinerId === dinerId))
      tx.delete(shareDoc(bill.id, dinerId));
  }
  for (const share of shares) {
    const { dinerId } = share;
    tx.set(shareDoc(bill.id, dinerId), share);
    const notice = finalNotice(share, earlier.length > 0);
    if (notice && dinerId !== bill.payerId && isParty(share, dinerId))
      notify(tx, now, [dinerId], notice);
  }
  const parties = shares.flatMap((share) => share.accountIds);
  return [...new Set([...bill.peopleIds, ...parties])];
}
