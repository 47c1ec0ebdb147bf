import { createHash } from 'node:crypto';

/** The same draws for the same seed, on any machine. */
export function seededRandom(seed: number | string) {
  let draws = 0;
  const next = () =>
    createHash('sha256').update(`${seed}:${draws++}`).digest().readUInt32BE() /
    2 ** 32;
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
