import { restaurantDoc } from '@/lib/places/refs';
import type { WithId } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import { coverAmong, draftPhoto, postedPhoto } from '@/lib/reviews/photos';
import { photoReviewsOf, reviewDoc } from '@/lib/reviews/refs';
import type { Review } from '@/lib/reviews/review';
import { countReview } from '@/lib/reviews/summary';
import type { Instant } from '@/lib/time';
import type { Tx } from '../core/store';
import { deletePhoto, readPhoto, savePhoto } from '../photos/photoStore';
import { reportsDoc } from './refs';

type StoredReview = WithId<Review>;

type ReviewChange =
  | { before: null; after: StoredReview }
  | { before: StoredReview; after: StoredReview | null };

const photosOnlyIn = (one: StoredReview | null, other: StoredReview | null) =>
  (one?.photoIds ?? []).filter((id) => !other?.photoIds.includes(id));

/**
 * Posts, edits or deletes a review. Its photos and its restaurant's sums change
 * in the same transaction. It reads, so call it before the first write.
 */
export async function replaceReview(
  tx: Tx,
  now: Instant,
  change: ReviewChange,
) {
  const { before, after } = change;
  const { id, restaurantId, authorId } = before === null ? after : before;
  const [restaurant, withPhotos, added] = await Promise.all([
    tx.get(restaurantDoc(restaurantId)),
    // Two, since the newest may be the one that is losing its photos.
    tx.list(photoReviewsOf(restaurantId, 2)),
    Promise.all(
      photosOnlyIn(after, before).map(async (photoId) => ({
        photoId,
        photo:
          (await readPhoto(tx, draftPhoto(authorId, photoId))) ??
          refuse(
            'not-found',
            'A photo has expired. Remove it and add it again.',
          ),
      })),
    ),
  ]);

  for (const { photoId, photo } of added) {
    savePhoto(tx, postedPhoto(id, photoId), photo);
    deletePhoto(tx, draftPhoto(authorId, photoId));
  }
  for (const photoId of photosOnlyIn(before, after))
    deletePhoto(tx, postedPhoto(id, photoId));

  if (after) tx.set(reviewDoc(id), after);
  else [reviewDoc(id), reportsDoc(id)].forEach((ref) => tx.delete(ref));

  if (!restaurant) return;
  const others = withPhotos.filter((review) => review.id !== id);
  tx.update(restaurantDoc(restaurantId), {
    reviews: {
      ...countReview(countReview(restaurant.reviews, before, -1), after, 1),
      cover: coverAmong(after ? [after, ...others] : others),
    },
    updatedAt: now,
  });
}
