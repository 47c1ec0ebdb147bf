import type { Centavos } from '../money';

/** By seat or by person: above zero is owed, below zero owes. They add up to zero. */
export type Nets = Map<string, Centavos>;

export type Transfer = { from: string; to: string; amount: Centavos };

export function addTo(nets: Nets, id: string, amount: Centavos): void {
  nets.set(id, (nets.get(id) ?? 0) + amount);
}

/** Leaves out whoever comes to zero. */
export function netsOf(transfers: Transfer[]): Nets {
  const nets: Nets = new Map();
  for (const { from, to, amount } of transfers) {
    addTo(nets, from, -amount);
    addTo(nets, to, amount);
  }
  return new Map([...nets].filter(([, net]) => net !== 0));
}

/**
 * Clears the nets in at most one transfer fewer than there are people. The largest
 * debtor goes first, to the smallest creditor who can take it all, so few pay twice.
 */
export function matchNets(nets: Nets): Transfer[] {
  const withSign = (sign: number) =>
    [...nets]
      .map(([id, net]) => ({ id, left: net * sign }))
      .filter(({ left }) => left > 0);
  const creditors = withSign(1);
  const transfers: Transfer[] = [];
  for (const debtor of withSign(-1).sort((a, b) => b.left - a.left)) {
    while (debtor.left > 0) {
      creditors.sort((a, b) => a.left - b.left);
      const creditor =
        creditors.find(({ left }) => left >= debtor.left) ?? creditors.at(-1);
      if (!creditor?.left) throw new Error('The nets do not add up to zero.');
      const amount = Math.min(debtor.left, creditor.left);
      transfers.push({ from: debtor.id, to: creditor.id, amount });
      debtor.left -= amount;
      creditor.left -= amount;
    }
  }
  return transfers;
}

/** Clears new nets, keeping as much as it can of the transfers that cleared the old ones. */
export function rematchNets(nets: Nets, earlier: Transfer[]): Transfer[] {
  const left = new Map(nets);
  function take({ from, to }: Transfer, most: Centavos) {
    const room = Math.min(-(left.get(from) ?? 0), left.get(to) ?? 0);
    const amount = Math.max(0, Math.min(room, most));
    addTo(left, from, amount);
    addTo(left, to, -amount);
    return amount;
  }
  const kept = earlier
    .map((pair) => ({ ...pair, amount: take(pair, pair.amount) }))
    .map((pair) => ({ ...pair, amount: pair.amount + take(pair, Infinity) }))
    .filter(({ amount }) => amount > 0);
  return [...kept, ...matchNets(left)];
}

// The search takes 2^n × n steps.
const MOST_SEARCHED = 16;

/** Splits people into as many subsets as possible, each of which adds up to zero. */
function zeroSumSubsets(nets: Nets): Nets[] {
  const people = [...nets];
  const everyone = 2 ** people.length - 1;
  const totals = new Float64Array(everyone + 1);
  // For each set of people: the most subsets within it, and whom to take out next.
  const most = new Uint8Array(everyone + 1);
  const next = new Uint8Array(everyone + 1);
  for (let set = 1; set <= everyone; set++) {
    let best = -1;
    people.forEach(([, net], index) => {
      const rest = set & ~(1 << index);
      if (rest === set || (most[rest] ?? 0) <= best) return;
      best = most[rest] ?? 0;
      next[set] = index;
      totals[set] = (totals[rest] ?? 0) + net;
    });
    most[set] = best + (totals[set] === 0 ? 1 : 0);
  }

  const subsets: (typeof people)[] = [];
  for (let set = everyone; set > 0;) {
    const index = next[set] ?? 0;
    if (totals[set] === 0) subsets.push([]);
    subsets.at(-1)?.push(...people.slice(index, index + 1));
    set &= ~(1 << index);
  }
  return subsets.map((subset) => new Map(subset));
}

/** The true minimum for up to 16 people: each subset of k needs k − 1 transfers, and no fewer. */
export function fewestTransfers(nets: Nets): Transfer[] {
  // Two whose nets cancel are always a subset of some best answer, and shrink the search.
  const couples: Nets[] = [];
  const rest: Nets = new Map();
  for (const [id, net] of nets) {
    const match = [...rest].find(([, other]) => other === -net);
    if (match) {
      rest.delete(match[0]);
      couples.push(new Map([match, [id, net]]));
    } else if (net !== 0) rest.set(id, net);
  }
  const subsets = rest.size <= MOST_SEARCHED ? zeroSumSubsets(rest) : [rest];
  return [...couples, ...subsets].flatMap(matchNets);
}
