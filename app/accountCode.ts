import pRetry from 'p-retry';
import { logError } from '@/lib/log';
import { createSignal } from '@/lib/signal';

const QUIET_TRIES = 2;

export const accountCode = createSignal<typeof import('./behindSignIn') | null>(
  null,
);

/** The app could not get as far as a screen. */
export const startFailed = createSignal(false);

/** Tries for ever, but soon says so: a new release may have removed the file, and then only a reload helps. */
export async function loadAccountCode() {
  const code = await pRetry(() => import('./behindSignIn'), {
    retries: Infinity,
    maxTimeout: 5000,
    onFailedAttempt({ error, attemptNumber }) {
      if (attemptNumber !== QUIET_TRIES) return;
      logError('Could not load the rest of the app', error);
      startFailed.set(true);
    },
  });
  startFailed.set(false);
  accountCode.set(code);
  return code;
}
