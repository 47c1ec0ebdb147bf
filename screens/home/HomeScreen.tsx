import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { Button } from '@/components/Button';
import { FailedChanges } from '@/components/FailedChanges';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useIsSlow } from '@/hooks/useIsSlow';
import { useLive } from '@/hooks/useLive';
import { useFailedChanges } from '@/hooks/useQueue';
import { useSession } from '@/hooks/useSession';
import type { Group } from '@/lib/groups/group';
import { groupsOf } from '@/lib/groups/refs';
import type { WithId } from '@/lib/refs';
import { countOf } from '@/lib/text';
import { DraftBills, useDraftBills } from '../bills/BillList';
import { ScanReceiptButton } from '../bills/ScanReceiptButton';
import { chooseGroup } from '../groups/chooseGroup';
import { SeatRequests } from '../guests/SeatRequests';
import { BalanceSummary } from '../money/BalanceSummary';
import { useBalances } from '../money/useBalances';
import { InboxButton } from '../notices/InboxButton';
import { GroupList, Welcome } from './GroupList';
import { PlanSection } from './PlanSection';
import { useAgenda, type Agenda } from './useAgenda';

function summaryOf({ waitingCount, outingCount }: Agenda) {
  if (waitingCount > 0)
    return countOf(waitingCount, 'plan needs you', 'plans need you');
  return outingCount > 0 ? `${countOf(outingCount, 'outing')} ahead` : '';
}

type Groups = { groups: WithId<Group>[] };

function Actions({ groups, newcomer }: Groups & { newcomer: boolean }) {
  const { navigate } = useNavigation();
  return (
    <Row>
      {!newcomer && (
        <Button
          disabled={groups.length === 0}
          small
          grow
          kind="quiet"
          icon="add"
          label="Plan a meal"
          onPress={() =>
            chooseGroup(groups, (groupId) => navigate('NewPlan', { groupId }))
          }
        />
      )}
      <ScanReceiptButton small grow kind={newcomer ? 'tinted' : 'solid'} />
    </Row>
  );
}

function Plans({ agenda, groups }: Groups & { agenda: Agenda }) {
  // Under a card that needs me, the rest is below the fold and can wait a frame.
  const restDrawn = useDeferredValue(true, agenda.first.length === 0);
  return (
    <>
      <PlanSection
        urgent
        title={agenda.waitingCount > 0 ? 'Needs you' : 'Answered'}
        plans={agenda.first}
        groups={groups}
      />
      {restDrawn && (
        <>
          <PlanSection
            title="Upcoming"
            plans={agenda.upcoming}
            groups={groups}
          />
          <PlanSection
            title="Being voted on"
            plans={agenda.voting}
            groups={groups}
          />
        </>
      )}
      {agenda.unloaded && (
        <Unloaded
          state={agenda.unloaded}
          what={agenda.isEmpty ? 'your plans' : 'your other plans'}
          cards={1}
        />
      )}
      {!agenda.unloaded && agenda.isEmpty && groups.length > 0 && (
        <Section title="Nothing planned yet">
          <Text variant="secondary" color="muted">
            Tap “Plan a meal”, put up a few places and dates, and let everyone
            vote.
          </Text>
        </Section>
      )}
    </>
  );
}

export function HomeScreen() {
  const loaded = useLive(groupsOf(useSession().uid));
  const groups = [...(loaded.data ?? [])].sort((a, b) =>
    a.name.localeCompare(b.name),
  );
  const agenda = useAgenda();
  const balances = useBalances();
  const drafts = useDraftBills();
  const failures = useFailedChanges();
  // What is lower waits a moment for what is above it, and so does not slide under a thumb.
  const loading = [loaded, balances, drafts.state].some(
    ({ status }) => status === 'loading',
  );
  const held = !useIsSlow(loading) && loading;
  // Debts outlive the groups that they came from.
  const hasMoney =
    groups.length > 0 ||
    !!balances.data?.length ||
    balances.status === 'failed';

  return (
    <Screen
      tab
      title="Salusalo"
      subtitle={summaryOf(agenda)}
      actions={<InboxButton />}
      footer={<Actions groups={groups} newcomer={loaded.data?.length === 0} />}
    >
      <FailedChanges failures={failures} />
      <SeatRequests />
      {held ? (
        <Skeleton />
      ) : (
        <>
          {hasMoney &&
            (balances.status === 'ready' ? (
              <BalanceSummary balances={balances.data} />
            ) : (
              <Unloaded state={balances} what="your balance" cards={1} />
            ))}
          <DraftBills {...drafts} />
          <Plans agenda={agenda} groups={groups} />
          {loaded.status !== 'ready' ? (
            <Unloaded state={loaded} what="your groups" />
          ) : groups.length > 0 ? (
            <GroupList groups={groups} />
          ) : (
            <Welcome />
          )}
        </>
      )}
    </Screen>
  );
}
