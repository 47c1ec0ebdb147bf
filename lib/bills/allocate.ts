import type { Centavos } from '../money';
import { ownParts } from './ownParts';
import type { Table } from './table';
import { billTotal, sumOfAmounts, type Discount } from './totals';

const add = (values: bigint[]) => values.reduce((a, b) => a + b, 0n);

/** `amount × part ÷ whole` to the nearest centavo, for showing and never for adding up. */
export const prorate = (
  amount: Centavos,
  part: bigint,
  whole: bigint,
): Centavos =>
  whole === 0n
    ? 0
    : Math.sign(amount) *
      Number((2n * BigInt(Math.abs(amount)) * part + whole) / (2n * whole));

export const namesDiners = (discount: Discount) => !!discount.for?.length;

/**
 * Each diner's part of the total before personal discounts, less their own
 * discounts, down to zero. `owing` is in centavos times `scale`, so it is exact.
 */
function chargeAndDiscount(table: Table, total: Centavos) {
  const { parts, unclaimed } = ownParts(table);
  const partOf = (id: string) => parts.get(id) ?? 0n;
  const whole = add([...parts.values(), unclaimed]);
  const personal = table.discounts.filter(namesDiners).map((discount) => {
    const named = new Set(discount.for);
    return { ...discount, named, whole: add([...named].map(partOf)) };
  });

  const scale = [
    ...new Set([whole, ...personal.map((each) => each.whole)]),
  ].reduce((product, each) => product * (each || 1n), 1n);
  const perPart = (amount: Centavos, among: bigint) =>
    among === 0n ? 0n : BigInt(amount) * (scale / among);
  const charge = perPart(total + sumOfAmounts(personal), whole);
  const reliefs = personal.map((each) => ({
    named: each.named,
    relief: perPart(each.amount, each.whole),
  }));

  const diners = table.diners.map(({ id, treated = false, ownOnly }) => {
    const net = reliefs.reduce(
      (left, { named, relief }) => (named.has(id) ? left - relief : left),
      charge,
    );
    const own = partOf(id);
    return { id, treated, ownOnly, own, owing: net > 0n ? own * net : 0n };
  });
  const allOwing = add(diners.map(({ owing }) => owing)) + unclaimed * charge;
  return { diners, whole, personal, scale, allOwing };
}

/**
 * What each diner pays before covering. Unclaimed lines keep their part of the
 * charges to themselves, so the amounts also serve as running totals.
 */
export function allocate(table: Table) {
  const total = Math.max(billTotal(table), 0);
  const charged = chargeAndDiscount(table, total);
  const treats = add(
    charged.diners.filter(({ treated }) => treated).map(({ owing }) => owing),
  );
  const paying = charged.diners.filter(
    ({ treated, own }) => !treated && own > 0n,
  );
  const willing = paying.filter(({ ownOnly }) => !ownOnly);
  const treating = new Set(willing.length > 0 ? willing : paying);
  const treaters = BigInt(treating.size);

  // Dividing the total by these weights also takes any excess discount off everyone.
  const allWeight = charged.allOwing * treaters;
  const floored = charged.diners.map((diner) => {
    const chipsIn = treating.has(diner);
    const weight = diner.treated
      ? 0n
      : diner.owing * treaters + (chipsIn ? treats : 0n);
    const amount = weight && (BigInt(total) * weight) / allWeight;
    return { ...diner, chipsIn, weight, amount: Number(amount) };
  });

  const allClaimed = add(floored.map(({ weight }) => weight)) === allWeight;
  let leftover = allClaimed ? total - sumOfAmounts(floored) : 0;
  const diners = floored.map((diner) =>
    diner.weight > 0n && leftover-- > 0
      ? { ...diner, amount: diner.amount + 1 }
      : diner,
  );
  return {
    ...charged,
    total,
    diners: new Map(diners.map((diner) => [diner.id, diner])),
    somebodyPays: paying.length > 0,
    treatEach: prorate(total, treats, allWeight),
  };
}

export type Allocation = ReturnType<typeof allocate>;
