// Installs the dependencies when they are missing or out of date. It runs
// before any of them exist, so it uses Node alone.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.installed-for';

const { dependencies, devDependencies } = JSON.parse(
  readFileSync('package.json', 'utf8'),
);
const wanted = createHash('sha256')
  .update(JSON.stringify([dependencies, devDependencies]))
  .digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== wanted) {
  console.error('Installing dependencies…');
  // A tarball from `npm pack` has no lockfile.
  const verb = existsSync('package-lock.json') ? 'ci' : 'install';
  const { status } = spawnSync(
    `npm ${verb} --include=dev --no-audit --no-fund --loglevel=error`,
    {
      shell: true,
      stdio: ['ignore', 2, 2],
      env: { ...process.env, ONNXRUNTIME_NODE_INSTALL: 'skip' },
    },
  );
  if (status !== 0) process.exit(1);
  writeFileSync(STAMP, wanted);
}
