import { distance } from 'fastest-levenshtein';

const essence = (text: string) => text.toLowerCase().replace(/[^a-z\d]/g, '');

/** From 0 to 1, by edit distance over letters and digits. */
export function similarity(one: string, other: string): number {
  const [a, b] = [essence(one), essence(other)];
  return 1 - distance(a, b) / Math.max(a.length, b.length, 1);
}
