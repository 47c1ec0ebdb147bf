import { Button } from '@/components/Button';
import { StatePanel } from '@/components/StatePanel';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { usePaged } from '@/hooks/usePaged';
import { reviewsOf } from '@/lib/reviews/refs';
import { countOf } from '@/lib/text';
import { ReviewCard } from './ReviewCard';
import { useBlocks } from './useBlocks';

const PAGE = 10;

export function ReviewList({ restaurantId }: { restaurantId: string }) {
  const { isShown } = useBlocks();
  const {
    list: reviews,
    showMore,
    growing,
  } = usePaged((limit) => reviewsOf(restaurantId, limit), PAGE);
  if (reviews.status !== 'ready')
    return <Unloaded state={reviews} what="the reviews" cards={1} />;
  if (reviews.data.length === 0)
    return (
      <StatePanel
        icon="rate-review"
        title="No reviews yet"
        message="Only diners who were there can write one. Plan a meal here, check in, and be the first."
      />
    );
  const shown = reviews.data.filter(isShown);
  const hidden = reviews.data.length - shown.length;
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
      {showMore && (
        <Button
          kind="quiet"
          label="Show more"
          busy={growing}
          onPress={showMore}
        />
      )}
    </>
  );
}
