import { randomInt, randomUUID } from 'node:crypto';
import {
  addCode,
  BACKUP_DIGITS,
  CODE_DIGITS,
  needsBackupCode,
  withdrawCode,
} from '@/lib/account/signInCode';
import type { Mail } from '@/lib/gateways';
import { LIMITS } from '@/lib/limits';
import { logError } from '@/lib/log';
import { refuse, Refusal } from '@/lib/refusal';
import { HOUR } from '@/lib/time';
import { checkAllowance } from '../core/allowance';
import type { Handler, OpenCall } from '../core/handler';
import { inTurn } from '../core/inTurn';
import { sha256 } from '../core/sha256';
import type { Tx } from '../core/store';
import { signInCodesDoc } from './refs';

// One counter would have every sign-in wait for the same document.
const COUNTERS = 16;

const randomDigits = (length: number) =>
  Array.from({ length }, () => randomInt(10)).join('');

function codeMail(to: string, code: string | null, backupCode: string): Mail {
  const backup = backupCode.replace(/\d{4}(?=\d)/g, '$& ');
  const paragraphs = [
    `Enter ${code ?? backup} in Salusalo to sign in. It works once, for ${LIMITS.signInCodeMinutes} minutes.`,
    code && `If Salusalo asks for your backup code, it is ${backup}.`,
    'Never give a code to anyone. If you did not ask for one, you can ignore this email.',
  ];
  return {
    to,
    subject: code
      ? `${code} is your Salusalo code`
      : 'Your Salusalo backup code',
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

/** Strangers can use these up, so they never stop an address that has an account. */
async function checkSharedAllowances(tx: Tx, call: OpenCall, email: string) {
  const { auth, now, address } = call;
  try {
    return [
      await checkAllowance(tx, now, {
        key: `sign-in-from:${address}`,
        perHour: LIMITS.signInCodesPerNetworkPerHour,
        refusal: `We send at most ${LIMITS.signInCodesPerNetworkPerHour} codes an hour to one network. Switch between Wi-Fi and mobile data, or try again later.`,
      }),
      await checkAllowance(tx, now, {
        key: `sign-in-mail:${parseInt(sha256(email).slice(0, 4), 16) % COUNTERS}`,
        perHour: LIMITS.signInMailsPerHour / COUNTERS,
        refusal:
          'We have emailed as many codes as we can this hour. Continue with Google or Apple, or try again later.',
      }),
    ];
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const [holder] = (await auth.getUsers([{ email }])).users;
    if (!holder?.emailVerified) throw error;
    return [];
  }
}

async function send(email: string, call: OpenCall) {
  const { store, mail, now, requestId } = call;
  const ref = signInCodesDoc(email);
  const code = randomDigits(CODE_DIGITS);
  const backupCode = randomDigits(BACKUP_DIGITS);
  const salt = randomUUID();

  const { codes, added } = await store.transact(async (tx) => {
    const next = addCode((await tx.get(ref))?.codes ?? [], {
      requestId,
      sentAt: now,
      salt,
      hash: sha256(salt + code),
      backupHash: sha256(salt + backupCode),
    });
    if (!next.added) return next;
    for (const spend of await checkSharedAllowances(tx, call, email)) spend();
    tx.set(ref, { codes: next.codes, expiresAt: new Date(now + HOUR) });
    return next;
  });
  const reply = {
    mailed: codes.some((sent) => sent.requestId === requestId),
    backup: needsBackupCode(codes, now),
  };
  if (!added) return reply;

  try {
    await mail.send(codeMail(email, added.hash && code, backupCode));
    return reply;
  } catch (error) {
    logError('Could not mail a sign-in code', error);
    await store.transact(async (tx) => {
      const held = (await tx.get(ref))?.codes ?? [];
      tx.update(ref, { codes: withdrawCode(held, added) });
    });
    refuse(
      'unavailable',
      'We could not send the email. Check the address, and try again in a moment.',
    );
  }
}

// A repeat waits for its first copy, so that it cannot say "sent" of a mail that then fails.
export const sendSignInCode: Handler<'sendSignInCode'> = ({ email }, call) =>
  inTurn(`${email} ${call.requestId}`, () => send(email, call));
