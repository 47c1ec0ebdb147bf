import { randomInt, randomUUID } from 'node:crypto';
import { logger } from 'firebase-functions/logger';
import {
  addCode,
  isUnexpired,
  withdrawCode,
  type SentCode,
} from '@/lib/account/signInCode';
import type { Mail } from '@/lib/gateways';
import { LIMITS } from '@/lib/limits';
import { refuse } from '@/lib/refusal';
import { HOUR } from '@/lib/time';
import { checkAllowance } from '../core/allowance';
import type { Handler } from '../core/handler';
import { sha256 } from '../core/sha256';
import { signInCodesDoc } from './refs';

const codeMail = (to: string, code: string): Mail => ({
  to,
  subject: `${code} is your Salusalo code`,
  text: `Enter ${code} in Salusalo to sign in. It works once, for ${LIMITS.signInCodeMinutes} minutes.\n\nNever give it to anyone. If you did not ask for it, you can ignore this email.`,
});

export const sendSignInCode: Handler<'sendSignInCode'> = async (
  { email },
  { store, mail, now, address, requestId },
) => {
  const ref = signInCodesDoc(email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomUUID();
  const hash = sha256(salt + code);

  const isRepeat = await store.transact(async (tx) => {
    const codes = (await tx.get(ref))?.codes ?? [];
    const isThisRequest = (sent: SentCode) =>
      sent.requestId === requestId && isUnexpired(sent.sentAt, now);
    if (codes.some(isThisRequest)) return true;

    const more = addCode(codes, { requestId, sentAt: now, salt, hash });
    const spend = await checkAllowance(tx, now, {
      key: `sign-in-from:${address}`,
      perHour: LIMITS.signInCodesPerNetworkPerHour,
      refusal: `We send at most ${LIMITS.signInCodesPerNetworkPerHour} codes an hour to one network. Switch between Wi-Fi and mobile data, or try again later.`,
    });
    spend();
    tx.set(ref, { codes: more, expiresAt: new Date(now + HOUR) });
    return false;
  });
  if (isRepeat) return;

  try {
    await mail.send(codeMail(email, code));
  } catch (error) {
    logger.error('Could not mail a sign-in code', error);
    await store.transact(async (tx) => {
      const codes = (await tx.get(ref))?.codes ?? [];
      tx.update(ref, { codes: withdrawCode(codes, hash) });
    });
    refuse(
      'unavailable',
      'We could not send the email. Check the address, and try again in a moment.',
    );
  }
};
