import { z } from 'zod/v3';
import { transfersDue } from '@/lib/ledger/balances';
import { blankDebt, pairOf, type Debt } from '@/lib/ledger/debt';
import { postPayment } from '@/lib/ledger/payments';
import { postAmounts } from '@/lib/ledger/posting';
import { fewestTransfers, netsOf, type Transfer } from '@/lib/ledger/transfers';
import { LIMITS } from '@/lib/limits';
import { sum } from '@/lib/money';
import type { Trial } from '..';
import { readCases } from '../readCases';

const centavos = z
  .number()
  .int('Write amounts as whole centavos.')
  .min(0)
  .max(LIMITS.paymentCentavos);

const bill = z
  .object({ shares: z.record(centavos), paid: z.record(centavos) })
  .refine(
    ({ shares, paid }) =>
      sum(Object.values(shares)) === sum(Object.values(paid)),
    'What was paid must add up to the shares.',
  );

const payment = z
  .object({ from: z.string(), to: z.string(), amount: centavos })
  .refine(({ from, to }) => from !== to, 'A payment is between two people.');

const balancesCase = z.object({
  people: z.array(z.string()).default([]),
  bills: z.array(bill).default([]),
  payments: z.array(payment).default([]),
});

const seatOf = (id: string) => ({
  id,
  name: id,
  uid: id,
  guest: false,
  agentIds: [],
  agreed: false,
});

function withPayment(
  debts: Debt[],
  { from, to, amount }: Transfer,
  index: number,
) {
  const id = `payment-${index}`;
  const between = debts.filter(({ pair }) => pair === pairOf(from, to));
  const [debtor, creditor] = [seatOf(from), seatOf(to)];
  const reached = postPayment(
    between.length > 0
      ? between
      : [blankDebt({ id, title: '', date: 0, debtor, creditor })],
    { id, senderId: from, amount, at: 0, state: 'received', cash: false },
  );
  return [
    ...new Map([...debts, ...reached].map((debt) => [debt.id, debt])).values(),
  ];
}

function balances({ people, bills, payments }: z.output<typeof balancesCase>) {
  const everyone = [
    ...new Set([
      ...people,
      ...bills.flatMap(({ shares, paid }) =>
        Object.keys({ ...shares, ...paid }),
      ),
      ...payments.flatMap(({ from, to }) => [from, to]),
    ]),
  ];
  const seats = everyone.map(seatOf);
  const billed = bills.flatMap((amounts, date) =>
    postAmounts({
      bill: {
        id: `bill-${date}`,
        title: '',
        date,
        groupId: null,
        groupName: null,
        seats,
      },
      amounts,
      debts: [],
      now: 0,
    }),
  );
  const owes = transfersDue(payments.reduce(withPayment, billed));
  const nets = netsOf(owes);

  const order = (a: string, b: string) =>
    everyone.indexOf(a) - everyone.indexOf(b);
  const inOrder = (transfers: Transfer[]) =>
    transfers.sort((a, b) => order(a.from, b.from) || order(a.to, b.to));
  return {
    net: Object.fromEntries([...nets].sort(([a], [b]) => order(a, b))),
    owes: inOrder(owes),
    fewest: inOrder(fewestTransfers(nets)),
  };
}

export const trial: Trial = (files) =>
  files.flatMap((file) => readCases(file, balancesCase)).map(balances);
