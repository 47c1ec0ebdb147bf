import type { Group } from '../groups/group';
import { findGuest, seatIdIn } from '../groups/guests';
import type { Centavos } from '../money';
import { currentRsvps, guestsGoing, type Rsvp } from '../outings/outing';
import type { Plan } from '../plans/plan';
import { voterIdsOf } from '../plans/voting';
import type { WithId } from '../refs';
import { formatDay, type Instant } from '../time';
import type { Bill } from './bill';
import { applyChanges, type Actor } from './changes';
import type { BillChange, Receipt } from './fields';
import { receiptOf, withReceipt } from './receipt';
import { guestSeatId, withSeatIds } from './seats';

/** Stands in for a bill's id, and so in its guests' seat ids, until the server gives it one. */
export const NEW_BILL_ID = 'new';

type BlankBillFields = Pick<Bill, 'title' | 'mode' | 'style'> & {
  organizer: { id: string; name: string };
  group: WithId<Group> | null;
  plan: WithId<Plan> | null;
  now: Instant;
};

/** A bill with no diners and no amount, paid by whoever starts it. */
export function blankBill({
  organizer,
  group,
  plan,
  now,
  ...start
}: BlankBillFields): WithId<Bill> {
  return {
    ...start,
    id: NEW_BILL_ID,
    groupId: group?.id ?? null,
    groupName: group?.name ?? null,
    planId: plan?.id ?? null,
    date: Math.min(plan?.decision?.startsAt ?? now, now),
    createdAt: now,
    organizerId: organizer.id,
    state: 'draft',
    seats: [{ ...organizer, uid: organizer.id, absent: true }],
    paidBy: [{ seatId: organizer.id, amount: null }],
    peopleIds: [organizer.id],
    removedAt: {},
    notifiedIds: [],
    lines: [],
    assignments: [],
    sharedAt: {},
    subtotal: 0,
    serviceCharge: 0,
    fees: [],
    tax: 0,
    taxIncluded: true,
    rounding: 0,
    tip: 0,
    rates: { serviceCharge: null, tax: null, tip: null },
    discounts: [],
    printedSubtotal: null,
    amountDue: null,
    photoIds: [],
    revision: 0,
  };
}

type TypedAmounts = { total: Centavos | null; receipt?: Receipt };

/** A typed total is what was paid, and so stands as the amount due. */
export const withTypedAmounts = (
  bill: WithId<Bill>,
  { total, receipt }: TypedAmounts,
) => withReceipt(bill, { ...(receipt ?? receiptOf(bill)), amountDue: total });

/** The receipt goes on twice: a change may name its deposit, and its discounts may name diners. */
export const startBill = (
  blank: WithId<Bill>,
  entered: TypedAmounts & { changes: BillChange[] },
  actor: Actor,
) =>
  withTypedAmounts(
    applyChanges(withTypedAmounts(blank, entered), entered.changes, actor),
    entered,
  );

export function withBillId(bill: WithId<Bill>, id: string): WithId<Bill> {
  const standIn = guestSeatId(NEW_BILL_ID, '');
  return withSeatIds({ ...bill, id }, (seatId) =>
    seatId.startsWith(standIn)
      ? guestSeatId(id, seatId.slice(standIn.length))
      : seatId,
  );
}

export const addMembers = (uids: string[]) =>
  uids.map((uid): BillChange => ({ kind: 'addMember', uid }));

/** Those who said yes and their guests. With no yes to go by, the whole group. */
export function expectedDiners(
  group: Group,
  plan: Plan | null,
  rsvps: WithId<Rsvp>[],
): BillChange[] {
  const answers = plan ? currentRsvps(plan, rsvps, voterIdsOf(group)) : [];
  const going = answers
    .filter(({ status }) => status === 'yes')
    .map((rsvp) => ({ ...rsvp, id: seatIdIn(group, rsvp.id) }));
  // Numbered, not named after the host, whose name must go when their account does.
  const brought = going
    .flatMap(({ id: hostId, guests }) =>
      Array.from({ length: guests }, (_, nth) => ({
        id: `${hostId}-${nth}`,
        hostId,
      })),
    )
    .map((guest, index) => ({ ...guest, name: `Guest ${index + 1}` }));
  const named = (plan ? guestsGoing(plan) : []).map((guest) => ({
    ...guest,
    hostId: null,
  }));
  return [
    ...addMembers(
      going.length > 0 ? going.map(({ id }) => id) : group.memberIds,
    ),
    ...[...brought, ...named].map(({ id, name, hostId }): BillChange =>
      findGuest(group, id)
        ? { kind: 'addMember', uid: id }
        : {
            kind: 'addGuest',
            dinerId: guestSeatId(NEW_BILL_ID, id),
            name,
            hostId,
          },
    ),
  ];
}

export function suggestTitle(
  plan: Plan | null,
  earlierBills: number,
  now: Instant,
): string {
  if (!plan) return `Meal on ${formatDay(now)}`;
  return earlierBills > 0
    ? `${plan.title}, bill ${earlierBills + 1}`
    : plan.title;
}
