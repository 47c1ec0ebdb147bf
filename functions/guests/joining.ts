import { userDoc } from '@/lib/account/refs';
import type { Bill } from '@/lib/bills/bill';
import {
  guestSeatId,
  seatOfPerson,
  withDiner,
  withTidySeats,
} from '@/lib/bills/seats';
import type { Group } from '@/lib/groups/group';
import { guestHeldBy, withGuest } from '@/lib/groups/guests';
import type { JoinInput, JoinResult } from '@/lib/guests/commands';
import { isPass, PASS_PREFIX } from '@/lib/guests/pass';
import { namesakeAmong, offerOf } from '@/lib/guests/seats';
import { LIMITS } from '@/lib/limits';
import { mention } from '@/lib/notices/notice';
import { billPath } from '@/lib/paths';
import type { WithId } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import { storeBill } from '../bills/storeBill';
import { checkAllowance } from '../core/allowance';
import type { Handler, OpenCall } from '../core/handler';
import { inTurn } from '../core/inTurn';
import { refuseIfDeleted } from '../core/once';
import { sha256 } from '../core/sha256';
import type { Tx } from '../core/store';
import { writeLast } from '../core/writeLast';
import { notValid } from '../groups/invites';
import { addMember, notifyOfJoin } from '../groups/joining';
import { storeRoster } from '../groups/roster';
import { putInInbox } from '../notices/notify';
import { keepFirstTap } from './firstTap';
import { scopeOfLink } from './links';
import { readSeating, type Seating } from './moveSeat';
import { askForSeat, isIn, type Taker } from './takeSeat';

export const passIdOf = (key: string) => PASS_PREFIX + sha256(key).slice(0, 32);

function seatOnBill(
  tx: Tx,
  call: OpenCall,
  bill: WithId<Bill>,
  group: Group | null,
  { uid, name }: Taker,
) {
  if (bill.finalizedAt)
    refuse(
      'failed-precondition',
      'This bill is final, so it seats nobody new. Ask whoever sent it to add you.',
    );
  // A group's guest has one seat on all of its bills, so that what they owe adds up.
  const usual = group && guestHeldBy(group, uid);
  const known =
    usual &&
    !bill.seats.some(({ id }) => id === usual.id) &&
    !seatOfPerson(bill, usual.id)
      ? usual
      : null;
  const fresh = isPass(uid)
    ? { id: guestSeatId(bill.id, call.store.newId()), uid, name, guest: true }
    : { id: uid, uid, name };
  const seats = known
    ? withDiner(bill, known.id, group)
    : withDiner(
        { seats: [...bill.seats, { ...fresh, absent: true }] },
        fresh.id,
        null,
      );
  const heldBackIds = [...new Set([...(bill.heldBackIds ?? []), uid])];
  storeBill(tx, withTidySeats({ ...bill, seats, heldBackIds }));
  putInInbox(tx, call.now, bill.organizerId, {
    kind: 'billActivity',
    title: `${mention(uid, name)} joined ${bill.title}`,
    body: 'They came by the bill’s link.',
    path: billPath(bill.id),
  });
}

async function seatInGroup(
  tx: Tx,
  { now, store }: OpenCall,
  group: WithId<Group>,
  { uid, name }: Taker,
) {
  if (!isPass(uid)) return void (await addMember(tx, now, group, uid));
  const guest = {
    id: store.newId(),
    name,
    uid,
    hostId: null,
    coveredBy: null,
    portion: 1 as const,
  };
  await storeRoster(tx, group, { guests: withGuest(group, guest) });
  notifyOfJoin(tx, now, group, uid, name);
}

async function arrive(
  tx: Tx,
  call: OpenCall,
  seating: Seating,
  { seatId, isNew }: JoinInput,
  taker: Taker,
): Promise<JoinResult> {
  const { scope, seats } = seating;
  const { uid, name, first } = taker;
  // A repeat of a call that merged the seat finds it gone.
  if (
    seatId &&
    (!isIn(seating, uid) ||
      seats.some(({ id, mergedInto }) => id === seatId && !mergedInto))
  )
    return askForSeat(tx, call.now, seating, seatId, taker);
  if (!isIn(seating, uid)) {
    const namesake = !isNew && namesakeAmong(seats, name);
    if (namesake) return { status: 'namesake', seat: offerOf(namesake) };
    if (seating.bill) seatOnBill(tx, call, seating.bill, seating.group, taker);
    else await seatInGroup(tx, call, seating.group, taker);
  }
  return {
    status: 'in',
    scope,
    kept: await keepFirstTap(tx, call.now, scope, uid, first),
  };
}

async function seatingOfLink(tx: Tx, token: string) {
  const scope = await scopeOfLink(tx, token);
  return (scope && (await readSeating(tx, scope))) ?? notValid();
}

/** Counts whoever is new here, even if they are only told of a namesake, so that names cannot be fished for. */
async function countPass(
  tx: Tx,
  { now }: OpenCall,
  seating: Seating,
  token: string,
) {
  if (!seating.bill && seating.group.guestsOff)
    refuse(
      'permission-denied',
      'This group takes no guests. Sign in to join it.',
    );
  const spend = await checkAllowance(tx, now, {
    key: `passes:${token}`,
    perHour: LIMITS.passesPerLinkPerHour,
    refusal: `One link lets in at most ${LIMITS.passesPerLinkPerHour} guests an hour. Sign in, or try again later.`,
  });
  spend();
}

export const joinAsGuest: Handler<'joinAsGuest'> = async (
  { key, name, ...input },
  call,
) => {
  const { invite, first } = input;
  const uid = passIdOf(key);
  // A link dropped in a chat is tapped by many at once, and they all write one document.
  const joined = await inTurn(invite, () =>
    call.store.transact((whole) =>
      // All of a link's passes share one limit on the mail that they cause.
      writeLast({ ...whole, callerId: passIdOf(invite) }, async (tx) => {
        const [seating] = await Promise.all([
          seatingOfLink(tx, invite),
          refuseIfDeleted(tx, uid),
        ]);
        if (!isIn(seating, uid)) await countPass(tx, call, seating, invite);
        return arrive(tx, call, seating, input, { uid, name, first });
      }),
    ),
  );
  const token =
    joined.status === 'namesake'
      ? null
      : await call.auth.createCustomToken(uid);
  return { ...joined, token };
};

export const joinByLink: Handler<'joinByLink'> = (input, call) =>
  inTurn(input.invite, () =>
    call.once((whole) =>
      writeLast(whole, async (tx) => {
        const { uid } = call;
        const [seating, user] = await Promise.all([
          seatingOfLink(tx, input.invite),
          tx.get(userDoc(uid)),
        ]);
        const name =
          user?.displayName ??
          refuse('failed-precondition', 'Enter your name first.');
        return arrive(tx, call, seating, input, {
          uid,
          name,
          first: input.first,
        });
      }),
    ),
  );
