import { z } from 'zod/v3';
import { docRef, queryRef } from '@/lib/refs';
import { REPORT_REASONS, type Reviewed } from '@/lib/reviews/review';
import { instant } from '@/lib/stored';

/** Every report on one review, under that review's id. */
export const reportsSchema = z.object({
  reasonsByReader: z.record(z.enum(REPORT_REASONS)),
  firstAt: instant,
});
type Reports = z.infer<typeof reportsSchema>;

export const reportsDoc = (reviewId: string) =>
  docRef<Reports>(`reviewReports/${reviewId}`);

export const allReports = () =>
  queryRef<Reports>('reviewReports', { orderBy: ['firstAt', 'asc'] });

export const plansReviewedIn = (uid: string, reviewId: string) =>
  queryRef<Reviewed>(`users/${uid}/reviewed`, {
    where: [['reviewId', '==', reviewId]],
  });
