import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** The same draws for the same seed, on any machine. */
export function seededRandom(seed: number) {
  const generator = mersenne(seed);
  const next = () => uniformFloat64(generator);
  const between = (low: number, high: number) =>
    low + Math.floor(next() * (high - low + 1));
  return {
    next,
    between,
    pick: <T>(choices: readonly T[]) =>
      choices[between(0, choices.length - 1)] as T,
    chance: (probability: number) => next() < probability,
  };
}
