import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { OSM_CREDIT } from '@/lib/account/legal';
import { groupsOf } from '@/lib/groups/refs';
import { AreaShortcuts } from './AreaShortcuts';
import { PlaceCard } from './PlaceCard';
import { PlaceResults } from './PlaceResults';
import { SearchBox } from './SearchBox';
import { usePlaceSearch } from './usePlaceSearch';
import { useStartPlan } from './useStartPlan';

export function SearchScreen() {
  const navigation = useNavigation();
  const search = usePlaceSearch();
  const name = search.asked.text;
  const { data: groups } = useLive(groupsOf(useSession().uid));
  const startPlan = useStartPlan({ placeName: name });
  return (
    <Screen tab list title="Search" subtitle="Ask in English or Taglish">
      <SearchBox search={search} />
      <PlaceResults
        search={search}
        footnote={OSM_CREDIT}
        top={<AreaShortcuts search={search} />}
        unlisted={
          groups && (
            <Button
              small
              kind={search.found.data?.total === 0 ? 'tinted' : 'link'}
              icon="add-location-alt"
              label={`Plan a meal at “${name}”`}
              onPress={() => startPlan(groups)}
            />
          )
        }
        renderPlace={(place) => (
          <PlaceCard
            place={place}
            isLocated={!!search.near}
            onPress={() =>
              navigation.navigate('Restaurant', {
                restaurantId: place.id,
                ...(place.branchCount !== null && { near: search.near }),
              })
            }
          />
        )}
      />
    </Screen>
  );
}
