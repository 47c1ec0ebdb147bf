import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AboveKeyboard } from '@/components/AboveKeyboard';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Header } from '@/components/Header';
import { Column } from '@/components/Layout';
import { Overlay } from '@/components/Overlay';
import { Sheet } from '@/components/Sheet';
import { useLive } from '@/hooks/useLive';
import { useOpenPlans } from '@/hooks/useOpenPlans';
import { OSM_CREDIT } from '@/lib/account/legal';
import type { PlaceSummary } from '@/lib/places/search/reply';
import { splitAtLink } from '@/lib/plans/ownPlace';
import { choiceOf, identityOf, type PlaceChoice } from '@/lib/plans/place';
import { pastPlacesIn } from '@/lib/plans/proposals';
import { pastPlansOf } from '@/lib/plans/refs';
import { colors, size, space } from '@/theme';
import { LocationPicker } from '../../places/LocationPicker';
import { AddMark, PlaceCard } from '../../places/PlaceCard';
import { PlaceResults } from '../../places/PlaceResults';
import { SearchBox } from '../../places/SearchBox';
import { usePlaceSearch } from '../../places/usePlaceSearch';
import { OwnPlaceSheet } from './OwnPlaceSheet';

const PLANS_READ = 10;

export function usePastPlaces(groupId: string) {
  const open = useOpenPlans(groupId).data ?? [];
  const past = useLive(pastPlansOf(groupId, PLANS_READ)).data ?? [];
  return pastPlacesIn([...past, ...open]);
}

type Props = {
  title: string;
  groupId: string;
  chosen: PlaceChoice[];
  /** The latest choice is on its way to the server. */
  busy?: boolean;
  problem?: string | null;
  onChoose(choice: PlaceChoice): unknown;
  onClose(): void;
};

/** The group's past places, the catalogue, and a place of its own. Covers the screen. */
export function PlaceSheet(props: Props) {
  const { title, groupId, chosen, busy = false, problem, onClose } = props;
  const search = usePlaceSearch();
  const [latest, setLatest] = useState<string>();
  const [typing, setTyping] = useState(false);
  const [chain, setChain] = useState<PlaceSummary>();
  const isChosen = (choice: PlaceChoice) =>
    chosen.some((each) => identityOf(each) === identityOf(choice));
  const past = usePastPlaces(groupId)
    .map(choiceOf)
    .filter((choice) => !isChosen(choice));

  const hasLink = !!splitAtLink(search.text).link;

  function choose(choice: PlaceChoice) {
    if (busy) return;
    setLatest(identityOf(choice));
    props.onChoose(choice);
  }

  if (chain) {
    const { id, name } = chain;
    return (
      <Sheet title={`Which ${name}?`} onClose={() => setChain(undefined)}>
        {!!problem && <Banner tone="red" message={problem} />}
        <LocationPicker
          near={search.near}
          chain={{
            id,
            onBranch: (branch) => choose({ name, restaurantId: branch.id }),
          }}
          onLandmark={(mall) =>
            choose({ name, restaurantId: id, landmarkId: mall.id })
          }
        />
      </Sheet>
    );
  }
  if (typing)
    return (
      <OwnPlaceSheet
        start={{ name: search.text }}
        busy={busy}
        problem={problem}
        onDone={choose}
        onClose={() => setTyping(false)}
      />
    );
  return (
    <Overlay label={title} onClose={onClose}>
      <SafeAreaView style={styles.page}>
        <AboveKeyboard>
          <Column gap="sm" style={styles.column}>
            <Header title={title} onBack={onClose} />
            <SearchBox search={search} />
            {search.text === '' && past.length > 0 && (
              <View>
                <ScrollView
                  horizontal
                  keyboardShouldPersistTaps="handled"
                  showsHorizontalScrollIndicator={false}
                  contentContainerStyle={styles.past}
                >
                  {past.map((choice) => (
                    <Chip
                      key={identityOf(choice)}
                      icon="history"
                      label={choice.name}
                      onPress={() => choose(choice)}
                    />
                  ))}
                </ScrollView>
              </View>
            )}
            {!hasLink && (
              <PlaceResults
                search={search}
                footnote={OSM_CREDIT}
                renderPlace={(place) => {
                  const choice = { name: place.name, restaurantId: place.id };
                  return (
                    <PlaceCard
                      place={place}
                      mark={
                        <AddMark
                          added={isChosen(choice)}
                          busy={busy && latest === identityOf(choice)}
                        />
                      }
                      isLocated={!!search.near}
                      onPress={() =>
                        place.branchCount === null
                          ? choose(choice)
                          : setChain(place)
                      }
                    />
                  );
                }}
              />
            )}
            {!!problem && <Banner tone="red" message={problem} />}
            <Button
              small
              kind={
                hasLink || search.found.data?.total === 0 ? 'solid' : 'quiet'
              }
              icon="add-location-alt"
              label={hasLink ? 'Use this link' : 'Add our own place'}
              accessibilityHint="A home, an office, a map link, or anywhere that we do not list"
              onPress={() => setTyping(true)}
            />
          </Column>
        </AboveKeyboard>
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  past: { gap: space.sm },
});
