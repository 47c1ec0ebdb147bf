import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import {
  ASPECT_LABELS,
  ASPECTS,
  averageRating,
  type ReviewSummary,
} from '@/lib/reviews/summary';
import { countOf } from '@/lib/text';
import { colors } from '@/theme';

export function AverageRatings({ reviews }: { reviews: ReviewSummary }) {
  if (reviews.count === 0) return null;
  return (
    <Card>
      <Row>
        {ASPECTS.map((aspect) => (
          <Column
            key={aspect}
            accessible
            grow
            centered
            gap="none"
            testID={`average-${aspect}`}
          >
            <Row gap="xs">
              <Icon name="star" size={18} color={colors.star} />
              <Text variant="title" figures>
                {averageRating(reviews, aspect)?.toFixed(1)}
              </Text>
            </Row>
            <Text variant="secondary" color="muted">
              {ASPECT_LABELS[aspect]}
            </Text>
          </Column>
        ))}
      </Row>
      <Text variant="caption" color="muted" centered>
        From {countOf(reviews.count, 'verified review')}
      </Text>
    </Card>
  );
}
