import { z } from 'zod/v3';
import { shownName } from '../guests/pass';
import { sum, type Centavos } from '../money';
import { afterQuietHours } from '../notices/quietHours';
import type { WithId } from '../refs';
import { centavos, instant } from '../stored';
import { DAY, type Instant } from '../time';

const ids = z.array(z.string());

export const SIDES = ['debtor', 'creditor'] as const;
export type Side = (typeof SIDES)[number];

const debtSeatSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Who holds the seat now. */
  uid: z.string().nullable(),
  guest: z.boolean(),
  /** Who acts for a guest whose seat nobody holds: their host, and whoever runs the bill. */
  agentIds: ids,
  /** The seat that this one counts as, since the two were merged. */
  mergedInto: z.string().optional(),
  /** Its holder has agreed to be owed, and so to show their payment details. */
  agreed: z.boolean(),
});
export type DebtSeat = z.infer<typeof debtSeatSchema>;

/** `amount` is what an entry adds to the debt, and is never edited. */
const entryFields = { amount: centavos, at: instant };

const adjustmentSchema = z.object({
  ...entryFields,
  kind: z.enum([
    'bill',
    'correction',
    'forgiven',
    'forgivenLess',
    'settleUp',
    'settleUpUndone',
  ]),
});

/** What one payment put on one debt. A payment to a person has a part on each debt that it reached. */
const paymentPartSchema = z.object({
  ...entryFields,
  kind: z.literal('payment'),
  paymentId: z.string(),
  partCount: z.number(),
  sender: z.enum(SIDES),
  state: z.enum(['marked', 'received', 'undone', 'notReceived']),
  /** Its receiver recorded it, with no word from its sender. */
  cash: z.boolean(),
});
export type PaymentPart = z.infer<typeof paymentPartSchema>;

const ledgerEntrySchema = z.discriminatedUnion('kind', [
  adjustmentSchema,
  paymentPartSchema,
]);
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

/** All that has passed between two seats over one bill, or over one transfer of "Settle the group". */
const recordSchema = z.object({
  billId: z.string().nullable(),
  billState: z.enum(['final', 'correcting', 'deleted']).nullable(),
  settleUpId: z.string().nullable(),
  /** On a settle-up's transfer: the bills whose debts it replaced for either of its two people. */
  replacedBillIds: ids.optional(),
  title: z.string(),
  date: instant,
  groupId: z.string().nullable(),
  groupName: z.string().nullable(),
  /** As they were at first. A debt below zero is owed the other way. */
  debtor: debtSeatSchema,
  creditor: debtSeatSchema,
  entries: z.array(ledgerEntrySchema),
  /** The side that says "This isn't mine". */
  disputedBy: z.enum(SIDES).nullable(),
  reminders: z.object({
    sent: z.number(),
    nextAt: instant,
    stopped: z.boolean(),
  }),
  /** Rises with each change to its money. */
  revision: z.number(),
  updatedAt: instant,
});
type DebtRecord = WithId<z.infer<typeof recordSchema>>;

/** The fields added here follow from the rest, and are stored for the rules and queries. */
export const debtSchema = recordSchema.extend({
  /** The two people, whichever way round. */
  pair: z.string(),
  seatIds: ids,
  /** Whoever holds either seat, or acts for it. */
  actorIds: ids,
  open: z.boolean(),
  openFor: ids,
  remindAt: instant.nullable(),
});
export type Debt = WithId<z.infer<typeof debtSchema>>;

const FIRST_REMINDER_AFTER = 3 * DAY;
const MOST_REMINDERS = 3;

export const otherSide = (side: Side): Side =>
  side === 'debtor' ? 'creditor' : 'debtor';

/** A merged seat counts as the one that it was merged into. */
export const currentSeatId = (seat: Pick<DebtSeat, 'id' | 'mergedInto'>) =>
  seat.mergedInto ?? seat.id;

/** The seats that one person holds, or that were merged, count as one. */
export const personIdOf = (seat: Pick<DebtSeat, 'id' | 'uid' | 'mergedInto'>) =>
  seat.uid ?? currentSeatId(seat);

export const nameOfSeat = ({ name, uid }: Pick<DebtSeat, 'name' | 'uid'>) =>
  shownName(name, uid);

export const pairOf = (personId: string, otherId: string) =>
  [personId, otherId].sort().join('~');

/** For one of the debt's two people. */
export const sideOf = (debt: DebtRecord, personId: string): Side =>
  personIdOf(debt.debtor) === personId ? 'debtor' : 'creditor';

export const counterpartOn = (debt: DebtRecord, personId: string) =>
  debt[otherSide(sideOf(debt, personId))];

/** Who may act for a seat: its holder, or else its agents. */
export const actorsOf = ({ uid, agentIds }: DebtSeat) =>
  uid ? [uid] : agentIds;

export const isVoid = (entry: LedgerEntry) =>
  entry.kind === 'payment' && ['undone', 'notReceived'].includes(entry.state);

export const sumOf = (entries: { amount: Centavos }[]) =>
  sum(entries.map(({ amount }) => amount));

export const paymentPartsOn = (debt: DebtRecord) =>
  debt.entries.filter((entry) => entry.kind === 'payment');

export const hasPayments = (debt: DebtRecord) =>
  paymentPartsOn(debt).some((part) => !isVoid(part));

export const unconfirmedOn = (debt: DebtRecord) =>
  paymentPartsOn(debt).filter(({ state }) => state === 'marked');

/** An amount that the debtor owes, as what this side owes. Never −0. */
export const seenFrom = (side: Side, amount: Centavos) =>
  side === 'debtor' ? amount : 0 - amount;

/** What this side has yet to send or, below zero, to get. A payment counts from when it is marked. */
export const dueFrom = (debt: DebtRecord, side: Side): Centavos =>
  seenFrom(side, sumOf(debt.entries.filter((entry) => !isVoid(entry))));

export const dueFromPerson = (debt: DebtRecord, personId: string) =>
  dueFrom(debt, sideOf(debt, personId));

export const owingSide = (debt: DebtRecord) =>
  SIDES.find((side) => dueFrom(debt, side) > 0);

export const isOwedTo = (debt: DebtRecord, uid: string) =>
  SIDES.some((side) => debt[side].uid === uid && dueFrom(debt, side) < 0);

export const isOwedBy = (debt: DebtRecord, uid: string) =>
  SIDES.some((side) => debt[side].uid === uid && dueFrom(debt, side) > 0);

const sumOfKinds = (debt: DebtRecord, ...kinds: LedgerEntry['kind'][]) =>
  sumOf(debt.entries.filter(({ kind }) => kinds.includes(kind)));

/** What the bill, as last finalized, has the debtor owe. */
export const billedOn = (debt: DebtRecord) =>
  sumOfKinds(debt, 'bill', 'correction');

export const forgivenOn = (debt: DebtRecord) =>
  sumOfKinds(debt, 'forgiven', 'forgivenLess');

/** Whether a settle-up that still stands has replaced a bill's debt. */
export const wasSettledUp = (debt: DebtRecord) =>
  sumOfKinds(debt, 'settleUp', 'settleUpUndone') !== 0;

/** Whether one of these open debts is a settle-up's transfer that stands in for this bill. */
export const awaitsSettleUp = (billId: string, open: DebtRecord[]) =>
  open.some(({ replacedBillIds }) => replacedBillIds?.includes(billId));

export const oldestFirst = (debts: Debt[]) =>
  [...debts].sort(
    (a, b) =>
      a.date - b.date ||
      (a.entries[0]?.at ?? 0) - (b.entries[0]?.at ?? 0) ||
      (a.id < b.id ? -1 : 1),
  );

/** Recomputes the fields that rules and queries need. Every change to a debt ends here. */
export function withDerivedFields(debt: DebtRecord): Debt {
  const { debtor, creditor, reminders } = debt;
  const owing = owingSide(debt);
  const actorIds = [...new Set([debtor, creditor].flatMap(actorsOf))];
  const awaited = unconfirmedOn(debt).some(
    ({ sender }) => actorsOf(debt[otherSide(sender)]).length > 0,
  );
  const open =
    (owing !== undefined || awaited) &&
    actorIds.length > 0 &&
    personIdOf(debtor) !== personIdOf(creditor);
  const disputedBy = debt.disputedBy === owing ? owing : null;
  const reminds =
    open &&
    owing &&
    debt[owing].uid &&
    actorsOf(debt[otherSide(owing)]).length > 0 &&
    !disputedBy &&
    !reminders.stopped &&
    reminders.sent < MOST_REMINDERS;
  return {
    ...debt,
    disputedBy,
    pair: pairOf(personIdOf(debtor), personIdOf(creditor)),
    seatIds: [debtor, creditor].flatMap(({ id, mergedInto }) =>
      mergedInto ? [id, mergedInto] : id,
    ),
    actorIds,
    open,
    openFor: open ? actorIds : [],
    remindAt: reminds ? afterQuietHours(reminders.nextAt) : null,
  };
}

/** A change to a debt's money, which also puts off its next reminder. */
export function revise(
  debt: Debt,
  now: Instant,
  change: Partial<DebtRecord>,
): Debt {
  const nextAt = Math.max(debt.reminders.nextAt, now + FIRST_REMINDER_AFTER);
  return withDerivedFields({
    ...debt,
    reminders: { ...debt.reminders, nextAt },
    ...change,
    revision: debt.revision + 1,
    updatedAt: now,
  });
}

export const withEntry = (debt: Debt, entry: LedgerEntry) =>
  revise(debt, entry.at, { entries: [...debt.entries, entry] });

/**
 * What was forgiven is never refunded. If a forgiven ₱500 is corrected to ₱400, this
 * takes ₱100 off the forgiveness, so that nobody is owed ₱100 that they never paid.
 */
export function capForgiveness(before: Debt, after: Debt): Debt {
  const due = dueFrom(after, 'debtor');
  const sign = Math.sign(due);
  const excess = Math.min(
    sign * due,
    sign * forgivenOn(after),
    sign * (due - dueFrom(before, 'debtor')),
  );
  if (excess <= 0) return after;
  const entry: LedgerEntry = {
    kind: 'forgivenLess',
    amount: -sign * excess,
    at: after.updatedAt,
  };
  return withDerivedFields({ ...after, entries: [...after.entries, entry] });
}

type NewDebt = Pick<DebtRecord, 'id' | 'title' | 'date' | Side> &
  Partial<DebtRecord>;

/** A debt with no entries yet. */
export const blankDebt = (fields: NewDebt): Debt =>
  withDerivedFields({
    billId: null,
    billState: null,
    settleUpId: null,
    groupId: null,
    groupName: null,
    entries: [],
    disputedBy: null,
    reminders: { sent: 0, nextAt: 0, stopped: false },
    revision: 0,
    updatedAt: fields.date,
    ...fields,
  });
