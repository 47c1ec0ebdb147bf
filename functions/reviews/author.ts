import type { WithId } from '@/lib/refs';
import { publicName } from '@/lib/reviews/language';
import { reviewDoc, reviewedDoc, reviewsBy } from '@/lib/reviews/refs';
import type { Review } from '@/lib/reviews/review';
import type { Instant } from '@/lib/time';
import type { Handler } from '../core/handler';
import type { Server } from '../core/server';
import type { Reader, Tx } from '../core/store';
import { reviewOfAuthor } from './access';
import { plansReviewedIn } from './refs';
import { replaceReview } from './replaceReview';

/** Unlike a moderator's removal, this frees the author to review the meal afresh. */
async function withdraw(tx: Tx, now: Instant, review: WithId<Review>) {
  const plans = await tx.list(plansReviewedIn(review.authorId, review.id));
  await replaceReview(tx, now, { before: review, after: null });
  for (const plan of plans) tx.delete(reviewedDoc(review.authorId, plan.id));
}

async function withdrawEach({ store, clock }: Server, reviewIds: string[]) {
  for (const reviewId of reviewIds) {
    await store.transact(async (tx) => {
      const review = await tx.get(reviewDoc(reviewId));
      if (review) await withdraw(tx, clock.now(), review);
    });
  }
}

const reviewIdsOf = async (reader: Reader, uid: string) =>
  (await reader.list(reviewsBy(uid))).map(({ id }) => id);

export const deleteReviewsOf = async (server: Server, uid: string) =>
  withdrawEach(server, await reviewIdsOf(server.store, uid));

export const deleteReview: Handler<'deleteReview'> = (
  { reviewId },
  { once, uid, now },
) =>
  once(async (tx) =>
    withdraw(tx, now, await reviewOfAuthor(tx, reviewId, uid)),
  );

/** The list is fixed once, so that a late copy spares a review written since. */
export const deleteMyReviews: Handler<'deleteMyReviews'> = async (_, call) =>
  withdrawEach(call, await call.once((tx) => reviewIdsOf(tx, call.uid)));

export const renameAuthor = ({ store }: Server, uid: string, name: string) =>
  store.transact(async (tx) => {
    const authorName = publicName(name);
    for (const reviewId of await reviewIdsOf(tx, uid))
      tx.update(reviewDoc(reviewId), { authorName });
  });
