import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { estimateOf } from '@/lib/places/budget';
import { CUISINE_LABELS } from '@/lib/places/cuisines';
import { isClosedAt } from '@/lib/places/hours';
import { readLink, type PlanPlace } from '@/lib/plans/place';
import type { Instant } from '@/lib/time';
import { openLink } from '@/services/otherApps';
import { radius } from '@/theme';
import { toastError } from '@/utils/toasts';
import { CuisineArtwork } from '../../places/artwork/CuisineArtwork';

/** Our drawing of the place's cooking. Fills its parent. */
export function PlaceArtwork({
  place: { name, listing, own },
  size,
}: {
  place: PlanPlace;
  size: number;
}) {
  return (
    <CuisineArtwork
      placeId={listing?.restaurantId ?? name}
      cuisine={own?.home ? 'filipino' : listing?.cuisines?.[0]}
      size={size}
    />
  );
}

export function PlaceThumb({
  place,
  size,
}: {
  place: PlanPlace;
  size: number;
}) {
  return (
    <View style={[styles.thumb, { width: size, height: size }]}>
      <PlaceArtwork place={place} size={size * 0.86} />
    </View>
  );
}

/** "Up to ₱500 est. · Filipino · BGC". Blank for a bare name. */
function factsOf({ listing, own }: PlanPlace): string {
  const [cuisine] = listing?.cuisines ?? [];
  const budget = listing?.budget;
  return [
    budget && estimateOf(budget),
    cuisine && CUISINE_LABELS[cuisine],
    listing?.landmarkId ? listing.address : listing?.area,
    own?.home && 'Someone’s home',
    own?.landmark?.name ?? own?.address ?? readLink(own?.link)?.host,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function PlaceFacts({ place }: { place: PlanPlace }) {
  const facts = factsOf(place);
  return (
    !!facts && (
      <Text variant="caption" color="muted" numberOfLines={1}>
        {facts}
      </Text>
    )
  );
}

export function ClosedNote({ place, at }: { place: PlanPlace; at: Instant }) {
  return (
    isClosedAt(place.listing?.week, at) && (
      <Text variant="caption" color="amber">
        Listed as closed then
      </Text>
    )
  );
}

/** Named by where it leads, since any member can give one. */
export function PlaceLink({ place }: { place: PlanPlace }) {
  const link = readLink(place.own?.link);
  return (
    link && (
      <Button
        kind="link"
        role="link"
        icon="open-in-new"
        label={link.host}
        onPress={() => openLink(link.url).catch(toastError)}
        style={styles.link}
      />
    )
  );
}

const styles = StyleSheet.create({
  thumb: { borderRadius: radius.input, overflow: 'hidden' },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
