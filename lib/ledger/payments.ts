import { sum, type Centavos } from '../money';
import {
  dueFromPerson,
  oldestFirst,
  otherSide,
  paymentPartsOn,
  personIdOf,
  seenFrom,
  sideOf,
  withEntry,
  type Debt,
  type PaymentPart,
} from './debt';

/** One handing over of money, put together from its parts. */
export type Payment = Pick<PaymentPart, 'at' | 'state' | 'cash'> & {
  id: string;
  senderId: string;
  receiverId: string;
  /** The sum of the parts on the debts given. A part that closed an opposite debt is below zero. */
  amount: Centavos;
  debts: Debt[];
  /** False where it also reached debts other than those given, as on another bill or in another group. */
  whole: boolean;
};

/** Newest first, the undone ones included. */
export function paymentsIn(debts: Debt[]): Payment[] {
  const payments = new Map<string, Payment>();
  for (const debt of debts) {
    for (const part of paymentPartsOn(debt)) {
      const { paymentId: id, sender, at, state, cash } = part;
      const soFar = payments.get(id) ?? { amount: 0, debts: [] };
      payments.set(id, {
        id,
        at,
        state,
        cash,
        senderId: personIdOf(debt[sender]),
        receiverId: personIdOf(debt[otherSide(sender)]),
        amount: soFar.amount - seenFrom(sender, part.amount),
        debts: [...soFar.debts, debt],
        whole: soFar.debts.length + 1 === part.partCount,
      });
    }
  }
  return [...payments.values()].reverse().sort((a, b) => b.at - a.at);
}

/** How much of each due `total` covers, in order. */
function fill(dues: Centavos[], total: Centavos): Centavos[] {
  let left = total;
  return dues.map((due) => {
    const part = Math.min(Math.max(due, 0), left);
    left -= part;
    return part;
  });
}

type NewPayment = Pick<
  Payment,
  'id' | 'senderId' | 'amount' | 'at' | 'state' | 'cash'
>;

/**
 * Puts a payment on two people's debts, oldest first, and returns those that it reached.
 * What the sender is owed makes up for what the money leaves unpaid. Too much goes on
 * the last debt paid, which is then owed back.
 */
export function postPayment(unsorted: Debt[], payment: NewPayment): Debt[] {
  const { id: paymentId, senderId, amount, ...fields } = payment;
  const debts = oldestFirst(unsorted);
  const dues = debts.map((debt) => dueFromPerson(debt, senderId));
  const owed = sum(dues.filter((due) => due > 0));
  const offsets = fill(
    dues.map((due) => -due),
    Math.max(owed - amount, 0),
  );
  const paid = fill(dues, amount + sum(offsets));
  const last = debts.filter((_, index) => paid[index]).at(-1) ?? debts.at(-1);

  const parts = debts
    .map((debt, index) => {
      const excess = debt === last ? Math.max(amount - owed, 0) : 0;
      return {
        debt,
        part: (paid[index] ?? 0) - (offsets[index] ?? 0) + excess,
      };
    })
    .filter(({ part }) => part !== 0);
  return parts.map(({ debt, part }) => {
    const sender = sideOf(debt, senderId);
    return withEntry(debt, {
      ...fields,
      kind: 'payment',
      paymentId,
      partCount: parts.length,
      sender,
      amount: seenFrom(sender, -part),
    });
  });
}
