import { html, raw } from 'hono/html';
import type { Bill } from '@/lib/bills/bill';
import { mainPayer } from '@/lib/bills/paidBy';
import { explainShare } from '@/lib/bills/explain';
import { billDoc, claimsOf } from '@/lib/bills/refs';
import { applyClaims } from '@/lib/bills/table';
import { formatPesos } from '@/lib/money';
import { photoDoc, photoUri } from '@/lib/photos';
import type { WithId } from '@/lib/refs';
import {
  amountToPaste,
  hasWayToPay,
  qrUnder,
  waysToPay,
} from '@/lib/settle/payment';
import { paymentCopyDoc } from '@/lib/settle/refs';
import { balanceOf } from '@/lib/settle/share';
import {
  standingOf,
  statementOf,
  type StatementRow,
} from '@/lib/settle/statement';
import type { Store } from '../core/store';
import { createPages, page } from '../web/page';
import { followGuestLink } from './guestLink';

const STYLE = `
  .row { align-items: center; }
  .row > :last-child { flex: none; font-variant-numeric: tabular-nums; }
  .row small { display: block; font-size: 14px; }
  .sum { font-weight: 800; border-top: 1px solid #232A35; margin-top: 6px; padding-top: 12px; }
  .figure { font-size: 22px; font-weight: 800; -webkit-user-select: all; user-select: all; }
  .row .button { width: 88px; min-height: 44px; margin: 0; padding: 8px; }
  img { display: block; max-height: 420px; margin: 12px auto 0; }
`;

const COPY_SCRIPT = `
  for (const button of document.querySelectorAll('[data-copy]'))
    button.onclick = async () => {
      await navigator.clipboard.writeText(button.dataset.copy);
      button.textContent = 'Copied';
      setTimeout(() => (button.textContent = 'Copy'), 2000);
    };
`;

const note = (text: string) => html`<p class="muted">${text}</p>`;

const copyRow = (label: string, shown: string, copied: string) =>
  html`<div class="row">
    <div>
      <small class="muted">${label}</small><span class="figure">${shown}</span>
    </div>
    <button
      class="button quiet"
      aria-label="Copy ${shown}"
      data-copy="${copied}"
    >
      Copy
    </button>
  </div>`;

const amountRow = (row: StatementRow) =>
  html`<div class="row ${row.sum ? 'sum' : ''}">
    <div>${row.label}<small class="muted">${row.detail}</small></div>
    <div>${formatPesos(row.amount)}</div>
  </div>`;

async function howToPay(store: Store, bill: WithId<Bill>) {
  const [copy, qr] = await Promise.all([
    store.get(paymentCopyDoc(bill.id, mainPayer(bill).id)),
    store.get(photoDoc(qrUnder(billDoc(bill.id)), 'full')),
  ]);
  if (!copy || !hasWayToPay(copy))
    return note('Pay in cash, or ask whoever sent this link where to send it.');
  const { accountName } = copy.details;
  return html`<h2>Where to send it</h2>
    <div class="card">
      ${waysToPay(copy.details).map((way) => copyRow(way.label, way.shown, way.number))}
      ${accountName && html`<div class="muted">Account name: ${accountName}</div>`}
      ${qr && html`<img src="${photoUri(qr)}" alt="Payment QR code" />`}
    </div>`;
}

/** One guest's share, for whoever holds its link. It changes nothing. */
export const guestPage = createPages().get(
  '/share/:billId/:token',
  async (c) => {
    const { store } = c.env;
    const { billId, token } = c.req.param();
    c.header('X-Robots-Tag', 'noindex');

    const found = await followGuestLink(store, billId, token);
    if (!found) {
      const why = note(
        'A link stops working once its share is settled. If you still have to pay, ask whoever sent it for a new one.',
      );
      return c.html(page('This link is closed', why), 404);
    }
    const { bill, share } = found;
    if (bill.state !== 'final') {
      const wait = note(
        'Wait before you pay. This link will show your new share once the bill is final again.',
      );
      return c.html(page('The bill is being corrected', wait));
    }

    const table = applyClaims(bill, await store.list(claimsOf(billId)));
    const rows = statementOf(share, explainShare(table, share.dinerId));
    const { headline, amount } = standingOf(share, mainPayer(bill).name);
    const body = html`<style>
        ${raw(STYLE)}
      </style>
      ${note(`${share.name} · ${bill.title}`)}
      <div class="card">
        ${copyRow(headline, formatPesos(amount), amountToPaste(amount))}
      </div>
      ${balanceOf(share) > 0 && (await howToPay(store, bill))}
      <h2>How it adds up</h2>
      <div class="card">${rows.map(amountRow)}</div>
      ${note('This page is for you alone. It closes once your share is settled.')}
      <script>
        ${raw(COPY_SCRIPT)};
      </script>`;
    return c.html(page('Your share', body));
  },
);
