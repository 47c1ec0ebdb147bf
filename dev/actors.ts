import { randomUUID } from 'node:crypto';
import type { Server } from '@/functions/core/server';
import { dispatch } from '@/functions/dispatch';
import { userDoc } from '@/lib/account/refs';
import type { CommandSpec } from '@/lib/command';
import {
  COMMANDS,
  type CommandInput,
  type CommandName,
  type CommandOutput,
} from '@/lib/commands';
import { applyPatch, type Patch } from '@/lib/patch';
import type { DocRef } from '@/lib/refs';

/** Sends commands through the real dispatcher, in this process, so that they can truly race. */
export function senderFor(server: Server, uid: string | null) {
  return <N extends CommandName>(
    name: N,
    input: CommandInput<N>,
    requestId: string = randomUUID(),
  ) => {
    const { callable = 'api' }: CommandSpec = COMMANDS[name];
    const caller = { uid, address: '127.0.0.1' };
    return dispatch(server, callable, caller, {
      name,
      input,
      requestId,
    }) as Promise<CommandOutput<N>>;
  };
}

/** A verified account with no profile. */
export const createAccount = (
  { auth }: Pick<Server, 'auth'>,
  email?: string,
  uid?: string,
) => auth.createUser({ uid, email, emailVerified: true });

export type Actor = Awaited<ReturnType<typeof createActor>>;

/** A person with a verified account and a profile. */
export async function createActor(
  server: Server,
  name: string,
  email = `${randomUUID()}@example.com`,
) {
  const { uid } = await createAccount(server, email);

  /** Stores what this person's phone would: a ballot, an RSVP, claims, their profile. */
  const write = <T extends object>(ref: DocRef<T>, patch: Patch<T>) =>
    server.store.transact(async (tx) =>
      tx.set(
        ref,
        applyPatch(await tx.get(ref), { ...patch, at: Date.now() }) as T,
      ),
    );

  await write(userDoc(uid), {
    displayName: name,
    createdAt: server.clock.now(),
  });
  return { uid, name, email, send: senderFor(server, uid), write };
}
