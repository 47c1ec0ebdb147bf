import { PageEnd } from '@/components/ShowMore';
import { StatePanel } from '@/components/StatePanel';
import { Text } from '@/components/Text';
import { useLive } from '@/hooks/useLive';
import { usePaged } from '@/hooks/usePaged';
import { photosOf } from '@/lib/reviews/photos';
import { photoReviewsOf, reviewsOf } from '@/lib/reviews/refs';
import { countOf } from '@/lib/text';
import { PhotoStrip } from './PhotoStrip';
import { ReviewCard } from './ReviewCard';
import { useBlocks } from './useBlocks';

const PAGE = 10;

export function ReviewList({ restaurantId }: { restaurantId: string }) {
  const { isShown } = useBlocks();
  const paged = usePaged((limit) => reviewsOf(restaurantId, limit), PAGE);
  const { state, rows } = paged;
  if (state.data?.length === 0)
    return (
      <StatePanel
        icon="rate-review"
        title="No reviews yet"
        message="Only diners who were there can write one. Plan a meal here, check in, and be the first."
      />
    );
  const shown = rows.filter(isShown);
  const hidden = rows.length - shown.length;
  return (
    <>
      {shown.map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {hidden > 0 && (
        <Text variant="secondary" color="muted" centered>
          {countOf(hidden, 'review')} hidden, from people you blocked
        </Text>
      )}
      <PageEnd paged={paged} what="the reviews" />
    </>
  );
}

const MOST_PHOTOS = 8;

/** The newest photos from a restaurant's reviews. Nothing when there are none. */
export function DinerPhotos({ restaurantId }: { restaurantId: string }) {
  const { isShown } = useBlocks();
  const reviews = useLive(photoReviewsOf(restaurantId, MOST_PHOTOS)).data ?? [];
  const photos = reviews.filter(isShown).flatMap(photosOf);
  if (photos.length === 0) return null;
  return <PhotoStrip photos={photos.slice(0, MOST_PHOTOS)} side={104} />;
}
