import type { RowKind } from './kinds';

/** A `credit` is a line that takes its amount off. With `none` a row adds nothing. */
export type RowRole = 'line' | 'credit' | 'add' | 'deduct' | 'none';

export type RoleCosts = Partial<Record<RowRole, number>>;

/** What a row's place on the paper says of it, whatever its words. */
type Position =
  /** Counted or placed like the dishes around it. */
  | 'amongDishes'
  /** Indented like a note, or with no decimal point. */
  | 'slight'
  /** Outside the column of amounts. */
  | 'stray'
  /** Repeats the sum of the rows above it. */
  | 'recap'
  /** A tax on one seat or one course, which the end of the bill may or may not repeat. */
  | 'sectionCharge'
  /** Unknown words that run on from the dishes, or stand above the subtotal. */
  | 'likeDish'
  | 'otherwise';

type CostTable = Partial<Record<RowKind | Position, RoleCosts>>;

/**
 * Every judgement that the grammar makes, in log odds: a cost of 2.3 makes
 * something ten times less likely.
 */
export const WEIGHTS = {
  /** The cost of each role for a row that stands among the lines. */
  amongLines: {
    item: { line: 0, none: 5, deduct: 7 },
    slight: { line: 0, none: 2.5, deduct: 4 },
    stray: { line: 1, none: 0 },
    recap: { line: 0.5, none: 0 },
    sectionCharge: { none: 0, add: 0.3 },
    amongDishes: { line: 0.4, none: 2.5 },
    fee: { line: 0, none: 4 },
    section: { line: 0, none: 0.3 },
    void: { credit: 0, none: 2, line: 3.5 },
    discount: { deduct: 0, none: 2.5, line: 2 },
    vatRelief: { deduct: 0, none: 2, line: 3.5 },
    deposit: { deduct: 0, line: 1, none: 2.5 },
    service: { add: 0.5, none: 3, line: 3 },
    tax: { none: 1.5, add: 2, line: 3.5 },
    otherwise: { none: 1.5, line: 3.5 },
  } satisfies CostTable,

  /** The same for a row under the lines. */
  belowLines: {
    item: { none: 1.5, add: 1.5, deduct: 2.5 },
    likeDish: { none: 4, add: 6, deduct: 7 },
    fee: { add: 0.3, none: 2.5, deduct: 3 },
    section: { none: 0, add: 2.5, deduct: 3.5 },
    void: { deduct: 0.5, none: 2 },
    discount: { deduct: 0, none: 2, add: 4.5 },
    vatRelief: { none: 0.2, deduct: 0.2, add: 4 },
    deposit: { deduct: 0, add: 2, none: 3 },
    service: { add: 0, none: 2.5, deduct: 3.5 },
    tip: { add: 0.5, none: 1 },
    tax: { add: 0.2, none: 0.3, deduct: 3.5 },
    rounding: { add: 0.5, deduct: 0.5, none: 1.5 },
    payment: { none: 0, deduct: 3, add: 3.5 },
    aside: { none: 0, deduct: 3.5 },
    detail: { none: 0, add: 3, deduct: 4 },
    otherwise: { none: 0, add: 6, deduct: 6 },
  } satisfies CostTable,

  /** Added to the cost of a role. */
  extra: {
    againstMinusSign: 5,
    ignoringMinusSign: 1.5,
    /** A fee or a void above the subtotal is one of the lines. */
    lineAsCharge: 3.5,
    /** A fee with no count, where every dish has one, is less likely a line. */
    uncountedFeeAsLine: 0.5,
    belowLastTotal: 3,
    /** "Total discount" more likely adds up other rows. */
    namedAsSum: 0.5,
    /** A discount that takes VAT off with it, which no row shows. */
    unprintedRelief: 1.5,
    /** An amount that is one digit off every spelling of it. */
    wornDigit: 2,
  },

  /** Charged to a whole interpretation. */
  sums: {
    /** Admitting that a line or a charge was missed, or cannot be read. */
    gap: 10.5,
    unprintedRounding: 3,
    outsizeCharges: 6,
    /** Past this, a sum is less believable than a gap. */
    mostExtra: 11,
  },

  /** How much a figure's agreeing counts, as a share of what a clear match is worth. */
  checks: {
    lastTotal: 1.2,
    subtotal: 1,
    earlierTotal: 0.9,
    change: 0.9,
    runningTotal: 0.85,
    payment: 0.8,
    netSubtotal: 0.8,
    net: 0.7,
    vat: 0.6,
    unnamed: 0.5,
    sumOfCharges: 0.3,
    percentage: 0.2,
  },

  /** Plain chances and odds, for amounts. */
  print: {
    /** How often a figure matches wrong sums by luck. */
    coincidence: 0.001,
    /** The recognizer is surer than it should be, so its odds are softened. */
    trust: 0.8,
    /** That print is one digit, or two, off its likeliest spelling. */
    digitsOff: [
      { clear: 0.0002, worn: 0.02 },
      { clear: 0, worn: 0.005 },
    ],
    signAsDigit: 0.025,
    countTimesUnitPrice: 20,
    /** A few tills print nothing but the unit price. */
    unitPriceOnly: 0.005,
  },

  /** The costs of taking unpriced rows for parts of names, or for notes. */
  wrapping: {
    tillWraps: 1,
    hangingIndent: 1,
    priceOnLastRow: 0.5,
    countOnLastRow: 1,
    /** For a row that may be the header, or the title of a section. */
    outsideTable: 2.4,
    /** For each note, and twice for the first. */
    note: 0.3,
    /** Once, for a till that sets notes flush with its names. */
    flushNotes: 2.4,
    /** Once, for a till that sets notes and wrapped names alike. */
    notesLikeNames: 2,
    /** For each letter of room that a row had for the next word. */
    roomLeft: 0.9,
    /** The same for each column before the figures, which the till may keep clear. */
    columnLeft: 0.1,
    /** For each column that the names leave unused before the figures. */
    unusedColumn: 0.4,
    /** The most that one name gains by wrapping just where it had to. */
    mostRarity: 2,
    /** The share of that gain which is kept where notes look the same. */
    rarityAmongNotes: 0.3,
    overlong: 2.4,
    markedAsNote: 8,
    ownCount: 4,
    otherCase: 2.4,
    wordedAsNote: 1.5,
    /** Gained where a name cannot stop or start, as after "with" or at "sa Gata". */
    brokenPhrase: 5,
    continuedPhrase: 1.5,
    /** A costlier join is not tried. */
    mostJoinCost: 2.5,
  },

  confidence: {
    /** The best interpretation leads any other by about twenty to one. */
    lead: 3,
    wrappingLead: 1.2,
    /** The weight of one clearly printed total. */
    proof: 5,
    mostRoleCost: 4,
    /** The least clarity of a name. */
    legible: 0.8,
    /** Two ways to read a name that are this alike leave no doubt which dish it is. */
    sameName: 0.65,
  },
};
