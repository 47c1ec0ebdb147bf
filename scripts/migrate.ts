import { describeMigration, migrate } from '@/functions/migrations/migrate';
import { refuse } from '@/lib/refusal';
import { operate } from './operate';

const REPORT_EVERY = 500;

void operate(async ({ app }, args) => {
  // Someone who types `--dry-run` must not get the real thing.
  if (args.length > 0) refuse('invalid-argument', 'Usage: npm run migrate');
  const outcome = await migrate(app, {
    onProgress(job, count) {
      if (count > 0 && count % REPORT_EVERY === 0)
        console.log(`${job}: ${count} documents`);
    },
  });
  console.log(describeMigration(outcome));
  if (outcome.damaged.length > 0) process.exitCode = 1;
});
