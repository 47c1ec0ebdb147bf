import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Checks what went into a bundle, by the source maps in `folder`. */
export function assertHoldsOnlyTheApp(folder, platform) {
  const ours = readdirSync(folder)
    .filter((file) => file.endsWith('.js.map'))
    .flatMap(
      (file) => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources,
    )
    .filter((source) => !source.includes('node_modules'));
  assert.ok(ours.includes('/screens/home/HomeScreen.tsx'));
  assert.deepEqual(
    ours.filter((source) =>
      /^\/(dev|test|functions|data|scripts)\//.test(source),
    ),
    [],
  );
  assert.equal(
    ours.some((source) => source.includes('.web.')),
    platform === 'web',
  );
}
