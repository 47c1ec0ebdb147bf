import { FailedChanges } from '@/components/FailedChanges';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Unloaded } from '@/components/Unloaded';
import { useFailedChanges } from '@/hooks/useFailedChanges';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { groupsOf } from '@/lib/groups/refs';
import { formatPesos, type Centavos } from '@/lib/money';
import { countOf } from '@/lib/text';
import { DraftBills } from '../bills/DraftBills';
import { InboxButton } from '../notices/InboxButton';
import { DebtSummary } from '../settle/DebtSummary';
import { useOpenMoney } from '../settle/useOpenMoney';
import { GroupList } from './GroupList';
import { NothingPlanned } from './NothingPlanned';
import { PlanSection } from './PlanSection';
import { useAgenda, type Agenda } from './useAgenda';
import { usePlanMeal } from './usePlanMeal';
import { Welcome } from './Welcome';

function summaryOf({ waitingCount, outingCount }: Agenda, youOwe: Centavos) {
  const plans =
    waitingCount > 0
      ? countOf(waitingCount, 'plan needs you', 'plans need you')
      : outingCount > 0 && `${countOf(outingCount, 'outing')} ahead`;
  const debt = youOwe > 0 && `${formatPesos(youOwe)}\u00A0due`;
  return [plans, debt].filter(Boolean).join(' · ');
}

export function HomeScreen() {
  const loaded = useLive(groupsOf(useSession().uid));
  const groups = [...(loaded.data ?? [])].sort((a, b) =>
    a.name.localeCompare(b.name),
  );
  const agenda = useAgenda();
  const failures = useFailedChanges();
  const planMeal = usePlanMeal(groups);
  const { youOwe = 0, owedToYou = 0 } = useOpenMoney().data ?? {};
  const hasGroups = groups.length > 0;

  return (
    <Screen
      tab
      title="Salusalo"
      subtitle={summaryOf(agenda, youOwe)}
      actions={
        <>
          {!agenda.isEmpty && <IconButton {...planMeal} />}
          <InboxButton />
        </>
      }
    >
      <FailedChanges failures={failures} />
      <DraftBills />
      <PlanSection
        title={agenda.waitingCount > 0 ? 'Needs you' : 'Answered'}
        plans={agenda.first}
        groups={groups}
      />
      <PlanSection title="Upcoming" plans={agenda.upcoming} groups={groups} />
      <PlanSection
        title="Being voted on"
        plans={agenda.voting}
        groups={groups}
      />
      {agenda.unloaded ? (
        <Unloaded
          state={agenda.unloaded}
          what={agenda.isEmpty ? 'your plans' : 'your other plans'}
          cards={1}
        />
      ) : (
        hasGroups && agenda.isEmpty && <NothingPlanned groups={groups} />
      )}
      {/* Debts outlive the groups that they came from. */}
      {(hasGroups || youOwe > 0 || owedToYou > 0) && (
        <Section title="Money">
          <DebtSummary />
        </Section>
      )}
      {loaded.status !== 'ready' ? (
        <Unloaded state={loaded} what="your groups" />
      ) : hasGroups ? (
        <GroupList groups={groups} />
      ) : (
        <Welcome />
      )}
    </Screen>
  );
}
