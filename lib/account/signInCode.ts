import { z } from 'zod/v3';
import { LIMITS } from '../limits';
import { refuse } from '../refusal';
import { instant } from '../stored';
import { countOf } from '../text';
import { HOUR, MINUTE, type Instant } from '../time';

export const sentCodeSchema = z.object({
  requestId: z.string(),
  sentAt: instant,
  salt: z.string(),
  hash: z.string(),
  used: z.boolean(),
  triesLeft: z.number(),
});
export type SentCode = z.infer<typeof sentCodeSchema>;

export const isUnexpired = (sentAt: Instant, now: Instant) =>
  now < sentAt + LIMITS.signInCodeMinutes * MINUTE;

/** An address's codes of the last hour, with one more if its allowance has room. */
export function addCode(
  codes: SentCode[],
  code: Omit<SentCode, 'used' | 'triesLeft'>,
): SentCode[] {
  const recent = codes.filter(({ sentAt }) => sentAt > code.sentAt - HOUR);
  if (recent.length >= LIMITS.signInCodesPerHour) {
    const roomAt = Math.min(...recent.map(({ sentAt }) => sentAt)) + HOUR;
    const wait = countOf(Math.ceil((roomAt - code.sentAt) / MINUTE), 'minute');
    refuse(
      'resource-exhausted',
      `We send at most ${LIMITS.signInCodesPerHour} codes an hour to one address. Try again in ${wait}.`,
    );
  }
  return [
    ...recent,
    { ...code, used: false, triesLeft: LIMITS.signInCodeTries },
  ];
}

/** Gives back the allowance for a code that was never mailed, unless it has been guessed at. */
export const withdrawCode = (codes: SentCode[], hash: string) =>
  codes.filter(
    (code) => code.hash !== hash || code.triesLeft < LIMITS.signInCodeTries,
  );

const EXPIRED = `That code has expired: each lasts ${LIMITS.signInCodeMinutes} minutes. Send a new one.`;
const USED = 'That code has been used. Send a new one.';
const OUT_OF_TRIES = `That was ${LIMITS.signInCodeTries} wrong tries. Send a new code.`;

function whyUnusable(code: SentCode | undefined, now: Instant): string | null {
  if (!code || !isUnexpired(code.sentAt, now)) return EXPIRED;
  if (code.used) return USED;
  return code.triesLeft === 0 ? OUT_OF_TRIES : null;
}

/**
 * One try. Mail can arrive late and out of order, so any usable code is
 * accepted. A wrong try counts against them all, and a right one ends them all.
 */
export function tryCode(
  codes: SentCode[],
  now: Instant,
  matches: (code: SentCode) => boolean,
): { codes: SentCode[]; problem: string | null } {
  const usable = codes.filter((code) => !whyUnusable(code, now));
  if (usable.length === 0)
    return { codes, problem: whyUnusable(codes.at(-1), now) };

  const change = (to: (code: SentCode) => SentCode) =>
    codes.map((code) => (usable.includes(code) ? to(code) : code));
  if (usable.some(matches))
    return {
      codes: change((code) => ({ ...code, used: true })),
      problem: null,
    };

  const left = Math.max(...usable.map(({ triesLeft }) => triesLeft)) - 1;
  return {
    codes: change((code) => ({ ...code, triesLeft: code.triesLeft - 1 })),
    problem:
      left === 0
        ? OUT_OF_TRIES
        : `That code is not right. You have ${countOf(left, 'try', 'tries')} left.`,
  };
}
