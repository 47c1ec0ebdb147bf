import { distance } from 'fastest-levenshtein';
import type { Centavos } from '../../money';
import type { Amounts } from './amounts';
import type { Description } from './description';
import type { Kind } from './kinds';

/** A row that ends in an amount. */
export type Entry = Description & {
  kind: Kind;
  amounts: Amounts;
  negative: boolean;
  clarity: number;
  /** Printed as this till prints its amounts, and in their column. */
  regular: boolean;
  /** Indented like a note, or with no decimal point: it may well be no line. */
  slight: boolean;
  /** The smallest step that the till prints: a centavo, or a whole peso. */
  precision: Centavos;
};

/** The chance that an entry's print says `amount`. Worn print may be one digit off every spelling. */
export function chanceOf({ amounts }: Entry, amount: Centavos): number {
  const [seen = 0, sureness = 1] = amounts.entries().next().value ?? [];
  const nearMiss =
    distance(String(seen), String(amount)) === 1
      ? 0.0002 + 0.02 * (1 - sureness)
      : 0;
  return Math.max(amounts.get(amount) ?? 0, nearMiss);
}
