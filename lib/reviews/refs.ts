import { docRef, queryRef } from '../refs';
import type { Review, Reviewed } from './review';

export const reviewDoc = (reviewId: string) =>
  docRef<Review>(`reviews/${reviewId}`);

export const reviewsOf = (restaurantId: string, limit: number) =>
  queryRef<Review>('reviews', {
    where: [['restaurantId', '==', restaurantId]],
    orderBy: ['createdAt', 'desc'],
    limit,
  });

export const photoReviewsOf = (restaurantId: string, limit: number) =>
  queryRef<Review>('reviews', {
    where: [
      ['restaurantId', '==', restaurantId],
      ['hasPhotos', '==', true],
    ],
    orderBy: ['createdAt', 'desc'],
    limit,
  });

export const reviewsBy = (uid: string, limit?: number) =>
  queryRef<Review>('reviews', { where: [['authorId', '==', uid]], limit });

/** The only tie between a plan and a review, which its author alone can read. */
export const reviewedDoc = (uid: string, planId: string) =>
  docRef<Reviewed>(`users/${uid}/reviewed/${planId}`);
