import { z } from 'zod/v3';
import { centavos, instant } from '../stored';
import type { Instant } from '../time';
import {
  billedOn,
  blankDebt,
  capForgiveness,
  hasPayments,
  seenFrom,
  SIDES,
  wasSettledUp,
  withDerivedFields,
  withEntry,
  type Debt,
  type DebtSeat,
} from './debt';
import { addTo, rematchNets, type Nets, type Transfer } from './transfers';

/** Both by seat, and with equal sums. */
const amountsSchema = z.object({
  shares: z.record(centavos),
  paid: z.record(centavos),
});
export type Amounts = z.infer<typeof amountsSchema>;

const postingSchema = amountsSchema.extend({ by: z.string(), at: instant });

/** A bill's amounts as someone finalized them. */
export type Posting = z.infer<typeof postingSchema>;

const consentSchema = postingSchema.extend({
  action: z.enum(['correct', 'delete']),
  /** The bill's revision when this was asked. */
  revision: z.number(),
  agreedIds: z.array(z.string()),
  waitingFor: z.array(z.string()),
});

/** A correction or deletion that waits for those to whom it would leave less owed. */
export type Consent = z.infer<typeof consentSchema>;

/** What the ledger keeps on a bill. */
export const postedFields = {
  /** Oldest first. The last is in force, also while the bill is being corrected. */
  postings: z.array(postingSchema).optional(),
  consent: consentSchema.nullish(),
};

export const NO_AMOUNTS: Amounts = { shares: {}, paid: {} };

type BillSeat = Pick<DebtSeat, 'id' | 'name' | 'uid' | 'mergedInto'> & {
  guest?: boolean;
  hostId?: string | null;
};

/** What the ledger needs to know of a bill. */
export type PostedBill = Pick<
  Debt,
  'id' | 'title' | 'date' | 'groupId' | 'groupName'
> & { seats: BillSeat[]; postings?: Posting[] };

export const amountsOf = (bill: Pick<PostedBill, 'postings'>): Amounts =>
  bill.postings?.at(-1) ?? NO_AMOUNTS;

function netsOn({ shares, paid }: Amounts): Nets {
  const nets: Nets = new Map(Object.entries(paid));
  for (const [id, share] of Object.entries(shares)) addTo(nets, id, -share);
  return nets;
}

function billedTransfer(debt: Debt): Transfer {
  const [from, to] = [debt.debtor.id, debt.creditor.id];
  const amount = billedOn(debt);
  return amount < 0
    ? { from: to, to: from, amount: -amount }
    : { from, to, amount };
}

const joins = ({ debtor, creditor }: Debt, { from, to }: Transfer) =>
  [debtor.id, creditor.id].every((id) => id === from || id === to);

type PostRequest = {
  bill: PostedBill;
  amounts: Amounts;
  /** The bill's debts so far. */
  debts: Debt[];
  now: Instant;
};

/** All of a bill's debts once it has these amounts. Only differences are posted, so payments stay. */
export function postAmounts({ bill, amounts, debts, now }: PostRequest) {
  const { id: billId, title, date, groupId, groupName } = bill;
  const heading = { billId, title, date, groupId, groupName };
  const transfers = rematchNets(netsOn(amounts), debts.map(billedTransfer));

  function seatFor(id: string): DebtSeat {
    const known = debts
      .flatMap(({ debtor, creditor }) => [debtor, creditor])
      .filter((seat) => seat.id === id);
    const seat = known[0] ?? bill.seats.find((each) => each.id === id);
    if (!seat) throw new Error('An amount names a seat that the bill lacks.');
    const { name, uid, guest = false, mergedInto } = seat;
    const agreed = known.some((each) => each.agreed);
    return { id, name, uid, guest, mergedInto, agentIds: [], agreed };
  }

  // The ids can have gaps, since a debt between two deleted accounts is erased.
  const firstFree = Math.max(
    0,
    ...debts.map(({ id }) => Number(id.split(`${billId}-`)[1] ?? -1) + 1),
  );
  const added = transfers
    .filter((transfer) => !debts.some((debt) => joins(debt, transfer)))
    .map(({ from, to }, index) =>
      blankDebt({
        ...heading,
        id: `${billId}-${firstFree + index}`,
        debtor: seatFor(from),
        creditor: seatFor(to),
      }),
    );

  const kind = bill.postings?.length ? 'correction' : 'bill';
  return [...debts, ...added].map((before) => {
    const debt = withDerivedFields({
      ...before,
      ...heading,
      billState: 'final',
    });
    const transfer = transfers.find((each) => joins(debt, each));
    const side = transfer?.from === debt.debtor.id ? 'debtor' : 'creditor';
    const amount = seenFrom(side, transfer?.amount ?? 0) - billedOn(debt);
    return amount === 0
      ? debt
      : capForgiveness(
          debt,
          withEntry({ ...debt, disputedBy: null }, { kind, amount, at: now }),
        );
  });
}

/**
 * Only someone who is owed can forgive. These are the accounts to which anyone would
 * owe less, and which have agreed to be a payer or been repaid, also by a settle-up.
 */
export function whoMustConsent(before: Debt[], after: Debt[]): string[] {
  const billedAfter = new Map(after.map((debt) => [debt.id, billedOn(debt)]));
  const owed = before.flatMap((debt) =>
    SIDES.map((side) => ({
      ...debt[side],
      isPaid: hasPayments(debt) || wasSettledUp(debt),
      was: -seenFrom(side, billedOn(debt)),
      is: -seenFrom(side, billedAfter.get(debt.id) ?? 0),
    })).filter(({ was }) => was > 0),
  );
  const payerIds = owed
    .filter(({ agreed, isPaid, guest }) => agreed || (isPaid && !guest))
    .map(({ uid }) => uid);
  const losing = owed.filter(({ was, is }) => is < was).map(({ uid }) => uid);
  return [...new Set(losing)].flatMap((uid) =>
    uid && payerIds.includes(uid) ? uid : [],
  );
}
