import Papa from 'papaparse';
import type { Bill } from '../bills/bill';
import { peopleIn } from '../ledger/balances';
import { otherSide, personIdOf, type Debt } from '../ledger/debt';
import { paymentsIn } from '../ledger/payments';
import { amountsOf } from '../ledger/posting';
import type { Centavos } from '../money';
import type { WithId } from '../refs';
import { countOf } from '../text';
import { formatManila, type Instant } from '../time';

const FIELDS = ['Date', 'Type', 'Bill', 'From', 'To', 'Amount (PHP)', 'Note'];

/** A person's From rows less their To rows are what they are owed. */
type CsvRow = {
  at: Instant;
  type: string;
  bill: string;
  from?: string;
  to?: string;
  amount: Centavos;
  note?: string;
};

const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
const FIGURE = new RegExp(
  `^(?:true|false|(?=.*\\d)[\\d\\s/-]*(?:${MONTH})?[\\d\\s.,:/%()₱$e+-]*(?:[ap]m)?)$`,
  'i',
);

/** A spreadsheet would run a formula, and make a number or a date of "007" or "1/2". */
const asText = (text = '') =>
  FORMULA.test(text) || FIGURE.test(text) ? `'${text}` : text;

function billRows(bill: WithId<Bill>, debts: Debt[]): CsvRow[] {
  const { shares, paid } = amountsOf(bill);
  const about = { at: bill.date, bill: bill.title };
  const note = bill.state === 'draft' ? 'Being corrected' : undefined;
  const disputers = debts.flatMap((debt) =>
    debt.billId === bill.id && debt.disputedBy ? debt[debt.disputedBy].id : [],
  );
  return [
    ...bill.seats.map(({ id, name }) => ({
      ...about,
      type: 'Paid the bill',
      from: name,
      amount: paid[id] ?? 0,
      note,
    })),
    ...bill.seats.map(({ id, name }) => ({
      ...about,
      type: 'Share',
      to: name,
      amount: shares[id] ?? 0,
      note: disputers.includes(id) ? 'Disputed' : note,
    })),
  ];
}

type NameOf = (personId: string) => string | undefined;

function paymentRows(debts: Debt[], nameOf: NameOf): CsvRow[] {
  return paymentsIn(debts)
    .reverse()
    .filter(({ state }) => state === 'marked' || state === 'received')
    .map(({ at, senderId, receiverId, amount, state, whole, debts: on }) => ({
      at,
      type: 'Payment',
      bill: (on.length === 1 && on[0]?.title) || countOf(on.length, 'bill'),
      from: nameOf(senderId),
      to: nameOf(receiverId),
      amount,
      note: [
        state === 'marked' && 'Not confirmed yet',
        !whole && 'This group’s part',
      ]
        .filter(Boolean)
        .join('; '),
    }));
}

function forgivenRows(debt: Debt, nameOf: NameOf): CsvRow[] {
  return debt.entries
    .filter(({ kind }) => kind === 'forgiven' || kind === 'forgivenLess')
    .map(({ kind, at, amount }) => {
      const sign = kind === 'forgiven' ? 1 : -1;
      const letOff = sign * amount < 0 ? 'debtor' : 'creditor';
      return {
        at,
        type: 'Forgiven',
        bill: debt.title,
        from: nameOf(personIdOf(debt[letOff])),
        to: nameOf(personIdOf(debt[otherSide(letOff)])),
        amount: sign * Math.abs(amount),
        note: sign < 0 ? 'Less to forgive' : undefined,
      };
    });
}

/** A group's final bills and its payments, oldest first. A settle-up changes nobody's net, and so has no row. */
export function groupCsv(bills: WithId<Bill>[], debts: Debt[]): string {
  const people = peopleIn(debts);
  const nameOf: NameOf = (id) => people.get(id)?.name;
  const disputed = debts.filter(({ disputedBy }) => disputedBy);
  // One name for each person throughout, so that their rows can be summed.
  const renamed = (bill: WithId<Bill>) => ({
    ...bill,
    seats: bill.seats.map((seat) => ({
      ...seat,
      name: nameOf(personIdOf(seat)) ?? seat.name,
    })),
  });
  const data = [
    ...bills.flatMap((bill) => billRows(renamed(bill), disputed)),
    ...paymentRows(debts, nameOf),
    ...debts.flatMap((debt) => forgivenRows(debt, nameOf)),
  ]
    .filter(({ amount }) => amount !== 0)
    .sort((a, b) => a.at - b.at)
    .map(({ at, type, bill, from, to, amount, note }) => [
      formatManila(at, 'yyyy-MM-dd'),
      type,
      asText(bill),
      asText(from),
      asText(to),
      (amount / 100).toFixed(2),
      note,
    ]);
  // Without the byte order mark, Excel does not read the file as UTF-8.
  return Papa.BYTE_ORDER_MARK + Papa.unparse([FIELDS, ...data]);
}

export const csvFileName = (groupName: string, now: Instant) =>
  [
    'salusalo',
    ...(groupName.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []),
    `${formatManila(now, 'yyyy-MM-dd')}.csv`,
  ].join('-');
