import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyDebtCommand } from '@/lib/ledger/debtCommands';
import { debtCommandNotice, deletedNotice } from '@/lib/ledger/notices';
import { postAmounts } from '@/lib/ledger/posting';
import { entryRows } from '@/lib/ledger/statement';

const ana = { id: 'ana', uid: 'ana', name: 'Ana' };
const guest = { id: 'seat', uid: 'pass-1', name: 'Ben', guest: true };
const bill = { id: 'bill', title: 'Lunch', date: 0, seats: [ana, guest] };

test('a guest who pays cannot pass for the member whose name they gave', () => {
  const amounts = { shares: { seat: 500_00 }, paid: { ana: 500_00 } };
  const { debts, amount } = applyDebtCommand('markPaid', {
    debts: postAmounts({ bill, amounts, debts: [], now: 0 }),
    uid: guest.uid,
    personId: guest.uid,
    amount: 500_00,
    newId: 'payment',
    now: 0,
  });
  const { title } = debtCommandNotice('markPaid', guest.uid, debts, amount);
  assert.match(title, /Ben \(guest\). paid ₱500\.00/);
  assert.equal(entryRows(debts[0], 'debtor')[1].label, 'Ben (guest) paid Ana');
});

test('a deleted bill’s notice opens Home for someone with no balance on it', () => {
  assert.equal(deletedNotice(bill, ana, 'cai', []).path, '/');
});
