import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import type { Decision } from '@/lib/plans/plan';
import { reviewDoc, reviewedDoc } from '@/lib/reviews/refs';
import { isOfAnotherPlace } from '@/lib/reviews/review';

/** My review of a plan's meal. One of the place that the plan moved from does not count. */
export function useMyReview(planId: string, decision: Decision | null) {
  const tie = useLive(reviewedDoc(useSession().uid, planId));
  const review = useLive(tie.data ? reviewDoc(tie.data.reviewId) : null);
  const isTied = !!tie.data && !isOfAnotherPlace(review.data, decision);
  return { tie, review, isTied };
}
