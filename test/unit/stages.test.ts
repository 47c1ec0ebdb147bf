import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { batchesOf, nodeTests, runStage } from '../stages';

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

const fileOf = (tests, filesIn) => (folder) => {
  writeFileSync(
    join(folder, 'some.test.ts'),
    `import { test } from 'node:test'; test('passes', () => {}); ${tests}`,
  );
  return nodeTests(folder, filesIn);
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

test('in a batch, a file that fails to load, skips a test or never finishes has failed', async (t) => {
  const batched = (folder) => batchesOf(folder, folder);
  assert.deepEqual(await tally(t, fileOf('', batched)), {
    passed: 1,
    failed: 0,
  });
  for (const fault of [
    `throw new Error();`,
    `test.skip('a');`,
    `test('a', () => new Promise(() => {}));`,
  ])
    assert.ok((await tally(t, fileOf(fault, batched))).failed > 0, fault);
});

test('a stage that reports no tests has failed', async (t) => {
  const silent = (folder) => ({ ...nodeTests(folder), command: 'node -e 0' });
  assert.deepEqual(await tally(t, silent), { passed: 0, failed: 1 });
});
