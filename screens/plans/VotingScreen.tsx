import { useCallback, useState } from 'react';
import { Column } from '@/components/Layout';
import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { pairingsOf, takesBallots } from '@/lib/plans/voting';
import { deviceIsOnManilaTime } from '@/lib/time';
import { AddDateSheet } from './AddDateSheet';
import { DeadlineNote } from './DeadlineNote';
import { OptionSheet } from './OptionSheet';
import { PlanFrame } from './PlanFrame';
import { ProposalLists } from './ProposalLists';
import { ProposeButtons } from './ProposeButtons';
import type { PlanView } from './useVotes';
import { VotingFooter } from './VotingFooter';
import { VotingGrid } from './VotingGrid';
import { WhoVoted } from './WhoVoted';

const TABS = [
  { value: 'options', label: 'Options' },
  { value: 'voters', label: 'Who voted' },
] as const;

type Tab = (typeof TABS)[number]['value'];
type OpenSheet = 'addDate' | 'proposals' | { optionId: string } | undefined;

export function VotingScreen(view: PlanView) {
  const { plan, now } = view;
  const [tab, setTab] = useState<Tab>('options');
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = () => setSheet(undefined);
  const addDate = () => setSheet('addDate');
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
            <Text color="muted">
              Voting starts once there is a restaurant and a date. Anyone in the
              group can add them.
            </Text>
            <DeadlineNote {...view} />
            <ProposalLists view={view} onAddDate={addDate} />
          </>
        )}
        {showing === 'options' && (
          <VotingGrid
            view={view}
            onInspect={inspect}
            above={
              <Column gap="sm">
                {tabs}
                <DeadlineNote {...view} />
                {takesBallots(plan, now) && (
                  <Text variant="secondary" color="muted" centered>
                    Tap all that work, or a whole date or place.
                    {!deviceIsOnManilaTime() && ' Times are Manila time.'}
                  </Text>
                )}
              </Column>
            }
            below={
              <ProposeButtons
                view={view}
                onAddDate={addDate}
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
      {sheet === 'addDate' && <AddDateSheet view={view} onClose={closeSheet} />}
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
