import { html, raw } from 'hono/html';
import { toDataURL } from 'qrcode';
import { applyClaims } from '@/lib/bills/claims';
import { explainShare } from '@/lib/bills/explain';
import { claimsOf } from '@/lib/bills/refs';
import {
  dueFrom,
  sumOf,
  unconfirmedOn,
  type Debt,
  type DebtSeat,
} from '@/lib/ledger/debt';
import {
  amountToPaste,
  hasWayToPay,
  payerAndPayee,
  waysToPay,
  type PayeeDetails,
} from '@/lib/ledger/paymentDetails';
import { statementOf, type StatementRow } from '@/lib/ledger/statement';
import { formatPesos, type Centavos } from '@/lib/money';
import { withAmount } from '@/lib/payqr/payload';
import { photoUri } from '@/lib/photos';
import type { Store } from '../core/store';
import { createPages, page } from '../web/page';
import { followGuestLink } from './guestLink';
import { detailsOf } from './paymentDetails';

const STYLE = `
  .row { align-items: center; }
  .row > :last-child { flex: none; font-variant-numeric: tabular-nums; }
  .copy { flex-wrap: wrap; }
  .copy > :first-child { flex: 1; min-width: min-content; }
  .row small { display: block; font-size: 14px; }
  .sum { font-weight: 800; border-top: 1px solid #232A35; margin-top: 6px; padding-top: 12px; }
  .figure { overflow-wrap: normal; font-size: 22px; font-weight: 800; -webkit-user-select: all; user-select: all; }
  .row .button { width: auto; min-width: 88px; white-space: nowrap; min-height: 44px; margin: 0; padding: 8px; }
  summary { padding: 12px 0; color: #7DD3FC; text-align: center; cursor: pointer; }
  img { display: block; max-height: 420px; margin: 12px auto 0; }
`;

// A chat app's browser may refuse the clipboard. The figure is then selected, to copy by hand.
const COPY_SCRIPT = `
  for (const button of document.querySelectorAll('[data-copy]'))
    button.onclick = async () => {
      try {
        await navigator.clipboard.writeText(button.dataset.copy);
        button.textContent = 'Copied';
      } catch {
        getSelection().selectAllChildren(button.parentNode.querySelector('.figure'));
        button.textContent = 'Not copied';
      }
      setTimeout(() => (button.textContent = 'Copy'), 2000);
    };
`;

const note = (text: string) => html`<p class="muted">${text}</p>`;

const copyRow = (label: string, shown: string, copied: string) =>
  html`<div class="row copy">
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

async function qrCodes({ details, picture }: PayeeDetails, amount: Centavos) {
  const original =
    picture && html`<img src="${photoUri(picture)}" alt="Payment QR code" />`;
  const code = withAmount(details.qr ?? '', amount);
  if ('problem' in code) return original;
  return html`<img
      src="${await toDataURL(code.payload, { scale: 10 })}"
      width="260"
      alt="QR code that pays ${formatPesos(amount)}"
    />
    ${note('This code has your amount in it. Scan it, or save it and upload it in your wallet.')}
    <details>
      <summary>Show their original code</summary>
      ${original}
    </details>`;
}

async function howToPay(
  store: Store,
  { uid, agreed }: DebtSeat,
  amount: Centavos,
) {
  const payee = uid && agreed ? await detailsOf(store, uid, true) : null;
  if (!payee || !hasWayToPay(payee))
    return note('Pay in cash, or ask whoever sent this link where to send it.');
  const { accountName } = payee.details;
  return html`${waysToPay(payee.details).map((way) => copyRow(way.label, way.shown, way.number))}
  ${accountName && html`<div class="muted">Account name: ${accountName}</div>`}
  ${await qrCodes(payee, amount)}`;
}

/** Where the guest stands with one payer. */
async function debtCard(store: Store, debt: Debt, seatId: string) {
  const { payer, payee } = payerAndPayee(debt) ?? {};
  if (!payer || !payee) return null;
  const due = Math.abs(dueFrom(debt, 'debtor'));
  const amount = due || Math.abs(sumOf(unconfirmedOn(debt)));
  const card = (headline: string, more?: unknown) =>
    html`<div class="card">
      ${copyRow(headline, formatPesos(amount), amountToPaste(amount))} ${more}
    </div>`;

  if (payer.id !== seatId) return card(`You get back from ${payer.name}`);
  if (debt.disputedBy)
    return card(
      `Disputed with ${payee.name}`,
      note('There is no need to pay this until it is sorted out.'),
    );
  return due > 0
    ? card(`You owe ${payee.name}`, await howToPay(store, payee, due))
    : card(`You paid ${payee.name}`, note('Waiting for them to confirm.'));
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
    const { bill, line } = found;
    const isFinal = bill.state === 'final';
    const [claims, cards] = await Promise.all([
      store.list(claimsOf(billId)),
      Promise.all(
        line.debts.map((debt) => debtCard(store, debt, line.seat.id)),
      ),
    ]);
    // A draft's lines may no longer add up to the share.
    const lines =
      isFinal && line.share > 0
        ? explainShare(applyClaims(bill, claims), line.seat.id)
        : [];

    const body = html`<style>
        ${raw(STYLE)}
      </style>
      ${note(`${line.seat.name} · ${bill.title}`)}
      ${!isFinal && note('The bill is being corrected, so your share may change. Whatever you pay still counts.')}
      ${cards}
      <h2>How it adds up</h2>
      <div class="card">${[...lines, ...statementOf(line)].map(amountRow)}</div>
      ${note('This page is for you alone. It closes once your share is settled.')}
      <script>
        ${raw(COPY_SCRIPT)};
      </script>`;
    return c.html(page('Your share', body));
  },
);
