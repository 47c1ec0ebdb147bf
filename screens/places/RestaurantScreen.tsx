import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { MapPin } from '@/components/MapPin';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { StatePanel } from '@/components/StatePanel';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { describeAreas } from '@/lib/places/areas';
import { restaurantDoc } from '@/lib/places/refs';
import { describePlace } from '@/lib/places/restaurant';
import { averageRating } from '@/lib/reviews/summary';
import { backend } from '@/services/backend';
import { openDirections } from '@/services/maps';
import { toastError } from '@/utils/toasts';
import { DinerPhotos } from '../reviews/DinerPhotos';
import { ReviewList } from '../reviews/ReviewList';
import type { ScreenProps } from '../routes';
import { AverageRatings } from './AverageRatings';
import { DietSection } from './DietSection';
import { FactList } from './FactList';
import { PlacePicture } from './PlacePicture';
import { BudgetPill, GuideBadge, RatingPill } from './PlacePills';
import { PlanButtons } from './PlanButtons';

export function RestaurantScreen({ route }: ScreenProps<'Restaurant'>) {
  const { restaurantId } = route.params;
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
  const { name, address, lat, lng, reviews } = place;
  return (
    <Screen
      title={name}
      subtitle={describePlace(place)}
      footer={<PlanButtons restaurantId={restaurantId} />}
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
      <MapPin
        {...{ name, address, lat, lng }}
        district={describeAreas(place.areas)}
        hasMapsKey={backend().config.hasMapsKey}
      />
      <Button
        small
        kind="tinted"
        tone="sky"
        icon="directions"
        label="Directions"
        onPress={() => openDirections(place).catch(toastError)}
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
