import { billDoc, claimsOf } from '@/lib/bills/refs';
import { splitBill } from '@/lib/bills/split';
import { layTable } from '@/lib/bills/table';
import { memberName } from '@/lib/groups/group';
import { currentRsvps } from '@/lib/outings/outing';
import { rsvpsOf } from '@/lib/outings/refs';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import { planOfOrganizer } from '../plans/access';
import { issueShares } from '../settle/issueShares';
import { draftRunBy } from './access';

export const createBill: Handler<'createBill'> = (
  key,
  { once, store, uid, now },
) =>
  once(async (tx) => {
    const { group, plan } = await planOfOrganizer(tx, key, uid);
    const going = currentRsvps(
      plan,
      await tx.list(rsvpsOf(key)),
      group.memberIds,
    ).filter(({ status }) => status === 'yes');
    const billId = store.newId();
    tx.set(billDoc(billId), {
      ...key,
      title: plan.title,
      organizerId: uid,
      payerId: uid,
      payerName: memberName(group, uid),
      mode: 'itemized',
      state: 'draft',
      diners: going.map(({ id }) => ({ id, name: memberName(group, id) })),
      peopleIds: [...new Set([uid, ...going.map(({ id }) => id)])],
      lines: [],
      subtotal: 0,
      serviceCharge: 0,
      tax: 0,
      taxIncluded: true,
      tip: 0,
      discounts: [],
      amountDue: null,
      photoIds: [],
      revision: 0,
      createdAt: now,
    });
    return { billId };
  });

export const finalizeBill: Handler<'finalizeBill'> = (
  { billId, revision },
  { once, uid, now },
) =>
  once(async (tx) => {
    const bill = await draftRunBy(tx, billId, uid);
    const split = splitBill(layTable(bill, await tx.list(claimsOf(billId))));
    if (bill.revision !== revision || 'problems' in split)
      refuse('aborted', 'The bill has changed. Have another look.');
    await issueShares(tx, now, bill, split.shares);
    tx.update(billDoc(billId), { state: 'final', revision: revision + 1 });
  });
