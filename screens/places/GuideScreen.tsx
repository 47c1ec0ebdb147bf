import { useNavigation } from '@react-navigation/native';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { GUIDE_NAME, GUIDE_YEAR, type GuideTier } from '@/lib/places/guide';
import type { PlaceSummary } from '@/lib/places/search/reply';
import { PlaceCard } from './PlaceCard';
import { PlaceResults } from './PlaceResults';
import { usePlaceSearch } from './usePlaceSearch';

const HEADINGS: Record<GuideTier, string> = {
  star3: 'Three stars',
  star2: 'Two stars',
  star1: 'One star',
  value: 'Value picks',
  selected: 'Selected',
};

export function GuideScreen() {
  const navigation = useNavigation();
  const search = usePlaceSearch({ byTier: true });

  function renderPlace(place: PlaceSummary, previous?: PlaceSummary) {
    const card = (
      <PlaceCard
        place={place}
        onPress={() =>
          navigation.navigate('Restaurant', { restaurantId: place.id })
        }
      />
    );
    return place.tier && place.tier !== previous?.tier ? (
      <Section title={HEADINGS[place.tier]}>{card}</Section>
    ) : (
      card
    );
  }

  return (
    <Screen
      tab
      list
      title="Guide picks"
      subtitle={`From the ${GUIDE_YEAR} ${GUIDE_NAME}`}
    >
      <PlaceResults
        search={search}
        renderPlace={renderPlace}
        footnote={`No Metro Manila restaurant has three stars in ${GUIDE_YEAR}. Salusalo has no tie to the ${GUIDE_NAME}.`}
      />
    </Screen>
  );
}
