import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { formatDistance } from '@/lib/places/landmarks';
import { describePlace } from '@/lib/places/restaurant';
import type { PlaceSummary } from '@/lib/places/search/reply';
import { countOf } from '@/lib/text';
import { colors, space } from '@/theme';
import { PlacePicture } from './PlacePicture';
import { BudgetPill, DietPill, GuideBadge, RatingPill } from './PlacePills';

type Props = {
  place: PlaceSummary;
  /** The search said where. */
  isLocated?: boolean;
  onPress(): void;
  mark?: ReactNode;
};

function describeBranches({ branchCount }: PlaceSummary, isLocated: boolean) {
  if (branchCount)
    return countOf(branchCount, 'known branch', 'known branches');
  return branchCount === 0 && isLocated && 'No known branch there';
}

export function PlaceCard({ place, isLocated = false, onPress, mark }: Props) {
  const whereabouts = [
    place.metres && `Within ${formatDistance(place.metres)}`,
    describeBranches(place, isLocated),
  ].filter(Boolean);
  return (
    <Card flush testID="place" onPress={onPress} style={styles.card}>
      <PlacePicture
        placeId={place.id}
        size="thumb"
        cover={place.cover}
        cuisines={place.cuisines}
      />
      <Column grow gap="sm">
        <Column gap="none">
          <Text variant="strong" numberOfLines={2}>
            {place.name}
          </Text>
          <Text variant="secondary" color="muted">
            {describePlace(place)}
          </Text>
          {whereabouts.length > 0 && (
            <Text variant="secondary" color="muted">
              {whereabouts.join(' · ')}
            </Text>
          )}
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

/** Ends a row that adds a place to a plan. */
export function AddMark({ added, busy }: { added: boolean; busy: boolean }) {
  if (added) return <Pill tone="mint" label="Added" />;
  if (busy)
    return <ActivityIndicator aria-label="Adding" color={colors.orange} />;
  return <Icon name="add-circle-outline" size={24} color={colors.orange} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md, padding: space.md },
});
