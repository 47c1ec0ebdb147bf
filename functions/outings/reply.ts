import { groupDoc } from '@/lib/groups/refs';
import { answered, awaitsAnswer } from '@/lib/outings/booking';
import { planDoc } from '@/lib/plans/refs';
import type { Instant } from '@/lib/time';
import { sha256 } from '../core/sha256';
import type { Reader } from '../core/store';
import { createPages } from '../web/page';
import { bookingRequestDoc } from './refs';
import { replyPage, stalePage } from './replyPage';
import { saveBooking } from './saveBooking';

async function followLink(reader: Reader, token: string, now: Instant) {
  const request = await reader.get(bookingRequestDoc(sha256(token)));
  if (!request) return { stale: 'unknown' } as const;
  const key = { groupId: request.groupId, planId: request.planId };
  const [group, plan] = await Promise.all([
    reader.get(groupDoc(key.groupId)),
    reader.get(planDoc(key)),
  ]);
  const { decision, booking } = plan ?? {};
  if (
    !group ||
    !plan ||
    !decision ||
    booking?.request?.reference !== request.reference ||
    booking.status === 'withdrawn'
  )
    return { stale: 'closed' } as const;
  if (booking.status === 'manual') return { stale: 'direct' } as const;
  if (booking.request.id !== request.id) return { stale: 'replaced' } as const;
  if (awaitsAnswer(booking) && now >= decision.startsAt)
    return { stale: 'late' } as const;
  return { outing: { key, group, plan, decision }, booking };
}

/** Mail scanners open links, so only a POST answers. The first answer stands. */
export const replyPages = createPages()
  .get('/booking/:token', async (c) => {
    const { store, clock } = c.env;
    const link = await followLink(store, c.req.param('token'), clock.now());
    return link.stale
      ? c.html(stalePage(link.stale), link.stale === 'unknown' ? 404 : 410)
      : c.html(replyPage(link.outing.decision, link.booking));
  })
  .post('/booking/:token', async (c) => {
    const answer = c.req.query('answer');
    if (answer !== 'confirmed' && answer !== 'declined')
      return c.text('Answer with one of the buttons on the page.', 400);
    const now = c.env.clock.now();
    await c.env.store.transact(async (tx) => {
      const link = await followLink(tx, c.req.param('token'), now);
      if (link.stale || !awaitsAnswer(link.booking)) return;
      const booking = answered(link.booking, answer);
      saveBooking(tx, now, link.outing, booking, 'restaurant');
    });
    return c.redirect(new URL(c.req.url).pathname, 303);
  });
