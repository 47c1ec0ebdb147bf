import type { Seat } from './bill';

/**
 * For each diner, the chain from them through whoever covers them to the one
 * who pays in the end. Null if covering goes round in a circle.
 */
export function coverChains(diners: Seat[]): Map<string, string[]> | null {
  const coverers = new Map(diners.map(({ id, coveredBy }) => [id, coveredBy]));
  const chains = new Map<string, string[]>();
  for (const diner of diners) {
    const chain: string[] = [];
    let id: Seat['coveredBy'] = diner.id;
    for (; id && coverers.has(id); id = coverers.get(id)) {
      if (chain.push(id) > diners.length) return null;
    }
    chains.set(diner.id, chain);
  }
  return chains;
}

/** Everyone whose amount passes to this diner, directly or along a chain. */
export function dinersCoveredBy(diners: Seat[], dinerId: string): Seat[] {
  const chains = coverChains(diners);
  return diners.filter(({ id }) => chains?.get(id)?.includes(dinerId, 1));
}
