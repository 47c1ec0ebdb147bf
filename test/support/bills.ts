import { applyClaims, withClaimers, writeClaim } from '@/lib/bills/claims';
import { trimEdits } from '@/lib/bills/edits';
import { receiptOf } from '@/lib/bills/receipt';
import { billDoc, claimsDoc, claimsOf } from '@/lib/bills/refs';
import { guestSeatId } from '@/lib/bills/seats';
import { splitBill } from '@/lib/bills/split';
import { addMembers, NEW_BILL_ID } from '@/lib/bills/start';
import { groupDoc } from '@/lib/groups/refs';

/** Saves these fields of the receipt, as the editor would. */
export async function editReceipt(server, actor, billId, fields) {
  const base = receiptOf(await server.store.get(billDoc(billId)));
  await actor.send('saveReceipt', {
    billId,
    ...trimEdits({ base, mine: { ...base, ...fields } }),
  });
}

/** The seat of the guest whom `setUpBill` calls `guest-0`, `guest-1`… Other ids stay. */
export const seatOn = (billId, id) =>
  id.startsWith('guest-') ? guestSeatId(billId, id) : id;

export const paidBy = (seatId, others = {}) => ({
  kind: 'paidBy',
  payers: [
    { seatId, amount: null },
    ...Object.entries(others).map(([seatId, amount]) => ({ seatId, amount })),
  ],
});

/**
 * A draft. Its lines get the ids `line-0`, `line-1`… Its guests, each `{name, hostId?}`,
 * go by `guest-0`, `guest-1`… in these options, and `guestIds` are their seats.
 * `payerId` pays what `alsoPaid` ({id: amount}) and `deposit` ({by, amount}) leave.
 */
export async function setUpBill(
  server,
  organizer,
  groupId,
  {
    mode,
    dinerIds,
    style = 'own',
    payerId = organizer.uid,
    alsoPaid = {},
    deposit = null,
    planId = null,
    title = 'Team dinner',
    total = null,
    lines = [],
    serviceCharge = 0,
    guests = [],
  },
) {
  const newSeat = (id) => seatOn(NEW_BILL_ID, id);
  const { payers } = paidBy(payerId, alsoPaid);
  const { billId } = await organizer.send('createBill', {
    groupId,
    planId,
    title,
    mode,
    // A bill cannot start with no amount.
    total: total ?? 1_00,
    final: false,
    changes: [
      ...addMembers(dinerIds),
      ...guests.map(({ name, hostId = null }, index) => ({
        kind: 'addGuest',
        dinerId: newSeat(`guest-${index}`),
        name,
        hostId,
      })),
      { kind: 'style', style },
      {
        kind: 'paidBy',
        payers: payers.map((each) => ({
          ...each,
          seatId: newSeat(each.seatId),
        })),
      },
    ],
  });
  if (total === null || lines.length > 0 || serviceCharge > 0 || deposit)
    await editReceipt(server, organizer, billId, {
      lines: lines.map(({ claims, qty = 1, ...line }, index) => ({
        ...line,
        qty,
        id: `line-${index}`,
      })),
      printedSubtotal: mode === 'equal' ? total : null,
      amountDue: mode === 'equal' ? null : total,
      serviceCharge: { amount: serviceCharge },
      deposit: deposit?.amount ?? 0,
    });

  const ownLines = {};
  const changes = deposit?.by
    ? [{ kind: 'depositBy', seatId: seatOn(billId, deposit.by) }]
    : [];
  lines.forEach(({ claims = {} }, index) => {
    const lineId = `line-${index}`;
    for (const [id, claim] of Object.entries(claims)) {
      if (id.startsWith('guest-'))
        changes.push({
          kind: 'claim',
          lineId,
          dinerId: seatOn(billId, id),
          claim,
        });
      else (ownLines[id] ??= {})[lineId] = writeClaim(claim, 1);
    }
  });
  await server.store.transact(async (tx) => {
    for (const [uid, own] of Object.entries(ownLines))
      tx.set(claimsDoc(billId, uid), { lines: own, at: Date.now() });
  });
  if (changes.length > 0)
    await organizer.send('changeBill', { billId, changes });
  return {
    billId,
    guestIds: guests.map((_, index) => seatOn(billId, `guest-${index}`)),
  };
}

/** What the organizer's phone would send after showing the preview. */
export async function previewOf({ store }, billId) {
  const bill = await store.get(billDoc(billId));
  const claims = await store.list(claimsOf(billId));
  const group = bill.groupId && (await store.get(groupDoc(bill.groupId)));
  const { shares = {} } = splitBill(
    applyClaims(withClaimers(bill, claims, group), claims),
  );
  return { billId, revision: bill.revision, shares };
}

export async function finalize(server, organizer, billId) {
  await organizer.send('finalizeBill', await previewOf(server, billId));
}
