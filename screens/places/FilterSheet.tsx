import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { BUDGET_TIERS } from '@/lib/places/budget';
import {
  describeCriterion,
  keyOf,
  type SearchFilter,
} from '@/lib/places/criteria';
import { CUISINES } from '@/lib/places/cuisines';
import { DIETS } from '@/lib/places/diets';
import { countOf } from '@/lib/text';
import type { PlaceSearch } from './usePlaceSearch';

export type FilterMenu = {
  title: string;
  note: string;
  choices: SearchFilter[];
};

export const FILTER_MENUS: FilterMenu[] = [
  {
    title: 'Cuisine',
    note: 'Choose as many as you like.',
    choices: CUISINES.map((value) => ({ kind: 'cuisine', value })),
  },
  {
    title: 'Budget',
    note: 'Roughly, for one diner. Places with no listed price are left out.',
    choices: BUDGET_TIERS.map((value) => ({ kind: 'budget', value })),
  },
  {
    title: 'Dietary',
    note: 'Each place says how we know: it is listed so, diners say so, or its cuisine makes it likely. For an allergy, always ask the restaurant.',
    choices: DIETS.map((value) => ({ kind: 'diet', value })),
  },
];

type Props = { menu: FilterMenu; search: PlaceSearch; onClose(): void };

export function FilterSheet({ menu, search, onClose }: Props) {
  const { filters } = search.asked;
  const chosen = [...search.understood, ...filters].map(keyOf);
  const total = search.outdated ? undefined : search.found.data?.total;
  return (
    <Sheet
      title={menu.title}
      onClose={onClose}
      footer={
        <Button
          label={total ? `Show ${countOf(total, 'place')}` : 'Done'}
          onPress={onClose}
        />
      }
    >
      <Text variant="secondary" color="muted">
        {menu.note}
      </Text>
      <Row wrap>
        {menu.choices.map((choice) => {
          const selected = chosen.includes(keyOf(choice));
          return (
            <Chip
              key={choice.value}
              label={describeCriterion(choice)}
              selected={selected}
              onPress={() =>
                selected
                  ? search.drop([choice])
                  : search.setFilters([...filters, choice])
              }
            />
          );
        })}
      </Row>
    </Sheet>
  );
}
