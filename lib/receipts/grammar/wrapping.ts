import { sum } from '../../money';
import { quantile, rankBy } from '../ranking';
import { WEIGHTS } from './weights';

/** Some or all of a name, on one row. `start` and `end` are columns, and `margin` is that of any count before it. */
export type NamePart = {
  text: string;
  margin: number;
  start: number;
  end: number;
  /** A blank or a rule parts it from the row above. */
  apart: boolean;
  /** It has a count or a price of its own. */
  counted: boolean;
};

/** The rows that are surely a line's name, and the unpriced rows on either side, top to bottom. */
export type NameRows<P extends NamePart = NamePart> = {
  above: P[];
  own: P[];
  below: P[];
};

/** How a till sets a name that is longer than `width` letters: going on `below` the price, or starting `above` it. */
type Style = { side: 'above' | 'below'; hanging: boolean; width: number };

const COSTS = WEIGHTS.wrapping;
/** In columns. */
export const FLUSH = 0.8;
const TOLERANCE = { letters: 2, hanging: 5, gutter: 5 };

/** In letters. A till wraps at less than this only for want of room. */
export const NARROW = 16;

const NOTE_MARK = /^[-+*>#~=]|:/;
const NOTE_WORD = /^(?:no|add|extra|sub|side|less)\b|,/i;
const LINKS = String.raw`(?:&|\b(?:with|and|na|sa|at|ng|con|de|of)\b|\bw/)`;
const UNFINISHED = new RegExp(String.raw`(?:${LINKS}|\([^)]*|[a-z]-)$`, 'i');
const CONTINUED = new RegExp(String.raw`^(?:${LINKS}|[^(]*\))`, 'i');

const isFlush = (part: NamePart, other: NamePart) =>
  part.margin < other.start + FLUSH && other.margin < part.start + FLUSH;

/** 1 for capitals, -1 for small letters, and 0 for too few of either to tell. */
const caseOf = ({ text }: NamePart) =>
  /[a-z]{3}/.test(text) ? -1 : Number(/[A-Z]{5}/.test(text));

/** A till may break a name at a hyphen, or in the middle of a word. */
export const joinParts = (texts: string[]) =>
  texts.reduce((name, next) => {
    const inWord =
      /^(?:\S+ )+[A-Z][\w-]*$/.test(name) &&
      /^[a-z]/.test(next) &&
      !CONTINUED.test(next);
    return inWord || /\w-$/.test(name) ? name + next : `${name} ${next}`.trim();
  }, '');

const firstWordOf = ({ text }: NamePart) => text.split(' ')[0]!.length;

/** Where `row` would end if the first word of `next` were on it too. */
const reachOf = (row: NamePart, next: NamePart) =>
  row.end + 1 + firstWordOf(next);

/** Adds up the costs, each as many times as it applies. */
const costOf = (times: { [Name in keyof typeof COSTS]?: number | boolean }) =>
  sum(
    Object.entries(times).map(
      ([name, count]) =>
        COSTS[name as keyof typeof COSTS] * Math.max(0, Number(count)),
    ),
  );

/** What the words alone gain by being one name. `priced` is whether `next` would otherwise start a line. */
function phraseBonus(row: NamePart, next: NamePart, priced: boolean): number {
  if (UNFINISHED.test(row.text)) return COSTS.brokenPhrase;
  const continues =
    CONTINUED.test(next.text) ||
    (/^[a-z(]/.test(next.text) && /^[A-Z]/.test(row.text));
  if (!continues) return 0;
  return priced ? COSTS.brokenPhrase : COSTS.continuedPhrase;
}

/** The names as a till of this style would have set them, and the cost of believing that. */
function wrapAs<P extends NamePart>(
  names: NameRows<P>[],
  edge: number,
  style: Style | null,
  free: Set<NamePart>,
) {
  const owned: NamePart[] = names.flatMap(({ own }) => own);
  const longest = Math.min(
    style?.width ?? 0,
    Math.max(...owned.map(({ text }) => text.length)),
  );
  const joins: {
    row: NamePart;
    next: NamePart;
    cost: number;
    rarity: number;
  }[] = [];

  function tryJoin(
    row: NamePart,
    next: NamePart,
    { side, hanging, width }: Style,
  ) {
    const loose = side === 'below' ? next : row;
    const indent = next.start - row.start;
    if (
      next.apart ||
      !(
        isFlush(next, row) ||
        (hanging && indent > 0 && indent < TOLERANCE.hanging)
      )
    )
      return false;
    const roomIn = ({ text }: NamePart) =>
      width - text.length - firstWordOf(next);
    const hangs = hanging && !owned.includes(row);
    const cost =
      costOf({
        roomLeft: roomIn(row) - (hangs ? TOLERANCE.letters : 0),
        columnLeft: Math.min(edge - 1 - reachOf(row, next), TOLERANCE.gutter),
        overlong: loose.text.length > width + TOLERANCE.letters,
        markedAsNote: NOTE_MARK.test(loose.text),
        wordedAsNote: NOTE_WORD.test(loose.text),
        otherCase: caseOf(row) * caseOf(next) < 0,
        ownCount: loose.counted,
        hangingIndent: hanging && !hangs && isFlush(next, row),
        outsideTable: free.has(loose),
      }) - phraseBonus(row, next, owned.includes(next));
    if (cost >= COSTS.mostJoinCost) return false;
    // A note falls by any name, and the rest of a name only by a full one.
    const full = owned.filter((part) => roomIn(part) <= width - longest);
    const isFirst = owned.includes(side === 'below' ? row : next);
    const rarity = -Math.log((full.length + 0.5) / (owned.length + 1));
    joins.push({
      row,
      next,
      cost,
      rarity: isFirst ? Math.min(rarity, COSTS.mostRarity) : 0,
    });
    return true;
  }

  const wrapped = names.map(({ above, own, below }) => {
    const parts = [...own];
    if (!style || own.length === 0) return parts;
    if (style.side === 'below')
      below.every(
        (next) => tryJoin(parts.at(-1)!, next, style) && parts.push(next),
      );
    else
      [...above]
        .reverse()
        .every((row) => tryJoin(row, parts[0]!, style) && parts.unshift(row));
    return parts;
  });

  const seen = new Set<NamePart>([...wrapped.flat(), ...free]);
  const notes = names.flatMap(({ above, own, below }) =>
    [...above, ...below]
      .filter(
        (part) =>
          !seen.has(part) && seen.add(part) && !NOTE_MARK.test(part.text),
      )
      .map((part) => ({ flush: !!own[0] && isFlush(part, own[0]) })),
  );
  const alike = joins.some(({ row, next }) =>
    notes.some(({ flush }) => flush === isFlush(next, row)),
  );
  const reach = Math.min(...joins.map(({ row, next }) => reachOf(row, next)));
  const narrowness = Math.max(NARROW - (style?.width ?? 0), -TOLERANCE.letters);
  const trust = alike ? COSTS.rarityAmongNotes : 1;
  const cost =
    costOf({
      note: notes.length && notes.length + 1,
      flushNotes: notes.some(({ flush }) => flush),
      notesLikeNames: alike,
      tillWraps: !!style,
      priceOnLastRow: style?.side === 'above',
      countOnLastRow: joins.some(({ next }) => next.margin < next.start),
      hangingIndent: !!style?.hanging,
      unusedColumn: Math.min(
        edge - TOLERANCE.gutter - reach,
        TOLERANCE.gutter + narrowness,
      ),
    }) + sum(joins.map((join) => join.cost - trust * join.rarity));
  return { wrapped, cost };
}

/**
 * Tells the rest of a name from a note, by finding the one way of wrapping that
 * best explains every unpriced row. `edge` is the column at which the figures
 * start, and `free` rows may be the receipt's header. The likeliest comes
 * first, and after it any that are nearly as likely.
 */
export function wrappingsOf<P extends NamePart>(
  names: NameRows<P>[],
  edge: number,
  free: P[],
): P[][][] {
  const lengthsOf = (parts: NamePart[]) => parts.map(({ text }) => text.length);
  // On a long bill, a name or two will have been misread as longer than any can be.
  const least = quantile(lengthsOf(names.flatMap(({ own }) => own)), 0.94);
  const room =
    edge - Math.min(...names.flatMap(({ own }) => own[0]?.start ?? []));
  const loose = lengthsOf(
    names.flatMap(({ above, below }) => [...above, ...below]),
  );
  const styles = [
    ...new Set([least, ...loose.filter((length) => length > least)]),
  ].flatMap((width) =>
    (['below', 'above'] as const)
      // Beside the price, a name has only the room that the figures leave.
      .filter((side) => side === 'above' || width <= Math.max(least, room))
      .flatMap((side) =>
        [false, true].map((hanging) => ({ side, hanging, width })),
      ),
  );
  const ranked = rankBy(
    [null, ...styles].map((style) => wrapAs(names, edge, style, new Set(free))),
    ({ cost }) => -cost,
  );
  return ranked
    .filter(
      ({ cost }) => cost - ranked[0]!.cost < WEIGHTS.confidence.wrappingLead,
    )
    .map(({ wrapped }) => wrapped);
}
