import { signInWithEmailLink } from 'firebase/auth';
import { z } from 'zod/v3';
import { UNPROVED_ADDRESS } from '@/lib/account/claims';
import { refuse } from '@/lib/refusal';
import { backend } from './backend';
import { sendCommand } from './commands';
import { savedValue } from './savedValue';
import { serverNow } from './serverClock';

const sentToSchema = z.object({
  email: z.string(),
  sentAt: z.number(),
  /** The short code is spent, so the screen asks for the backup code. */
  backup: z.boolean().optional(),
});

export type SentTo = z.infer<typeof sentToSchema>;

/** Saved, since a chat app's browser often reloads while its user is reading the email. */
export const awaitedCode = savedValue('awaited-code', sentToSchema);

/** Under the same `requestId`, a try whose reply was lost can be made again. */
export async function signInWithCode(
  input: { email: string; code: string },
  requestId: string,
): Promise<void> {
  const { link } = await sendCommand('checkSignInCode', input, requestId);
  await signInWithEmailLink(backend().auth, input.email, link);
  awaitedCode.set(null);
}

export const awaitCodeFor = (email: string, backup = false) =>
  awaitedCode.set({ email, backup, sentAt: serverNow() });

// Auth gives the first when Google's script does not load.
const UNREACHED = ['auth/internal-error', 'auth/network-request-failed'];

/** Rethrows a failed Apple or Google sign-in, as a sentence where Auth's own code says too little. */
export const explainFailure =
  (provider: 'Apple' | 'Google') =>
  (error: { code?: unknown; message?: string }): never => {
    // A blocking function's refusal arrives as an internal error that quotes it.
    if (error.message?.includes(UNPROVED_ADDRESS))
      refuse('permission-denied', UNPROVED_ADDRESS);
    const code = String(error.code);
    if (code.startsWith('auth/') && !UNREACHED.includes(code)) throw error;
    refuse(
      'unavailable',
      `We could not reach ${provider}. Check your connection, or use an emailed code.`,
    );
  };

/** By Apple's user id. Apple gives a name only once, and the name step opens before Auth has stored it. */
export const namesFromApple = new Map<string, string>();

/** What Apple or Google calls the person who has just signed in. */
export function suggestedName(): string {
  const user = backend().auth.currentUser;
  const offered = user?.providerData.map(({ uid }) => namesFromApple.get(uid));
  return user?.displayName ?? offered?.find(Boolean) ?? '';
}
