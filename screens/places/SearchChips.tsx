import { useState } from 'react';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import {
  describeCriterion,
  keyOf,
  withoutRepeats,
} from '@/lib/places/criteria';
import { FILTER_MENUS, FilterSheet, type FilterMenu } from './FilterSheet';
import type { PlaceSearch } from './usePlaceSearch';

/** The three filters, then a chip for each thing understood or chosen. */
export function SearchChips({ search }: { search: PlaceSearch }) {
  const [opened, setOpened] = useState<FilterMenu | null>(null);
  const criteria = withoutRepeats([
    ...search.understood,
    ...search.asked.filters,
  ]);

  return (
    <Column gap="sm">
      <Row wrap>
        {FILTER_MENUS.map((menu) => (
          <Chip
            key={menu.title}
            icon="expand-more"
            label={menu.title}
            onPress={() => setOpened(menu)}
          />
        ))}
      </Row>
      {criteria.length > 0 && (
        <Row wrap>
          {criteria.map((criterion) => (
            <Chip
              key={keyOf(criterion)}
              removable
              label={describeCriterion(criterion)}
              onPress={() => search.drop([criterion])}
            />
          ))}
        </Row>
      )}
      {opened && (
        <FilterSheet
          menu={opened}
          search={search}
          onClose={() => setOpened(null)}
        />
      )}
    </Column>
  );
}
