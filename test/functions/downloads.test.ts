import assert from 'node:assert/strict';
import { test } from 'node:test';
import { site } from '@/functions/web/site';
import { MINUTE } from '@/lib/time';
import { createActor } from '../support/actors';
import { createTestServer } from '../support/testServer';

async function setUp(t) {
  const server = createTestServer(t);
  const ana = await createActor(server, 'Ana');
  return {
    server,
    offer: (name, content = 'a') =>
      ana.send('createDownload', {
        name,
        file: Buffer.from(content).toString('base64'),
      }),
    open: (path) => site.request(path, {}, server),
  };
}

test('a file is served unchanged for 5 minutes, at a path that says nothing of it', async (t) => {
  const { server, offer, open } = await setUp(t);
  const csv = Buffer.from('\uFEFFNiño,₱385.00\r\n');
  const { path } = await offer('Niño’s "crew".csv', csv);
  assert.match(path, /^\/download\/[\w-]{32}$/);
  assert.equal((await open(`${path}x`)).status, 404);

  const response = await open(path);
  assert.deepEqual(Buffer.from(await response.arrayBuffer()), csv);
  for (const [name, value] of Object.entries({
    'Content-Type': 'text/csv; charset=utf-8',
    'Content-Disposition': 'attachment; filename="Ninos crew.csv"',
    'Cache-Control': 'no-store',
    'X-Content-Type-Options': 'nosniff',
  }))
    assert.equal(response.headers.get(name), value);

  server.advance(5 * MINUTE - 1);
  assert.equal((await open(path)).status, 200);
  server.advance(1);
  assert.match(await (await open(path)).text(), /has expired/);
});

test('a page or script, a large file and a 31st file in an hour are refused', async (t) => {
  const { offer } = await setUp(t);
  for (const name of ['a.html', 'a.svg', 'csv', 'a\r\nb.csv', '../a.csv'])
    await assert.rejects(offer(name), { code: 'invalid-argument' }, name);
  await assert.rejects(offer('a.png', Buffer.alloc(750_001)), /at most 750 KB/);
  await offer('a.png', Buffer.alloc(750_000));
  for (let count = 1; count < 30; count++) await offer('a.ics');
  await assert.rejects(offer('a.ics'), /30 files an hour/);
});
