import { FORMER_MEMBER, memberName, type Group } from '../groups/group';
import { refuse } from '../refusal';
import { findDiner, type Bill, type Diner } from './bill';
import { coverChains } from './covering';
import { BILL_LIMITS, checkLimit } from './limits';

export const dinerOn = (bill: Bill, id: string) =>
  findDiner(bill, id) ??
  refuse('not-found', 'That person is not on this bill.');

/** Seats a member by join order, ahead of the guests. A deleted group is null. */
export function withMember(
  diners: Diner[],
  uid: string,
  group: Group | null,
): Diner[] {
  if (findDiner({ diners }, uid)) return diners;
  checkLimit('diners', diners.length + 1);
  const joined = group?.memberIds.indexOf(uid) ?? -1;
  const joinedLater = new Set(joined < 0 ? [] : group?.memberIds.slice(joined));
  const next = diners.findIndex(
    ({ id, guest }) => guest || joinedLater.has(id),
  );
  const place = next < 0 ? diners.length : next;
  const name = group ? memberName(group, uid) : FORMER_MEMBER;
  return [...diners.slice(0, place), { id: uid, name }, ...diners.slice(place)];
}

/** Seats as many of those who have claimed as there is room for. */
export function withClaimers<B extends Bill>(
  bill: B,
  uids: string[],
  group: Group | null,
): B {
  if (uids.length === 0) return bill;
  const diners = uids
    .slice(0, BILL_LIMITS.diners - bill.diners.length)
    .reduce((seated, uid) => withMember(seated, uid, group), bill.diners);
  return { ...bill, diners };
}

/** A guest starts out covered by their host. */
export function withGuest(
  bill: Bill,
  guest: Pick<Diner, 'id' | 'name' | 'hostId'>,
): Diner[] {
  if (findDiner(bill, guest.id)) return bill.diners;
  checkLimit('diners', bill.diners.length + 1);
  const coveredBy = guest.hostId && dinerOn(bill, guest.hostId).id;
  return [...bill.diners, { ...guest, guest: true, coveredBy }];
}

export function withDinerFields(
  bill: Bill,
  ids: string[],
  fields: Partial<Diner>,
): Diner[] {
  const chosen = new Set(ids.map((id) => dinerOn(bill, id)));
  return bill.diners.map((diner) =>
    chosen.has(diner) ? { ...diner, ...fields } : diner,
  );
}

export function withCover(
  bill: Bill,
  dinerId: string,
  by: string | null,
): Diner[] {
  const diners = withDinerFields(bill, [dinerId], {
    coveredBy: by && dinerOn(bill, by).id,
  });
  if (!coverChains(diners))
    refuse(
      'failed-precondition',
      'They would be covering each other in a circle, with nobody left to pay.',
    );
  return diners;
}

/** A member's claims are kept, and count again if they are put back. */
export function withoutDiner(bill: Bill, dinerId: string): Partial<Bill> {
  const isOther = (id?: string | null) => id !== dinerId;
  return {
    diners: bill.diners
      .filter(({ id }) => isOther(id))
      .map((diner) =>
        isOther(diner.coveredBy) ? diner : { ...diner, coveredBy: null },
      ),
    discounts: bill.discounts.map((each) => ({
      ...each,
      for: each.for.filter(isOther),
    })),
    ...(findDiner(bill, dinerId)?.guest
      ? { rulings: bill.rulings.filter((ruling) => isOther(ruling.dinerId)) }
      : { removedAt: { ...bill.removedAt, [dinerId]: bill.revision } }),
  };
}

/** Once money has moved nobody drops out, since they may be due a refund. */
export function peopleOn(bill: Bill): string[] {
  return [
    ...new Set([
      bill.organizerId,
      bill.payerId,
      ...bill.diners.filter(({ guest }) => !guest).map(({ id }) => id),
      ...(bill.paymentsMade ? bill.peopleIds : []),
    ]),
  ];
}
