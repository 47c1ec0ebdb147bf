import { Screen } from '@/components/Screen';
import { PlaceFinder } from './PlaceFinder';

export function SearchScreen() {
  return (
    <Screen tab title="Search">
      <PlaceFinder />
    </Screen>
  );
}
