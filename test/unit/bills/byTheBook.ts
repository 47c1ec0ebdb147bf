// The six steps of docs/bills.md, one at a time in fractions, sharing no code with lib/.

const gcd = (a, b) => {
  while (b) [a, b] = [b, a % b];
  return a;
};
const whole = (n) => ({ n: BigInt(n), d: 1n });
const times = (a, b) => ({ n: a.n * b.n, d: a.d * b.d });
const over = (a, b) => times(a, { n: b.d, d: b.n });
function plus(a, b) {
  const common = gcd(a.d, b.d);
  return {
    n: a.n * (b.d / common) + b.n * (a.d / common),
    d: (a.d / common) * b.d,
  };
}
const total = (fractions) => fractions.reduce(plus, whole(0));

function ownParts({ mode, diners, items }) {
  const halves = Object.fromEntries(
    diners.map(({ id, portion }) => [id, whole(portion === 0.5 ? 1 : 2)]),
  );
  if (mode === 'equal') return halves;
  const own = Object.fromEntries(diners.map(({ id }) => [id, whole(0)]));
  for (const line of items) {
    const sharerIds = [...line.claims.keys()].filter(
      (id) => line.claims.get(id) === 'share',
    );
    const counts = [...line.claims.values()].filter(
      (claim) => claim !== 'share',
    );
    const rest = whole(counts.reduce((left, count) => left - count, line.qty));
    const allHalves = total(sharerIds.map((id) => halves[id]));
    for (const [id, claim] of line.claims) {
      const units =
        claim === 'share'
          ? over(times(rest, halves[id]), allHalves)
          : whole(claim);
      own[id] = plus(
        own[id],
        over(times(units, whole(line.total)), whole(line.qty)),
      );
    }
  }
  return own;
}

const dueOn = (table, discounts) =>
  discounts.reduce(
    (due, { amount }) => due - amount,
    table.subtotal +
      table.serviceCharge +
      table.fees.reduce((all, fee) => all + fee.amount, 0) +
      table.rounding +
      table.tip +
      (table.taxIncluded ? 0 : table.tax),
  );

/** Each diner's amount before rounding, or null where the bill cannot be split. */
export function exactAmounts(table) {
  const own = ownParts(table);
  const ids = table.diners.map(({ id }) => id);
  const payers = table.diners
    .filter(({ id, treated }) => !treated && own[id].n > 0n)
    .map(({ id }) => id);
  if (payers.length === 0 || dueOn(table, table.discounts) < 0) return null;

  const owed = Object.fromEntries(ids.map((id) => [id, whole(0)]));
  /** False where there is nothing to weigh by. */
  function spread(amount, among, weigh) {
    const all = total(among.map(weigh));
    if (all.n === 0n) return false;
    const rate = over(amount, all);
    for (const id of among) owed[id] = plus(owed[id], times(rate, weigh(id)));
    return true;
  }
  function takeBack(among) {
    const taken = total(among.map((id) => owed[id]));
    for (const id of among) owed[id] = whole(0);
    return taken;
  }

  const vouchers = table.discounts.filter(
    (discount) => discount.for.length === 0,
  );
  spread(whole(dueOn(table, vouchers)), ids, (id) => own[id]);

  const unused = table.discounts
    .filter((discount) => discount.for.length > 0)
    .filter(
      (discount) =>
        !spread(whole(-discount.amount), discount.for, (id) => own[id]),
    )
    .map(({ amount }) => whole(-amount));
  const excess = total([
    ...unused,
    takeBack(ids.filter((id) => owed[id].n < 0n)),
  ]);
  if (excess.n) spread(excess, ids, (id) => owed[id]);

  const treats = takeBack(
    table.diners.filter(({ treated }) => treated).map(({ id }) => id),
  );
  const willing = table.diners
    .filter(({ id, ownOnly }) => payers.includes(id) && !ownOnly)
    .map(({ id }) => id);
  spread(treats, willing.length > 0 ? willing : payers, () => whole(1));
  return owed;
}

export function whoPaysFor(table, id) {
  const { coveredBy } = table.diners.find((diner) => diner.id === id);
  return coveredBy ? whoPaysFor(table, coveredBy) : id;
}

export function roundedShares(table) {
  const exact = Object.entries(exactAmounts(table));
  let leftover = exact.reduce(
    (left, [, { n, d }]) => left - Number(n / d),
    dueOn(table, table.discounts),
  );
  const shares = {};
  for (const [id, { n, d }] of exact) {
    const payer = whoPaysFor(table, id);
    shares[payer] =
      (shares[payer] ?? 0) + Number(n / d) + (n > 0n && leftover-- > 0 ? 1 : 0);
  }
  return shares;
}
