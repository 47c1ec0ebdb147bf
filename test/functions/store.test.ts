import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestServer } from '../support/testServer';

test('a transaction that lost a race runs again, and any other failure does not', async (t) => {
  const { store } = createTestServer(t);
  const failingOnce = (message) => {
    let attempts = 0;
    return store.transact(async () => {
      if (++attempts === 1)
        throw Object.assign(new Error(message), { code: 3 });
      return attempts;
    });
  };
  assert.equal(
    await failingOnce('3 INVALID_ARGUMENT: Transaction is invalid or closed.'),
    2,
  );
  await assert.rejects(failingOnce('3 INVALID_ARGUMENT: Too big.'), /Too big/);
});
