import { isPass } from '@/lib/guests/pass';
import { byPair } from '@/lib/ledger/balances';
import { billReminder, personReminder } from '@/lib/ledger/notices';
import { debtsOfBill } from '@/lib/ledger/refs';
import { remindRound } from '@/lib/ledger/reminders';
import { afterQuietHours } from '@/lib/notices/quietHours';
import type { Instant } from '@/lib/time';
import { billRunBy } from '../bills/access';
import { finishEach } from '../core/attemptEach';
import type { Handler } from '../core/handler';
import type { Server } from '../core/server';
import type { Tx } from '../core/store';
import { notify, notifyEach } from '../notices/notify';
import { spendReminder } from '../notices/remind';
import { heldBy, holdersOf, storeDebts } from './debts';
import { debtsToRemindOf, openDebtsOfPair } from './refs';

async function remindPair(tx: Tx, pair: string, now: Instant) {
  const [open] = byPair(await tx.list(openDebtsOfPair(pair)));
  if (!open) return;
  const { transfer, debts } = remindRound(open, now);
  storeDebts(tx, debts);
  if (!transfer || !holdersOf(open).includes(transfer.from)) return;
  const [counted = open] = byPair(open.filter(({ disputedBy }) => !disputedBy));
  const { from, amount } = transfer;
  notify(tx, now, [from], personReminder(from, counted, amount));
}

export async function remindDebtors({ store }: Server, now: Instant) {
  if (afterQuietHours(now) > now) return;
  const due = await store.list(debtsToRemindOf(now));
  const pairs = byPair(due).map(([{ pair }]) => ({ id: pair }));
  await finishEach('remind someone of their debts', pairs, ({ id }) =>
    store.transact((tx) => remindPair(tx, id, now)),
  );
}

export const remindDebts: Handler<'remindDebts'> = (
  { billId },
  { once, uid, now },
) =>
  once(async (tx) => {
    const bill = await billRunBy(tx, billId, uid);
    const debts = await tx.list(debtsOfBill(billId));
    const awaited = { what: 'debts', billId } as const;
    const news = holdersOf(debts).flatMap((other) => {
      const notice =
        other !== uid &&
        !isPass(other) &&
        billReminder(bill, other, heldBy(other, debts));
      return notice ? [[other, { ...notice, awaited }] as const] : [];
    });
    if (news.length > 0) await spendReminder(tx, now, awaited);
    notifyEach(tx, now, news);
    return { reminded: news.length };
  });
