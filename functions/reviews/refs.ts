import { docRef, queryRef } from '@/lib/refs';
import type { ReportReason } from '@/lib/reviews/review';
import type { Instant } from '@/lib/time';

/** Every report on one review, under that review's id. */
type Reports = {
  reasonsByReader: Record<string, ReportReason>;
  firstAt: Instant;
};

export const reportsDoc = (reviewId: string) =>
  docRef<Reports>(`reviewReports/${reviewId}`);

export const allReports = () =>
  queryRef<Reports>('reviewReports', { orderBy: ['firstAt', 'asc'] });

export const plansReviewedIn = (uid: string, reviewId: string) =>
  queryRef<{ reviewId: string }>(`users/${uid}/reviewed`, {
    where: [['reviewId', '==', reviewId]],
  });
