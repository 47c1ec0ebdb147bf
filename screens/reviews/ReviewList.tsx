import { useState } from 'react';
import { Button } from '@/components/Button';
import { StatePanel } from '@/components/StatePanel';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { reviewsOf } from '@/lib/reviews/refs';
import { countOf } from '@/lib/text';
import { ReviewCard } from './ReviewCard';
import { useBlocks } from './useBlocks';

const PAGE = 10;

export function ReviewList({ restaurantId }: { restaurantId: string }) {
  const [limit, setLimit] = useState(PAGE);
  const { isShown } = useBlocks();
  const reviews = useLive(reviewsOf(restaurantId, limit));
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
      {reviews.data.length === limit && (
        <Button
          kind="quiet"
          label="Show more"
          onPress={() => setLimit(limit + PAGE)}
        />
      )}
    </>
  );
}
