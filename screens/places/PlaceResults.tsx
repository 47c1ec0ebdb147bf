import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import type { PlaceSummary, SearchReply } from '@/lib/places/search/reply';
import { countOf } from '@/lib/text';
import { space } from '@/theme';
import { NothingFound } from './NothingFound';
import { SearchChips } from './SearchChips';
import type { PlaceSearch } from './usePlaceSearch';

// A new search is a new list, so no row is held in place across it.
const NO_ANCHOR = { disabled: true };

const describeReply = ({ total, unmatched }: SearchReply) =>
  countOf(total, 'place') + (unmatched ? ` · no name has “${unmatched}”` : '');

type Props = {
  search: PlaceSearch;
  renderPlace(place: PlaceSummary, previous?: PlaceSummary): ReactElement;
  /** Follows the last result. */
  footnote: string;
};

export function PlaceResults({ search, renderPlace, footnote }: Props) {
  const { found, asked, loadMore } = search;
  const places = found.data?.results ?? [];
  const list = useRef<FlashListRef<PlaceSummary>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [asked]);

  const header = (
    <Column style={styles.header}>
      <SearchChips search={search} />
      {found.status === 'ready' ? (
        <Text role="status" variant="pill" color="muted">
          {search.outdated ? 'Searching…' : describeReply(found.data)}
        </Text>
      ) : (
        <Unloaded state={found} what="restaurants" />
      )}
      {found.data?.total === 0 && (
        <NothingFound reply={found.data} onDrop={search.drop} />
      )}
    </Column>
  );

  const footer = places.length > 0 && (
    <Column style={styles.footer}>
      {loadMore ? (
        <Button
          kind="quiet"
          label="Show more"
          busy={search.loadingMore}
          onPress={loadMore}
        />
      ) : (
        <Text variant="caption" color="muted" centered>
          {footnote}
        </Text>
      )}
    </Column>
  );

  return (
    <FlashList
      ref={list}
      data={places}
      // By place in the list, so that a keyboard meets a new search's rows in order.
      keyExtractor={(_place, index) => String(index)}
      renderItem={({ item, index }) => (
        <Column style={styles.row}>
          {renderPlace(item, places[index - 1])}
        </Column>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer || null}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.sm },
  row: { paddingBottom: space.md },
  footer: { paddingBottom: space.xxl },
});
