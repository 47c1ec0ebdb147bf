import { useCallback, useState } from 'react';
import { Column } from '@/components/Layout';
import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { choiceOf, type PlaceChoice } from '@/lib/plans/place';
import { keyOfPlan } from '@/lib/plans/plan';
import { pairingsOf, takesBallots, type Proposals } from '@/lib/plans/voting';
import { deviceIsOnManilaTime } from '@/lib/time';
import { PlaceSheet } from '../place/PlaceSheet';
import { PlanFrame } from '../PlanFrame';
import { PlanNote } from '../PlanNote';
import type { PlanView } from '../planView';
import { AddDateSheet } from './AddDateSheet';
import { DeadlineNote } from './DeadlineNote';
import { needsGrid, Options } from './Options';
import { OptionSheet } from './OptionSheet';
import { ProposalLists } from './ProposalLists';
import { ProposeButtons } from './ProposeButtons';
import { VotingFooter } from './VotingFooter';
import { WhoVoted } from './WhoVoted';

const TABS = [
  { value: 'options', label: 'Options' },
  { value: 'voters', label: 'Who voted' },
] as const;

type Tab = (typeof TABS)[number]['value'];
type OpenSheet =
  keyof Proposals | 'proposals' | { optionId: string } | undefined;

function AddPlaceSheet({
  plan,
  onClose,
}: Pick<PlanView, 'plan'> & { onClose(): void }) {
  const { run, busy, problem } = useCommand('proposePlace', { inline: true });
  async function propose(place: PlaceChoice) {
    if ((await run({ ...keyOfPlan(plan), place })).ok) onClose();
  }
  return (
    <PlaceSheet
      title="Add a place"
      groupId={plan.groupId}
      chosen={plan.restaurants.map(choiceOf)}
      busy={busy}
      problem={problem}
      onChoose={propose}
      onClose={onClose}
    />
  );
}

export function VotingScreen(view: PlanView) {
  const { plan, now } = view;
  const [tab, setTab] = useState<Tab>('options');
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = () => setSheet(undefined);
  const inspect = useCallback((optionId: string) => setSheet({ optionId }), []);

  const showing = pairingsOf(plan).length > 0 ? tab : 'setUp';
  const tabs = (
    <Segmented<Tab> label="View" choices={TABS} value={tab} onChange={setTab} />
  );

  return (
    <>
      <PlanFrame
        view={view}
        list={showing === 'options'}
        footer={showing !== 'setUp' && <VotingFooter {...view} />}
      >
        {showing === 'setUp' && (
          <>
            <PlanNote {...view} />
            {takesBallots(plan, now) && (
              <Text color="muted">
                Voting starts once there is a place and a date. Anyone in the
                group can add them.
              </Text>
            )}
            <DeadlineNote {...view} />
            <ProposalLists view={view} onAdd={setSheet} />
          </>
        )}
        {showing === 'options' && (
          <Options
            view={view}
            onInspect={inspect}
            above={
              <Column gap="sm">
                {tabs}
                <PlanNote {...view} />
                <DeadlineNote {...view} />
                {takesBallots(plan, now) && (
                  <Text variant="secondary" color="muted" centered>
                    {needsGrid(plan)
                      ? 'Tap all that work, or a whole date or place.'
                      : 'Tap all that work for you.'}
                    {!deviceIsOnManilaTime() && ' Times are Manila time.'}
                  </Text>
                )}
              </Column>
            }
            below={
              <ProposeButtons
                view={view}
                onAdd={setSheet}
                onEdit={() => setSheet('proposals')}
              />
            }
          />
        )}
        {showing === 'voters' && (
          <>
            {tabs}
            <WhoVoted view={view} onInspect={inspect} />
          </>
        )}
      </PlanFrame>
      {sheet === 'restaurants' && (
        <AddPlaceSheet plan={plan} onClose={closeSheet} />
      )}
      {sheet === 'dates' && <AddDateSheet view={view} onClose={closeSheet} />}
      {sheet === 'proposals' && (
        <Sheet title="Proposals" onClose={closeSheet}>
          <ProposalLists view={view} />
        </Sheet>
      )}
      {typeof sheet === 'object' && (
        <OptionSheet view={view} {...sheet} onClose={closeSheet} />
      )}
    </>
  );
}
