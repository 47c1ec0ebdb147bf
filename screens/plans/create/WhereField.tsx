import { useState } from 'react';
import { Chip } from '@/components/Chip';
import { LIMITS } from '@/lib/limits';
import { choiceOf, identityOf, type PlaceChoice } from '@/lib/plans/place';
import { PlaceSheet, usePastPlaces } from '../place/PlaceSheet';
import { ChipField } from './ChipField';
import type { ListFieldProps } from './planForm';

const PAST_SHOWN = 4;

export function WhereField({
  groupId,
  chosen,
  single,
  problem,
  onChange,
}: ListFieldProps<PlaceChoice> & { groupId: string }) {
  const [searching, setSearching] = useState(false);
  const past = usePastPlaces(groupId).slice(0, PAST_SHOWN).map(choiceOf);
  const offered = new Map(
    [...past, ...chosen].map((place) => [identityOf(place), place]),
  );
  const without = (place: PlaceChoice) =>
    chosen.filter((each) => identityOf(each) !== identityOf(place));
  const add = (place: PlaceChoice) =>
    onChange(single ? [place] : [...without(place), place]);
  const isFull = !single && chosen.length >= LIMITS.restaurantsPerPlan;

  return (
    <ChipField
      title="Where?"
      hint={
        single ? '' : `${chosen.length} of up to ${LIMITS.restaurantsPerPlan}`
      }
      problem={problem}
    >
      {[...offered].map(([identity, place]) => {
        const selected = chosen.includes(place);
        return (
          <Chip
            key={identity}
            icon="history"
            label={place.name}
            selected={selected}
            disabled={isFull && !selected}
            onPress={() => (selected ? onChange(without(place)) : add(place))}
          />
        );
      })}
      <Chip
        icon="search"
        label="Find a place"
        disabled={isFull}
        onPress={() => setSearching(true)}
      />
      {searching && (
        <PlaceSheet
          title="Where?"
          groupId={groupId}
          chosen={chosen}
          onChoose={(place) => {
            add(place);
            setSearching(false);
          }}
          onClose={() => setSearching(false)}
        />
      )}
    </ChipField>
  );
}
