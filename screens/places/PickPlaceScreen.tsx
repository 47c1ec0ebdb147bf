import { Screen } from '@/components/Screen';
import { useCommand } from '@/hooks/useCommand';
import type { ScreenProps } from '../routes';
import { PlaceFinder } from './PlaceFinder';

export function PickPlaceScreen({
  navigation,
  route,
}: ScreenProps<'PickPlace'>) {
  const propose = useCommand('proposeRestaurant');
  async function pick(restaurantId: string) {
    if ((await propose.run({ ...route.params, restaurantId })).ok)
      navigation.goBack();
  }
  return (
    <Screen title="Add a restaurant">
      <PlaceFinder onPick={pick} />
    </Screen>
  );
}
