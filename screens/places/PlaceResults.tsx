import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { StatePanel } from '@/components/StatePanel';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import {
  describeCriterion,
  valuesOf,
  type Criterion,
} from '@/lib/places/criteria';
import type { PlaceSummary, SearchReply } from '@/lib/places/search/reply';
import { countOf } from '@/lib/text';
import { space } from '@/theme';
import { SearchChips } from './SearchChips';
import type { PlaceSearch } from './usePlaceSearch';

type NothingFoundProps = {
  reply: SearchReply;
  onDrop(criteria: Criterion[]): void;
};

function NothingFound({ reply: { loosenings }, onDrop }: NothingFoundProps) {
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

// A new search is a new list, so no row is held in place across it.
const NO_ANCHOR = { disabled: true };

const describeReply = ({ total, understood }: SearchReply) =>
  valuesOf(understood, 'guess').length > 0
    ? `No place has that name. Did you mean ${total === 1 ? 'this' : 'one of these'}?`
    : countOf(total, 'place');

type Props = {
  search: PlaceSearch;
  renderPlace(place: PlaceSummary, previous?: PlaceSummary): ReactElement;
  /** Follows the last result. */
  footnote: string;
  /** Scrolls with the list, above the filters. */
  top?: ReactNode;
  /** Shown when what was typed may be a place that we lack. */
  unlisted?: ReactNode;
};

export function PlaceResults({
  search,
  renderPlace,
  footnote,
  top,
  unlisted,
}: Props) {
  const { found, asked, loadMore, moreFailed } = search;
  const unused = found.data?.unused ?? [];
  const places = found.data?.results ?? [];
  const list = useRef<FlashListRef<PlaceSummary>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [asked]);

  const header = (
    <Column style={styles.header}>
      {top}
      <SearchChips search={search} />
      {found.status === 'ready' ? (
        <Text role="status" variant="pill" color="muted">
          {search.outdated ? 'Searching…' : describeReply(found.data)}
        </Text>
      ) : (
        <Unloaded state={found} what="restaurants" />
      )}
      {unused.length > 0 && (
        <Text variant="secondary" color="amber">
          {`Not used: ${unused.map((words) => `“${words}”`).join(', ')}`}
        </Text>
      )}
      {found.data?.total === 0 && (
        <NothingFound reply={found.data} onDrop={search.drop} />
      )}
      {found.data?.mayBeUnlisted && unlisted}
    </Column>
  );

  const footer = places.length > 0 && (
    <Column style={styles.footer}>
      {moreFailed && (
        <Banner tone="red" message="The next places did not load. Try again." />
      )}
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
      onEndReached={moreFailed ? null : loadMore}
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
  row: { paddingBottom: space.sm },
  footer: { paddingBottom: space.xxl },
});
