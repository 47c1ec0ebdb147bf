import { isDeepStrictEqual } from 'node:util';
import { userDoc } from '@/lib/account/refs';
import type { Bill } from '@/lib/bills/bill';
import { paidAmounts } from '@/lib/bills/paidBy';
import { billDoc } from '@/lib/bills/refs';
import { peopleOn, runsBill } from '@/lib/bills/seats';
import { FORMER_MEMBER } from '@/lib/groups/group';
import { withoutDoubleSeats } from '@/lib/guests/moves';
import { withDerivedFields, type Debt } from '@/lib/ledger/debt';
import {
  withAgents,
  withAgreement,
  withoutAccount,
} from '@/lib/ledger/holders';
import * as notices from '@/lib/ledger/notices';
import {
  amountsOf,
  NO_AMOUNTS,
  postAmounts,
  whoMustConsent,
  type Amounts,
  type Consent,
} from '@/lib/ledger/posting';
import { debtsOfBill } from '@/lib/ledger/refs';
import type { WithId } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import { billRunBy } from '../bills/access';
import { checkCorrectable, storeBill } from '../bills/storeBill';
import type { Handler } from '../core/handler';
import type { Reader, Tx } from '../core/store';
import { notify } from '../notices/notify';
import { storeDebts, notifyHolders, type Caller } from './debts';

// `postBill`, `voidBill` and `passOnDebts` read and then write: call them before the transaction's first write.

const runnersOf = (bill: Bill) =>
  peopleOn(bill).filter((uid) => runsBill({ ...bill, consent: null }, uid));

/** As the bill names them, if they have a seat. */
async function nameOn(reader: Reader, bill: Bill, uid: string) {
  const name =
    bill.seats.find((seat) => seat.uid === uid)?.name ??
    (await reader.get(userDoc(uid)))?.displayName;
  return { uid, name: name ?? FORMER_MEMBER };
}

/** A bill's debts as they are, and as they would be with these amounts. */
async function repost(
  tx: Tx,
  { now }: Caller,
  bill: WithId<Bill>,
  amounts: Amounts,
) {
  const accountIds = bill.seats.flatMap(({ id, uid }) =>
    id === uid ? id : [],
  );
  const [stored, accounts] = await Promise.all([
    tx.list(debtsOfBill(bill.id)),
    tx.getAll(accountIds.map(userDoc)),
  ]);
  // A form that is sent again makes the same id, and a deleted bill's debts live on under it.
  if (stored.some(({ billState }) => billState === 'deleted'))
    refuse('already-exists', 'That bill was deleted. Start a new one.');
  // The bill may not know yet that an account is being deleted.
  const goneIds = accountIds.filter((_, index) => !accounts[index]);
  const runnerIds = runnersOf(bill);
  const debts = postAmounts({ bill, amounts, debts: stored, now })
    .map((debt) => withAgents(debt, bill.seats, runnerIds))
    .map((debt) => goneIds.reduce(withoutAccount, debt));
  return { stored, debts };
}

type Proposal = Amounts &
  Pick<Consent, 'action'> & { stored: Debt[]; debts: Debt[] };

/** Asks whoever has yet to agree, and returns the request. Null once nobody is left to ask. */
function askConsent(
  tx: Tx,
  { uid: callerId, now }: Caller,
  by: { uid: string; name: string },
  bill: WithId<Bill>,
  { stored, debts, ...asked }: Proposal,
): Consent | null {
  const { consent: earlier, revision } = bill;
  const same =
    earlier && isDeepStrictEqual({ ...earlier, ...asked }, earlier)
      ? earlier
      : null;
  const agreedIds = [...new Set([...(same?.agreedIds ?? []), callerId])];
  const waitingFor = whoMustConsent(stored, debts).filter(
    (uid) => !agreedIds.includes(uid),
  );
  if (waitingFor.length === 0) return null;
  const consent = {
    by: by.uid,
    at: now,
    ...same,
    ...asked,
    revision,
    agreedIds,
    waitingFor,
  };
  if (!same)
    notify(tx, now, waitingFor, notices.consentNotice(bill, by, consent));
  return consent;
}

/** Turns a split into debts, and returns the bill to store: final, or still a draft that waits for consent. */
export async function postBill(
  tx: Tx,
  caller: Caller,
  bill: WithId<Bill>,
  shares: Amounts['shares'],
): Promise<WithId<Bill>> {
  const { uid, now } = caller;
  const amounts = { shares, paid: paidAmounts(bill) };
  const isSame = (other: Amounts) =>
    isDeepStrictEqual({ ...other, ...amounts }, other);
  // A correction belongs to whoever asked for it, not to the payer who agrees.
  const authorId = bill.consent && isSame(bill.consent) ? bill.consent.by : uid;
  const [{ stored, debts }, by] = await Promise.all([
    repost(tx, caller, bill, amounts),
    nameOn(tx, bill, authorId),
  ]);

  const postings = [...(bill.postings ?? [])];
  if (!isSame(amountsOf(bill)))
    postings.push({ ...amounts, by: authorId, at: now });
  const consent = askConsent(tx, caller, by, bill, {
    action: 'correct',
    ...amounts,
    stored,
    debts,
  });
  if (consent) return { ...bill, consent };

  const final = {
    ...bill,
    state: 'final' as const,
    finalizedAt: bill.finalizedAt ?? now,
    postings,
    consent: null,
  };
  const agreed = amounts.paid[uid]
    ? debts.map((debt) => withAgreement(debt, uid))
    : debts;
  storeDebts(tx, agreed, stored);
  const revisions = new Map(stored.map(({ id, revision }) => [id, revision]));
  notifyHolders(tx, caller, debts, (reader, theirs) =>
    theirs.every(({ id, revision }) => revisions.get(id) === revision)
      ? notices.unchangedNotice(final, by)
      : notices.finalNotice(final, by, reader, theirs),
  );
  return final;
}

/** Takes back what a bill posted, so that what was paid is owed back. False while that waits for consent. */
export async function voidBill(
  tx: Tx,
  caller: Caller,
  bill: WithId<Bill>,
): Promise<boolean> {
  if (!bill.postings) return true;
  const authorId =
    bill.consent?.action === 'delete' ? bill.consent.by : caller.uid;
  const [{ stored, debts }, by] = await Promise.all([
    repost(tx, caller, bill, NO_AMOUNTS),
    nameOn(tx, bill, authorId),
  ]);
  const consent = askConsent(tx, caller, by, bill, {
    action: 'delete',
    ...NO_AMOUNTS,
    stored,
    debts,
  });
  if (consent) {
    tx.update(billDoc(bill.id), { consent });
    return false;
  }
  storeDebts(
    tx,
    debts.map((debt) => withDerivedFields({ ...debt, billState: 'deleted' })),
  );
  notifyHolders(tx, caller, debts, (reader, theirs) =>
    notices.deletedNotice(bill, by, reader, theirs),
  );
  return true;
}

/** After a bill has passed to someone else, who now acts for its guests. */
export async function passOnDebts(tx: Tx, bill: WithId<Bill>): Promise<void> {
  if (!bill.postings || !bill.seats.some(({ guest }) => guest)) return;
  const stored = await tx.list(debtsOfBill(bill.id));
  const runnerIds = runnersOf(bill);
  storeDebts(
    tx,
    stored.map((debt) => withAgents(debt, bill.seats, runnerIds)),
    stored,
  );
}

export const reopenBill: Handler<'reopenBill'> = ({ billId, revision }, call) =>
  call.once(async (tx) => {
    const bill = await billRunBy(tx, billId, call.uid);
    if (bill.state !== 'final')
      refuse('failed-precondition', 'This bill is already open for changes.');
    if (bill.revision !== revision)
      refuse('aborted', 'The bill has changed. Have another look.');
    checkCorrectable(bill);
    const [debts, by] = await Promise.all([
      tx.list(debtsOfBill(billId)),
      nameOn(tx, bill, call.uid),
    ]);

    storeBill(
      tx,
      withoutDoubleSeats({ ...bill, state: 'draft', revision: revision + 1 }),
    );
    storeDebts(
      tx,
      debts.map((debt) =>
        withDerivedFields({ ...debt, billState: 'correcting' }),
      ),
    );
    notifyHolders(tx, call, debts, () => notices.reopenedNotice(bill, by));
  });

export const declineCorrection: Handler<'declineCorrection'> = (
  { billId },
  { once, uid, now },
) =>
  once(async (tx) => {
    const bill = await tx.get(billDoc(billId));
    if (!bill?.consent?.waitingFor.includes(uid))
      refuse(
        'permission-denied',
        'Nothing on this bill is waiting for you to agree.',
      );
    const by = await nameOn(tx, bill, uid);
    tx.update(billDoc(billId), { consent: null });
    notify(
      tx,
      now,
      bill.consent.agreedIds,
      notices.declinedNotice(bill, by, bill.consent),
    );
  });
