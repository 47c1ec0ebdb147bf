import { useState } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { OSM_CREDIT } from '@/lib/places/credits';
import { isProposedIn } from '@/lib/places/proposed';
import { planDoc } from '@/lib/plans/refs';
import type { ScreenProps } from '../routes';
import { AddMark } from './AddMark';
import { PlaceCard } from './PlaceCard';
import { PlaceResults } from './PlaceResults';
import { SearchBox } from './SearchBox';
import { usePlaceSearch } from './usePlaceSearch';

export function PickPlaceScreen({
  navigation,
  route: { params: key },
}: ScreenProps<'PickPlace'>) {
  const plan = useLive(planDoc(key)).data;
  const search = usePlaceSearch();
  const proposeListed = useCommand('proposeRestaurant');
  const proposeNamed = useCommand('proposeByName');
  const [pickedId, setPickedId] = useState<string>();
  const name = search.text.trim();

  function leaveIfAdded({ ok }: { ok: boolean }) {
    if (ok && navigation.isFocused()) navigation.popTo('Plan', key);
  }

  async function pick(restaurantId: string) {
    if (proposeListed.busy) return;
    setPickedId(restaurantId);
    leaveIfAdded(await proposeListed.run({ ...key, restaurantId }));
  }

  return (
    <Screen
      list
      title="Add a restaurant"
      subtitle={plan?.title}
      footer={
        name && (
          <Button
            small
            kind={search.found.data?.total === 0 ? 'solid' : 'quiet'}
            icon="edit"
            label={`Add “${name}”`}
            accessibilityHint="Proposes a place that we do not list, by its name alone"
            busy={proposeNamed.busy}
            onPress={async () =>
              leaveIfAdded(await proposeNamed.run({ ...key, name }))
            }
          />
        )
      }
    >
      <SearchBox search={search} />
      <PlaceResults
        search={search}
        footnote={OSM_CREDIT}
        renderPlace={(place) => (
          <PlaceCard
            place={place}
            mark={
              <AddMark
                added={!!plan && isProposedIn(plan, place.id)}
                busy={proposeListed.busy && pickedId === place.id}
              />
            }
            onPress={() => pick(place.id)}
          />
        )}
      />
    </Screen>
  );
}
