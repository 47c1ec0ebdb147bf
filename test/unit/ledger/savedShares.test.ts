import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billDoc } from '@/lib/bills/refs';
import { balancesOf, netDueFrom } from '@/lib/ledger/balances';
import { debtsOfBill, openDebtsOf } from '@/lib/ledger/refs';
import { settleLines } from '@/lib/ledger/statement';
import { createSavedReads } from '@/services/data/savedReads';
import { migrateDevice } from '@/services/migrations/migrateDevice';
import { DEVICE_STEPS } from '@/services/migrations/steps';
import phones from '../../fixtures/format-1/phones.json';
import seen from '../../fixtures/format-1/seen.json';
import { createMemoryStorage } from '../../support/memoryStorage';

async function upgradedPhone(keeps = () => true) {
  const storage = createMemoryStorage(
    new Map(Object.entries(phones.ana).filter(([key]) => keeps(key))),
  );
  await migrateDevice(storage, async () => DEVICE_STEPS);
  const saved = createSavedReads(storage, 'ana');
  await saved.ready;
  return { ...saved, keys: [...storage.items.keys()] };
}

for (const [how, keeps] of [
  ['with their bills', () => true],
  ['whose bills it never read', (key) => !key.includes('"path":"bills')],
])
  test(`a format 1 phone shows by person, offline, the shares ${how}`, async () => {
    const { load, keys } = await upgradedPhone(keeps);
    const shown = balancesOf(load(openDebtsOf('ana')), 'ana');
    assert.deepEqual(
      Object.fromEntries(
        shown.map(({ other, debts }) => [other.id, netDueFrom(debts, 'ana')]),
      ),
      Object.fromEntries(
        Object.entries(seen.people.ana.moneyByPerson).map(
          ([id, { youOwe, owedToYou, toConfirm }]) => [
            id.replace('/', '_'),
            youOwe - owedToYou + toConfirm,
          ],
        ),
      ),
    );
    assert.equal(
      shown.find(({ other }) => other.id === 'dan').other.name,
      'Dan Muñoz',
    );
    assert.equal(
      shown.find(({ other }) => other.id === 'fe').other.name,
      'Fe Ramos',
    );
    assert.deepEqual(
      keys.filter((key) => /shares"|\/payment\//.test(key)),
      [],
    );
  });

test('a bill that a format 1 phone had opened shows each share as it was', async () => {
  const { load } = await upgradedPhone();
  const lines = settleLines(
    load(billDoc('raised')),
    load(debtsOfBill('raised')),
  );
  assert.deepEqual(
    lines.map(({ seat, share, toPay, status }) => [
      seat.id,
      { to: 'ben', amount: share, left: toPay, status },
    ]),
    Object.entries(seen.bills.raised.shares),
  );
});
