import type { Centavos } from '../money';
import type { Discount } from './bill';
import { ownParts } from './ownParts';
import { billTotal, sumOfAmounts, type Table } from './table';

const add = (values: bigint[]) => values.reduce((a, b) => a + b, 0n);

/** `amount × part ÷ whole` to the nearest centavo, for showing and never for adding up. */
export const portion = (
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

  const seats = table.diners.map(({ id, treated = false, ownOnly }) => {
    const net = reliefs.reduce(
      (left, { named, relief }) => (named.has(id) ? left - relief : left),
      charge,
    );
    const own = partOf(id);
    return { id, treated, ownOnly, own, owing: net > 0n ? own * net : 0n };
  });
  const allOwing = add(seats.map(({ owing }) => owing)) + unclaimed * charge;
  return { seats, whole, personal, scale, allOwing };
}

/**
 * What each diner pays before covering. Unclaimed lines keep their part of the
 * charges to themselves, so the amounts also serve as running totals.
 */
export function reckon(table: Table) {
  const total = Math.max(billTotal(table), 0);
  const charged = chargeAndDiscount(table, total);
  const treats = add(
    charged.seats.filter(({ treated }) => treated).map(({ owing }) => owing),
  );
  const paying = charged.seats.filter(
    ({ treated, own }) => !treated && own > 0n,
  );
  const willing = paying.filter(({ ownOnly }) => !ownOnly);
  const treating = new Set(willing.length > 0 ? willing : paying);
  const treaters = BigInt(treating.size);

  // Dividing the total by these weights also takes any excess discount off everyone.
  const allWeight = charged.allOwing * treaters;
  const floored = charged.seats.map((seat) => {
    const chipsIn = treating.has(seat);
    const weight = seat.treated
      ? 0n
      : seat.owing * treaters + (chipsIn ? treats : 0n);
    const amount = weight && (BigInt(total) * weight) / allWeight;
    return { ...seat, chipsIn, weight, amount: Number(amount) };
  });

  const allClaimed = add(floored.map(({ weight }) => weight)) === allWeight;
  let leftover = allClaimed ? total - sumOfAmounts(floored) : 0;
  const seats = floored.map((seat) =>
    seat.weight > 0n && leftover-- > 0
      ? { ...seat, amount: seat.amount + 1 }
      : seat,
  );
  return {
    ...charged,
    total,
    seats: new Map(seats.map((seat) => [seat.id, seat])),
    somebodyPays: paying.length > 0,
    treatEach: portion(total, treats, allWeight),
  };
}

export type Reckoning = ReturnType<typeof reckon>;
