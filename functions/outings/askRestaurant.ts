import { randomBytes, randomInt } from 'node:crypto';
import { formatPhone } from '@/lib/account/phone';
import { userDoc } from '@/lib/account/refs';
import { memberName } from '@/lib/groups/group';
import { LIMITS } from '@/lib/limits';
import { openRequestOf } from '@/lib/outings/booking';
import { requestMail } from '@/lib/outings/bookingMail';
import type { Booking } from '@/lib/plans/plan';
import { DAY } from '@/lib/time';
import { checkAllowance } from '../core/allowance';
import type { Call } from '../core/handler';
import { sha256 } from '../core/sha256';
import type { Tx } from '../core/store';
import { queueMail } from '../notices/notify';
import { refuseOnceStarted, type Outing } from './access';
import { bookingRequestDoc } from './refs';

const LINK_OUTLIVES_OUTING = 7 * DAY;

/** Mails a request or a change with a new reply link, and returns the booking that waits on it. */
export async function askRestaurant(
  tx: Tx,
  { uid, now, settings }: Call,
  outing: Outing,
  { wanted, email }: { wanted: Booking; email: string },
): Promise<Booking> {
  refuseOnceStarted(outing, now);
  const { key, group, plan, decision } = outing;
  const phone = (await tx.get(userDoc(uid)))?.phone;
  const spend = await checkAllowance(tx, now, {
    key: `bookings:${uid}`,
    perHour: LIMITS.bookingRequestsPerHour,
    refusal: `You can send at most ${LIMITS.bookingRequestsPerHour} booking requests an hour.`,
  });
  spend();

  const token = randomBytes(24).toString('hex');
  const request = {
    id: sha256(token),
    reference: wanted.request?.reference ?? `S${randomInt(100_000, 1_000_000)}`,
  };
  const booking = { ...wanted, request };
  tx.set(bookingRequestDoc(request.id), {
    ...key,
    email,
    reference: request.reference,
    expiresAt: new Date(decision.startsAt + LINK_OUTLIVES_OUTING),
  });
  queueMail(
    tx,
    now,
    {
      to: email,
      ...requestMail({
        decision,
        booking,
        earlier: wanted.request
          ? { ...plan.booking!, startsAt: plan.decision!.startsAt }
          : null,
        guest: {
          name: memberName(group, uid),
          phone: phone ? formatPhone(phone) : null,
        },
        link: `${settings.publicUrl}/booking/${token}`,
      }),
    },
    request.id,
  );
  return booking;
}

/** Mails a change to a restaurant that was asked by mail. Any other hears from the organizer. */
export async function askAgain(
  tx: Tx,
  call: Call,
  outing: Outing,
  wanted: Booking,
): Promise<Booking> {
  const request = openRequestOf(wanted);
  const asked = request && (await tx.get(bookingRequestDoc(request.id)));
  return asked
    ? askRestaurant(tx, call, outing, { wanted, email: asked.email })
    : wanted;
}
