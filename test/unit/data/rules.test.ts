import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod/v3';
import { clockSkew } from '@/lib/clock';
import { draftOf, withDraft } from '@/lib/formDraft';
import { logError } from '@/lib/log';
import { DAY } from '@/lib/time';

const FORM = z.object({ stars: z.number().min(1), text: z.string().max(5) });

test('a draft holds only what changed, and yields to a newer edit', () => {
  const saved = { stars: 3, text: 'Good' };
  assert.equal(draftOf(saved, { ...saved }), null);
  const draft = draftOf(saved, { ...saved, text: 'Too long to post' });
  for (const [now, shown] of [
    [saved, { stars: 3, text: 'Too long to post' }],
    [
      { stars: 5, text: 'Good' },
      { stars: 5, text: 'Too long to post' },
    ],
    [
      { stars: 3, text: 'Newer' },
      { stars: 3, text: 'Newer' },
    ],
  ])
    assert.deepEqual(withDraft(FORM, now, draft), shown);
});

test('a malformed field of a draft costs only itself', () => {
  const saved = { stars: 3, text: '' };
  const draft = draftOf(saved, { stars: 4, text: { not: 'text' } });
  assert.deepEqual(withDraft(FORM, saved, draft), { stars: 4, text: '' });
});

test('a wrong clock is corrected, and a slow answer does not shift a right one', () => {
  const skewAt = (serverTime) =>
    clockSkew({ askedAt: 9 * DAY, answeredAt: 9 * DAY + 20_000, serverTime });
  assert.equal(skewAt(9 * DAY + 19_000), 0);
  assert.equal(skewAt(7 * DAY), -2 * DAY);
  assert.equal(skewAt(10 * DAY + 20_000), DAY);
});

test('the log says what failed and where, and nothing about a person', (t) => {
  const { mock } = t.mock.method(console, 'error', () => {});
  const secret = 'ana@example.com';
  for (const error of [
    Object.assign(new Error(`550 <${secret}>\n    at ${secret}`), {
      code: 550,
    }),
    z.object({ to: z.enum(['x']) }).safeParse({ to: secret }).error,
    new SyntaxError(`"${secret}" is not valid JSON`),
    { code: 'unavailable', email: secret },
    secret,
  ])
    logError('Could not send', error);
  const lines = mock.calls.map((call) => call.arguments[0]);
  assert.doesNotMatch(lines.join(), /ana@/);
  const { message, code, stack } = JSON.parse(lines[0]);
  assert.deepEqual([message, code], ['Could not send', 550]);
  assert.match(stack[0], /rules\.test\.ts/);
});
