import { billDoc, claimsDoc } from '@/lib/bills/refs';
import { seatHeldBy } from '@/lib/bills/seats';
import { withGuest } from '@/lib/groups/guests';
import { refuseIfOwing } from '@/lib/guests/holdings';
import { withSeatBack } from '@/lib/guests/moves';
import { seatRequestDoc } from '@/lib/guests/refs';
import type { SeatRequest } from '@/lib/guests/request';
import { keyOfPlan } from '@/lib/plans/plan';
import { openPlansOf, planDoc } from '@/lib/plans/refs';
import { refuse } from '@/lib/refusal';
import { storeBill } from '../bills/storeBill';
import type { Handler } from '../core/handler';
import type { Tx } from '../core/store';
import { writeLast } from '../core/writeLast';
import { storeRoster } from '../groups/roster';
import { keepFirstTap } from './firstTap';
import {
  decidersOf,
  guestSeatAt,
  moveSeat,
  readHoldings,
  readSeating,
  type Seating,
} from './moveSeat';
import { giveSeat, isIn } from './takeSeat';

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
      if (!seating || !isIn(seating, uid))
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
