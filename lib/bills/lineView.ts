import { shownName } from '../guests/pass';
import type { Claim, Seat } from './bill';
import {
  isOnLine,
  isOverclaimed,
  isUnclaimed,
  unclaimedUnits,
  uncountedUnits,
  type ClaimedLine,
} from './claims';
import { explainLine } from './explain';
import { sliceLine } from './split';
import { listNames, shortName } from './wording';

/** Who has a line, with the reader first: "You ×2, Ben and Cai". */
export function describeHolders(
  line: ClaimedLine,
  diners: Seat[],
  uid: string,
): string {
  const { counts, sharers, qty } = line;
  function nameOf(diner: Seat) {
    const name =
      diner.uid === uid
        ? 'You'
        : shownName(shortName(diner.name, diners), diner.uid);
    const count = counts.get(diner.id);
    return count && count !== qty ? `${name}\u00A0×${count}` : name;
  }
  const list = (isListed: (id: string) => boolean) =>
    listNames(
      diners
        .filter(({ id }) => isListed(id))
        .sort((a, b) => Number(b.uid === uid) - Number(a.uid === uid))
        .map(nameOf),
      4,
    );
  const midSentence = (names: string) => names.replace(/^You\b/, 'you');

  if (sharers.size > 2 * Math.max(diners.length - sharers.size, 1)) {
    if (counts.size > 0)
      return `${list((id) => counts.has(id))}; ${sharers.size} share the rest`;
    const others = list((id) => !sharers.has(id));
    return others ? `Everyone but ${midSentence(others)}` : 'Everyone';
  }
  const holders = list((id) => isOnLine(line, id));
  if (sharers.size === 0 && [...counts.values()].join() === String(qty))
    return `Only ${midSentence(holders)}`;
  return holders || (line.total > 0 ? 'Nobody yet' : 'Free');
}

/** The one other claim that a row offers, beside its tap. */
type Shortcut = { label: string; claim: Claim };

const JUST_ONE = { label: 'Just 1', claim: 1 };

/** A line as `uid` sees it while claiming for `dinerId`, who is usually the same person. */
export function viewLine(
  line: ClaimedLine,
  diners: Seat[],
  dinerId: string,
  uid: string,
) {
  const { id, label, qty, total, counts, sharers, forAll } = line;
  const ticked = isOnLine(line, dinerId);
  const count = counts.get(dinerId) ?? 0;
  const weight = sharers.get(dinerId) ?? 0;
  const othersShare = sharers.size > Math.sign(weight);
  const available = uncountedUnits(line) + count;
  const { perUnit, perWeight } = sliceLine(line);
  const units = count + (weight * perWeight) / perUnit;
  const withTheTable = !!forAll && count === 0 && othersShare;

  function shortcut(): Shortcut | null {
    const isMe = diners.some((each) => each.id === dinerId && each.uid === uid);
    const onlyMine = { label: isMe ? 'Only mine' : 'Only theirs', claim: qty };
    if (withTheTable) return qty === 1 ? onlyMine : JUST_ONE;
    if (count === 0) return units > 1 ? JUST_ONE : null;
    if (!forAll) return null;
    return count < qty && available === qty
      ? onlyMine
      : { label: 'Share it', claim: 'share' };
  }

  return {
    id,
    label,
    qty,
    total,
    ticked,
    /** Others have counted every unit, so a share would be of nothing. */
    taken: !ticked && available <= 0,
    cost: explainLine(line, dinerId)?.amount ?? null,
    shortcut: ticked ? shortcut() : null,
    /** `units` is a fraction where several share. It stops short of taking a line from those who chose it. */
    stepper:
      ticked && qty > 1 && !withTheTable
        ? { units, most: available - Number(othersShare && !forAll) }
        : null,
    holders: describeHolders(line, diners, uid),
    unclaimedUnits: isUnclaimed(line) ? unclaimedUnits(line) : 0,
    overclaimed: isOverclaimed(line),
  };
}

export type LineView = ReturnType<typeof viewLine>;
