import { formatPesos, sum, type Centavos } from '../money';
import { formatDay } from '../time';
import {
  dueFrom,
  forgivenOn,
  hasPayments,
  isVoid,
  nameOfSeat,
  otherSide,
  seenFrom,
  sumOf,
  unconfirmedOn,
  wasSettledUp,
  type Debt,
  type LedgerEntry,
  type Side,
} from './debt';
import {
  amountsOf,
  NO_AMOUNTS,
  type Amounts,
  type PostedBill,
} from './posting';

export type LineStatus =
  | 'payer'
  | 'disputed'
  | 'owes'
  | 'refundDue'
  | 'marked'
  | 'refundMarked'
  | 'moved'
  | 'settled'
  | 'forgiven'
  | 'closed'
  | 'nothing';

/** One person's line on a bill's Settle screen. */
export type SettleLine = {
  seat: PostedBill['seats'][number];
  share: Centavos;
  /** What they paid the restaurant. */
  paid: Centavos;
  /** Their debts on this bill, either way. */
  debts: Debt[];
  toPay: Centavos;
  toGet: Centavos;
  status: LineStatus;
};

const sideOfSeat = (debt: Debt, seatId: string): Side =>
  debt.debtor.id === seatId ? 'debtor' : 'creditor';

function statusOf(line: Omit<SettleLine, 'status'>): LineStatus {
  const { seat, share, paid, debts } = line;
  const any = (holds: (debt: Debt, side: Side) => boolean) =>
    debts.some((debt) => holds(debt, sideOfSeat(debt, seat.id)));
  const sentBy = (debt: Debt, side: Side) =>
    unconfirmedOn(debt).some(({ amount }) => seenFrom(side, amount) < 0);

  if (paid > 0 && paid >= share) return 'payer';
  if (any((debt, side) => debt.open && debt.disputedBy === side))
    return 'disputed';
  if (line.toPay > 0) return 'owes';
  if (line.toGet > 0) return 'refundDue';
  if (any((debt, side) => sentBy(debt, otherSide(side)))) return 'refundMarked';
  if (any(sentBy)) return 'marked';
  if (any((debt, side) => dueFrom(debt, side) !== 0)) return 'closed';
  if (any(wasSettledUp)) return 'moved';
  if (any(hasPayments)) return 'settled';
  return any((debt) => forgivenOn(debt) !== 0) ? 'forgiven' : 'nothing';
}

/** In the bill's order, as last finalized. Someone whom another covers has a line only if they have paid. */
export function settleLines(bill: PostedBill, all: Debt[]): SettleLine[] {
  const { shares, paid } = amountsOf(bill);
  return bill.seats.flatMap((seat) => {
    const debts = all.filter(
      ({ billId, debtor, creditor }) =>
        billId === bill.id && [debtor.id, creditor.id].includes(seat.id),
    );
    const dues = debts
      .filter(({ open }) => open)
      .map((debt) => dueFrom(debt, sideOfSeat(debt, seat.id)));
    const line = {
      seat,
      share: shares[seat.id] ?? 0,
      paid: paid[seat.id] ?? 0,
      debts,
      toPay: sum(dues.map((due) => Math.max(due, 0))),
      toGet: sum(dues.map((due) => Math.max(-due, 0))),
    };
    const status = statusOf(line);
    return seat.id in shares || status !== 'nothing' ? { ...line, status } : [];
  });
}

export const hasGuestPage = ({ seat, debts }: SettleLine) =>
  !!seat.guest && debts.some(({ open }) => open);

/** Where a line stands, in a few words for the whole table. */
export function describeLine({ status, share, toPay, toGet }: SettleLine) {
  return {
    payer: 'paid the bill',
    disputed: 'disputed',
    owes: toPay === share ? 'to pay' : `${formatPesos(toPay)} left to pay`,
    refundDue: `gets ${formatPesos(toGet)} back`,
    marked: 'marked paid',
    refundMarked: 'refund sent',
    moved: 'in the group settle-up',
    settled: 'settled',
    forgiven: 'forgiven',
    closed: 'closed',
    nothing: 'nothing to pay',
  }[status];
}

/** The heading over a bill's lines. A share that moved to a settle-up may not be paid yet. */
export function describeProgress(lines: SettleLine[]) {
  const moved = lines.filter(({ status }) => status === 'moved').length;
  const closed = lines.filter(
    ({ status, debts }) =>
      status === 'payer' || !debts.some(({ open }) => open),
  ).length;
  return moved > 0
    ? `${moved} of ${lines.length} in the settle-up`
    : `${closed} of ${lines.length} settled`;
}

/** A `sum` row is the total of all the other rows above it. A `void` row counts for nothing. */
export type StatementRow = {
  label: string;
  detail?: string;
  amount: Centavos;
  sum?: boolean;
  void?: boolean;
};

export const PAYMENT_STATES = {
  marked: 'not confirmed yet',
  received: 'confirmed',
  undone: 'taken back',
  notReceived: 'not received',
};

function labelOf(debt: Debt, entry: LedgerEntry): string {
  switch (entry.kind) {
    case 'bill':
      return 'Share of the bill';
    case 'correction':
      return 'Correction';
    case 'forgiven':
      return 'Forgiven';
    case 'forgivenLess':
      return 'Less to forgive';
    case 'settleUp':
      return 'Group settle-up';
    case 'settleUpUndone':
      return 'Group settle-up undone';
    case 'payment':
      return seenFrom(entry.sender, entry.amount) > 0
        ? 'Set against other bills'
        : `${nameOfSeat(debt[entry.sender])} paid ${nameOfSeat(debt[otherSide(entry.sender)])}`;
  }
}

const rowOf = (debt: Debt, side: Side, entry: LedgerEntry): StatementRow => ({
  label: labelOf(debt, entry),
  detail:
    formatDay(entry.at) +
    (entry.kind === 'payment' ? `, ${PAYMENT_STATES[entry.state]}` : ''),
  amount: seenFrom(side, entry.amount),
  void: isVoid(entry),
});

/** A debt's entries, oldest first, as what each added to what this side owes. */
export const entryRows = (debt: Debt, side: Side) =>
  debt.entries.map((entry) => rowOf(debt, side, entry));

/** From a line's share down to what is left of it. */
export function statementOf({ seat, share, paid, debts }: SettleLine) {
  const since: StatementRow[] = [
    ...(paid > 0 ? [{ label: 'Paid the restaurant', amount: -paid }] : []),
    ...debts.flatMap((debt) =>
      debt.entries
        .filter(({ kind }) => kind !== 'bill' && kind !== 'correction')
        .filter((entry) => !isVoid(entry))
        .map((entry) => rowOf(debt, sideOfSeat(debt, seat.id), entry)),
    ),
  ];
  const rows: StatementRow[] = [{ label: 'Share', amount: share, sum: true }];
  if (since.length === 0) return rows;
  const left = share + sumOf(since);
  const label = left < 0 ? 'To get back' : 'Left to pay';
  return [...rows, ...since, { label, amount: Math.abs(left), sum: true }];
}

const totalOf = ({ shares }: Amounts) => sum(Object.values(shares));

/** Who finalized a bill and when, oldest first, with what each correction changed. */
export function historyOf({ seats, postings = [] }: PostedBill) {
  return postings.map((posting, index) => {
    const before = postings[index - 1];
    const changesTo = (field: keyof Amounts) =>
      seats
        .map((seat) => ({
          seat,
          from: (before ?? NO_AMOUNTS)[field][seat.id] ?? 0,
          to: posting[field][seat.id] ?? 0,
        }))
        .filter(({ from, to }) => from !== to);
    return {
      by: posting.by,
      at: posting.at,
      total: totalOf(posting),
      /** Null for the first time that it was final. */
      totalBefore: before ? totalOf(before) : null,
      shares: changesTo('shares'),
      paid: changesTo('paid'),
    };
  });
}
