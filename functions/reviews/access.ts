import { hasVerifiedDiner } from '@/lib/plans/moves';
import type { Plan, PlanKey } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import { reviewDoc, reviewedDoc } from '@/lib/reviews/refs';
import { isOfAnotherPlace } from '@/lib/reviews/review';
import type { Call } from '../core/handler';
import { inTurn } from '../core/inTurn';
import type { Reader, Tx } from '../core/store';

/** A whole table checks in, and later reviews, in the same minute. */
export const onceInTurn = <R>(
  once: Call['once'],
  { planId }: PlanKey,
  work: (tx: Tx) => Promise<R>,
) => inTurn(`meal:${planId}`, () => once(work));

/** The listed place and the time of a plan that is going ahead, or that someone came to. */
export function outingOf({ state, decision, attendance }: Plan) {
  if (state === 'cancelled' && !hasVerifiedDiner({ attendance }))
    refuse('failed-precondition', 'This plan was cancelled.');
  if (state === 'voting' || !decision)
    refuse('failed-precondition', 'This plan is not decided yet.');
  const place =
    decision.restaurant.listing ??
    refuse(
      'failed-precondition',
      'This place is not in our catalogue, so it takes no check-ins or reviews.',
    );
  return { place, startsAt: decision.startsAt };
}

/** A review of where the plan was before it moved does not count. One that a moderator removed does. */
export async function hasReviewed(
  reader: Reader,
  plan: WithId<Plan>,
  uid: string,
) {
  const reviewed = await reader.get(reviewedDoc(uid, plan.id));
  return (
    !!reviewed &&
    !isOfAnotherPlace(
      await reader.get(reviewDoc(reviewed.reviewId)),
      plan.decision,
    )
  );
}

export const existingReview = async (reader: Reader, reviewId: string) =>
  (await reader.get(reviewDoc(reviewId))) ??
  refuse('not-found', 'This review no longer exists.');

export async function reviewOfAuthor(
  reader: Reader,
  reviewId: string,
  uid: string,
) {
  const review = await existingReview(reader, reviewId);
  if (review.authorId !== uid)
    refuse('permission-denied', 'Only its author can change a review.');
  return review;
}
