import { applyChanges } from '@/lib/bills/changes';
import { applyClaims, isOnLine, writeClaim } from '@/lib/bills/claims';
import { checkBill } from '@/lib/bills/preview';
import { receiptOf, withReceipt } from '@/lib/bills/receipt';
import { dinersOf } from '@/lib/bills/seats';
import { addMembers, blankBill } from '@/lib/bills/start';

const NAMES = { A: 'Ana', B: 'Ben', C: 'Cai', D: 'Dee' };
export const group = {
  id: 'office',
  name: 'Office',
  memberIds: Object.keys(NAMES),
  members: Object.fromEntries(
    Object.entries(NAMES).map(([id, name]) => [id, { name }]),
  ),
};
export const blank = blankBill({
  organizer: { id: 'A', name: 'Ana' },
  group,
  plan: null,
  title: 'Dinner',
  mode: 'itemized',
  style: 'own',
  now: Date.UTC(2027, 1),
});

export const change = (bill, ...changes) =>
  applyChanges(bill, changes, { uid: 'A', group });
export const edited = (bill, fields) =>
  withReceipt(bill, { ...receiptOf(bill), ...fields });

export const sisig = { id: 'sisig', label: 'Sisig', qty: 1, total: 300_00 };
export const beer = { id: 'beer', label: 'Beer', qty: 6, total: 540_00 };

/** Ana runs it, Ben and Dee are on it, and Cai is only in the group. */
export const dinner = edited(change(blank, ...addMembers(['A', 'B', 'D'])), {
  lines: [sisig, beer],
  serviceCharge: { rate: 1000 },
});

export const claimed = (id, lines, seen = 1) => ({
  id,
  lines: Object.fromEntries(
    Object.entries(lines).map(([lineId, claim]) => [
      lineId,
      writeClaim(claim, seen),
    ]),
  ),
});

export const ids = (bill) => dinersOf(bill).map(({ id }) => id);
const check = (bill, claims) => checkBill(bill, applyClaims(bill, claims));
export const sharesOf = (bill, ...claims) => check(bill, claims).shares;
export const blockersOn = (bill, ...claims) =>
  check(bill, claims).blockers.map(({ message }) => message);

export const onSisig = (bill, ...claims) =>
  ids(bill).filter((id) => isOnLine(applyClaims(bill, claims).items[0], id));
