import type { WithId } from '../refs';
import type { Assignment, Bill, BillLine, Claims, Seat } from './bill';
import { readClaim, standingClaim } from './claims';
import { dinersOf } from './seats';
import type { Charges } from './totals';

export type ClaimedLine = BillLine & {
  /** Units by diner. Nobody here has a count of zero. */
  counts: Map<string, number>;
  /** Those who divide the units that nobody counted, each with their `weightOf`. */
  sharers: Map<string, number>;
  /** It started as everybody's, though some may have dropped it since. */
  forAll?: boolean;
};

/** A bill with everyone's claims on its lines: all that a split needs. */
export type Table = Charges & {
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
    uid: diner.guest ? diner.uid : (diner.mergedInto ?? diner.id),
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

export function applyClaims(bill: Bill, claims: WithId<Claims>[]): Table {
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
export const looseUnits = (line: ClaimedLine) =>
  line.sharers.size > 0 ? 0 : Math.max(uncountedUnits(line), 0);

export const isUnclaimed = (line: ClaimedLine) =>
  line.total > 0 && looseUnits(line) > 0;

/** Counts exceed the quantity, or leave nothing for someone who has a share. */
export const isOverclaimed = (line: ClaimedLine) =>
  uncountedUnits(line) < Math.min(line.sharers.size, 1);

export const isOnLine = (line: ClaimedLine, dinerId: string) =>
  line.counts.has(dinerId) || line.sharers.has(dinerId);

export const linesClaimedBy = (table: Table, dinerId: string) =>
  table.items.filter((line) => isOnLine(line, dinerId));
