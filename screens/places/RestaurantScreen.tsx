import { useState } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { StatePanel } from '@/components/StatePanel';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { describeAreas } from '@/lib/places/areas';
import { restaurantDoc } from '@/lib/places/refs';
import { describePlace, positionOf } from '@/lib/places/restaurant';
import type { LandmarkSummary } from '@/lib/places/search/reply';
import { averageRating } from '@/lib/reviews/summary';
import { lookUpPlace } from '@/services/otherApps';
import { toastError } from '@/utils/toasts';
import { DinerPhotos, ReviewList } from '../reviews/ReviewList';
import type { ScreenProps } from '../routes';
import { LocationPicker } from './LocationPicker';
import { PlacePicture } from './PlacePicture';
import { BudgetPill, GuideBadge, RatingPill } from './PlacePills';
import { PlanButtons } from './PlanButtons';
import {
  AverageRatings,
  DietSection,
  FactList,
  Whereabouts,
} from './restaurantSections';

export function RestaurantScreen({
  route,
  navigation,
}: ScreenProps<'Restaurant'>) {
  const { restaurantId, near } = route.params;
  const [mall, setMall] = useState<LandmarkSummary>();
  const read = useLive(restaurantDoc(restaurantId));
  if (!read.data)
    return (
      <Screen title="Restaurant">
        {read.status === 'ready' ? (
          <StatePanel
            icon="no-meals"
            title="Not listed"
            message="We do not list this place. Go back and search for it by name."
          />
        ) : (
          <Unloaded state={read} what="this restaurant" />
        )}
      </Screen>
    );

  const place = read.data;
  const { name, address, reviews } = place;
  const position = positionOf(place);
  const district = describeAreas(place.areas);
  const where = mall?.name ?? [address, district].filter(Boolean).join(', ');
  return (
    <Screen
      title={name}
      subtitle={describePlace(place)}
      footer={
        (position ?? mall) && (
          <PlanButtons
            restaurantId={restaurantId}
            {...(mall && { landmarkId: mall.id })}
          />
        )
      }
    >
      <PlacePicture
        placeId={place.id}
        size="full"
        cover={reviews.cover}
        cuisines={place.cuisines}
      />
      <Row wrap>
        {place.guide && <GuideBadge tier={place.guide.tier} />}
        <BudgetPill budget={place.budget} />
        <RatingPill rating={averageRating(reviews)} count={reviews.count} />
      </Row>
      {position ? (
        <Whereabouts {...{ name, address, district }} {...position} />
      ) : mall ? (
        <>
          <Whereabouts
            name={mall.name}
            address={mall.name}
            district={mall.area}
            lat={mall.lat}
            lng={mall.lng}
          />
          <Row>
            <Text grow variant="secondary" color="muted">
              You picked this. We have not checked that it has a branch.
            </Text>
            <Button
              kind="link"
              label="Change"
              onPress={() => setMall(undefined)}
            />
          </Row>
        </>
      ) : (
        <Section title="Which branch?">
          <LocationPicker
            near={near}
            chain={{
              id: restaurantId,
              onBranch: ({ id }) =>
                navigation.push('Restaurant', { restaurantId: id }),
            }}
            onLandmark={setMall}
          />
        </Section>
      )}
      <Button
        small
        kind="quiet"
        icon="open-in-new"
        label="Photos, menu and hours in Maps"
        onPress={() =>
          lookUpPlace([name, where].filter(Boolean).join(', ')).catch(
            toastError,
          )
        }
      />
      <DinerPhotos restaurantId={restaurantId} />
      <FactList place={place} />
      <DietSection place={place} />
      <Section title="Reviews">
        <AverageRatings reviews={reviews} />
        <ReviewList restaurantId={restaurantId} />
      </Section>
    </Screen>
  );
}
