import pRetry from 'p-retry';
import { createSignal } from '@/lib/signal';

export const accountCode = createSignal<typeof import('./behindSignIn') | null>(
  null,
);

export async function loadAccountCode() {
  const code = await pRetry(() => import('./behindSignIn'), {
    retries: Infinity,
    maxTimeout: 5000,
  });
  accountCode.set(code);
  return code;
}
