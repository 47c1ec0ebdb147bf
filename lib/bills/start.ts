import { memberName, type Group } from '../groups/group';
import type { Centavos } from '../money';
import { currentRsvps, type Rsvp } from '../outings/outing';
import type { Plan } from '../plans/plan';
import type { WithId } from '../refs';
import { formatDay, type Instant } from '../time';
import { findDiner, type Bill, type Diner } from './bill';
import { GUEST_PREFIX, type Change } from './fields';

type Start = Pick<
  Bill,
  'planId' | 'title' | 'mode' | 'organizerId' | 'createdAt'
>;

/** A typed total is what an equal split divides, and what an itemized bill is checked against. */
export function blankBill(
  group: WithId<Group>,
  start: Start,
  total: Centavos | null,
): Bill {
  const { organizerId, mode } = start;
  const printedSubtotal = mode === 'equal' ? total : null;
  return {
    ...start,
    groupId: group.id,
    payerId: organizerId,
    payerName: memberName(group, organizerId),
    state: 'draft',
    diners: [],
    peopleIds: [organizerId],
    removedAt: {},
    toldIds: [],
    lines: [],
    rulings: [],
    restSharedIds: [],
    subtotal: printedSubtotal ?? 0,
    serviceCharge: 0,
    tax: 0,
    taxIncluded: true,
    tip: 0,
    rates: { serviceCharge: null, tax: null, tip: null },
    discounts: [],
    printedSubtotal,
    amountDue: mode === 'equal' ? null : total,
    photoIds: [],
    revision: 0,
  };
}

export const addMembers = (uids: string[]) =>
  uids.map((uid): Change => ({ kind: 'addMember', uid }));

/** Those who said yes and their guests. With no yes to go by, the whole group. */
export function expectedDiners(
  group: Group,
  plan: Plan | null,
  rsvps: WithId<Rsvp>[],
): Change[] {
  const answers = plan ? currentRsvps(plan, rsvps, group.memberIds) : [];
  const going = answers.filter(({ status }) => status === 'yes');
  // Numbered, not named after the host, whose name must go when their account does.
  const brought = going
    .flatMap(({ id: hostId, guests }) =>
      Array.from({ length: guests }, (_, nth) => ({
        id: `${hostId}-${nth}`,
        hostId,
      })),
    )
    .map((guest, index) => ({ ...guest, name: `Guest ${index + 1}` }));
  const named = (plan?.namedGuests ?? []).map((guest) => ({
    ...guest,
    hostId: null,
  }));
  return [
    ...addMembers(
      going.length > 0 ? going.map(({ id }) => id) : group.memberIds,
    ),
    ...[...brought, ...named].map(({ id, name, hostId }): Change => ({
      kind: 'addGuest',
      dinerId: GUEST_PREFIX + id,
      name,
      hostId,
    })),
  ];
}

/** The shortest way from a blank bill to this one's diners, treats, covering and payer. */
export function seatingOf(bill: Bill): Change[] {
  const ids = (diners: Diner[]) => diners.map(({ id }) => id);
  const members = bill.diners.filter(({ guest }) => !guest);
  const guests = bill.diners.filter(({ guest }) => guest);
  return [
    ...addMembers(ids(members)),
    ...guests.map(({ id, name, hostId }): Change => ({
      kind: 'addGuest',
      dinerId: id,
      name,
      hostId: findDiner(bill, hostId)?.id ?? null,
    })),
    // Guests first: until then their hosts cover them, which could close a circle.
    ...[...guests, ...members.filter(({ coveredBy }) => coveredBy)].map(
      ({ id, coveredBy = null }): Change => ({
        kind: 'cover',
        dinerId: id,
        by: coveredBy,
      }),
    ),
    {
      kind: 'treat',
      dinerIds: ids(bill.diners.filter(({ treated }) => treated)),
      on: true,
    },
    {
      kind: 'ownOnly',
      dinerIds: ids(bill.diners.filter(({ ownOnly }) => ownOnly)),
      on: true,
    },
    { kind: 'payer', uid: bill.payerId },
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
