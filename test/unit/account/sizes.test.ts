import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { networkOf } from '@/functions/core/allowance';
import { sizeProblem } from '@/functions/core/sizeProblem';
import { openPhoto } from '@/functions/photos/encodePhoto';
import { freeSlot, slotOf } from '@/lib/account/device';
import { codeField, emailField } from '@/lib/account/fields';
import { displayNameField } from '@/lib/account/user';
import { lineField } from '@/lib/fields';
import { upgradeDocument } from '@/lib/migrations';

test('a request past a limit is told which', () => {
  const text = (length) => 'x'.repeat(length);
  const deep = JSON.parse('['.repeat(5000) + ']'.repeat(5000));
  for (const [request, limit] of [
    [{ name: text(5001) }, /longer than 5,000 characters/],
    [{ photo: { name: text(5001) } }, /longer than 5,000 characters/],
    [Array(41).fill(text(5000)), /at most 200,000 characters/],
    [{ [text(200_001)]: 1 }, /at most 200,000 characters/],
    [Array(20_000).fill(0), /at most 20,000 values/],
    [deep, /at most 12 deep/],
  ])
    assert.match(sizeProblem(request), limit);

  const line = { id: text(36), label: text(80), qty: 1, total: 1 };
  const largest = { lines: Array(300).fill(line), photos: [text(11_000_000)] };
  assert.equal(sizeProblem(largest), null);
});

test('an overlong text is refused before it is normalized', (t) => {
  const normalize = t.mock.method(String.prototype, 'normalize');
  for (const field of [emailField, codeField, displayNameField])
    assert.equal(field.safeParse(`a${'\u0301'.repeat(2000)}`).success, false);
  assert.equal(normalize.mock.callCount(), 0);
});

test('a name must show, and a person’s cannot pass for a deleted account’s', () => {
  const accepts = (field, name) => field.safeParse(name).success;
  for (const name of ['\u3164', '\u2800', '\u200D \u0301'])
    assert.equal(accepts(lineField('a name', 40), name), false);
  assert.equal(accepts(lineField('a name', 40), '🍜'), true);
  for (const name of ['Former  Member.', 'for\u00ADmer member\u3164'])
    assert.equal(accepts(displayNameField, name), false);
});

test('a large progressive JPEG is refused from its header, and a baseline one is not', async () => {
  async function claiming7000By7000(progressive) {
    const create = { width: 8, height: 8, channels: 3, background: 'white' };
    const jpeg = await sharp({ create }).jpeg({ progressive }).toBuffer();
    const frame = jpeg.indexOf(Buffer.from([0xff, progressive ? 0xc2 : 0xc0]));
    jpeg.writeUInt16BE(7000, frame + 5);
    jpeg.writeUInt16BE(7000, frame + 7);
    return openPhoto(jpeg);
  }
  await assert.rejects(claiming7000By7000(true), /at most 16 megapixels/);
  await claiming7000By7000(false);
});

test('a network is an IPv4 address or an IPv6 /64, as the front end saw it', () => {
  const same = (one, other) => networkOf(one) === networkOf(other);
  assert.ok(same('2001:db8:0:1::1', '2001:0DB8:0000:0001:ffff:1:2:3'));
  assert.ok(!same('2001:db8:0:1::1', '2001:db8:0:2::1'));
  assert.ok(same('::ffff:192.0.2.7', '198.51.100.1, 192.0.2.7'));
  assert.ok(!same('::ffff:192.0.2.7', '::ffff:192.0.2.8'));
});

test('each device has a slot for its push token, and the first release’s token keeps one', () => {
  const { pushTokens } = upgradeDocument('users/ana', { v: 1, pushToken: 'p' });
  assert.equal(slotOf(pushTokens, 'p'), 'a');
  assert.equal(slotOf(pushTokens, null), undefined);
  assert.equal(freeSlot(pushTokens), 'b');
  assert.equal(freeSlot({ a: '', b: 'q' }), 'a');
});
