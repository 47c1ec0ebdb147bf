import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { readReceipt } from '@/functions/receipts/readReceipt';
import { billDoc, claimsDoc, claimsOf } from '@/lib/bills/refs';
import { LIMITS } from '@/lib/limits';
import { inboxOf } from '@/lib/notices/refs';
import { photoDoc } from '@/lib/photos';
import { queryRef } from '@/lib/refs';
import { HOUR } from '@/lib/time';
import { printRows } from '../../receipts/print';
import { createActors } from '../../support/actors';
import { editReceipt, finalize, setUpBill } from '../../support/bills';
import { setUpGroup } from '../../support/groups';
import { drawReceipt } from '../../support/receipts';
import { createTestServer } from '../../support/testServer';

const ITEMS = [
  { label: 'Sisig', qty: 1, total: 380_00 },
  { label: 'Sinigang', qty: 1, total: 520_00 },
  { label: 'Rice', qty: 3, total: 180_00 },
];
const TYPED = [{ id: 'typed', label: 'Laing', qty: 1, total: 220_00 }];

const asUpload = async (photo) => (await photo).toString('base64');
const receipt = asUpload(drawReceipt({ items: ITEMS, serviceCharge: 108_00 }));
const greetingCard = asUpload(
  printRows(['Happy birthday, Lola!']).jpeg().toBuffer(),
);

async function setUp(t, details = {}) {
  const server = createTestServer(t);
  const [ana, ben, stranger] = await createActors(server, 'Ana', 'Ben', 'Zed');
  const { groupId } = await setUpGroup(server, [ana, ben]);
  const { billId } = await setUpBill(server, ana, groupId, {
    mode: 'itemized',
    dinerIds: [ana.uid, ben.uid],
    ...details,
  });
  const stored = async () => ({
    ...(await server.store.get(billDoc(billId))),
    photoDocs: (
      await server.store.list(queryRef(`bills/${billId}/photos`))
    ).map(({ id }) => id),
  });
  const scan = async (photo, { by = ana, requestId, ...input } = {}) => {
    const { scanId, problem } = await by.send(
      'scanReceipt',
      { photos: [await photo], ...input },
      requestId,
    );
    await by.send('applyScan', { billId, scanId, ...input }, requestId);
    return { problem };
  };
  async function assertRefused(attempt, sentence) {
    const before = await stored();
    await assert.rejects(attempt, sentence);
    assert.deepEqual(await stored(), before);
  }
  return { server, ana, ben, stranger, billId, stored, scan, assertRefused };
}

const linesOf = ({ lines }) =>
  lines.map(({ label, qty, total }) => ({ label, qty, total }));

test('a scan fills the bill, logs nothing, and a rescan replaces its photo with an upright one', async (t) => {
  const { server, billId, scan, stored } = await setUp(t);
  const logs = ['log', 'info', 'warn', 'error', 'debug'].map((level) =>
    t.mock.method(console, level),
  );
  assert.deepEqual(await scan(receipt), { problem: null });
  assert.deepEqual(
    logs.flatMap((log) => log.mock.calls),
    [],
  );
  const first = await stored();
  assert.deepEqual(linesOf(first), ITEMS);
  assert.deepEqual(
    [first.subtotal, first.serviceCharge, first.amountDue],
    [1080_00, 108_00, 1188_00],
  );

  const voided = { label: 'Void Rice', qty: 3, total: -180_00 };
  const sideways = sharp(
    await drawReceipt({ items: [...ITEMS, voided] }),
  ).rotate(90);
  await scan(asUpload(sideways.toBuffer()));
  const second = await stored();
  assert.deepEqual(linesOf(second), ITEMS.slice(0, 2));
  assert.notDeepEqual(second.photoIds, first.photoIds);
  assert.deepEqual(second.photoDocs, [`${second.photoIds[0]}-full`]);
  const { jpeg } = await server.store.get(
    photoDoc(
      { parentPath: `bills/${billId}`, photoId: second.photoIds[0] },
      'full',
    ),
  );
  assert.deepEqual(
    (await readReceipt([Buffer.from(jpeg, 'base64')])).quarterTurns,
    [0],
  );
});

test('a photo with no receipt is attached to an empty bill, and leaves typed lines alone', async (t) => {
  const { server, ana, billId, scan, stored } = await setUp(t);
  assert.match((await scan(greetingCard)).problem, /no receipt in that photo/);
  assert.equal((await stored()).photoIds.length, 1);

  await editReceipt(server, ana, billId, { lines: TYPED });
  const before = await stored();
  assert.match((await scan(greetingCard)).problem, /no receipt in that photo/);
  assert.deepEqual(await stored(), before);
});

test('a late copy of a scan, or one that an edit overtook, replaces nothing', async (t) => {
  const { server, ana, billId, scan, stored, assertRefused } = await setUp(t);
  const request = { revision: (await stored()).revision, requestId: 'first' };
  await scan(receipt, request);
  await editReceipt(server, ana, billId, { lines: TYPED });
  const typed = await stored();
  assert.deepEqual(await scan(receipt, request), { problem: null });
  assert.deepEqual(await stored(), typed);

  await assertRefused(
    () => scan(receipt, { revision: request.revision }),
    /bill changed/,
  );
});

test('a rescan keeps the claims on the lines that it finds again, and asks about a new one', async (t) => {
  const server = createTestServer(t);
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  const { groupId } = await setUpGroup(server, [ana, ben]);
  const { billId } = await setUpBill(server, ana, groupId, {
    mode: 'itemized',
    dinerIds: [ana.uid, ben.uid],
    lines: ITEMS.slice(0, 2).map((line) => ({
      ...line,
      claims: { [ben.uid]: 'share' },
    })),
  });
  const sayDone = () =>
    server.store.transact(async (tx) =>
      tx.update(claimsDoc(billId, ben.uid), { done: true }),
    );
  const { scanId, ...summary } = await ana.send('scanReceipt', {
    photos: [await receipt],
  });
  assert.deepEqual(summary, {
    problem: null,
    shop: 'Kusina Ni Lola',
    date: null,
    lineCount: 3,
    total: 1188_00,
  });
  async function rescan() {
    await sayDone();
    await ana.send('applyScan', { billId, scanId });
    const [{ done, lines }] = await server.store.list(claimsOf(billId));
    const bill = await server.store.get(billDoc(billId));
    const claimed = bill.lines
      .filter(({ id }) => lines[id])
      .map(({ label }) => label);
    const inbox = await server.store.list(inboxOf(ben.uid, 10));
    return {
      done,
      claimed,
      calls: inbox.filter(({ title }) => /bill is ready/.test(title)).length,
    };
  }

  const claimed = ['Sisig', 'Sinigang'];
  assert.deepEqual(await rescan(), { done: false, claimed, calls: 2 });
  await ana.send('remindClaims', { billId });
  assert.ok(
    (await server.store.list(inboxOf(ben.uid, 10))).some(
      ({ kind }) => kind === 'reminder',
    ),
  );
  assert.deepEqual(await rescan(), { done: true, claimed, calls: 2 });
});

test('a scan is for the account that made it', async (t) => {
  const { ana, ben, billId, assertRefused } = await setUp(t);
  const { scanId } = await ben.send('scanReceipt', {
    photos: [await greetingCard],
  });
  await assertRefused(
    () => ana.send('applyScan', { billId, scanId }),
    /expired/,
  );
});

test('only those who run a draft may scan', async (t) => {
  const { server, ana, ben, stranger, billId, scan, assertRefused } =
    await setUp(t, { mode: 'equal', total: 500_00 });
  for (const by of [ben, stranger]) {
    await assertRefused(() => scan(greetingCard, { by }), {
      code: 'permission-denied',
    });
  }
  await finalize(server, ana, billId);
  await assertRefused(() => scan(greetingCard), /final/);
});

test('a cut-off file, an oversized one and a third photo are refused by name', async (t) => {
  const { scan, assertRefused } = await setUp(t);
  const whole = await receipt;
  await assertRefused(() => scan(whole.slice(0, whole.length / 2)), /damaged/);
  await assertRefused(() => scan('not base64 at all'), /damaged/);
  await assertRefused(
    () => scan(asUpload(Buffer.alloc(LIMITS.photoBytes + 3))),
    /at most 8 MB/,
  );
  await assertRefused(
    () => scan(whole, { photos: [whole, whole, whole] }),
    /at most 2 photos/,
  );
});

test('the 61st scan in an hour is refused, and failed ones count but repeats do not', async (t) => {
  const { server, scan, assertRefused } = await setUp(t);
  for (let copy = 0; copy < 3; copy++)
    await scan(receipt, { requestId: 'resent' });
  for (let count = 1; count < LIMITS.receiptScansPerHour; count++)
    await assert.rejects(scan(''), /damaged/);
  assert.deepEqual(await scan(receipt, { requestId: 'resent' }), {
    problem: null,
  });
  await assertRefused(() => scan(receipt), /60 receipts an hour/);
  server.advance(HOUR);
  assert.deepEqual(await scan(receipt), { problem: null });
});
