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
  const { state, rows, showMore } = usePaged(
    (limit) => reviewsOf(restaurantId, limit),
    PAGE,
  );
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
      {state.status !== 'ready' && (
        <Unloaded state={state} what="the reviews" cards={1} />
      )}
      {showMore && (
        <Button
          kind="quiet"
          label="Show more"

          onPress={showMore}
        />
      )}
    </>
  );
}
