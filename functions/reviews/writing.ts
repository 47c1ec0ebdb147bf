import { FORMER_MEMBER } from '@/lib/groups/group';
import { LIMITS } from '@/lib/limits';
import { refuse } from '@/lib/refusal';
import { isVerified, mayReview } from '@/lib/reviews/attendance';
import { findFoulWord, publicName } from '@/lib/reviews/language';
import { draftPhoto } from '@/lib/reviews/photos';
import { reviewedDoc } from '@/lib/reviews/refs';
import { isEditable, type Opinion } from '@/lib/reviews/review';
import { DAY } from '@/lib/time';
import { checkAllowance } from '../core/allowance';
import type { Handler } from '../core/handler';
import { encodePhoto } from '../photos/encodePhoto';
import { savePhoto } from '../photos/photoStore';
import { planOfMember } from '../plans/access';
import { hasReviewed, onceInTurn, outingOf, reviewOfAuthor } from './access';
import { replaceReview } from './replaceReview';

const DRAFT_PHOTOS_KEPT_FOR = 30 * DAY;

function fitToPublish(opinion: Opinion) {
  const word = findFoulWord(opinion.text);
  if (word)
    refuse('invalid-argument', `Reviews are public. Take out “${word}”.`);
  return { ...opinion, hasPhotos: opinion.photoIds.length > 0 };
}

export const addReviewPhoto: Handler<'addReviewPhoto'> = async (
  { photo },
  { once, store, uid, now },
) => {
  const { full, thumb } = await encodePhoto(Buffer.from(photo, 'base64'));
  const expiresAt = new Date(now + DRAFT_PHOTOS_KEPT_FOR);
  const expiring = {
    full: { ...full, expiresAt },
    thumb: { ...thumb, expiresAt },
  };
  return once(async (tx) => {
    const spend = await checkAllowance(tx, now, {
      key: `reviewPhotos:${uid}`,
      perHour: LIMITS.reviewPhotosPerHour,
      refusal: `You can add ${LIMITS.reviewPhotosPerHour} photos an hour. Try again later.`,
    });
    const photoId = store.newId();
    savePhoto(tx, draftPhoto(uid, photoId), expiring);
    spend();
    return { photoId };
  });
};

export const postReview: Handler<'postReview'> = (
  { opinion, ...key },
  { once, store, uid, now },
) =>
  onceInTurn(once, key, async (tx) => {
    const { group, plan } = await planOfMember(tx, key, uid);
    const { restaurantId } = outingOf(plan).place;
    if (!isVerified(plan, uid))
      refuse('permission-denied', 'Only verified diners can review a meal.');
    if (!mayReview(plan, uid, now))
      refuse('failed-precondition', 'Reviews open once the meal has started.');
    if (await hasReviewed(tx, plan, uid))
      refuse('already-exists', 'You have already reviewed this meal.');
    const spend = await checkAllowance(tx, now, {
      key: `reviews:${uid}`,
      perHour: LIMITS.reviewsPerHour,
      refusal: `You can post ${LIMITS.reviewsPerHour} reviews an hour. Try again later.`,
    });

    const reviewId = store.newId();
    await replaceReview(tx, now, {
      before: null,
      after: {
        ...fitToPublish(opinion),
        id: reviewId,
        restaurantId,
        authorId: uid,
        authorName: publicName(group.members[uid]?.name ?? FORMER_MEMBER),
        createdAt: now,
        editedAt: null,
        editableUntil: now + LIMITS.reviewEditDays * DAY,
        revision: 0,
      },
    });
    tx.set(reviewedDoc(uid, plan.id), { reviewId });
    spend();
    return { reviewId };
  });

export const editReview: Handler<'editReview'> = (
  { reviewId, revision, opinion },
  { once, uid, now },
) =>
  once(async (tx) => {
    const before = await reviewOfAuthor(tx, reviewId, uid);
    if (!isEditable(before, now))
      refuse(
        'failed-precondition',
        `A review can be edited for ${LIMITS.reviewEditDays} days. You can still delete it.`,
      );
    if (before.revision !== revision)
      refuse('aborted', 'This review has changed. Have another look.');
    await replaceReview(tx, now, {
      before,
      after: {
        ...before,
        ...fitToPublish({ ...before, ...opinion }),
        editedAt: now,
        revision: revision + 1,
      },
    });
  });
