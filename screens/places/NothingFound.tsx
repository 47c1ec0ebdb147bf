import { Button } from '@/components/Button';
import { StatePanel } from '@/components/StatePanel';
import { describeCriterion, type Criterion } from '@/lib/places/criteria';
import type { SearchReply } from '@/lib/places/search/reply';
import { countOf } from '@/lib/text';

type Props = { reply: SearchReply; onDrop(criteria: Criterion[]): void };

export function NothingFound({ reply: { loosenings }, onDrop }: Props) {
  if (loosenings.length === 0)
    return (
      <StatePanel
        icon="search-off"
        title="No places found"
        message="We do not list every place. Try a dish, a cuisine or an area, or use the name as it is."
      />
    );
  return (
    <StatePanel
      icon="search-off"
      title="No places found"
      message="Nothing that we list fits all of that. Ask for a little less:"
    >
      {loosenings.map(({ drop, count }) => {
        const label = `Drop ${drop.map(describeCriterion).join(' and ')} · ${countOf(count, 'place')}`;
        return (
          <Button
            key={label}
            small
            kind="tinted"
            label={label}
            onPress={() => onDrop(drop)}
          />
        );
      })}
    </StatePanel>
  );
}
