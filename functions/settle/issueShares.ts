import { userDoc } from '@/lib/account/refs';
import type { Bill } from '@/lib/bills/bill';
import { mainPayer } from '@/lib/bills/paidBy';
import type { Centavos } from '@/lib/money';
import type { WithId } from '@/lib/refs';
import { sharesFor } from '@/lib/settle/issue';
import { finalNotice, namedPayerNotice } from '@/lib/settle/notices';
import { shareDoc, sharesOf } from '@/lib/settle/refs';
import { isParty } from '@/lib/settle/share';
import type { Instant } from '@/lib/time';
import type { Tx } from '../core/store';
import { notify } from '../notices/notify';
import { preparePaymentCopy } from './paymentCopies';

/** Turns a split into debts. It reads, so call it before the transaction's first write. */
export async function issueShares(
  tx: Tx,
  { uid, now }: { uid: string; now: Instant },
  bill: WithId<Bill>,
  amounts: Record<string, Centavos>,
) {
  const [earlier, writePaymentCopy] = await Promise.all([
    tx.list(sharesOf(bill.id)),
    uid === mainPayer(bill).id ? preparePaymentCopy(tx, bill) : () => {},
  ]);
  const members = [...bill.seats, ...earlier].filter(({ guest }) => !guest);
  const uids = new Set([mainPayer(bill).id, ...members.map(({ id }) => id)]);
  const users = await tx.getAll([...uids].map(userDoc));
  const accountIds = users.flatMap((user) => user?.id ?? []);
  const shares = sharesFor({
    bill: { ...bill, payerId: mainPayer(bill).id, diners: bill.seats },
    amounts,
    earlier,
    accountIds,
  });
  const dropped = earlier
    .filter(({ id }) => !shares.some(({ dinerId }) => dinerId === id))
    .map((share) => ({ ...share, billTitle: bill.title, amount: 0 }));

  writePaymentCopy();
  for (const share of shares) tx.set(shareDoc(bill.id, share.dinerId), share);
  for (const { dinerId } of dropped) tx.delete(shareDoc(bill.id, dinerId));
  for (const share of [...shares, ...dropped]) {
    const { dinerId } = share;
    const notice = finalNotice(share, earlier.length > 0);
    if (notice && dinerId !== mainPayer(bill).id && isParty(share, dinerId))
      notify(tx, now, [dinerId], notice);
  }
  const owed = shares.find(({ openFor }) =>
    openFor.includes(mainPayer(bill).id),
  );
  if (owed && uid !== mainPayer(bill).id)
    notify(tx, now, [mainPayer(bill).id], namedPayerNotice(owed));
}
