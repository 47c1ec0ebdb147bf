import type { Centavos } from '../../money';
import { rankBy } from '../ranking';
import { likeliest, popularityOf } from './amounts';
import type { Entry } from './entry';
import type { Kind } from './kinds';
import { tillWordsIn } from './tillWords';

/** The part that an entry plays in the sum. With `none` it adds nothing. */
type Role = 'line' | 'discount' | 'service' | 'tax' | 'none';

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

const BELOW_LINES: Partial<Record<Kind, Costs>> = {
  fee: { service: 0.5, none: 2.5, discount: 3 },
  void: { discount: 0.5, none: 2 },
  discount: { discount: 0, none: 2 },
  vatRelief: { none: 0, discount: 0.5 },
  service: { service: 0, none: 2.5, discount: 5 },
  tip: { service: 0.5, none: 1 },
  tax: { tax: 0.2, none: 0.3 },
  aside: { none: 0, discount: 4 },
  rounding: { service: 0.5, discount: 0.5, none: 1 },
};

const LATE_CHARGE_COST = 3;

const MOST_AMOUNTS = 6;
/** The recognizer is surer than it should be, so its odds are softened. */
const TRUST = 0.8;

export const costOfChance = (chance: number) => -TRUST * Math.log(chance);

/** A printed unit price vouches for its multiple. A few tills print nothing but the unit price. */
function oddsAsLine({ amounts, qty, unit }: Entry): [Centavos, number][] {
  const product = (unit ?? 0) * (qty ?? 1);
  const offered = new Map(amounts);
  const multiple = product || likeliest(amounts) * (qty ?? 1);
  offered.set(multiple, (amounts.get(multiple) ?? 0) + 0.005);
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

function costsAmongLines(entry: Entry): Costs {
  const { kind, qty, negative, regular, slight, label } = entry;
  const costs = AMONG_LINES[kind];
  if (!costs) {
    // A sum that is printed early, or a dish whose name has one of the till's words in it.
    const none = regular ? 1.5 : 0;
    return negative || tillWordsIn(label).exactly
      ? { none }
      : { none, line: qty ? 2 : 4 };
  }
  if (negative) return { ...costs, line: 6, ...(!regular && { none: 1 }) };
  if (!regular && kind !== 'discount') return { ...costs, line: 1, none: 0 };
  return kind === 'item' && slight ? { ...costs, none: 2.5 } : costs;
}

export const choicesAmongLines = (entry: Entry) =>
  choicesFrom(entry, oddsAsLine(entry), costsAmongLines(entry));

const has = (entries: Entry[], ...kinds: Kind[]) =>
  entries.some(({ kind }) => kinds.includes(kind));

/** Under the subtotal, a name that no list holds is some charge. Above it, it is more likely a dish. */
function costsOfUnknown(
  { kind, regular, clarity }: Entry,
  above: Entry[],
  below: Entry[],
): Costs {
  const isDish =
    kind === 'item' &&
    (above.every((each) => each.kind === 'item') ||
      (!has(above, 'subtotal') && has(below, 'subtotal')));
  const charge = has([...above, ...below], 'tax') ? 'service' : 'tax';
  const none =
    !regular || kind === 'section' ? 0 : isDish && clarity > 0.9 ? 4 : 1.5;
  return isDish
    ? { none, [charge]: 6, discount: 7 }
    : { none, [charge]: 2.5, discount: 3.5 };
}

/** `summary` is every entry below the lines. */
export function choicesBelowLines(
  entry: Entry,
  at: number,
  summary: Entry[],
): Choice[] {
  const [above, below] = [summary.slice(0, at), summary.slice(at + 1)];
  const underTotal = has(above, 'total', 'payment');
  // A tip under the total was the payer's own choice, and is no part of the amount due.
  if (underTotal && entry.kind === 'tip') return choicesFrom(entry, [], {});

  const costs = has([entry], 'item', 'section')
    ? costsOfUnknown(entry, above, below)
    : (BELOW_LINES[entry.kind] ?? {});
  const choices = choicesFrom(entry, entry.amounts, costs);
  return underTotal && !has(below, 'total')
    ? choices.map((choice) => ({
        ...choice,
        cost: choice.role === 'none' ? 0 : choice.cost + LATE_CHARGE_COST,
      }))
    : choices;
}
