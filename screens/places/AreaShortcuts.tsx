import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import type { PlaceSearch } from './usePlaceSearch';

const SHORTCUTS = [
  'BGC',
  'Makati',
  'Ortigas',
  'Quezon City',
  'MOA',
  'Manila',
  'Alabang',
  'Cubao',
  'Kapitolyo',
  'Binondo',
];

/** Offered before anything is typed, and in answer to "near me". */
export function AreaShortcuts({ search }: { search: PlaceSearch }) {
  const { text } = search.asked;
  const asksWhere = search.found.data?.asksWhere;
  if (text !== '' && !asksWhere) return null;
  return (
    <Column gap="sm">
      {asksWhere && (
        <Text variant="strong">
          Where are you? Pick an area, or type a mall, campus or station.
        </Text>
      )}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {SHORTCUTS.map((area) => (
          <Chip
            key={area}
            icon="place"
            label={area}
            onPress={() =>
              search.submit(`${area} ${text.replace(/near me/i, '')}`.trim())
            }
          />
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { gap: space.sm } });
