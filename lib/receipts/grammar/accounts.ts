import { sum, type Centavos } from '../../money';
import { bestBy, rankBy } from '../ranking';
import {
  choicesAmongLines,
  choicesBelowLines,
  costOfChance,
  type Choice,
} from './choices';
import { chanceOf, type Entry } from './entry';
import { faceValueOf } from './idioms';
import { standsAmongLines, type Kind } from './kinds';
import { talliesOf, type Tally } from './tallies';
import { witnessesOf, type Sums, type Witness } from './witnesses';

/** One explanation of every figure on a receipt. */
export type Account = Sums & {
  witnesses: Witness[];
  /** The lines come to `base`, and with the charges to `total`. */
  balanced: boolean;
  score: number;
};

/** The cost of admitting that a line or a charge was missed or cannot be read. */
const GAP_COST = 10.5;
const OUTSIZE_CHARGES_COST = 6;
const MOST = { endings: 8, summaryRows: 40, lineSums: 300, chargeSums: 24 };

/** Where the lines may stop: at one of the till's own words, or at a figure that is their sum. */
function endingsOf(entries: Entry[]): number[] {
  const endings = entries.flatMap((entry, index) => {
    const lines = entries
      .slice(0, index)
      .filter(({ kind }) => standsAmongLines(kind));
    const signs = [
      !standsAmongLines(entry.kind) && lines.at(-1) === entries[index - 1],
      lines.length > 0 && chanceOf(entry, faceValueOf(lines)) > 0.01,
      entry.kind === 'subtotal' || entry.kind === 'total',
    ].filter(Boolean).length;
    return signs > 0 ? [{ index, signs }] : [];
  });
  const likely = rankBy(endings, ({ signs }) => signs).slice(0, MOST.endings);
  return [
    ...likely.map(({ index }) => index).sort((a, b) => a - b),
    entries.length,
  ];
}

/** The tally with one worn amount read a digit differently, if that makes it come to `target`. */
function mend(tally: Tally, target: Centavos): Tally | undefined {
  const gap = target - tally.sum;
  const chances = tally.choices.map((choice) => ({
    choice,
    chance: choice.amount > 0 ? chanceOf(choice.entry, choice.amount + gap) : 0,
  }));
  const worn = bestBy(chances, ({ chance }) => chance);
  if (!worn || worn.chance < 0.002) return undefined;
  const extra = costOfChance(worn.chance) + 2;
  const cost = tally.cost + extra;
  const choices = tally.choices.map((choice) =>
    choice === worn.choice
      ? { ...choice, amount: choice.amount + gap, cost: extra }
      : choice,
  );
  return { sum: target, cost, runnerUp: cost, choices };
}

function accountsWith(lineChoices: Choice[][], summary: Entry[]): Account[] {
  const lineSums = talliesOf(lineChoices, MOST.lineSums);
  const chargeSums = talliesOf(summary.map(choicesBelowLines), MOST.chargeSums);
  const asPrinted = lineSums[0]!;
  const linesBySum = new Map(lineSums.map((lines) => [lines.sum, lines]));

  function account(
    base: Centavos,
    charges: Tally,
    total = base + charges.sum,
  ): Account {
    const lines = linesBySum.get(base) ?? mend(asPrinted, base) ?? asPrinted;
    linesBySum.set(base, lines);
    const gaps =
      Number(lines.sum !== base) + Number(base + charges.sum !== total);
    const witnesses = witnessesOf({ lines, charges, base, total });
    const score =
      sum(witnesses.map(({ weight }) => weight)) -
      lines.cost -
      charges.cost -
      gaps * GAP_COST -
      (charges.sum > 0.6 * base ? OUTSIZE_CHARGES_COST : 0);
    return {
      lines,
      charges,
      base,
      total,
      witnesses,
      balanced: gaps === 0,
      score,
    };
  }

  const printed = (...kinds: Kind[]) =>
    summary
      .filter(({ kind }) => kinds.includes(kind))
      .slice(0, 4)
      .flatMap(({ amounts }) =>
        [...amounts]
          .filter(([, chance]) => chance > 0.02)
          .slice(0, 3)
          .map(([amount]) => amount),
      );
  const bases = new Set([
    ...lineSums.slice(0, 8).map((lines) => lines.sum),
    ...printed('subtotal'),
  ]);
  const totals = new Set(
    [
      ...printed('total'),
      ...printed('payment').flatMap((paid) =>
        [0, ...printed('change')].map((change) => paid - change),
      ),
      ...printed('net').flatMap((net) =>
        printed('tax').map((vat) => net + vat),
      ),
    ].filter((total) => total > 0),
  );
  return [
    ...chargeSums.flatMap((charges) =>
      [
        ...new Set([
          ...bases,
          ...[...totals].map((total) => total - charges.sum),
        ]),
      ].map((base) => account(base, charges)),
    ),
    ...[...bases].flatMap((base) =>
      [...totals].map((total) =>
        account(
          base,
          mend(chargeSums[0]!, total - base) ?? chargeSums[0]!,
          total,
        ),
      ),
    ),
  ];
}

/** Every plausible account of the entries, the best supported first. */
export function accountsOf(entries: Entry[]): Account[] {
  const asLines = entries.map(choicesAmongLines);
  return rankBy(
    endingsOf(entries).flatMap((end) =>
      accountsWith(
        asLines.slice(0, end),
        entries.slice(end, end + MOST.summaryRows),
      ),
    ),
    ({ score }) => score,
  );
}
