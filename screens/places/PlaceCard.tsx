import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { describePlace } from '@/lib/places/restaurant';
import type { PlaceSummary } from '@/lib/places/search/reply';
import { space } from '@/theme';
import { PlacePicture } from './PlacePicture';
import { BudgetPill, DietPill, GuideBadge, RatingPill } from './PlacePills';

type Props = { place: PlaceSummary; onPress(): void; mark?: ReactNode };

export function PlaceCard({ place, onPress, mark }: Props) {
  return (
    <Card flush testID="place" onPress={onPress} style={styles.card}>
      <PlacePicture
        placeId={place.id}
        size="thumb"
        cover={place.cover}
        cuisines={place.cuisines}
      />
      <Column grow gap="sm" style={styles.body}>
        <Column gap="none">
          <Text variant="heading" numberOfLines={2}>
            {place.name}
          </Text>
          <Text variant="secondary" color="muted">
            {describePlace(place)}
          </Text>
        </Column>
        <Row gap="xs">
          <Row grow wrap gap="xs">
            {place.tier && <GuideBadge tier={place.tier} />}
            <BudgetPill budget={place.budget} />
            <RatingPill rating={place.rating} count={place.reviewCount} />
            {place.fits.map((fit) => (
              <DietPill key={fit.diet} fit={fit} />
            ))}
          </Row>
          {mark}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  body: { padding: space.md, justifyContent: 'center' },
});
