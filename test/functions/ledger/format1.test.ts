import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sweep } from '@/functions/sweep';
import { billDoc } from '@/lib/bills/refs';
import { dueFromPerson, sumOf } from '@/lib/ledger/debt';
import { paymentsIn } from '@/lib/ledger/payments';
import { debtsOfBill, openDebtsOf } from '@/lib/ledger/refs';
import { sum } from '@/lib/money';
import { everyDocument } from '../../support/account';
import { finalize, seatOn } from '../../support/bills';
import { openFormat1, seen } from '../../support/format1';
import { lineOn, linesOn, takeStep } from '../../support/ledger';

/** Format 1's four totals, which netted nothing. */
function unnetted(debts, uid) {
  const dues = debts.map((debt) => dueFromPerson(debt, uid));
  const marked = paymentsIn(debts).filter(({ state }) => state === 'marked');
  const toConfirm = sumOf(
    marked.filter(({ receiverId }) => receiverId === uid),
  );
  return {
    youOwe: sum(dues.filter((due) => due > 0)),
    owedToYou: toConfirm - sum(dues.filter((due) => due < 0)),
    toConfirm,
    sent: sumOf(marked) - toConfirm,
  };
}

test('money stored in format 1', async (t) => {
  const { server, people } = await openFormat1(t);
  const { store } = server;
  const { ana, cai, eli } = people;

  await t.test('each share has the amount and state that it had', async () => {
    for (const [billId, { shares = {} }] of Object.entries(seen.bills)) {
      const lines = (await linesOn(server, billId))
        .filter(({ share, status }) => share > 0 || status !== 'payer')
        .map(({ seat, share, toPay, toGet, status }) => [
          seat.id,
          {
            amount: share,
            left: status === 'payer' ? 0 : toPay - toGet,
            status,
          },
        ]);
      const expected = Object.entries(shares).map(([id, { to, ...share }]) => [
        seatOn(billId, id),
        share,
      ]);
      assert.deepEqual(
        Object.fromEntries(lines),
        Object.fromEntries(expected),
        billId,
      );
    }
  });

  await t.test(
    'each person owes and is owed the same on each final bill',
    async () => {
      for (const [uid, { money, moneyByBill }] of Object.entries(seen.people)) {
        const debts = (await store.list(openDebtsOf(uid))).filter(
          ({ billState }) => billState === 'final',
        );
        assert.deepEqual(unnetted(debts, uid), money, uid);
        for (const [id, expected] of Object.entries(moneyByBill))
          assert.deepEqual(
            unnetted(
              debts.filter(({ billId }) => billId === id),
              uid,
            ),
            expected,
          );
      }
    },
  );

  await t.test(
    'details show where they did, and no copy or share is left',
    async () => {
      for (const [billId, { state }] of Object.entries(seen.bills))
        for (const { creditor } of state === 'final'
          ? await store.list(debtsOfBill(billId))
          : [])
          assert.equal(
            creditor.agreed,
            !['payerNotAgreed', 'paidByDeleted'].includes(billId),
            billId,
          );
      assert.deepEqual(
        Object.keys(await everyDocument(server)).filter((path) =>
          /^bills\/.*\/(shares\/|payment)/.test(path),
        ),
        [],
      );
    },
  );

  await t.test(
    'a guest gets the same link, and payments and corrections carry on',
    async () => {
      const { url } = await ana.send('getGuestLink', {
        billId: 'feast',
        seatId: 'feast_guest-0',
      });
      assert.ok(url.endsWith(seen.links.guestOwing.path));

      await takeStep(server, ana, 'markReceived', 'feast', 'dan');
      assert.equal((await lineOn(server, 'feast', 'dan')).status, 'settled');
      await takeStep(server, ana, 'undoReceived', 'settled', 'guest-0');
      assert.equal((await lineOn(server, 'settled', 'guest-0')).toPay, 333_33);

      // Its payer was Cai, and is Eli since it was reopened.
      await finalize(server, eli, 'reopenedUnpaid');
      assert.deepEqual(
        (await store.get(billDoc('reopenedUnpaid'))).consent.waitingFor,
        ['cai'],
      );
      await finalize(server, cai, 'reopenedUnpaid');
      const open = (await store.list(debtsOfBill('reopenedUnpaid'))).filter(
        (debt) => debt.open,
      );
      assert.deepEqual(
        open.map((debt) => dueFromPerson(debt, 'eli')),
        [-180_00, -180_00],
      );
    },
  );

  await t.test(
    'the sweep passes on the bills of those who had left or been deleted',
    async () => {
      await sweep(server);
      const bills = await store.getAll(
        ['draftOfLeaver', 'paidByDeleted'].map(billDoc),
      );
      assert.deepEqual(
        bills.map(({ organizerId }) => organizerId),
        ['ben', 'ana'],
      );
    },
  );
});
