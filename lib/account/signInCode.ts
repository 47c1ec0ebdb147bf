import { z } from 'zod/v3';
import { LIMITS } from '../limits';
import { refuse } from '../refusal';
import { instant } from '../stored';
import { countOf } from '../text';
import { HOUR, MINUTE, type Instant } from '../time';

export const CODE_DIGITS = 6;

// Anyone can spend a short code's tries. This one is too long to guess, so it needs no such limit.
export const BACKUP_DIGITS = 16;

/** One email's short code and backup code. */
export const sentCodeSchema = z.object({
  requestId: z.string(),
  sentAt: instant,
  salt: z.string(),
  /** Null when the email held only the backup code. */
  hash: z.string().nullable(),
  backupHash: z.string().optional(),
  used: z.boolean(),
  triesLeft: z.number(),
});

export type SentCode = z.infer<typeof sentCodeSchema>;

const LIFE = LIMITS.signInCodeMinutes * MINUTE;

export const isUnexpired = (sentAt: Instant, now: Instant) =>
  now < sentAt + LIFE;

const liveAt = (codes: SentCode[], now: Instant) =>
  codes.filter(({ used, sentAt }) => !used && isUnexpired(sentAt, now));

export const needsBackupCode = (codes: SentCode[], now: Instant) =>
  liveAt(codes, now).every(({ triesLeft }) => triesLeft === 0);

/**
 * An address's codes of the last hour, and the one to mail, if any. Past the
 * hourly limit its owner still always has a backup code with half its life left.
 */
export function addCode(
  codes: SentCode[],
  code: Omit<SentCode, 'used' | 'triesLeft'>,
): { codes: SentCode[]; added: SentCode | null } {
  const now = code.sentAt;
  const recent = codes.filter(({ sentAt }) => sentAt > now - HOUR);
  const hasRoom = recent.length < LIMITS.signInCodesPerHour;
  const isRepeat = recent.some(
    ({ requestId, sentAt }) =>
      requestId === code.requestId && isUnexpired(sentAt, now),
  );
  if (isRepeat || (!hasRoom && liveAt(recent, now + LIFE / 2).length > 0))
    return { codes, added: null };
  // Reached only by using codes up, which takes the mailbox.
  if (recent.length >= LIMITS.signInMailsPerAddressPerHour)
    refuse(
      'resource-exhausted',
      `We send at most ${LIMITS.signInMailsPerAddressPerHour} emails an hour to one address. Try again later.`,
    );
  const added = hasRoom
    ? { ...code, used: false, triesLeft: LIMITS.signInCodeTries }
    : { ...code, used: false, triesLeft: 0, hash: null };
  return { codes: [...recent, added], added };
}

/** Gives back the allowance for a code that was never mailed, unless it has been guessed at. */
export const withdrawCode = (codes: SentCode[], unsent: SentCode) =>
  codes.flatMap((code) => {
    if (code.salt !== unsent.salt) return code;
    return code.triesLeft < unsent.triesLeft
      ? { ...code, used: true, requestId: '' }
      : [];
  });

const EXPIRED = `That code has expired: each lasts ${LIMITS.signInCodeMinutes} minutes. Send a new one.`;
const USED = 'That code has been used. Send a new one.';
const OLDER = 'That code is from an older email. Use the one in the newest.';
export const OUT_OF_TRIES = `There have been ${LIMITS.signInCodeTries} wrong tries for this address. Enter the backup code from the newest email.`;

/**
 * One try. Mail can arrive late and out of order, so any live code is
 * accepted. A wrong try counts against them all, and a right one ends them all.
 */
export function tryCode(
  codes: SentCode[],
  now: Instant,
  typed: string,
  hash: (text: string) => string,
): { codes: SentCode[]; problem: string | null } {
  const isBackup = typed.length === BACKUP_DIGITS;
  const matches = (code: SentCode) =>
    hash(code.salt + typed) === (isBackup ? code.backupHash : code.hash);
  const change = (some: SentCode[], to: (code: SentCode) => SentCode) =>
    codes.map((code) => (some.includes(code) ? to(code) : code));

  const live = liveAt(codes, now);
  if (live.length === 0) {
    const wasUsed = codes.some(({ sentAt }) => isUnexpired(sentAt, now));
    return { codes, problem: wasUsed ? USED : EXPIRED };
  }
  const usable = live.filter(({ triesLeft }) => isBackup || triesLeft > 0);
  if (usable.length === 0) return { codes, problem: OUT_OF_TRIES };
  if (usable.some(matches))
    return {
      codes: change(live, (code) => ({ ...code, used: true })),
      problem: null,
    };
  if (codes.some(matches)) return { codes, problem: OLDER };
  if (isBackup)
    return {
      codes,
      problem: `That backup code is not right. Check all ${BACKUP_DIGITS} digits.`,
    };

  const left = Math.max(...usable.map(({ triesLeft }) => triesLeft)) - 1;
  return {
    codes: change(usable, (code) => ({
      ...code,
      triesLeft: code.triesLeft - 1,
    })),
    problem:
      left === 0
        ? OUT_OF_TRIES
        : `That code is not right. You have ${countOf(left, 'try', 'tries')} left.`,
  };
}
