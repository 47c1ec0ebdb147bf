import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLive } from '@/hooks/useLive';
import { restaurantDoc } from '@/lib/places/refs';
import type { ScreenProps } from '../routes';

export function RestaurantScreen({ route }: ScreenProps<'Restaurant'>) {
  const { data } = useLive(restaurantDoc(route.params.restaurantId));
  return (
    <Screen title={data?.name ?? 'Restaurant'} subtitle={data?.area}>
      <Text>{data?.address}</Text>
    </Screen>
  );
}
