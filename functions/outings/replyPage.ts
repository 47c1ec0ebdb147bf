import { html } from 'hono/html';
import { formatBookedTime } from '@/lib/outings/bookingMail';
import type { Booking, Decision } from '@/lib/plans/plan';
import { page } from '../web/page';

const STALE = {
  unknown: [
    'This link is not valid',
    'It has expired, or was not copied whole. Open it from the mail again.',
  ],
  closed: [
    'This request is closed',
    'The group no longer asks for this table. There is nothing to answer.',
  ],
  direct: [
    'The group has booked with you directly',
    'Please keep the table that you agreed. There is nothing to answer here.',
  ],
  replaced: [
    'This request was replaced',
    'The group has sent a newer one. Use the link in our latest mail.',
  ],
  late: [
    'This request has expired',
    'The time that the group asked for has passed.',
  ],
} as const;

export function stalePage(why: keyof typeof STALE) {
  const [title, sentence] = STALE[why];
  return page(title, html`<p class="muted">${sentence}</p>`);
}

const ANSWER_FORM = html`<form method="post">
  <button class="button" formaction="?answer=confirmed">Confirm</button>
  <button class="button quiet" formaction="?answer=declined">Decline</button>
  <p class="muted">
    The group sees your answer at once, and it cannot be changed here.
  </p>
</form>`;

/** What the restaurant's staff see: the request, then their answer to it. */
export function replyPage(
  { restaurant, startsAt }: Decision,
  booking: Booking,
) {
  const { status, partySize, note } = booking.change ?? booking;
  const waiting = status === 'requested';
  return page(
    `${booking.change ? 'Change' : 'Booking'} ${waiting ? 'request' : status}`,
    html`<p class="muted">For ${restaurant.name}</p>
      <div class="card">
        <strong>Table for ${partySize}</strong>
        <div>${formatBookedTime(startsAt)}</div>
        ${note && html`<p>Note from the guest:${note.split('\n').map((line) => html`<br />${line}`)}</p>`}
        <div class="muted">Reference ${booking.request?.reference}</div>
      </div>
      ${
        booking.change &&
        html`<p>
          The table for ${booking.partySize} that you confirmed
          ${waiting ? 'stands if you decline' : 'still stands'}.
        </p>`
      }
      ${waiting ? ANSWER_FORM : html`<p>Thank you. We have told the group.</p>`}`,
  );
}
