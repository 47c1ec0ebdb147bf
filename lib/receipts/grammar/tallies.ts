import type { Centavos } from '../../money';
import type { Choice } from './choices';

/** One choice for each of some entries. `runnerUp` is the cost of the next best way to the same sum. */
export type Tally = {
  sum: Centavos;
  cost: number;
  runnerUp: number;
  choices: Choice[];
};

type Path = Omit<Tally, 'choices'> & { choice?: Choice; before?: Path };

/** Past this, a sum is less believable than a line that was missed. */
const MOST_EXTRA_COST = 11;

function choicesAlong(end: Path): Choice[] {
  const choices = [];
  for (let path = end; path.before; path = path.before)
    choices.push(path.choice!);
  return choices.reverse();
}

/** The `most` cheapest sums that taking one choice from each list can reach, cheapest first. */
export function talliesOf(lists: Choice[][], most: number): Tally[] {
  let paths: Path[] = [{ sum: 0, cost: 0, runnerUp: Infinity }];
  for (const choices of lists) {
    const limit =
      paths[0]!.cost +
      Math.min(...choices.map(({ cost }) => cost)) +
      MOST_EXTRA_COST;
    const bySum = new Map<Centavos, Path>();
    for (const choice of choices) {
      for (const before of paths) {
        const cost = before.cost + choice.cost;
        if (cost > limit) break;
        const path = {
          sum: before.sum + choice.amount,
          cost,
          runnerUp: before.runnerUp + choice.cost,
          choice,
          before,
        };
        const held = bySum.get(path.sum);
        const [better, worse] =
          held && held.cost <= cost ? [held, path] : [path, held];
        if (worse && worse.before !== better.before)
          better.runnerUp = Math.min(better.runnerUp, worse.cost);
        bySum.set(path.sum, better);
      }
    }
    paths = [...bySum.values()].sort((a, b) => a.cost - b.cost).slice(0, most);
  }
  return paths.map((path) => ({
    sum: path.sum,
    cost: path.cost,
    runnerUp: path.runnerUp,
    choices: choicesAlong(path),
  }));
}
