import { isUnexpired, OUT_OF_TRIES, tryCode } from '@/lib/account/signInCode';
import { isPass } from '@/lib/guests/pass';
import { refuse } from '@/lib/refusal';
import type { Handler, OpenCall } from '../core/handler';
import { sha256 } from '../core/sha256';
import type { Tx } from '../core/store';
import { deletionDoc, signInCodesDoc, type CodeAnswer } from './refs';

/**
 * Auth lets anyone give their own account an address that is not theirs, and
 * signing its true owner in would verify that account. So the address gets a
 * verified account of its own before the link goes out.
 */
async function secureAddress(tx: Tx, { auth, now }: OpenCall, email: string) {
  const [holder] = (await auth.getUsers([{ email }])).users;
  if (holder?.emailVerified && !isPass(holder.uid)) return;
  if (holder) {
    await auth.deleteUser(holder.uid);
    tx.set(deletionDoc(holder.uid), { dueAt: now });
  }
  await auth.createUser({ email, emailVerified: true });
}

async function admit(tx: Tx, call: OpenCall, email: string) {
  await secureAddress(tx, call, email);
  const link = await call.auth.generateSignInWithEmailLink(email, {
    url: call.settings.publicUrl,
    handleCodeInApp: true,
  });
  return { link };
}

export const checkSignInCode: Handler<'checkSignInCode'> = async (
  { email, code },
  call,
) => {
  const { store, now, requestId } = call;
  const ref = signInCodesDoc(email);
  const hash = sha256(requestId + code);

  // A wrong code is returned, not thrown: a throw would roll back the spent try.
  // If Auth is down, that same rollback keeps a right code usable.
  const answer = await store.transact<CodeAnswer>(async (tx) => {
    const held = await tx.get(ref);
    if (held?.lastTry?.hash === hash && isUnexpired(held.lastTry.at, now))
      return held.lastTry.answer;

    const { codes, problem } = tryCode(held?.codes ?? [], now, code, sha256);
    const answer = problem ? { problem } : await admit(tx, call, email);
    if (held && codes !== held.codes)
      tx.update(ref, { codes, lastTry: { hash, at: now, answer } });
    return answer;
  });
  if ('link' in answer) return answer;
  // The app answers the first of these by asking for the backup code.
  refuse(
    answer.problem === OUT_OF_TRIES
      ? 'resource-exhausted'
      : 'permission-denied',
    answer.problem,
  );
};
