import { randomInt, randomUUID } from 'node:crypto';
import { LIMITS } from '@/lib/limits';
import { docRef } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import { MINUTE, type Instant } from '@/lib/time';
import { checkAllowance, sha256 } from '../core/allowance';
import type { Handler } from '../core/handler';

type SignInCode = {
  salt: string;
  hash: string;
  triesLeft: number;
  validUntil: Instant;
  expiresAt: Date;
};

const codeDoc = (email: string) =>
  docRef<SignInCode>(`signInCodes/${sha256(email)}`);

export const sendSignInCode: Handler<'sendSignInCode'> = async (
  { email },
  { store, mail, now },
) => {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomUUID();
  const validUntil = now + LIMITS.signInCodeMinutes * MINUTE;
  await store.transact(async (tx) => {
    const spend = await checkAllowance(tx, now, {
      key: `sign-in:${email}`,
      perHour: LIMITS.signInCodesPerHour,
      refusal: `We send at most ${LIMITS.signInCodesPerHour} codes an hour to one address. Try again later.`,
    });
    spend();
    tx.set(codeDoc(email), {
      salt,
      hash: sha256(salt + code),
      triesLeft: LIMITS.signInCodeTries,
      validUntil,
      expiresAt: new Date(validUntil),
    });
  });
  await mail.send({
    to: email,
    subject: `${code} is your Salusalo code`,
    text: `Enter ${code} in Salusalo to sign in. It works once, for ${LIMITS.signInCodeMinutes} minutes.\n\nIf you did not ask for it, you can ignore this email.`,
  });
};

export const checkSignInCode: Handler<'checkSignInCode'> = async (
  { email, code },
  { store, auth, settings, now },
) => {
  // Returned, not thrown: a throw would roll back the spent try.
  const problem = await store.transact(async (tx) => {
    const sent = await tx.get(codeDoc(email));
    if (!sent || sent.validUntil <= now)
      return 'That code has expired. Send a new one.';
    if (sent.triesLeft === 0)
      return `That was ${LIMITS.signInCodeTries} wrong tries. Send a new code.`;
    if (sent.hash !== sha256(sent.salt + code)) {
      tx.update(codeDoc(email), { triesLeft: sent.triesLeft - 1 });
      return 'That code is not right. Check the newest email.';
    }
    tx.delete(codeDoc(email));
    return null;
  });
  if (problem) refuse('permission-denied', problem);
  return {
    link: await auth.generateSignInWithEmailLink(email, {
      url: settings.publicUrl,
      handleCodeInApp: true,
    }),
  };
};
