import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { nodeTests, runStage } from '../stages';

async function tally(t, stageIn) {
  const folder = mkdtempSync(join(tmpdir(), 'salusalo-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const { passed, failed } = await runStage(
    stageIn(folder),
    join(folder, 'log'),
    { NODE_TEST_CONTEXT: undefined },
  );
  return { passed, failed };
}

const fileOf = (tests) => (folder) => {
  writeFileSync(
    join(folder, 'some.test.ts'),
    `import { test } from 'node:test'; test('passes', () => {}); ${tests}`,
  );
  return nodeTests(folder);
};

test('a skipped or unwritten test counts as failed, though its runner succeeds', async (t) => {
  assert.deepEqual(await tally(t, fileOf(`test.skip('a'); test.todo('b');`)), {
    passed: 1,
    failed: 2,
  });
});

test('a test that never finishes counts as failed', async (t) => {
  assert.deepEqual(
    await tally(t, fileOf(`test('a', () => new Promise(() => {}));`)),
    { passed: 1, failed: 1 },
  );
});

test('a stage that reports no tests has failed', async (t) => {
  const silent = (folder) => ({ ...nodeTests(folder), command: 'node -e 0' });
  assert.deepEqual(await tally(t, silent), { passed: 0, failed: 1 });
});
