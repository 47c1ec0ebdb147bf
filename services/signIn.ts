import { signInWithEmailLink } from 'firebase/auth';
import type { Instant } from '@/lib/time';
import { backend } from './backend';
import { sendCommand } from './commands';
import { savedValue } from './savedValue';

export type SentTo = { email: string; sentAt: Instant };

/** Saved, since a chat app's browser often reloads while its user is reading the email. */
export const awaitedCode = savedValue<SentTo>('awaited-code');

/** Under the same `requestId`, a try whose reply was lost can be made again. */
export async function signInWithCode(
  input: { email: string; code: string },
  requestId: string,
): Promise<void> {
  const { link } = await sendCommand('checkSignInCode', input, requestId);
  await signInWithEmailLink(backend().auth, input.email, link);
  awaitedCode.set(null);
}

export const awaitCodeFor = (email: string) =>
  awaitedCode.set({ email, sentAt: backend().clock.now() });
