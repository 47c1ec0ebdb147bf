import type { Centavos } from '../../money';
import { rankBy } from '../ranking';
import { likeliest, popularityOf } from './amounts';
import type { Entry } from './entry';
import type { Kind } from './kinds';
import { tillWordsIn } from './tillWords';

/** The part that an entry plays in the sum. With `none` it adds nothing. */
export type Role = 'line' | 'discount' | 'service' | 'tax' | 'none';

/** One way to count an entry. Costs are negative log odds: 2.3 is ten times less likely. */
export type Choice = {
  entry: Entry;
  role: Role;
  amount: Centavos;
  cost: number;
};

/** `credit` is a line that takes its amount off. */
type Costs = Partial<Record<Role | 'credit', number>>;

const AMONG_LINES: Partial<Record<Kind, Costs>> = {
  item: { line: 0, none: 5, discount: 7 },
  fee: { line: 0, none: 4 },
  section: { line: 0, none: 0.3 },
  void: { credit: 0, none: 2, line: 5 },
  discount: { discount: 0, none: 2.5, line: 3 },
  vatRelief: { discount: 0, none: 2 },
  service: { service: 0.5, none: 3, line: 4 },
};
/** A sum that is printed early, or a dish whose name has one of the till's words in it. */
const OTHER_AMONG_LINES: Costs = { none: 1.5, line: 4 };

const BELOW_LINES: Partial<Record<Kind, Costs>> = {
  fee: { service: 0.5, none: 2.5, discount: 3 },
  void: { discount: 0.5, none: 2 },
  discount: { discount: 0, none: 2 },
  vatRelief: { none: 0, discount: 0.5 },
  service: { service: 0, none: 2.5, discount: 5 },
  tip: { service: 0.5, none: 1 },
  tax: { tax: 0.2, none: 0.3 },
  rounding: { service: 0.5, discount: 0.5, none: 1 },
};

const MOST_AMOUNTS = 6;
/** The recognizer is surer than it should be, so its odds are softened. */
const TRUST = 0.8;

export const costOfChance = (chance: number) => -TRUST * Math.log(chance);

/** A printed unit price vouches for its multiple. */
function oddsAsLine({ amounts, qty, unit }: Entry): [Centavos, number][] {
  const product = (unit ?? 0) * (qty ?? 1);
  const offered = new Map(amounts);
  if (product > 0) offered.set(product, (amounts.get(product) ?? 0) + 0.005);
  return [...offered].map(([amount, chance]) => {
    return [
      amount,
      chance * popularityOf(amount) * (amount === product ? 20 : 1),
    ];
  });
}

function choicesFrom(
  entry: Entry,
  odds: Iterable<[Centavos, number]>,
  { none, ...counted }: Costs,
): Choice[] {
  const ranked = rankBy(odds, ([, chance]) => chance).slice(0, MOST_AMOUNTS);
  const choices = Object.entries(counted).flatMap(([part, cost]) =>
    ranked.map(([size, chance]): Choice => ({
      entry,
      role: part === 'credit' ? 'line' : (part as Role),
      amount: part === 'credit' || part === 'discount' ? -size : size,
      cost: cost + costOfChance(chance / ranked[0]![1]),
    })),
  );
  return [
    ...choices,
    {
      entry,
      role: 'none',
      amount: 0,
      cost: likeliest(entry.amounts) === 0 ? 0 : (none ?? 0),
    },
  ];
}

export function choicesAmongLines(entry: Entry): Choice[] {
  const costs = { ...(AMONG_LINES[entry.kind] ?? OTHER_AMONG_LINES) };
  if (entry.kind === 'item' && entry.slight) costs.none = 2.5;
  if (costs.line && entry.qty) costs.line = 2;
  const isSum = !AMONG_LINES[entry.kind] && tillWordsIn(entry.label).exactly;
  if (costs.line && (entry.negative || isSum)) delete costs.line;
  if (!entry.regular && entry.kind !== 'discount') costs.none = 0;
  if (!entry.regular && costs.line === 0) costs.line = 1;
  return choicesFrom(entry, oddsAsLine(entry), costs);
}

/** `summary` is every entry below the lines. */
export function choicesBelowLines(entry: Entry, summary: Entry[]): Choice[] {
  const at = summary.indexOf(entry);
  const [above, below] = [summary.slice(0, at), summary.slice(at + 1)];
  const has = (entries: Entry[], ...kinds: Kind[]) =>
    entries.some(({ kind }) => kinds.includes(kind));
  const costs = { ...BELOW_LINES[entry.kind] };

  if (entry.kind === 'item' || entry.kind === 'section') {
    // Under the subtotal an unknown name is some charge. Above it, it is more likely a dish.
    const isDish =
      entry.kind === 'item' &&
      (above.every(({ kind }) => kind === 'item') ||
        (!has(above, 'subtotal') && has(below, 'subtotal')));
    costs[has(summary, 'tax') ? 'service' : 'tax'] = isDish ? 6 : 2.5;
    costs.discount = isDish ? 7 : 3.5;
    if (entry.regular && entry.kind === 'item')
      costs.none = isDish && entry.clarity > 0.9 ? 4 : 1.5;
  }
  // A tip under the total was the payer's own choice, and is no part of the amount due.
  if (entry.kind === 'tip' && has(above, 'total', 'payment'))
    return choicesFrom(entry, [], {});
  if (has(above, 'total', 'payment') && !has(below, 'total')) {
    return choicesFrom(entry, entry.amounts, costs).map((choice) => ({
      ...choice,
      cost: choice.role === 'none' ? 0 : choice.cost + 3,
    }));
  }
  return choicesFrom(entry, entry.amounts, costs);
}
