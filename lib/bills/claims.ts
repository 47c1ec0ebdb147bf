import type { Roster } from '../groups/group';
import type { WithId } from '../refs';
import type { Assignment, Bill, Claim, Claims } from './bill';
import { BILL_LIMITS, checkLimit } from './limits';
import {
  dinersOf,
  findSeat,
  withDiner,
  withoutDiner,
  withTidySeats,
} from './seats';

export const isReadyToClaim = (bill: Bill) =>
  bill.mode === 'itemized' && bill.lines.length > 0;

/** A claim, and the revision of the bill that whoever made it was looking at. */
export type DatedClaim = Pick<Assignment, 'claim' | 'revision'>;

/** As text, such as `share@7`: rules cannot loop over a map, but can match its joined values. */
export const writeClaim = (claim: Claim, revision: number) =>
  `${claim}@${revision}`;

const WRITTEN_CLAIM = /^(share|\d{1,4})@(\d{1,9})$/;

export function readClaim(
  written: string | undefined,
  bill: Pick<Bill, 'revision'>,
): DatedClaim | undefined {
  const match = written && WRITTEN_CLAIM.exec(written);
  if (!match) return undefined;
  const seen = Number(match[2]);
  return {
    claim: match[1] === 'share' ? 'share' : Number(match[1]),
    // Nobody can have seen a revision that the bill has not reached.
    revision: seen > bill.revision ? 0 : seen,
  };
}

/** A claim made for a diner stands until they have seen it and tapped again. No clock is asked. */
export const standingClaim = (own?: DatedClaim, assigned?: DatedClaim) =>
  own && (!assigned || own.revision >= assigned.revision) ? own : assigned;

/** Replaces the claim made for one diner on one line. */
export function withAssignment(
  bill: Bill,
  { lineId, dinerId, claim, by }: Omit<Assignment, 'revision'>,
): Assignment[] {
  const others = bill.assignments.filter(
    (other) => other.lineId !== lineId || other.dinerId !== dinerId,
  );
  checkLimit('claims made for other people', others.length + 1);
  return [...others, { lineId, dinerId, claim, by, revision: bill.revision }];
}

/** Claims from before they were taken off the bill do not count. */
const claimsAnything = (bill: Bill, { id, lines }: WithId<Claims>) =>
  bill.lines.some((line) => {
    const own = readClaim(lines?.[line.id], bill);
    return !!own?.claim && own.revision >= (bill.removedAt[id] ?? 0);
  });

/** Who has become a diner by claiming a line, and who has stopped being one by dropping their last. */
export function comingAndGoing(bill: Bill, claims: WithId<Claims>[]) {
  const diners = new Map(dinersOf(bill).map((diner) => [diner.uid, diner]));
  const idsOf = (some: WithId<Claims>[]) => some.map(({ id }) => id);
  return {
    coming: idsOf(
      claims.filter((own) => !diners.has(own.id) && claimsAnything(bill, own)),
    ),
    going: idsOf(
      claims.filter(
        (own) => diners.get(own.id)?.selfAdded && !claimsAnything(bill, own),
      ),
    ),
  };
}

/** The bill with its diners as the claims make them. The same object, if they change nothing. */
export function withClaimers<B extends Bill>(
  bill: B,
  claims: WithId<Claims>[],
  group: Roster | null,
): B {
  const { coming, going } = comingAndGoing(bill, claims);
  const rest = going.reduce(withoutDiner, bill);
  const admitted = coming
    .filter((uid) => group?.memberIds.includes(uid) || findSeat(bill, uid))
    .slice(0, BILL_LIMITS.diners - dinersOf(rest).length);
  if (admitted.length + going.length === 0) return bill;
  const seats = admitted.reduce(
    (all, uid) => withDiner({ seats: all }, uid, group, { selfAdded: true }),
    rest.seats,
  );
  return withTidySeats({ ...rest, seats });
}

/** The uids of the diners who can claim for themselves, and have not said that they are done. */
export function stillClaiming(bill: Bill, claims: WithId<Claims>[]): string[] {
  const done = new Set(claims.filter((each) => each.done).map(({ id }) => id));
  return dinersOf(bill)
    .flatMap(({ uid }) => uid ?? [])
    .filter((uid) => !done.has(uid));
}

/** Where a diner and someone who claimed for them differ, and which of the two was overruled by which. */
export function disagreements(bill: Bill, claims: WithId<Claims>[]) {
  const holders = new Map(dinersOf(bill).map(({ id, uid }) => [id, uid]));
  const documents = new Map(claims.map(({ id, lines }) => [id, lines]));
  return bill.assignments.flatMap((assigned) => {
    const { lineId, dinerId, by } = assigned;
    const uid = holders.get(dinerId);
    if (!uid || !by || uid === by) return [];
    const own = readClaim(documents.get(uid)?.[lineId], bill);
    if (!own || own.claim === assigned.claim) return [];
    return standingClaim(own, assigned) === own
      ? { lineId, overruled: by, by: uid }
      : { lineId, overruled: uid, by };
  });
}
