import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import type { Decision, PlanKey } from '@/lib/plans/plan';
import { reviewDoc, reviewedDoc } from '@/lib/reviews/refs';
import { isOfAnotherPlace } from '@/lib/reviews/review';
import { formatWhen } from '@/lib/time';
import { ReviewCard } from './ReviewCard';

/** My review of a plan's meal. One of the place that the plan moved from does not count. */
export function useMyReview(planId: string, decision: Decision | null) {
  const reviewed = useLive(reviewedDoc(useSession().uid, planId));
  const review = useLive(
    reviewed.data ? reviewDoc(reviewed.data.reviewId) : null,
  );
  const hasReviewed =
    !!reviewed.data && !isOfAnotherPlace(review.data, decision);
  return { reviewed, review, hasReviewed };
}

type Props = { planKey: PlanKey; decision: Decision; open: boolean };

/** A verified diner's review of this meal, or the way to write it. */
export function MyReview({ planKey, decision, open }: Props) {
  const navigation = useNavigation();
  const { reviewed, review, hasReviewed } = useMyReview(
    planKey.planId,
    decision,
  );

  if (hasReviewed || reviewed.status === 'loading') {
    if (review.status !== 'ready')
      return <Unloaded state={review} what="your review" cards={1} />;
    if (review.data) return <ReviewCard review={review.data} />;
    // A saved copy of `reviewed` can outlast a review that its author deleted.
    return (
      reviewed.fresh && (
        <Banner message="Your review was removed for breaking our terms." />
      )
    );
  }

  return (
    <Card>
      <Row>
        <Pill tone="mint" icon="verified" label="Verified diner" />
      </Row>
      <Text variant="secondary" color="muted">
        {open
          ? `How was ${decision.restaurant.name}? Your review helps the next group choose.`
          : `You can review it from ${formatWhen(decision.startsAt)}.`}
      </Text>
      {open && (
        <Button
          small
          kind="tinted"
          icon="rate-review"
          label="Review"
          onPress={() => navigation.navigate('Review', planKey)}
        />
      )}
    </Card>
  );
}
