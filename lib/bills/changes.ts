import type { Roster } from '../groups/group';
import type { WithId } from '../refs';
import { Refusal, refuse } from '../refusal';
import type { Bill, BillDiscount, Seat } from './bill';
import { withAssignment } from './claims';
import type { BillChange } from './fields';
import { withDepositPayer, withPayers } from './paidBy';
import { receiptOf, withReceipt } from './receipt';
import {
  dinerOn,
  findSeat,
  mayActFor,
  RUNNERS_ONLY,
  runsBill,
  withCover,
  withDiner,
  withDistinctNames,
  withGuest,
  withoutDiner,
  withSeatFields,
  withTidySeats,
} from './seats';

/** Who is changing the bill. `group` is null if it has none, or they are not in it. */
export type Actor = { uid: string; group: Roster | null };

function checkLine(bill: Bill, lineId: string): void {
  if (!bill.lines.some(({ id }) => id === lineId))
    refuse('not-found', 'That line is no longer on the bill.');
}

export const toggled = (ids: string[], chosen: string[], on: boolean) => [
  ...ids.filter((id) => !chosen.includes(id)),
  ...new Set(on ? chosen : []),
];

/** Someone has now vouched for these diners, so they stay whatever they claim. */
function changeDiners(bill: Bill, ids: string[], fields: Partial<Seat>) {
  ids.forEach((id) => dinerOn(bill, id));
  return {
    seats: withSeatFields(bill, ids, { ...fields, selfAdded: undefined }),
  };
}

function takeOff(bill: Bill, dinerId: string): Bill {
  const uid = findSeat(bill, dinerId)?.uid;
  return {
    ...withoutDiner(bill, dinerId),
    removedAt: { ...bill.removedAt, ...(uid && { [uid]: bill.revision }) },
  };
}

function changeDiscount(
  { discounts }: Bill,
  discountId: string,
  fields: (discount: BillDiscount) => Partial<BillDiscount>,
) {
  const discount =
    discounts.find(({ id, personal }) => personal && id === discountId) ??
    refuse('not-found', 'That discount is no longer on the bill.');
  return {
    discounts: discounts.map((each) =>
      each === discount ? { ...each, ...fields(each) } : each,
    ),
  };
}

function changedFields(
  bill: WithId<Bill>,
  change: BillChange,
  { uid, group }: Actor,
): Partial<Bill> {
  switch (change.kind) {
    case 'title':
      return { title: change.title };
    case 'date':
      return { date: change.date };
    case 'mode':
      return withReceipt({ ...bill, mode: change.mode }, receiptOf(bill));
    case 'style':
      return { style: change.style };
    case 'paidBy':
      return withPayers(bill, change.payers, group);
    case 'depositBy':
      return withDepositPayer(bill, change.seatId, group);
    case 'addMember':
      return { seats: withDiner(bill, change.uid, group) };
    case 'addGuest': {
      const { dinerId: id, name, hostId } = change;
      return { seats: withGuest(bill, { id, name, hostId }) };
    }
    case 'nameGuest': {
      const { dinerId, name } = change;
      if (!dinerOn(bill, dinerId).guest)
        refuse('failed-precondition', 'Members choose their own names.');
      const seats = withSeatFields(bill, [dinerId], { name });
      return { seats: withDistinctNames(seats, dinerId) };
    }
    case 'removeDiner':
      return takeOff(bill, change.dinerId);
    case 'clearDiners':
      return bill.seats.map(({ id }) => id).reduce(takeOff, bill);
    case 'treat':
      return changeDiners(bill, change.dinerIds, {
        treated: change.on,
        ownOnly: false,
      });
    case 'ownOnly':
      return changeDiners(bill, change.dinerIds, { ownOnly: change.on });
    case 'portion':
      return changeDiners(bill, [change.dinerId], { portion: change.portion });
    case 'cover':
      return { seats: withCover(bill, change.dinerId, change.by) };
    case 'discountFor':
      return changeDiscount(bill, change.discountId, (discount) => ({
        for: toggled(
          discount.for,
          [dinerOn(bill, change.dinerId).id],
          change.on,
        ),
      }));
    case 'discountForTable':
      return changeDiscount(bill, change.discountId, () => ({
        personal: false,
        for: [],
      }));
    case 'claim':
      checkLine(bill, change.lineId);
      return {
        ...changeDiners(bill, [change.dinerId], {}),
        assignments: withAssignment(bill, {
          ...change,
          by: dinerOn(bill, change.dinerId).uid ? uid : undefined,
        }),
      };
    case 'everyone': {
      const sharedAt = { ...bill.sharedAt };
      for (const lineId of change.lineIds) {
        checkLine(bill, lineId);
        if (change.on) sharedAt[lineId] = bill.revision;
        else delete sharedAt[lineId];
      }
      return { sharedAt };
    }
  }
}

function mayMake(bill: Bill, change: BillChange, uid: string): boolean {
  if (runsBill(bill, uid)) return true;
  switch (change.kind) {
    case 'claim':
    case 'nameGuest':
      return mayActFor(bill, uid, findSeat(bill, change.dinerId));
    // Where people say what they had, they can also say whether they were there.
    case 'addMember':
      return bill.mode === 'itemized' && change.uid === uid;
    case 'removeDiner':
      return bill.mode === 'itemized' && change.dinerId === uid;
    default:
      return false;
  }
}

/** Rights go by the bill `before` a batch, in which a payer may hand their role on. */
function applyChange(
  before: Bill,
  bill: WithId<Bill>,
  change: BillChange,
  actor: Actor,
) {
  if (!mayMake(before, change, actor.uid))
    refuse('permission-denied', RUNNERS_ONLY);
  return { ...bill, ...changedFields(bill, change, actor) };
}

export const nextRevision = <B extends Bill>(bill: B): B => ({
  ...bill,
  revision: bill.revision + 1,
});

/** The bill's next revision, or a refusal of all the changes. */
export const applyChanges = (
  bill: WithId<Bill>,
  changes: BillChange[],
  actor: Actor,
): WithId<Bill> =>
  withTidySeats(
    changes.reduce(
      (next, change) => applyChange(bill, next, change, actor),
      nextRevision(bill),
    ),
  );

/** Applies the changes that still fit, and says which those were. */
export function applyValidChanges(
  bill: WithId<Bill>,
  changes: BillChange[],
  actor: Actor,
) {
  let changed = nextRevision(bill);
  const applied = changes.filter((change) => {
    try {
      changed = applyChange(bill, changed, change, actor);
      return true;
    } catch (error) {
      if (error instanceof Refusal) return false;
      throw error;
    }
  });
  return { bill: withTidySeats(changed), applied };
}

/** For a screen, whose bill can move on beneath it. */
export const previewChanges = (
  ...change: Parameters<typeof applyValidChanges>
) => applyValidChanges(...change).bill;
