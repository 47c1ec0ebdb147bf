import { createContext, memo, use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FailedChanges } from '@/components/FailedChanges';
import { Unloaded } from '@/components/Unloaded';
import type { Proposals } from '@/lib/plans/voting';
import { space } from '@/theme';
import type { PlanView } from '../planView';
import { Poll } from './Poll';
import { useBallot, type OpenBallot } from './useBallot';
import { GridDates, GridRows } from './VotingGrid';

const DATE_ROW = [1];
const NoneChip = memo(Chip);

export const needsGrid = ({ restaurants, dates }: Proposals) =>
  restaurants.length > 1 && dates.length > 1;

type Props = {
  view: PlanView;
  above: ReactNode;
  below: ReactNode;
  onInspect(optionId: string): void;
};

const BallotContext = createContext<OpenBallot | null>(null);

/** Listens on behalf of its children, so that a vote does not render the scroll view around the options. */
function BallotProvider({
  view,
  onInspect,
  children,
}: Pick<Props, 'view' | 'onInspect'> & { children: ReactNode }) {
  const ballot = useBallot(view, onInspect);
  return ballot.ballots.status === 'ready' ? (
    <BallotContext value={ballot}>{children}</BallotContext>
  ) : (
    <Unloaded state={ballot.ballots} what="the votes" />
  );
}

function Dates({ view }: Pick<Props, 'view'>) {
  return <GridDates view={view} ballot={use(BallotContext)!} />;
}

function Choices({ view }: Pick<Props, 'view'>) {
  const ballot = use(BallotContext)!;
  const Rows = needsGrid(view.plan) ? GridRows : Poll;
  // Whatever comes and goes with a tap lies below the options, so they never move under a thumb.
  return (
    <>
      <Rows view={view} ballot={ballot} />
      <FailedChanges failures={ballot.failures} />
      {ballot.isOpen && (
        <NoneChip
          icon="block"
          label="None of these work"
          selected={ballot.saidNone}
          onPress={ballot.toggleNone}
        />
      )}
      {ballot.isPending && (
        <Banner
          tone="amber"
          icon="schedule"
          message="Pending. Your answer is saved on this phone, and goes out as soon as it can."
        />
      )}
      {ballot.hasNew && (
        <Banner
          icon="auto-awesome"
          message="What is marked New came after you answered."
          action={
            <Button kind="link" label="Got it" onPress={ballot.markSeen} />
          }
        />
      )}
    </>
  );
}

/** The Options tab: a poll, or a grid whose dates stay in view. */
export function Options({ view, above, below, onInspect }: Props) {
  return (
    <BallotProvider view={view} onInspect={onInspect}>
      <ScrollView
        tabIndex={0}
        stickyHeaderIndices={DATE_ROW}
        contentContainerStyle={styles.page}
      >
        {above}
        <View>{needsGrid(view.plan) && <Dates view={view} />}</View>
        <View style={styles.rows}>
          <Choices view={view} />
          {below}
        </View>
      </ScrollView>
    </BallotProvider>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: space.xxl },
  rows: { gap: space.sm },
});
