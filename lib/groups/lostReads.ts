import type { Bill } from '../bills/bill';
import type { Ref } from '../refs';
import { groupDoc } from './refs';

type SavedCopy = { ref: Ref; data: unknown };

const BILL_PATH = /^bills\/[^/]+$/;

/** Picks out the reads that `uid` may no longer make. Bills that they are on stay theirs. */
export function readsLostWith(
  groupIds: string[],
  uid: string,
  copies: SavedCopy[],
) {
  const isLost = (groupId: unknown) => groupIds.some((id) => id === groupId);
  const lostBills = copies.filter(({ ref, data }) => {
    const bill = BILL_PATH.test(ref.path) && (data as Bill | null);
    return bill && isLost(bill.groupId) && !bill.peopleIds.includes(uid);
  });
  const roots = [...groupIds.map(groupDoc), ...lostBills.map(({ ref }) => ref)];

  return (ref: Ref): boolean =>
    roots.some((root) => `${ref.path}/`.startsWith(`${root.path}/`)) ||
    (ref.kind === 'query' &&
      (ref.where ?? []).some(
        ([field, , value]) =>
          (field === 'groupId' && isLost(value)) ||
          (field === 'billId' &&
            roots.some(({ path }) => path === `bills/${value}`)),
      ));
}
