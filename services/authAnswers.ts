import { createSignal } from '@/lib/signal';

const ACCOUNT_CHECK = /\/v1\/(accounts:lookup|token)\?/;

/** Whether Auth's last word on the signed-in account was that it no longer exists. */
export const accountIsGone = createSignal(false);

/**
 * At launch the Auth SDK looks up its saved user. On any failure but a network error, a
 * 503 included, it erases their refresh token and does not say why. It has no option or
 * hook for that step (`beforeAuthStateChanged` is skipped) and accepts no `fetch`, so this
 * wraps the global one: an outage becomes a network error, and a deletion is noted.
 */
export function watchAuthAnswers(): void {
  const send = globalThis.fetch;
  globalThis.fetch = (input, init) => {
    const answer = send(input, init);
    return ACCOUNT_CHECK.test(String(input)) ? answer.then(check) : answer;
  };
}

async function check(response: Response): Promise<Response> {
  // Whatever Auth has against an account or its token, it says with a 400.
  if (!response.ok && response.status !== 400)
    throw new Error(`Auth answered ${response.status}.`);
  const refusal = response.ok ? '' : await response.clone().text();
  if (/QUOTA_EXCEEDED|TOO_MANY_ATTEMPTS/.test(refusal))
    throw new Error('Auth is over its quota.');
  accountIsGone.set(refusal.includes('USER_NOT_FOUND'));
  return response;
}
