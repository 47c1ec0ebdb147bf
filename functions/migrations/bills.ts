import { z } from 'zod/v3';
import { billSchema, type Bill } from '@/lib/bills/bill';
import { billDoc, claimsOf } from '@/lib/bills/refs';
import { groupDoc } from '@/lib/groups/refs';
import { seatIdOf, upgradeBill } from '@/lib/migrations/bills';
import {
  billWithShares,
  debtsFromShares,
  oldShareSchema,
} from '@/lib/migrations/shares';
import type { Fields } from '@/lib/patch';
import type { WithId } from '@/lib/refs';
import type { Tx } from '../core/store';
import { departureDoc } from '../groups/refs';
import { storeDebts } from '../ledger/debts';
import { guestLinkDoc, guestLinkSchema } from '../ledger/refs';
import { deletePhoto } from '../photos/photoStore';
import type { MigrationStep, RawReader } from './step';

/** Moves the money that format 1 kept under a bill into the ledger, and returns the bill to store. */
async function moveShares(
  tx: Tx,
  raw: RawReader,
  upgraded: WithId<Bill>,
  oldBill: Fields,
) {
  const { path } = billDoc(upgraded.id);
  const { groupId, organizerId: uid } = upgraded;
  const [group, oldShares, paymentCopies, links] = await Promise.all([
    groupId ? tx.get(groupDoc(groupId)) : null,
    raw.list(`${path}/shares`),
    raw.list(`${path}/payment`),
    raw.list(`${path}/guestLinks`),
  ]);
  const shares = oldShares.map(({ fields }) => oldShareSchema.parse(fields));
  const bill = billWithShares(upgraded, shares);
  const agreedId = z.string().optional().parse(oldBill.confirmedPayerId);
  storeDebts(tx, debtsFromShares(bill, shares, agreedId));

  for (const old of [...oldShares, ...paymentCopies, ...links])
    tx.delete({ kind: 'doc', path: old.path });
  deletePhoto(tx, { parentPath: path, photoId: 'payment-qr' });
  for (const { id, fields } of links)
    tx.set(
      guestLinkDoc(bill.id, seatIdOf(bill.id, id)),
      guestLinkSchema.parse(fields),
    );
  // A bill used to stay with an organizer who had gone. The sweep passes it on.
  if (group && !group.memberIds.includes(uid))
    tx.set(departureDoc(group.id, uid), { groupId: group.id, uid, at: 0 });
  return bill;
}

/** A bill is upgraded beside its claims, since who had each line depends on both. */
export const billsStep: MigrationStep = {
  to: 2,
  name: 'bills',
  collection: 'bills',
  async migrate({ id, fields }, tx, raw) {
    if (fields.v !== 1) return;
    const claims = await raw.list(claimsOf(id).path);
    const bill = billSchema.parse(
      upgradeBill(
        fields,
        id,
        Object.fromEntries(claims.map((each) => [each.id, each.fields])),
      ),
    );
    const group = bill.groupId ? await tx.get(groupDoc(bill.groupId)) : null;
    const upgraded = { ...bill, id, groupName: group?.name ?? null };
    tx.set(billDoc(id), await moveShares(tx, raw, upgraded, fields));
  },
};
