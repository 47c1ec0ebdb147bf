import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { DIET_LABELS } from '@/lib/places/diets';
import type { WithId } from '@/lib/refs';
import { photosOf } from '@/lib/reviews/photos';
import type { Review } from '@/lib/reviews/review';
import { ASPECTS } from '@/lib/reviews/summary';
import { formatManila } from '@/lib/time';
import { colors } from '@/theme';
import { PhotoStrip } from './PhotoStrip';
import { useReviewMenu } from './useReviewMenu';

export function ReviewCard({ review }: { review: WithId<Review> }) {
  const { authorId, authorName, createdAt, editedAt, text, diets } = review;
  const openMenu = useReviewMenu(review);
  return (
    <Card testID={`review-${review.id}`}>
      <Row gap="md">
        <Avatar person={{ id: authorId, name: authorName }} />
        <Column gap="none" grow>
          <Text variant="strong">{authorName}</Text>
          <Text variant="secondary" color="muted">
            Verified diner · {formatManila(createdAt, 'MMM yyyy')}
            {editedAt !== null && ' · edited'}
          </Text>
        </Column>
        <IconButton
          icon="more-vert"
          label={`Options for the review by ${authorName}`}
          color={colors.muted}
          onPress={openMenu}
        />
      </Row>
      <Row wrap gap="xs">
        {ASPECTS.map((aspect) => (
          <Pill
            key={aspect}
            icon="star"
            iconTone="amber"
            label={`${review[aspect]} ${aspect}`}
          />
        ))}
      </Row>
      {!!text && <Text>{text}</Text>}
      {diets.length > 0 && (
        <Text variant="secondary" color="muted">
          Good for: {diets.map((diet) => DIET_LABELS[diet]).join(', ')}
        </Text>
      )}
      {review.hasPhotos && <PhotoStrip photos={photosOf(review)} side={84} />}
    </Card>
  );
}
