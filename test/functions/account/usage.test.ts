import assert from 'node:assert/strict';
import { test } from 'node:test';
import { usageDoc } from '@/functions/account/refs';
import { sweep } from '@/functions/sweep';
import { HOUR } from '@/lib/time';
import { setUpDinner } from '../../support/account';
import { createActors } from '../../support/actors';
import { createTestServer } from '../../support/testServer';

test('usage is one document of totals for each Manila day, with nothing else in it', async (t) => {
  const server = createTestServer(t);
  const monday = () => server.store.get(usageDoc('2027-02-01'));
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  const { groupId } = await setUpDinner(server, [ana, ben]);

  server.advance(15 * HOUR - 1);
  await ana.send('createPlan', { groupId, title: 'Just before midnight' });
  await sweep(server);
  assert.equal(await monday(), null);

  server.advance(1);
  await ana.send('createPlan', { groupId, title: 'Tuesday' });
  await sweep(server);
  await ben.send('deleteAccount', { confirmed: true });
  await sweep(server);
  assert.deepEqual(await monday(), {
    id: '2027-02-01',
    accounts: 2,
    groups: 1,
    plans: 1,
    bills: 1,
    reviews: 0,
  });
});
