import { ListRow } from '@/components/List';
import { useLive } from '@/hooks/useLive';
import { reviewsOf } from '@/lib/reviews/refs';

export function ReviewList({ restaurantId }: { restaurantId: string }) {
  const reviews = useLive(reviewsOf(restaurantId, 10)).data ?? [];
  return reviews.map(({ id, authorName, text }) => (
    <ListRow key={id} title={authorName} hint={text} />
  ));
}
