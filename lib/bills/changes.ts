import { memberName, type Group } from '../groups/group';
import { Refusal, refuse } from '../refusal';
import type { Instant } from '../time';
import { findDiner, mayActFor, RUNNERS_ONLY, type Bill } from './bill';
import { withRuling } from './claims';
import {
  dinerOn,
  withCover,
  withDinerFields,
  withGuest,
  withMember,
  withoutDiner,
} from './diners';
import type { Change } from './fields';

/** Who is changing the bill. `group` is null once it is deleted or out of reach. */
export type Changer = { uid: string; group: Group | null; now?: Instant };

function groupWith(uid: string, group: Group | null): Group {
  if (!group) refuse('permission-denied', 'You are no longer in this group.');
  if (!group.memberIds.includes(uid))
    refuse('failed-precondition', 'That person is not in this group.');
  return group;
}

function checkLine(bill: Bill, lineId: string): void {
  if (!bill.lines.some(({ id }) => id === lineId))
    refuse('not-found', 'That line is no longer on the bill.');
}

export const toggled = (ids: string[], chosen: string[], on: boolean) => [
  ...ids.filter((id) => !chosen.includes(id)),
  ...new Set(on ? chosen : []),
];

function changedFields(
  bill: Bill,
  change: Change,
  { group, now: at }: Changer,
): Partial<Bill> {
  switch (change.kind) {
    case 'title':
      return { title: change.title };
    case 'mode':
      return { mode: change.mode };
    case 'payer': {
      const { uid } = change;
      if (bill.paymentsMade && uid !== bill.payerId)
        refuse(
          'failed-precondition',
          'Payments have been made, so the payer cannot change.',
        );
      return {
        payerId: uid,
        payerName: memberName(groupWith(uid, group), uid),
      };
    }
    case 'addMember':
      return {
        diners: withMember(
          bill.diners,
          change.uid,
          groupWith(change.uid, group),
        ),
      };
    case 'addGuest': {
      const { dinerId: id, name, hostId } = change;
      return { diners: withGuest(bill, { id, name, hostId }) };
    }
    case 'nameGuest': {
      const { dinerId, name } = change;
      if (!dinerOn(bill, dinerId).guest)
        refuse('failed-precondition', 'Members choose their own names.');
      return { diners: withDinerFields(bill, [dinerId], { name }) };
    }
    case 'removeDiner':
      return withoutDiner(bill, change.dinerId);
    case 'treat':
      return {
        diners: withDinerFields(bill, change.dinerIds, {
          treated: change.on,
          ownOnly: false,
        }),
      };
    case 'ownOnly':
      return {
        diners: withDinerFields(bill, change.dinerIds, { ownOnly: change.on }),
      };
    case 'cover':
      return { diners: withCover(bill, change.dinerId, change.by) };
    case 'discountFor': {
      const discount =
        bill.discounts.find(
          ({ id, personal }) => personal && id === change.discountId,
        ) ?? refuse('not-found', 'That discount is no longer on the bill.');
      const named = toggled(
        discount.for,
        [dinerOn(bill, change.dinerId).id],
        change.on,
      );
      return {
        discounts: bill.discounts.map((each) =>
          each === discount ? { ...each, for: named } : each,
        ),
      };
    }
    case 'claim':
      checkLine(bill, change.lineId);
      dinerOn(bill, change.dinerId);
      return { rulings: withRuling(bill, { ...change, at }, change.claim) };
    case 'everyone': {
      const { lineId, on } = change;
      checkLine(bill, lineId);
      return {
        rulings: withRuling(
          bill,
          { lineId, dinerId: null, at },
          on ? 'share' : null,
        ),
      };
    }
    case 'shareRest':
      change.lineIds.forEach((lineId) => checkLine(bill, lineId));
      return {
        restSharedIds: toggled(bill.restSharedIds, change.lineIds, change.on),
      };
  }
}

function applyChange<B extends Bill>(
  bill: B,
  change: Change,
  changer: Changer,
): B {
  const openToHost = change.kind === 'claim' || change.kind === 'nameGuest';
  if (
    !mayActFor(
      bill,
      changer.uid,
      openToHost ? findDiner(bill, change.dinerId) : undefined,
    )
  )
    refuse('permission-denied', RUNNERS_ONLY);
  return { ...bill, ...changedFields(bill, change, changer) };
}

export const nextRevision = <B extends Bill>(bill: B): B => ({
  ...bill,
  revision: bill.revision + 1,
});

/** The bill's next revision, or a refusal of all the changes. */
export function applyChanges<B extends Bill>(
  bill: B,
  changes: Change[],
  changer: Changer,
): B {
  return changes.reduce(
    (next, change) => applyChange(next, change, changer),
    nextRevision(bill),
  );
}

/** For a screen, whose bill can move on beneath it: a change that no longer fits is left out. */
export function previewChanges<B extends Bill>(
  bill: B,
  changes: Change[],
  changer: Changer,
): B {
  return changes.reduce((preview, change) => {
    try {
      return applyChange(preview, change, changer);
    } catch (error) {
      if (error instanceof Refusal) return preview;
      throw error;
    }
  }, nextRevision(bill));
}
