import { LIMITS } from '@/lib/limits';
import { refuse } from '@/lib/refusal';
import { reviewDoc } from '@/lib/reviews/refs';
import { checkAllowance } from '../core/allowance';
import type { Handler } from '../core/handler';
import type { Server } from '../core/server';
import type { Store } from '../core/store';
import { existingReview } from './access';
import { allReports, reportsDoc } from './refs';
import { replaceReview } from './replaceReview';

export const reportReview: Handler<'reportReview'> = (
  { reviewId, reason },
  { once, uid, now },
) =>
  once(async (tx) => {
    const review = await existingReview(tx, reviewId);
    if (review.authorId === uid)
      refuse('failed-precondition', 'This review is yours. You can delete it.');
    const earlier = await tx.get(reportsDoc(reviewId));
    const spend = await checkAllowance(tx, now, {
      key: `reports:${uid}`,
      perHour: LIMITS.reportsPerHour,
      refusal: `You can send ${LIMITS.reportsPerHour} reports an hour. Try again later.`,
    });
    tx.set(reportsDoc(reviewId), {
      reasonsByReader: { ...earlier?.reasonsByReader, [uid]: reason },
      firstAt: earlier?.firstAt ?? now,
    });
    spend();
  });

/** The longest waiting first, each with one reason per reader. */
export async function listReported(store: Store) {
  const reports = await store.list(allReports());
  const reviews = await store.getAll(reports.map(({ id }) => reviewDoc(id)));
  return reports.flatMap(({ reasonsByReader, firstAt }, index) => {
    const review = reviews[index];
    const reasons = Object.values(reasonsByReader);
    return review ? [{ review, reasons, firstAt }] : [];
  });
}

/** The meal stays marked as reviewed, so its author cannot post it again. */
export const removeReview = (
  { store, clock }: Pick<Server, 'store' | 'clock'>,
  reviewId: string,
) =>
  store.transact(async (tx) => {
    const before = await existingReview(tx, reviewId);
    await replaceReview(tx, clock.now(), { before, after: null });
  });

export const dismissReports = (store: Store, reviewId: string) =>
  store.transact(async (tx) => {
    if (!(await tx.get(reportsDoc(reviewId))))
      refuse('not-found', 'That review has no reports.');
    tx.delete(reportsDoc(reviewId));
  });
