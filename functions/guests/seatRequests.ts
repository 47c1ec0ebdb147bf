import { userDoc } from '@/lib/account/refs';
import { billDoc, claimsDoc } from '@/lib/bills/refs';
import { isPayer, runsBill, seatHeldBy } from '@/lib/bills/seats';
import { findGuest, withGuest } from '@/lib/groups/guests';
import type { SeatResult } from '@/lib/guests/commands';
import { formerSeat, withSeatBack } from '@/lib/guests/moves';
import { hasOwnName, isPass } from '@/lib/guests/pass';
import { seatRequestDoc } from '@/lib/guests/refs';
import type { FirstTap, SeatRequest } from '@/lib/guests/request';
import { offerOf, pathOfScope, type AnySeat } from '@/lib/guests/seats';
import { dueFrom, isOwedTo, SIDES } from '@/lib/ledger/debt';
import { mention } from '@/lib/notices/notice';
import { keyOfPlan } from '@/lib/plans/plan';
import { openPlansOf, planDoc } from '@/lib/plans/refs';
import { refuse } from '@/lib/refusal';
import { DAY, type Instant } from '@/lib/time';
import { storeBill } from '../bills/storeBill';
import type { Handler } from '../core/handler';
import { sha256 } from '../core/sha256';
import type { Tx } from '../core/store';
import { writeLast } from '../core/writeLast';
import { addMember } from '../groups/joining';
import { storeRoster } from '../groups/roster';
import { notify } from '../notices/notify';
import { keepFirstTap } from './firstTap';
import {
  decidersOf,
  guestSeatAt,
  moveSeat,
  readHoldings,
  readSeating,
  type Holdings,
  type Seating,
} from './moveSeat';

const REQUEST_LASTS = 7 * DAY;

export type Taker = { uid: string; name: string; first?: FirstTap };

export const isAt = ({ seats, group }: Seating, uid: string) =>
  seats.some((seat) => seat.uid === uid) || !!group?.memberIds.includes(uid);

const isHeldByAnother = (seat: AnySeat, { bills }: Holdings, uid: string) =>
  [seat, ...bills.map((each) => each.seat)].some(
    (each) => each.uid && each.uid !== uid,
  );

const isOwed = ({ id }: AnySeat, { bills, debts }: Holdings) =>
  bills.some(({ bill, seat }) => isPayer(bill, seat.id)) ||
  debts.some((debt) =>
    SIDES.some(
      (side) =>
        (debt[side].mergedInto ?? debt[side].id) === id &&
        dueFrom(debt, side) < 0,
    ),
  );

/** Whether there is money on it that is not the taker's already. */
const hasMoney = ({ bills, debts }: Holdings, uid: string) =>
  bills.some(
    ({ bill, seat }) =>
      seat.uid !== uid && (bill.finalizedAt || isPayer(bill, seat.id)),
  ) ||
  debts.some(({ billId }) => !bills.some(({ bill }) => bill.id === billId));

/**
 * Whether `uid` owes, or is about to owe, the guest who holds this seat. A pass may be anyone's second
 * browser, so they could move the seat to their own and confirm their own payment. Whoever runs the
 * bill gains nothing by that, as they can correct it without a guest's consent.
 */
const owesHolder = ({ bills, debts }: Holdings, uid: string) =>
  bills.some(({ bill, seat: { id, uid: holder } }) => {
    if (!holder || runsBill(bill, uid)) return false;
    if (bill.state === 'draft' && isPayer(bill, id))
      return bill.peopleIds.includes(uid);
    return debts.some(
      (debt) =>
        debt.billId === bill.id &&
        isOwedTo(debt, holder) &&
        debt.actorIds.includes(uid),
    );
  });

function refuseIfOwing(holdings: Holdings, uid: string) {
  if (owesHolder(holdings, uid))
    refuse(
      'permission-denied',
      'You owe this guest money, so someone else must do that until it is settled.',
    );
}

/** An account takes a seat by merging it, and so does a pass that has one here already. */
async function giveSeat(
  tx: Tx,
  now: Instant,
  seating: Seating,
  seat: AnySeat,
  { uid, name }: Taker,
  heldBack: boolean,
) {
  const own = seating.seats.find((each) => each.uid === uid);
  const joined =
    seating.bill || isPass(uid)
      ? seating
      : { ...seating, group: await addMember(tx, now, seating.group, uid) };
  const move = isPass(uid)
    ? {
        intoId: own && (own.mergedInto ?? own.id),
        name: own?.name ?? (hasOwnName(seat.name) ? seat.name : name),
      }
    : { intoId: uid, name };
  const holdings = await readHoldings(tx, joined, seat.id);
  await moveSeat(
    tx,
    joined,
    holdings,
    { ...move, seatId: seat.id, uid },
    heldBack,
  );
}

async function whatToRestore(
  tx: Tx,
  seating: Seating,
  seatId: string,
  { bills }: Holdings,
  uid: string,
) {
  const plans = seating.bill
    ? []
    : await tx.list(openPlansOf(seating.group.id));
  return {
    guest: seating.bill ? undefined : findGuest(seating.group, seatId),
    planIds: plans
      .filter(({ namedGuests }) => namedGuests.some(({ id }) => id === seatId))
      .map(({ id }) => id),
    bills: bills
      .filter(({ seat }) => !seat.uid)
      .map(({ bill, seat }) => formerSeat(bill, seat, uid)),
  };
}

/** "That guest is me." The seat moves now if it safely can, and otherwise once someone agrees. */
export async function askForSeat(
  tx: Tx,
  now: Instant,
  seating: Seating,
  seatId: string,
  taker: Taker,
): Promise<SeatResult> {
  const { scope, title } = seating;
  const { uid, name, first } = taker;
  const seat = guestSeatAt(seating, seatId);
  const seated = async (): Promise<SeatResult> => ({
    status: 'in',
    scope,
    kept: await keepFirstTap(tx, now, scope, uid, first),
  });
  if (seat.uid === uid) return seated();

  const requestId = sha256(`${scope.id}:${seatId}:${uid}`).slice(0, 24);
  const [holdings, earlier] = await Promise.all([
    readHoldings(tx, seating, seatId),
    tx.get(seatRequestDoc(requestId)),
  ]);
  const everyDecider = decidersOf(seating, seat);
  const others = everyDecider.filter((other) => other !== uid);
  const deciderIds = others.filter((other) => !owesHolder(holdings, other));
  if (deciderIds.length === 0 && others.length > 0)
    refuse(
      'failed-precondition',
      'Whoever could agree owes this guest money. Open that bill’s own link, and whoever runs it can let you in.',
    );
  const isHeld = isHeldByAnother(seat, holdings, uid);
  if (deciderIds.length === 0 && isHeld)
    refuse(
      'failed-precondition',
      'Another phone holds that seat. If it is yours, sign in on that phone.',
    );
  // Nobody agrees with themselves to take another's phone's seat, or what a guest is owed.
  if (
    everyDecider.includes(uid) &&
    (deciderIds.length === 0 || !(isHeld || isOwed(seat, holdings)))
  ) {
    await giveSeat(tx, now, seating, seat, taker, false);
    return seated();
  }

  const request = {
    scope,
    title,
    seatId,
    seatName: seat.name,
    uid,
    name,
    deciderIds,
    at: now,
    expiresAt: new Date(now + REQUEST_LASTS),
  };
  const [who, guest] = [
    mention(uid, name),
    mention(seat.uid ?? uid, seat.name),
  ];
  if (isHeld || seat.absent || hasMoney(holdings, uid)) {
    tx.set(seatRequestDoc(requestId), {
      ...request,
      seatName: offerOf(seat).name,
      state: 'asked',
      first,
    });
    if (earlier?.state !== 'asked')
      notify(tx, now, deciderIds, {
        kind: 'seatRequest',
        title: `Is this ${guest}?`,
        body: `${who} asks for ${guest}’s seat in ${title}, and is waiting for you to agree.`,
        path: pathOfScope(scope),
      });
    return { status: 'asked', scope, requestId };
  }

  const before = await whatToRestore(tx, seating, seatId, holdings, uid);
  const isMember =
    !!seating.group?.memberIds.includes(uid) || (!seating.bill && !isPass(uid));
  await giveSeat(tx, now, seating, seat, taker, !isMember);
  tx.set(seatRequestDoc(requestId), { ...request, state: 'taken', before });
  notify(tx, now, deciderIds, {
    kind: 'planActivity',
    title: `${who} took ${guest}’s seat`,
    body: `In ${title}. If that is someone else, you can undo it.`,
    path: pathOfScope(scope),
  });
  return seated();
}

export const takeSeat: Handler<'takeSeat'> = (
  { scope, seatId },
  { once, uid, now },
) =>
  once((whole) =>
    writeLast(whole, async (tx) => {
      const [seating, user] = await Promise.all([
        readSeating(tx, scope),
        tx.get(userDoc(uid)),
      ]);
      const name =
        user?.displayName ??
        seating?.seats.find((seat) => seat.uid === uid)?.name;
      if (!seating || !name || !isAt(seating, uid))
        refuse('permission-denied', `You are not in this ${scope.kind}.`);
      return askForSeat(tx, now, seating, seatId, { uid, name });
    }),
  );

/** Puts a seat back as it was before someone took it unasked. */
async function undoTaking(
  tx: Tx,
  seating: Seating,
  { uid, seatId, seatName, before }: SeatRequest,
) {
  const isMerged = !seating.seats.some(({ id }) => id === seatId);
  if (
    !seating.seats.some(
      (seat) => seat.uid === uid && (isMerged || seat.id === seatId),
    )
  )
    refuse(
      'failed-precondition',
      'That seat has changed hands since, so this cannot be undone.',
    );

  for (const former of before?.bills ?? []) {
    const bill = await tx.get(billDoc(former.billId));
    if (bill?.finalizedAt && seatHeldBy(bill, uid)?.id !== seatId)
      refuse(
        'failed-precondition',
        `“${bill.title}” has been finalized since. Correct that bill instead.`,
      );
    if (!bill || bill.finalizedAt) continue;
    storeBill(tx, withSeatBack(bill, former, uid));
    if (!former.shared) tx.delete(claimsDoc(bill.id, uid));
  }
  const current = (await readSeating(tx, seating.scope)) ?? seating;
  if (!isMerged) {
    const { bills, debts } = await readHoldings(tx, current, seatId);
    const theirs = {
      bills: bills.filter(({ seat }) => seat.uid === uid),
      debts: debts.filter(({ actorIds }) => actorIds.includes(uid)),
    };
    await moveSeat(tx, current, theirs, { seatId, name: seatName, uid: null });
  } else if (!current.bill && before?.guest)
    await storeRoster(tx, current.group, {
      guests: withGuest(current.group, before.guest),
    });

  const plans = current.bill
    ? []
    : await tx.list(openPlansOf(current.group.id));
  for (const plan of plans.filter(({ id }) => before?.planIds.includes(id)))
    tx.update(planDoc(keyOfPlan(plan)), {
      namedGuests: [...plan.namedGuests, { id: seatId, name: seatName }],
    });
}

const NOT_YOURS =
  'Only the guest’s host or whoever organizes this can do that.';

export const answerSeatRequest: Handler<'answerSeatRequest'> = (
  { seatRequestId, agree },
  { once, uid, now },
) =>
  once((whole) =>
    writeLast(whole, async (tx) => {
      const ref = seatRequestDoc(seatRequestId);
      const request = await tx.get(ref);
      if (!request?.deciderIds.includes(uid))
        refuse(
          'permission-denied',
          'Nothing about that seat is waiting for your answer.',
        );
      const wasTaken = request.state === 'taken';
      if (wasTaken) tx.delete(ref);
      else
        tx.update(ref, {
          state: agree ? 'agreed' : 'declined',
          deciderIds: [],
        });
      // Either way, things stay as they are.
      if (agree === wasTaken) return;

      const seating = await readSeating(tx, request.scope);
      const hostId =
        request.before?.guest?.hostId ?? request.before?.bills[0]?.seat.hostId;
      const seat =
        seating &&
        (wasTaken ? { hostId } : guestSeatAt(seating, request.seatId));
      // Roles may have changed since they were asked.
      if (!seating || !seat || !decidersOf(seating, seat).includes(uid))
        refuse('permission-denied', NOT_YOURS);
      refuseIfOwing(await readHoldings(tx, seating, request.seatId), uid);
      if (wasTaken) return undoTaking(tx, seating, request);
      const wanted = guestSeatAt(seating, request.seatId);
      if (wanted.uid !== request.uid)
        await giveSeat(tx, now, seating, wanted, request, false);
      await keepFirstTap(tx, now, seating.scope, request.uid, request.first);
    }),
  );

/** Two guests who are one person. An account is merged only by its own `takeSeat`. */
export const mergeGuests: Handler<'mergeGuests'> = (
  { scope, seatId, intoId },
  { once, uid },
) =>
  once((whole) =>
    writeLast(whole, async (tx) => {
      const seating = await readSeating(tx, scope);
      if (
        !seating ||
        !(isAt(seating, uid) || seating.bill?.organizerId === uid)
      )
        refuse('permission-denied', NOT_YOURS);
      const [first, second] = [
        guestSeatAt(seating, seatId),
        guestSeatAt(seating, intoId),
      ];
      if (
        ![first, second].every((seat) =>
          decidersOf(seating, seat).includes(uid),
        )
      )
        refuse('permission-denied', NOT_YOURS);
      if (first === second)
        refuse('invalid-argument', 'Choose two different guests.');
      // The seat that someone holds is the one that stays.
      const [from, into] =
        first.uid && !second.uid ? [second, first] : [first, second];
      const move = {
        seatId: from.id,
        intoId: into.id,
        name: into.name,
        uid: into.uid,
      };
      const holdings = await readHoldings(tx, seating, from.id);
      refuseIfOwing(holdings, uid);
      await moveSeat(tx, seating, holdings, move);
    }),
  );
