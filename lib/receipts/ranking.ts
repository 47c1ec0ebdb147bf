/** The value that a share of the others, less than 1, lie below. */
export const quantile = (values: number[], share: number) =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length * share)] ?? 0;

export const median = (values: number[]) => quantile(values, 0.5);

/** Highest score first. Ties keep their order. */
export function rankBy<T>(
  things: Iterable<T>,
  score: (thing: T) => number,
): T[] {
  return [...things]
    .map((thing) => ({ thing, score: score(thing) }))
    .sort((a, b) => b.score - a.score)
    .map(({ thing }) => thing);
}

export const bestBy = <T>(things: Iterable<T>, score: (thing: T) => number) =>
  rankBy(things, score)[0];

/** Sorts things into the groups that their links, direct or not, hold together. */
export function clusterBy<T>(
  things: T[],
  linked: (a: T, b: T) => boolean,
): T[][] {
  const loose = new Set(things);
  const clusters = [];
  for (const first of loose) {
    const cluster = [first];
    loose.delete(first);
    for (const member of cluster) {
      for (const other of loose) {
        if (!linked(member, other)) continue;
        cluster.push(other);
        loose.delete(other);
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}
