import { useLive } from '@/hooks/useLive';
import { photosOf } from '@/lib/reviews/photos';
import { photoReviewsOf } from '@/lib/reviews/refs';
import { PhotoStrip } from './PhotoStrip';
import { useBlocks } from './useBlocks';

const MOST_PHOTOS = 8;

/** The newest photos from a restaurant's reviews. Nothing when there are none. */
export function DinerPhotos({ restaurantId }: { restaurantId: string }) {
  const { isShown } = useBlocks();
  const reviews = useLive(photoReviewsOf(restaurantId, MOST_PHOTOS)).data ?? [];
  const photos = reviews.filter(isShown).flatMap(photosOf);
  if (photos.length === 0) return null;
  return <PhotoStrip photos={photos.slice(0, MOST_PHOTOS)} side={104} />;
}
