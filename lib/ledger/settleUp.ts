import { z } from 'zod/v3';
import { LIMITS } from '../limits';
import type { WithId } from '../refs';
import { centavos, instant } from '../stored';
import { transfersDue } from './balances';
import {
  blankDebt,
  dueFrom,
  hasPayments,
  oldestFirst,
  personIdOf,
  SIDES,
  unconfirmedOn,
  withEntry,
  type Debt,
  type DebtSeat,
} from './debt';
import { fewestTransfers, netsOf } from './transfers';

/** One use of "Settle the group". */
export const settleUpSchema = z.object({
  groupId: z.string(),
  by: z.string(),
  at: instant,
  /** What was due on each debt that it replaced. */
  replaced: z.record(centavos),
  /** The debts that it made, with their amounts. */
  transfers: z.record(centavos),
  affectedIds: z.array(z.string()),
  undone: z.boolean(),
});
export type SettleUp = WithId<z.infer<typeof settleUpSchema>>;

const isReplaceable = (debt: Debt, memberIds: string[]) =>
  debt.open &&
  !debt.disputedBy &&
  debt.billState !== 'correcting' &&
  unconfirmedOn(debt).length === 0 &&
  SIDES.every((side) => memberIds.includes(personIdOf(debt[side])));

/** What "Settle the group" would do with a group's open debts. Null if it would simplify nothing. */
export function previewSettleUp(open: Debt[], memberIds: string[]) {
  const debts = oldestFirst(open)
    .filter((debt) => isReplaceable(debt, memberIds))
    .slice(0, LIMITS.debtsPerCommand);
  const before = transfersDue(debts);
  const nets = netsOf(before);
  // In join order, so that a phone and the server find the same one of several best answers.
  const transfers = fewestTransfers(
    new Map(memberIds.map((id) => [id, nets.get(id) ?? 0])),
  );
  return transfers.length < debts.length ? { debts, before, transfers } : null;
}

export type SettleUpPreview = NonNullable<ReturnType<typeof previewSettleUp>>;

type NewSettleUp = Pick<SettleUp, 'id' | 'groupId' | 'by' | 'at'> & {
  groupName: string;
};

/** Closes the previewed debts and opens one for each transfer. */
export function postSettleUp(
  { debts, transfers }: SettleUpPreview,
  { groupName, ...fields }: NewSettleUp,
): { settleUp: SettleUp; debts: Debt[] } {
  const { id: settleUpId, groupId, by, at } = fields;
  const seats = debts.flatMap(({ debtor, creditor }) => [debtor, creditor]);
  function seatOf(id: string): DebtSeat {
    const theirs = seats.filter((seat) => personIdOf(seat) === id);
    const agreed = id === by || theirs.some((seat) => seat.agreed);
    const name = theirs.at(-1)?.name ?? '';
    return { id, uid: id, name, guest: false, agentIds: [], agreed };
  }

  const billsOf = (...personIds: string[]) => [
    ...new Set(
      debts
        .filter((debt) =>
          SIDES.some((side) => personIds.includes(personIdOf(debt[side]))),
        )
        .flatMap(
          ({ billId, replacedBillIds }) => billId ?? replacedBillIds ?? [],
        ),
    ),
  ];

  const closed = debts.map((debt) =>
    withEntry(debt, {
      kind: 'settleUp',
      amount: dueFrom(debt, 'creditor'),
      at,
    }),
  );
  const opened = transfers.map(({ from, to, amount }, index) =>
    withEntry(
      blankDebt({
        id: `${settleUpId}-${index}`,
        settleUpId,
        replacedBillIds: billsOf(from, to),
        title: 'Group settle-up',
        date: at,
        groupId,
        groupName,
        debtor: seatOf(from),
        creditor: seatOf(to),
      }),
      { kind: 'settleUp', amount, at },
    ),
  );
  const duesOn = (some: Debt[]) =>
    Object.fromEntries(some.map((debt) => [debt.id, dueFrom(debt, 'debtor')]));
  return {
    debts: [...closed, ...opened],
    settleUp: {
      ...fields,
      replaced: duesOn(debts),
      transfers: duesOn(opened),
      affectedIds: [...new Set(seats.map(personIdOf))],
      undone: false,
    },
  };
}

/** Whether nobody has paid, forgiven or replaced any of its transfers. `debts` may be all of the group's open ones. */
export const isUndoable = (settleUp: SettleUp, debts: Debt[]) =>
  !settleUp.undone &&
  Object.entries(settleUp.transfers).every(([debtId, amount]) => {
    const debt = debts.find(({ id }) => id === debtId);
    return debt && !hasPayments(debt) && dueFrom(debt, 'debtor') === amount;
  });

/** Posts the reverse of a settle-up on the debts that it closed and opened. */
export const postUndo = (
  { replaced, transfers }: SettleUp,
  debts: Debt[],
  at: number,
) =>
  debts.map((debt) =>
    withEntry(debt, {
      kind: 'settleUpUndone',
      amount: (replaced[debt.id] ?? 0) - (transfers[debt.id] ?? 0),
      at,
    }),
  );
