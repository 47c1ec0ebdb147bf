import type { WithId } from '../refs';
import type { Bill, Claim, Claims, OwnClaim, Ruling } from './bill';
import { checkLimit, MOST_UNITS } from './limits';

export const isReadyToClaim = (bill: Bill) =>
  bill.mode === 'itemized' && bill.lines.length > 0;

const isClaim = (value: unknown): value is Claim =>
  value === 'share' ||
  (Number.isInteger(value) &&
    Number(value) >= 0 &&
    Number(value) <= MOST_UNITS);

/** The sound entries of a claims document, by line. The rules cannot check them. */
export function ownClaims(document?: Claims): [string, OwnClaim][] {
  return Object.entries(document?.lines ?? {}).filter(([, entry]) =>
    isClaim(entry?.claim),
  );
}

/**
 * Whether a diner made this claim knowing that revision of the bill. No clock
 * is asked, and a revision that the bill has not reached proves nothing.
 */
export const cameAfter = ({ seen }: OwnClaim, revision: number, bill: Bill) =>
  Number.isInteger(seen) && seen >= revision && seen <= bill.revision;

/** Members who have claimed a line but are not among the diners yet. */
export function unseatedClaimers(
  bill: Bill,
  claims: WithId<Claims>[],
): string[] {
  const seated = new Set(bill.diners.map(({ id }) => id));
  const hasClaimed = (document: WithId<Claims>) => {
    const removedAt = bill.removedAt[document.id];
    return ownClaims(document).some(
      ([lineId, own]) =>
        own.claim !== 0 &&
        (removedAt === undefined || cameAfter(own, removedAt, bill)) &&
        bill.lines.some(({ id }) => id === lineId),
    );
  };
  return claims
    .filter((document) => !seated.has(document.id) && hasClaimed(document))
    .map(({ id }) => id);
}

/** Member diners who have not said that they are done. */
export function stillClaiming(bill: Bill, claims: WithId<Claims>[]): string[] {
  const done = new Set(claims.filter((each) => each.done).map(({ id }) => id));
  return bill.diners
    .filter(({ id, guest }) => !guest && !done.has(id))
    .map(({ id }) => id);
}

/** Replaces the ruling for one line and diner. A null claim withdraws it. */
export function withRuling(
  bill: Bill,
  { lineId, dinerId }: Pick<Ruling, 'lineId' | 'dinerId'>,
  claim: Claim | null,
): Ruling[] {
  const others = bill.rulings.filter(
    (ruling) => ruling.lineId !== lineId || ruling.dinerId !== dinerId,
  );
  if (claim === null) return others;
  checkLimit('claims made for other people', others.length + 1);
  return [...others, { lineId, dinerId, claim, revision: bill.revision }];
}
