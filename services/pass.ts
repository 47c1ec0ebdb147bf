import { randomUUID } from 'expo-crypto';
import { signInWithCustomToken } from 'firebase/auth';
import { z } from 'zod/v3';
import type { CommandSpec } from '@/lib/command';
import { COMMANDS, type CommandInput, type CommandName } from '@/lib/commands';
import type { JoinResult } from '@/lib/guests/commands';
import { isPass } from '@/lib/guests/pass';
import { Refusal } from '@/lib/refusal';
import { createSignal } from '@/lib/signal';
import { backend } from './backend';
import { sendCommand } from './commands';
import { readStored } from './data/storedJson';
import { savedValue } from './savedValue';
import { session } from './session';
import { storage } from './storage';

const PASS = 'pass';
const passSchema = z.object({ key: z.string(), name: z.string() });

/** This device's guest. It outlasts signing in, until the account has been given their seats. */
export const heldPass = savedValue(PASS, passSchema);

/** Why a guest is being offered sign-in, as in "to add a place". Null when they are not. */
export const signInReason = createSignal<string | null>(null);

export const askToSignIn = (reason = 'to do that') => signInReason.set(reason);

/** Whether the server would refuse this command to whoever is using the device, for want of an account. */
export function needsSignIn(name: CommandName): boolean {
  const { open, pass }: CommandSpec = COMMANDS[name];
  return isPass(session.get()?.uid ?? '') && !open && !pass;
}

/** Takes a seat by a link, and opens the pass's session. Safe to repeat. */
export async function joinAsGuest(
  input: Omit<CommandInput<'joinAsGuest'>, 'key'>,
): Promise<JoinResult> {
  // From storage first, since another tab may have drawn the key.
  const held = (await readStored(storage, PASS, passSchema)) ?? heldPass.get();
  const key = held?.key ?? randomUUID();
  // Before sending, so that a lost reply does not make a second guest.
  heldPass.set({ key, name: input.name });
  try {
    const { token, ...joined } = await sendCommand('joinAsGuest', {
      ...input,
      key,
    });
    if (token) await signInWithCustomToken(backend().auth, token);
    return joined;
  } catch (error) {
    // The pass has been ended, and the next try starts a new one.
    if (error instanceof Refusal && error.code === 'unauthenticated')
      heldPass.set(null);
    throw error;
  }
}
