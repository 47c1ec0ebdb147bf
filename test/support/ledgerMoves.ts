import { balancesOf } from '@/lib/ledger/balances';
import { dueFrom, personIdOf } from '@/lib/ledger/debt';
import {
  actionsOnBalance,
  actionsOnPayment,
  actionsOnShare,
} from '@/lib/ledger/actions';
import { paymentsIn } from '@/lib/ledger/payments';

/** Every button that these debts give this person. `gain` is who, by plain reasoning, ends up how far ahead of whom. */
export function buttonsFor(debts, uid) {
  return balancesOf(debts, uid).flatMap((balance) => {
    const { me, other } = balance;
    const { next, more } = actionsOnBalance(balance, uid);
    const signs = { markPaid: 1, markReceived: -1, forgiveDebt: -1 };
    const onBalance = [
      next ?? [],
      more,
      balance.debts.flatMap((debt) => actionsOnShare([debt], uid)),
    ]
      .flat()
      .map((action) => ({
        ...action,
        sign: action.input.paymentId ? null : (signs[action.name] ?? 0),
      }))
      .filter(({ sign }) => sign !== null);
    const onPayments = paymentsIn(balance.debts).flatMap((payment) =>
      actionsOnPayment(payment, balance, uid).map((action) => ({
        ...action,
        sign: {
          undoPaid: -1,
          markNotReceived: 1,
          undoReceived: payment.cash ? 1 : 0,
          markReceived: 0,
        }[action.name],
      })),
    );
    return [...onPayments, ...onBalance].map(({ sign, ...action }) => ({
      ...action,
      gain: (amount) =>
        Object.fromEntries(
          [me, other].map(({ id }) => [
            id,
            (id === action.input.personId ? sign : -sign) * amount,
          ]),
        ),
    }));
  });
}

/** One of them, seen from Home, a group or a bill, and often with another amount. */
export function pickButton(random, debts, uid) {
  const sample = random.pick(debts);
  const field = random.pick(['pair', 'pair', 'groupId', 'billId']);
  const button = random.pick(
    buttonsFor(
      debts.filter((debt) => debt[field] === sample[field]),
      uid,
    ),
  );
  if (!button) return null;
  const amount =
    button.anyAmount && random.chance(0.5)
      ? random.between(
          1,
          button.input.amount + (button.name === 'forgiveDebt' ? 0 : 50_00),
        )
      : button.input.amount;
  return {
    name: button.name,
    input: { ...button.input, amount },
    gains: button.gain(amount),
  };
}

/** Adds up `{id: amount}` records, and leaves out whoever comes to zero. */
export function addUp(records, idOf = (id) => id) {
  const totals = {};
  for (const [id, amount] of records.flatMap(Object.entries))
    totals[idOf(id)] = (totals[idOf(id)] ?? 0) + amount;
  return Object.fromEntries(
    Object.entries(totals).filter(([, total]) => total !== 0),
  );
}

export const gainsOfBill = ({ shares, paid }) => [
  paid,
  Object.fromEntries(Object.entries(shares).map(([id, share]) => [id, -share])),
];

/** What those who forgave got back, when there turned out to be less to forgive. */
export const gainsOfForgivingLess = (debts) =>
  debts.flatMap(({ debtor, creditor, entries }) =>
    entries
      .filter(({ kind }) => kind === 'forgivenLess')
      .flatMap(({ amount }) => [
        { [personIdOf(debtor)]: -amount },
        { [personIdOf(creditor)]: amount },
      ]),
  );

/** Each person's net, as the ledger has it. */
export const netsIn = (debts) =>
  addUp(
    debts.flatMap((debt) =>
      ['debtor', 'creditor'].map((side) => ({
        [personIdOf(debt[side])]: -dueFrom(debt, side),
      })),
    ),
  );
