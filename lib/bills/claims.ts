import { FORMER_MEMBER } from '../groups/group';
import type { WithId } from '../refs';
import { DAY } from '../time';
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

/** Whether the diner had seen that revision. One that the bill has not reached proves nothing. */
const cameAfter = ({ seen }: OwnClaim, revision: number, bill: Bill) =>
  Number.isInteger(seen) && seen >= revision && seen <= bill.revision;

/** No phone stays out of touch with an open bill for longer, so such a time is false. */
const LONGEST_SILENCE = DAY;

/** Whether a diner's claim is the later word. The phone's own clock has no say. */
export function outranks(own: OwnClaim, ruling: Ruling, bill: Bill): boolean {
  const lead =
    typeof own.madeAt === 'number' && ruling.at ? own.madeAt - ruling.at : 0;
  return (
    cameAfter(own, ruling.revision, bill) ||
    (lead > 0 && lead < LONGEST_SILENCE)
  );
}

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

/** Diners with an account who have not said that they are done. */
export function stillClaiming(bill: Bill, claims: WithId<Claims>[]): string[] {
  const done = new Set(claims.filter((each) => each.done).map(({ id }) => id));
  return bill.diners
    .filter(
      ({ id, name, guest }) =>
        !guest && name !== FORMER_MEMBER && !done.has(id),
    )
    .map(({ id }) => id);
}

/** Replaces the ruling for one line and diner. A null claim withdraws it. */
export function withRuling(
  bill: Bill,
  { lineId, dinerId, at }: Pick<Ruling, 'lineId' | 'dinerId' | 'at'>,
  claim: Claim | null,
): Ruling[] {
  const others = bill.rulings.filter(
    (ruling) => ruling.lineId !== lineId || ruling.dinerId !== dinerId,
  );
  if (claim === null) return others;
  checkLimit('claims made for other people', others.length + 1);
  return [...others, { lineId, dinerId, claim, at, revision: bill.revision }];
}
