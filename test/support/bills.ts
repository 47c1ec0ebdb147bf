import { receiptOf } from '@/lib/bills/receipt';
import { billDoc, claimsDoc, claimsOf } from '@/lib/bills/refs';
import { splitBill } from '@/lib/bills/split';
import { addMembers } from '@/lib/bills/start';
import { layTable } from '@/lib/bills/table';

/** Saves these fields of the receipt, as the editor would. */
export async function editReceipt(server, actor, billId, fields) {
  const base = receiptOf(await server.store.get(billDoc(billId)));
  await actor.send('saveReceipt', {
    billId,
    base,
    mine: { ...base, ...fields },
  });
}

/**
 * A draft. Its lines get the ids `line-0`, `line-1`… and its guests, each
 * `{name, hostId?}`, `guest-0`, `guest-1`… A guest with no host pays their own share.
 */
export async function setUpBill(
  server,
  organizer,
  groupId,
  {
    mode,
    dinerIds,
    payerId = organizer.uid,
    planId = null,
    title = 'Team dinner',
    total = null,
    lines = [],
    serviceCharge = 0,
    guests = [],
  },
) {
  const { billId } = await organizer.send('createBill', {
    groupId,
    planId,
    title,
    mode,
    total,
    final: false,
    changes: [
      ...addMembers(dinerIds),
      ...guests.map(({ name, hostId = null }, index) => ({
        kind: 'addGuest',
        dinerId: `guest-${index}`,
        name,
        hostId,
      })),
      { kind: 'payer', uid: payerId },
    ],
  });
  if (lines.length > 0 || serviceCharge > 0)
    await editReceipt(server, organizer, billId, {
      lines: lines.map(({ claims, qty = 1, ...line }, index) => ({
        ...line,
        qty,
        id: `line-${index}`,
      })),
      serviceCharge: { amount: serviceCharge },
    });

  const ownLines = {};
  const changes = [];
  lines.forEach(({ claims = {} }, index) => {
    const lineId = `line-${index}`;
    for (const [dinerId, claim] of Object.entries(claims)) {
      if (dinerId.startsWith('guest-'))
        changes.push({ kind: 'claim', lineId, dinerId, claim });
      else (ownLines[dinerId] ??= {})[lineId] = { claim, seen: 1 };
    }
  });
  await server.store.transact(async (tx) => {
    for (const [uid, own] of Object.entries(ownLines))
      tx.set(claimsDoc(billId, uid), { lines: own, at: Date.now() });
  });
  if (changes.length > 0)
    await organizer.send('changeBill', { billId, changes });
  return { billId };
}

/** What the organizer's phone would send after showing the preview. */
export async function previewOf(server, billId) {
  const bill = await server.store.get(billDoc(billId));
  const { shares = {} } = splitBill(
    layTable(bill, await server.store.list(claimsOf(billId))),
  );
  return { billId, revision: bill.revision, shares };
}

export async function finalize(server, organizer, billId) {
  await organizer.send('seatClaimers', { billId });
  await organizer.send('finalizeBill', await previewOf(server, billId));
}
