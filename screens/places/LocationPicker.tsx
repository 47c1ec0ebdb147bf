import { useState } from 'react';
import type { IconName } from '@/components/Icon';
import { List, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { Unloaded } from '@/components/Unloaded';
import { useAnswer } from '@/hooks/useAnswer';
import { LIMITS } from '@/lib/limits';
import type { Branch, LandmarkSummary } from '@/lib/places/search/reply';
import { countOf } from '@/lib/text';
import { RatingPill } from './PlacePills';
import { useTypingPause } from './usePlaceSearch';

const ICONS: Record<LandmarkSummary['kind'], IconName> = {
  mall: 'local-mall',
  campus: 'school',
  station: 'train',
  airport: 'flight',
};

type Props = {
  /** Where the person has already said that they are looking. */
  near?: string;
  chain?: { id: string; onBranch(branch: Branch): unknown };
  onLandmark(landmark: LandmarkSummary): unknown;
};

const Note = ({ children }: { children: string }) => (
  <Text role="status" variant="secondary" color="muted">
    {children}
  </Text>
);

function describeBranches(shown: number, count: number, isAsked: boolean) {
  const there = isAsked ? ' around there' : '';
  if (count === 0) return `We know of no branch${there}.`;
  const known = `We know of ${countOf(count, 'branch', 'branches')}${there}.`;
  return shown < count ? `${known} Type where, to find the others.` : known;
}

/** Chooses a mall, campus or station, or one of a chain's known branches. */
export function LocationPicker({ near = '', chain, onLandmark }: Props) {
  const [typed, setTyped] = useState(near);
  const [text, setText] = useState(near);
  useTypingPause(typed, setText);
  const found = useAnswer('findLocations', { text, chainId: chain?.id });
  const { branches = [], branchCount = 0, landmarks = [] } = found.data ?? {};

  return (
    <>
      <TextField
        hideLabel
        label="Mall, campus or area"
        placeholder="Megamall, UST, Cubao"
        icon="place"
        autoCorrect={false}
        maxLength={LIMITS.searchCharacters}
        value={typed}
        onChangeText={setTyped}
      />
      {found.status !== 'ready' ? (
        <Unloaded state={found} what="the places" cards={1} />
      ) : chain ? (
        <Note>{describeBranches(branches.length, branchCount, !!text)}</Note>
      ) : (
        landmarks.length === 0 && (
          <Note>We know of no mall, campus or station by that name.</Note>
        )
      )}
      {branches.length > 0 && (
        <List>
          {branches.map((branch) => {
            const [title = '', ...rest] = [
              branch.near && `In or by ${branch.near}`,
              branch.address,
              branch.area,
            ].filter((part) => !!part) as string[];
            return (
              <ListRow
                key={branch.id}
                icon="storefront"
                title={title}
                hint={rest.join(', ')}
                trailing={
                  branch.rating === null ? undefined : (
                    <RatingPill
                      rating={branch.rating}
                      count={branch.reviewCount}
                    />
                  )
                }
                onPress={() => chain?.onBranch(branch)}
              />
            );
          })}
        </List>
      )}
      {landmarks.length > 0 && (
        <>
          {chain && <Text variant="label">Know of one? Pick where it is.</Text>}
          <List>
            {landmarks.map((landmark) => (
              <ListRow
                key={landmark.id}
                icon={ICONS[landmark.kind]}
                title={landmark.name}
                hint={landmark.area}
                onPress={() => onLandmark(landmark)}
              />
            ))}
          </List>
        </>
      )}
    </>
  );
}
