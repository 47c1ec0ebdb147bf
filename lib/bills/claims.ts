import type { Roster } from '../groups/group';
import { currentSeatId } from '../ledger/debt';
import type { WithId } from '../refs';
import type {
  Assignment,
  Bill,
  BillLine,
  Charges,
  Claim,
  Claims,
  Seat,
} from './bill';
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
type ClaimAtRevision = Pick<Assignment, 'claim' | 'revision'>;

/** As text, such as `share@7`: rules cannot loop over a map, but can match its joined values. */
export const writeClaim = (claim: Claim, revision: number) =>
  `${claim}@${revision}`;

const WRITTEN_CLAIM = /^(share|\d{1,4})@(\d{1,9})$/;

export function readClaim(
  written: string | undefined,
  bill: Pick<Bill, 'revision'>,
): ClaimAtRevision | undefined {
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
export const standingClaim = (
  own?: ClaimAtRevision,
  assigned?: ClaimAtRevision,
) => (own && (!assigned || own.revision >= assigned.revision) ? own : assigned);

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
export function claimerChanges(bill: Bill, claims: WithId<Claims>[]) {
  const diners = new Map(dinersOf(bill).map((diner) => [diner.uid, diner]));
  const idsOf = (some: WithId<Claims>[]) => some.map(({ id }) => id);
  return {
    joining: idsOf(
      claims.filter((own) => !diners.has(own.id) && claimsAnything(bill, own)),
    ),
    leaving: idsOf(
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
  const { joining, leaving } = claimerChanges(bill, claims);
  const rest = leaving.reduce(withoutDiner, bill);
  const admitted = joining
    .filter((uid) => group?.memberIds.includes(uid) || findSeat(bill, uid))
    .slice(0, BILL_LIMITS.diners - dinersOf(rest).length);
  if (admitted.length + leaving.length === 0) return bill;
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

export type ClaimedLine = BillLine & {
  /** Units by diner. Nobody here has a count of zero. */
  counts: Map<string, number>;
  /** Those who divide the units that nobody counted, each with their `weightOf`. */
  sharers: Map<string, number>;
  /** It started as everybody's, though some may have dropped it since. */
  forAll?: boolean;
};

/** A bill with everyone's claims on its lines: all that a split needs. */
export type ClaimedBill = Charges & {
  mode: Bill['mode'];
  diners: Seat[];
  items: ClaimedLine[];
};

/** A diner's portion in halves, so that it is a whole number. */
export const weightOf = ({ portion = 1 }: Seat) => portion * 2;

/** Gives a function that works out who has one line, so a screen pays only for those that it shows. */
export function claimsByLine(bill: Bill) {
  const diners = dinersOf(bill).map((diner) => ({
    id: diner.id,
    weight: weightOf(diner),
    // A deleted account holds its seat no longer, but what it claimed stays.
    uid: diner.guest ? diner.uid : currentSeatId(diner),
  }));
  const assignments = new Map<string, Map<string, Assignment>>();
  for (const each of bill.assignments)
    assignments.set(
      each.lineId,
      (assignments.get(each.lineId) ?? new Map()).set(each.dinerId, each),
    );

  return (
    line: BillLine,
    writtenBy: (uid: string) => string | undefined,
  ): ClaimedLine => {
    const assigned = assignments.get(line.id);
    const sharedAt =
      bill.sharedAt[line.id] ?? (bill.style === 'shared' ? 0 : null);
    const claimed = {
      ...line,
      counts: new Map<string, number>(),
      sharers: new Map<string, number>(),
      forAll: sharedAt !== null,
    };
    for (const { id, weight, uid } of diners) {
      const own = uid ? readClaim(writtenBy(uid), bill) : undefined;
      const { claim = 0, revision = -1 } =
        standingClaim(own, assigned?.get(id)) ?? {};
      if (claim !== 'share' && claim > 0) claimed.counts.set(id, claim);
      if (claim === 'share' || (sharedAt !== null && revision < sharedAt))
        claimed.sharers.set(id, weight);
    }
    // Nobody asked for these shares, so they give way once every unit is counted.
    if (claimed.forAll && uncountedUnits(claimed) <= 0) claimed.sharers.clear();
    return claimed;
  };
}

export function applyClaims(bill: Bill, claims: WithId<Claims>[]): ClaimedBill {
  const withClaims = claimsByLine(bill);
  const documents = new Map(claims.map(({ id, lines }) => [id, lines]));
  const items = bill.lines.map((line) =>
    withClaims(line, (uid) => documents.get(uid)?.[line.id]),
  );
  return { ...bill, diners: dinersOf(bill), items };
}

/** These go to the sharers. Negative when more are counted than were ordered. */
export function uncountedUnits({ qty, counts }: ClaimedLine): number {
  let left = qty;
  for (const count of counts.values()) left -= count;
  return left;
}

/** Units that nobody has counted or taken a share of. */
export const unclaimedUnits = (line: ClaimedLine) =>
  line.sharers.size > 0 ? 0 : Math.max(uncountedUnits(line), 0);

export const isUnclaimed = (line: ClaimedLine) =>
  line.total > 0 && unclaimedUnits(line) > 0;

/** Counts exceed the quantity, or leave nothing for someone who has a share. */
export const isOverclaimed = (line: ClaimedLine) =>
  uncountedUnits(line) < Math.min(line.sharers.size, 1);

export const isOnLine = (line: ClaimedLine, dinerId: string) =>
  line.counts.has(dinerId) || line.sharers.has(dinerId);

export const linesClaimedBy = (table: ClaimedBill, dinerId: string) =>
  table.items.filter((line) => isOnLine(line, dinerId));
