import { useNavigation } from '@react-navigation/native';
import { Screen } from '@/components/Screen';
import { OSM_CREDIT } from '@/lib/places/credits';
import { PlaceCard } from './PlaceCard';
import { PlaceResults } from './PlaceResults';
import { SearchBox } from './SearchBox';
import { usePlaceSearch } from './usePlaceSearch';

export function SearchScreen() {
  const navigation = useNavigation();
  const search = usePlaceSearch();
  return (
    <Screen tab list title="Search" subtitle="Ask in English or Taglish">
      <SearchBox search={search} />
      <PlaceResults
        search={search}
        footnote={OSM_CREDIT}
        renderPlace={(place) => (
          <PlaceCard
            place={place}
            onPress={() =>
              navigation.navigate('Restaurant', { restaurantId: place.id })
            }
          />
        )}
      />
    </Screen>
  );
}
