import { List, ListRow } from '@/components/List';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { dietFitsOf, type DietFit } from '@/lib/places/dietFits';
import { DIET_LABELS } from '@/lib/places/diets';
import type { Restaurant } from '@/lib/places/restaurant';

const BASES: Record<DietFit['basis'], string> = {
  source: 'Listed on OpenStreetMap',
  diners: 'Ticked by verified diners',
  likely: 'Likely, going by the cuisine',
};

export function DietSection({ place }: { place: Restaurant }) {
  const fits = dietFitsOf(place);
  if (fits.length === 0) return null;
  return (
    <Section title="Dietary options">
      <List>
        {fits.map(({ diet, basis }) => (
          <ListRow
            key={diet}
            icon={basis === 'likely' ? 'help-outline' : 'check-circle'}
            title={DIET_LABELS[diet]}
            hint={BASES[basis]}
          />
        ))}
      </List>
      <Text variant="secondary" color="muted">
        For an allergy or a strict diet, ask the restaurant.
      </Text>
    </Section>
  );
}
