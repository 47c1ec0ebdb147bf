import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { TextField } from '@/components/TextField';
import { LIMITS } from '@/lib/limits';
import type { PlaceSearch } from './usePlaceSearch';

export function SearchBox({ search }: { search: PlaceSearch }) {
  return (
    <Row gap="xs">
      <TextField
        grow
        hideLabel
        label="Search restaurants"
        placeholder="A name, or “ramen in BGC for 6”"
        icon="search"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={LIMITS.searchCharacters}
        value={search.text}
        onChangeText={search.setText}
        onSubmitEditing={() => search.submit(search.text)}
      />
      {search.text !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          onPress={() => search.submit('')}
        />
      )}
    </Row>
  );
}
