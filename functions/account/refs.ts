import type { SentCode } from '@/lib/account/signInCode';
import { docRef, queryRef } from '@/lib/refs';
import { DAY, type Instant } from '@/lib/time';
import { sha256 } from '../core/sha256';

export type CodeAnswer = { link: string } | { problem: string };

type SignInCodes = {
  codes: SentCode[];
  /** Given again to a copy of the same request, whose first reply was lost. */
  lastTry?: { hash: string; at: Instant; answer: CodeAnswer };
  expiresAt: Date;
};

export const signInCodesDoc = (email: string) =>
  docRef<SignInCodes>(`signInCodes/${sha256(email)}`);

export const appleTokenDoc = (uid: string) =>
  docRef<{ refreshToken: string }>(`appleTokens/${uid}`);

/**
 * A job while `dueAt` is set. It then stays until the account's last ID token
 * has expired, since the rules and commands refuse whoever has one of these.
 */
type Deletion = { dueAt: Instant } | { dueAt: null; expiresAt: Date };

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

export const usageDoc = (date: string) =>
  docRef<Record<string, number>>(`usage/${date}`);
