import { z } from 'zod/v3';
import type { Bill, Seat } from '../bills/bill';
import { withDistinctNames } from '../bills/seats';
import { FORMER_MEMBER } from '../groups/group';
import { blankDebt, withEntry, type LedgerEntry } from '../ledger/debt';
import { withAgents } from '../ledger/holders';
import { sum } from '../money';
import type { WithId } from '../refs';
import { seatIdOf } from './bills';

// Format 1 kept a share for each diner under its bill, with that diner's payments to the one payer.

export const oldShareSchema = z.object({
  billId: z.string(),
  billTitle: z.string(),
  payerId: z.string(),
  dinerId: z.string(),
  name: z.string(),
  guest: z.boolean(),
  /** Those of the diner and the payer who still had an account. */
  accountIds: z.array(z.string()),
  amount: z.number().int(),
  /** Below zero was a refund. `marked` is false for cash that its receiver recorded. */
  payments: z.array(
    z.object({
      amount: z.number().int(),
      marked: z.boolean(),
      received: z.boolean(),
    }),
  ),
});
export type OldShare = z.infer<typeof oldShareSchema>;

type Context = Pick<Bill, 'date' | 'groupId' | 'groupName' | 'seats'> & {
  /** Null where a phone has a share and not its bill. */
  organizerId: string | null;
  confirmedPayerId?: string;
};

/** The two seats of a share. One who paid and was then taken off the bill had none. */
function seatsOf(share: OldShare, known: Seat[]): [diner: Seat, payer: Seat] {
  function seat(id: string, name: string, guest?: boolean): Seat {
    const uid = share.accountIds.includes(id) ? id : null;
    const seated = known.find((each) => each.id === id);
    const found = seated ?? {
      id,
      name,
      uid,
      absent: true,
      ...(guest && { guest }),
    };
    return found.uid && !uid ? { ...found, uid, name: FORMER_MEMBER } : found;
  }
  const { billId, dinerId, payerId, accountIds } = share;
  return [
    seat(seatIdOf(billId, dinerId), share.name, share.guest),
    seat(payerId, accountIds.includes(payerId) ? 'the payer' : FORMER_MEMBER),
  ];
}

/** A share's amount and payments, copied as they were. Format 1 dated neither, so they take the bill's date. */
export function debtsFromShare(share: OldShare, bill: Context) {
  const { billId, dinerId, payerId, amount, payments } = share;
  if (dinerId === payerId || (amount === 0 && payments.length === 0)) return [];
  const { date: at, groupId, groupName } = bill;
  const id = `${billId}_${dinerId}`;
  const [diner, payer] = seatsOf(share, bill.seats);
  const debtSeat = ({ id, name, uid, guest = false }: Seat) => ({
    id,
    name,
    uid,
    guest,
    agentIds: [],
    agreed: uid === payerId && uid === bill.confirmedPayerId,
  });

  const entries: LedgerEntry[] = [
    { kind: 'bill', amount, at },
    ...payments.map((payment, index): LedgerEntry => ({
      kind: 'payment',
      paymentId: `${id}_${index}`,
      partCount: 1,
      sender: payment.amount > 0 ? 'debtor' : 'creditor',
      amount: -payment.amount,
      state: payment.received ? 'received' : 'marked',
      cash: !payment.marked,
      at,
    })),
  ];
  const blank = blankDebt({
    id,
    billId,
    billState: 'final',
    title: share.billTitle,
    date: at,
    groupId,
    groupName,
    debtor: debtSeat(diner),
    creditor: debtSeat(payer),
  });
  const runnerIds = [bill.organizerId, payer.uid].filter((uid) => uid !== null);
  return [withAgents(entries.reduce(withEntry, blank), [diner], runnerIds)];
}

/** An upgraded bill with its shares as its one posting. */
export function billWithShares<B extends Bill>(bill: B, shares: OldShare[]): B {
  const [first] = shares;
  if (!first) return bill;
  const seated = shares.map((share) => seatsOf(share, bill.seats));
  const seats = new Map(
    [
      ...bill.seats,
      ...seated.map(([, payer]) => payer),
      ...seated.map(([diner]) => diner),
    ].map((seat) => [seat.id, seat]),
  );
  const posting = {
    shares: Object.fromEntries(
      shares.map(({ billId, dinerId, amount }) => [
        seatIdOf(billId, dinerId),
        amount,
      ]),
    ),
    paid: { [first.payerId]: sum(shares.map(({ amount }) => amount)) },
    by: bill.organizerId,
    at: bill.date,
  };
  return {
    ...bill,
    seats: withDistinctNames([...seats.values()]),
    postings: [posting],
  };
}

export const debtsFromShares = (
  bill: WithId<Bill>,
  shares: OldShare[],
  confirmedPayerId?: string,
) =>
  shares
    .flatMap((share) => debtsFromShare(share, { ...bill, confirmedPayerId }))
    .map((debt) =>
      bill.state === 'final'
        ? debt
        : { ...debt, billState: 'correcting' as const },
    );
