import { billSchema } from '@/lib/bills/bill';
import { billDoc, claimsOf } from '@/lib/bills/refs';
import { groupDoc } from '@/lib/groups/refs';
import { upgradeBill } from '@/lib/migrations/bills';
import { moveShares } from './shares';
import type { MigrationStep } from './step';

/** A bill is upgraded beside its claims, which decide what its rulings came to. */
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
