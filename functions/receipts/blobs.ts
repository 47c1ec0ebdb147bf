export type Point = { x: number; y: number };

/** For each pixel, the chance that it lies in the core of a line of print. */
export type HeatMap = { chances: Float32Array; width: number };

const CORE_CHANCE = 0.3;
const LEAST_MEAN_CHANCE = 0.4;
const LEAST_PIXELS = 6;

/** The connected components of pixels that are likely to be print. */
export function findBlobs({ chances, width }: HeatMap): Point[][] {
  const seen = new Uint8Array(chances.length);
  const blobs = [];
  for (let start = 0; start < chances.length; start++) {
    if (seen[start] || chances[start]! < CORE_CHANCE) continue;
    const blob = [];
    let heat = 0;
    for (const open = [start]; open.length > 0;) {
      const at = open.pop()!;
      if (seen[at] !== 0 || chances[at]! < CORE_CHANCE) continue;
      const x = at % width;
      seen[at] = 1;
      heat += chances[at]!;
      blob.push({ x, y: (at - x) / width });
      open.push(at - width, at + width);
      if (x > 0) open.push(at - 1);
      if (x < width - 1) open.push(at + 1);
    }
    if (blob.length >= LEAST_PIXELS && heat / blob.length >= LEAST_MEAN_CHANCE)
      blobs.push(blob);
  }
  return blobs;
}

/** Tightly spaced rows run together. Parts a blob wherever it has a waist along `slope`. */
export function splitRows(blob: Point[], slope: number): Point[][] {
  const levelOf = ({ x, y }: Point) => Math.round(y - slope * x);
  const top = blob.reduce(
    (least, point) => Math.min(least, levelOf(point)),
    Infinity,
  );
  const counts: number[] = [];
  for (const point of blob)
    counts[levelOf(point) - top] = (counts[levelOf(point) - top] ?? 0) + 1;
  const widths = Array.from(counts, (count) => count ?? 0);
  const narrowing = widths.map(
    (width, level) =>
      width /
      Math.min(
        Math.max(...widths.slice(0, level + 1)),
        Math.max(...widths.slice(level)),
      ),
  );
  const waist = narrowing.indexOf(Math.min(...narrowing));
  if (narrowing[waist]! > 0.6) return [blob];
  return [
    blob.filter((point) => levelOf(point) - top < waist),
    blob.filter((point) => levelOf(point) - top > waist),
  ]
    .filter((part) => part.length >= LEAST_PIXELS)
    .flatMap((part) => splitRows(part, slope));
}
