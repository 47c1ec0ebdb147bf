import { userDoc } from '../account/refs';
import type { PhotoKey } from '../photos';
import type { WithId } from '../refs';
import { reviewDoc } from './refs';
import type { Review } from './review';

export const postedPhoto = (reviewId: string, photoId: string): PhotoKey => ({
  parentPath: reviewDoc(reviewId).path,
  photoId,
});

/** Where a photo waits, private to its owner, until the review is posted. */
export const draftPhoto = (uid: string, photoId: string): PhotoKey => ({
  parentPath: userDoc(uid).path,
  photoId: `draft-${photoId}`,
});

export const photosOf = (review: WithId<Review>) =>
  review.photoIds.map((photoId) => postedPhoto(review.id, photoId));

/** The first photo of the newest review that has one. */
export function coverAmong(reviews: WithId<Review>[]) {
  for (const review of [...reviews].sort((a, b) => b.createdAt - a.createdAt)) {
    const [photo] = photosOf(review);
    if (photo) return { ...photo, authorId: review.authorId };
  }
  return null;
}
