import { PageEnd } from '@/components/PageEnd';
import { StatePanel } from '@/components/StatePanel';
import { Text } from '@/components/Text';
import { usePaged } from '@/hooks/usePaged';
import { reviewsOf } from '@/lib/reviews/refs';
import { countOf } from '@/lib/text';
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
