import { userDoc } from '@/lib/account/refs';
import { findGuest } from '@/lib/groups/guests';
import type { SeatResult } from '@/lib/guests/commands';
import {
  hasMoney,
  isHeldByAnother,
  isOwed,
  owesHolder,
  type Holdings,
} from '@/lib/guests/holdings';
import { formerSeat } from '@/lib/guests/moves';
import { hasOwnName, isPass } from '@/lib/guests/pass';
import { seatRequestDoc } from '@/lib/guests/refs';
import type { FirstTap } from '@/lib/guests/request';
import { offerOf, pathOfScope, type AnySeat } from '@/lib/guests/seats';
import { currentSeatId } from '@/lib/ledger/debt';
import { mention } from '@/lib/notices/notice';
import { openPlansOf } from '@/lib/plans/refs';
import { refuse } from '@/lib/refusal';
import { DAY, type Instant } from '@/lib/time';
import type { Handler } from '../core/handler';
import { sha256 } from '../core/sha256';
import type { Tx } from '../core/store';
import { writeLast } from '../core/writeLast';
import { addMember } from '../groups/joining';
import { notify } from '../notices/notify';
import { keepFirstTap } from './firstTap';
import {
  decidersOf,
  guestSeatAt,
  moveSeat,
  readHoldings,
  readSeating,
  type Seating,
} from './moveSeat';

const REQUEST_LASTS = 7 * DAY;

export type Taker = { uid: string; name: string; first?: FirstTap };

const isAt = ({ seats, group }: Seating, uid: string) =>
  seats.some((seat) => seat.uid === uid) || !!group?.memberIds.includes(uid);

export const isIn = (seating: Seating, uid: string) =>
  isAt(seating, uid) || seating.bill?.organizerId === uid;

/** An account takes a seat by merging it, and so does a pass that has one here already. */
export async function giveSeat(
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
        intoId: own && currentSeatId(own),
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
