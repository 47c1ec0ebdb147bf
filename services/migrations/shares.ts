import { z } from 'zod/v3';
import type { Bill } from '@/lib/bills/bill';
import { billDoc } from '@/lib/bills/refs';
import { membersOf, type Group } from '@/lib/groups/group';
import { groupsOf } from '@/lib/groups/refs';
import { debtsOfBill, openDebtsOf } from '@/lib/ledger/refs';
import {
  billWithShares,
  debtsFromShare,
  oldShareSchema,
} from '@/lib/migrations/shares';
import type { Ref } from '@/lib/refs';
import type { DeviceStorage } from '../data/ports';
import { copySchema, createSavedReads, refKey } from '../data/savedReads';
import { parseStored, storedKeys, validEntries } from '../data/storedJson';
import type { DeviceStep } from './migrateDevice';

const SAVED_SHARES = /^([^:]+):read:.*"path":"(?:bills\/([^/]+)\/)?shares"/;

const savedList = copySchema.extend({ data: z.array(z.unknown()) });

/** A phone shows the newest copy of a bill, and those in its lists get no posting. */
async function afterBillLists(storage: DeviceStorage, uid: string) {
  const lists = await storage.multiGet(
    await storedKeys(storage, `${uid}:read:{"kind":"query","path":"bills"`),
  );
  const times = lists.map(
    ([, text]) => parseStored(text ?? 'null', copySchema)?.savedAt ?? 0,
  );
  return Math.max(0, ...times) + 1;
}

/** Home's open shares, and those of each bill that was opened, become the same lists of debts. */
export const savedShares: DeviceStep = {
  to: 2,
  keys: SAVED_SHARES,
  async migrate(storage, key) {
    const [, uid = '', billId] = SAVED_SHARES.exec(key) ?? [];
    const copy = parseStored((await storage.getItem(key)) ?? 'null', savedList);
    const shares = validEntries(copy?.data ?? [], oldShareSchema);
    const saved = createSavedReads(storage, uid);
    await saved.ready;
    const savedBill = (id: string) =>
      saved.load(billDoc(id)) as Bill | undefined;
    const keep = (ref: Ref, data: unknown, savedAt: number) =>
      storage.setItem(
        `${uid}:read:${refKey(ref)}`,
        JSON.stringify({ savedAt, data }),
      );

    // A share never named its payer, so without its bill that name comes from a group or another share.
    const groups = (saved.load(groupsOf(uid)) ?? []) as unknown as Group[];
    const unopened = {
      date: copy?.savedAt ?? 0,
      groupId: null,
      groupName: null,
      organizerId: null,
      seats: [
        ...groups.flatMap(membersOf),
        ...shares.flatMap(({ guest, dinerId: id, name }) =>
          guest ? [] : { id, name },
        ),
      ].map((account) => ({ ...account, uid: account.id })),
    };
    const debts = shares.flatMap((share) =>
      debtsFromShare(share, savedBill(share.billId) ?? unopened),
    );

    const bill = billId && savedBill(billId);
    if (bill)
      await keep(
        billDoc(billId),
        billWithShares(bill, shares),
        await afterBillLists(storage, uid),
      );
    if (copy)
      await keep(
        billId ? debtsOfBill(billId) : openDebtsOf(uid),
        debts,
        copy.savedAt,
      );
    await storage.multiRemove([key]);
  },
};

/** A payer's details are no longer copied onto their bills. */
export const savedPaymentCopies: DeviceStep = {
  to: 2,
  keys: /:read:.*"path":"bills\/[^/]+\/payment\//,
  migrate: (storage, key) => storage.multiRemove([key]),
};
