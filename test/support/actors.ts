import '@/dev/stack/noMetadata';
import { randomUUID } from 'node:crypto';
import { dispatch } from '@/functions/dispatch';
import { userDoc } from '@/lib/account/refs';
import { COMMANDS } from '@/lib/commands';
import { applyPatch } from '@/lib/patch';

/** Sends commands through the real dispatcher, in this process, so that they can truly race. */
export const senderFor =
  (server, uid) =>
  (name, input, requestId = randomUUID()) =>
    dispatch(
      server,
      COMMANDS[name]?.callable ?? 'api',
      { uid, address: '127.0.0.1' },
      { name, input, requestId },
    );

/** A person with a verified account and a profile. */
export async function createActor(server, name) {
  const email = `${randomUUID()}@example.com`;
  const { uid } = await server.auth.createUser({ email, emailVerified: true });
  const actor = {
    uid,
    name,
    email,
    send: senderFor(server, uid),
    /** Stores what this person's phone would: a ballot, an RSVP, claims, their profile. */
    write: (ref, patch) =>
      server.store.transact(async (tx) =>
        tx.set(
          ref,
          applyPatch(await tx.get(ref), { ...patch, at: Date.now() }),
        ),
      ),
  };
  await actor.write(userDoc(uid), {
    displayName: name,
    createdAt: server.clock.now(),
  });
  return actor;
}

export const createActors = (server, ...names) =>
  Promise.all(names.map((name) => createActor(server, name)));
