import type { Diner } from './bill';
import { explainLine } from './explain';
import {
  isOverclaimed,
  isUnclaimed,
  looseUnits,
  spareUnits,
  type ClaimedLine,
} from './table';
import { describeHolders } from './wording';

/** A line as `readerId` sees it while claiming for `dinerId`, who is usually the same person. */
export function viewLine(
  line: ClaimedLine,
  diners: Diner[],
  dinerId: string,
  readerId: string,
) {
  const { id, label, qty, total, claims, givenToAll = false } = line;
  const othersClaims = new Map(claims);
  othersClaims.delete(dinerId);
  return {
    id,
    label,
    qty,
    total,
    givenToAll,
    claim: claims.get(dinerId) ?? 0,
    cost: explainLine(line, dinerId, diners.length)?.amount ?? null,
    mostUnits: spareUnits({ ...line, claims: othersClaims }),
    looseUnits: looseUnits(line),
    faces: diners.filter((diner) => claims.has(diner.id)).slice(0, 3),
    holders: describeHolders(line, diners, readerId),
    unclaimed: isUnclaimed(line),
    overclaimed: isOverclaimed(line),
  };
}

export type LineView = ReturnType<typeof viewLine>;
