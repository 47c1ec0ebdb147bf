import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sweep } from '@/functions/sweep';
import { site } from '@/functions/web/site';
import { userDoc } from '@/lib/account/refs';
import { setUpDinner } from '../../support/account';
import { createActors } from '../../support/actors';
import { createTestServer } from '../../support/testServer';

test('a notice’s mail carries a link that stops them, for its reader alone and only by POST', async (t) => {
  const server = createTestServer(t);
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  async function mailsToBenAfterDinner() {
    await setUpDinner(server, [ana, ben]);
    await sweep(server);
    return server.mails.filter(({ to }) => to === ben.email);
  }
  const open = async (url, method) =>
    (await site.fetch(new Request(url, { method }), server)).status;
  const setting = async ({ uid }) =>
    (await server.store.get(userDoc(uid))).mailNotices;

  const [{ unsubscribeUrl }] = await mailsToBenAfterDinner();
  const forAna = unsubscribeUrl.replace(ben.uid, ana.uid);
  assert.equal(await open(forAna, 'POST'), 404);
  assert.equal(await open(unsubscribeUrl, 'GET'), 200);
  assert.deepEqual(await Promise.all([ana, ben].map(setting)), [
    undefined,
    undefined,
  ]);

  assert.equal(await open(unsubscribeUrl, 'POST'), 200);
  assert.equal((await mailsToBenAfterDinner()).length, 1);
});
