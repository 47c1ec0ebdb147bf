import { z } from 'zod/v3';
import { sentCodeSchema } from '@/lib/account/signInCode';
import { docRef, queryRef } from '@/lib/refs';
import { expiry, instant } from '@/lib/stored';
import { DAY, type Instant } from '@/lib/time';
import { sha256 } from '../core/sha256';

const codeAnswerSchema = z.union([
  z.object({ link: z.string() }),
  z.object({ problem: z.string() }),
]);
export type CodeAnswer = z.infer<typeof codeAnswerSchema>;

export const signInCodesSchema = z.object({
  codes: z.array(sentCodeSchema),
  /** Given again to a copy of the same request, whose first reply was lost. */
  lastTry: z
    .object({ hash: z.string(), at: instant, answer: codeAnswerSchema })
    .optional(),
  expiresAt: expiry,
});
type SignInCodes = z.infer<typeof signInCodesSchema>;

export const signInCodesDoc = (email: string) =>
  docRef<SignInCodes>(`signInCodes/${sha256(email)}`);

export const appleTokenSchema = z.object({ refreshToken: z.string() });
type AppleToken = z.infer<typeof appleTokenSchema>;

export const appleTokenDoc = (uid: string) =>
  docRef<AppleToken>(`appleTokens/${uid}`);

/**
 * A job while `dueAt` is set. It then stays until the account's last ID token
 * has expired, since the rules and commands refuse whoever has one of these.
 */
export const deletionSchema = z.union([
  z.object({ dueAt: instant }),
  z.object({ dueAt: z.null(), expiresAt: expiry }),
]);
type Deletion = z.infer<typeof deletionSchema>;

export const deletionDoc = (uid: string) =>
  docRef<Deletion>(`deletions/${uid}`);

export const dueDeletions = (now: Instant) =>
  queryRef<Deletion>('deletions', { where: [['dueAt', '<=', now]], limit: 10 });

const createdOn = (dayStart: Instant, path: string, anyParent = false) =>
  queryRef(path, {
    anyParent,
    where: [
      ['createdAt', '>=', dayStart],
      ['createdAt', '<', dayStart + DAY],
    ],
  });

export const accountsCreatedOn = (day: Instant) => createdOn(day, 'users');
export const groupsCreatedOn = (day: Instant) => createdOn(day, 'groups');
export const plansCreatedOn = (day: Instant) => createdOn(day, 'plans', true);
export const billsCreatedOn = (day: Instant) => createdOn(day, 'bills');
export const reviewsCreatedOn = (day: Instant) => createdOn(day, 'reviews');

export const usageSchema = z.record(z.number());
type Usage = z.infer<typeof usageSchema>;

export const usageDoc = (date: string) => docRef<Usage>(`usage/${date}`);

export const secretSchema = z.object({ key: z.string() });

export const unsubscribeKeyDoc = () =>
  docRef<z.infer<typeof secretSchema>>('secrets/unsubscribe');
