import { signInWithEmailLink } from 'firebase/auth';
import { z } from 'zod/v3';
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
