/** A set of positions in the ranking, a bit each, so that 32 places are filtered at a step. */
export type Bits = Int32Array;

/** `positionOf` gives each item's position, or undefined to leave it out. */
export function bitsOf<Item>(
  size: number,
  items: Item[],
  positionOf: (item: Item, index: number) => number | undefined,
): Bits {
  const bits = new Int32Array(Math.ceil(size / 32));
  items.forEach((item, index) => {
    const at = positionOf(item, index);
    if (at !== undefined)
      bits[at >> 5] = (bits[at >> 5] ?? 0) | (1 << (at & 31));
  });
  return bits;
}

export const both = (a: Bits, b: Bits): Bits =>
  a.map((word, at) => word & (b[at] ?? 0));

export const either = (a: Bits, b: Bits): Bits =>
  a.map((word, at) => word | (b[at] ?? 0));

export const without = (a: Bits, b: Bits): Bits =>
  a.map((word, at) => word & ~(b[at] ?? 0));

export function sizeOf(bits: Bits): number {
  let size = 0;
  for (let word of bits) for (; word !== 0; word &= word - 1) size++;
  return size;
}

/** The lowest positions, in order. */
export function firstOf(bits: Bits, count: number): number[] {
  const positions: number[] = [];
  bits.forEach((word, at) => {
    for (; word !== 0 && positions.length < count; word &= word - 1)
      positions.push(at * 32 + 31 - Math.clz32(word & -word));
  });
  return positions;
}
